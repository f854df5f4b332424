import { randomInt, randomUUID } from 'node:crypto'
import { and, desc, eq, isNull, sql } from 'drizzle-orm'
import { z } from 'zod'
import type { Config } from '../../config.js'
import type { Context } from '../../context.js'
import { products, type Product } from '../../db/schema/catalog.js'
import { trackingLinks, type TrackingLink } from '../../db/schema/promotions.js'
import { getTranslator } from '../../i18n/index.js'
import { createFieldError, requireFound } from '../../lib/errors.js'
import type { Language } from '../../lib/languages.js'
import {
  createPage,
  decodeCursor,
  PAGE_SIZE,
  type Page,
} from '../../lib/pagination.js'

// Tokens are public, and buyers type them from status images, so they are short and omit look-alike characters.
const TOKEN_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789'
const TOKEN_LENGTH = 8

export interface TrackingLinkDetails extends TrackingLink {
  /** Null for a link to the whole shop. */
  targetProduct: Pick<Product, 'id' | 'name' | 'photos'> | null
}

type NewTrackingLink = Pick<TrackingLink, 'label' | 'targetProductId'> & {
  isAutomatic?: boolean
}

export function getTrackingUrl(
  config: Config,
  { token }: TrackingLink,
): string {
  return `${config.publicBaseUrl}/t/${token}`
}

export function createTrackingLink(
  context: Context,
  businessId: string,
  input: NewTrackingLink,
): TrackingLinkDetails {
  const targetProduct =
    input.targetProductId === null
      ? null
      : getTargetProduct(context, businessId, input.targetProductId)
  const link = context.db
    .insert(trackingLinks)
    .values({
      ...input,
      id: randomUUID(),
      businessId,
      token: createLinkToken(),
      createdAt: context.clock.now(),
    })
    .returning()
    .get()
  return { ...link, targetProduct }
}

/** The link that every status image of `product` carries. `language` is that of a new link's label. */
export function findOrCreateProductLink(
  context: Context,
  product: Product,
  language: Language,
): TrackingLink {
  const existingLink = context.db
    .select()
    .from(trackingLinks)
    .where(
      and(
        eq(trackingLinks.targetProductId, product.id),
        sql`is_automatic and archived_at is null`,
      ),
    )
    .get()
  return (
    existingLink ??
    createTrackingLink(context, product.businessId, {
      label: getTranslator(language, 'marketing')('statusLinkLabel', {
        itemNumber: product.itemNumber,
      }),
      targetProductId: product.id,
      isAutomatic: true,
    })
  )
}

/** Newest first. */
export function listTrackingLinks(
  context: Context,
  businessId: string,
  cursor?: string,
): Page<TrackingLinkDetails> {
  const sortKey = decodeCursor(cursor, z.tuple([z.int(), z.string()]))
  const rows = context.db
    .select({
      link: trackingLinks,
      targetProduct: {
        id: products.id,
        name: products.name,
        photos: products.photos,
      },
    })
    .from(trackingLinks)
    .leftJoin(products, eq(products.id, trackingLinks.targetProductId))
    .where(
      and(
        eq(trackingLinks.businessId, businessId),
        isNull(trackingLinks.archivedAt),
        sortKey &&
          sql`(${trackingLinks.createdAt}, ${trackingLinks.id}) < (${sortKey[0]}, ${sortKey[1]})`,
      ),
    )
    .orderBy(desc(trackingLinks.createdAt), desc(trackingLinks.id))
    .limit(PAGE_SIZE + 1)
    .all()
  return createPage(
    rows.map(({ link, targetProduct }) => ({ ...link, targetProduct })),
    (link) => [link.createdAt, link.id],
  )
}

export function renameTrackingLink(
  context: Context,
  businessId: string,
  linkId: string,
  label: string,
): void {
  updateTrackingLink(context, businessId, linkId, { label })
}

/** The link still opens its target, since it may be posted anywhere, and its orders keep their source. */
export function archiveTrackingLink(
  context: Context,
  businessId: string,
  linkId: string,
): void {
  updateTrackingLink(context, businessId, linkId, {
    archivedAt: context.clock.now(),
  })
}

function updateTrackingLink(
  context: Context,
  businessId: string,
  linkId: string,
  changes: Partial<TrackingLink>,
): void {
  const link = context.db
    .update(trackingLinks)
    .set(changes)
    .where(
      and(
        eq(trackingLinks.id, linkId),
        eq(trackingLinks.businessId, businessId),
      ),
    )
    .returning()
    .get()
  requireFound(link, `Tracking link ${linkId}`)
}

function getTargetProduct(
  context: Context,
  businessId: string,
  productId: string,
): Product {
  const product = context.db
    .select()
    .from(products)
    .where(
      and(
        eq(products.id, productId),
        eq(products.businessId, businessId),
        isNull(products.archivedAt),
      ),
    )
    .get()
  if (!product) throw createFieldError({ targetProductId: 'invalid' })
  return product
}

function createLinkToken(): string {
  return Array.from({ length: TOKEN_LENGTH }, () =>
    TOKEN_ALPHABET.charAt(randomInt(TOKEN_ALPHABET.length)),
  ).join('')
}
