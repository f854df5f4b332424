import { and, eq, gt, inArray, isNull, or, type SQL } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { businesses, type Business } from '../../db/schema/businesses.js'
import {
  products,
  variants,
  type Product,
  type Variant,
} from '../../db/schema/catalog.js'
import { restockRequests } from '../../db/schema/email-marketing.js'
import { publishEvent, runTransaction } from '../../db/transaction.js'
import { getTranslator } from '../../i18n/index.js'
import type { Language } from '../../lib/languages.js'
import { formatMoney } from '../../lib/money.js'
import { getProductUrl } from '../../lib/urls.js'
import { OPEN_FOR_SALES_CONDITION } from '../businesses/businesses.js'
import {
  createShopEmail,
  type ShopEmail,
} from '../email-subscribers/shop-email.js'
import { restockTask } from '../inventory/stock.js'
import { getImageUrl } from '../media/image-urls.js'
import { queueEmail } from '../outbox/messages.js'
import { enqueueTask } from '../outbox/outbox.js'
import { listPlansWithFeature } from '../plans/plans.js'
import { isPendingRequest } from './restock-requests.js'

/** Bounds the time that one transaction holds the event loop. */
const BATCH_SIZE = 20

interface RestockedItem {
  shop: Business
  product: Product
  variant: Variant
}

/** The variants that have a pending request and can be bought now. */
function listRestockedItems(context: Context, filter?: SQL): RestockedItem[] {
  const awaitedVariantIds = context.db
    .select({ id: restockRequests.variantId })
    .from(restockRequests)
    .where(and(isPendingRequest, filter))
  return context.db
    .select({ shop: businesses, product: products, variant: variants })
    .from(variants)
    .innerJoin(products, eq(products.id, variants.productId))
    .innerJoin(businesses, eq(businesses.id, products.businessId))
    .where(
      and(
        inArray(variants.id, awaitedVariantIds),
        or(gt(variants.stock, 0), eq(products.unlimited, true)),
        eq(products.active, true),
        isNull(variants.archivedAt),
        isNull(products.archivedAt),
        inArray(businesses.plan, listPlansWithFeature('restock_emails')),
        OPEN_FOR_SALES_CONDITION,
      ),
    )
    .all()
}

/** Queues each email in the transaction that marks its request notified, so no request gets two. */
export function queueRestockEmails(context: Context, variantId: string): void {
  const isForVariant = eq(restockRequests.variantId, variantId)
  const [item] = listRestockedItems(context, isForVariant)
  if (!item) return
  const { shop, product } = item
  runTransaction(context, () => {
    const requests = context.db
      .select()
      .from(restockRequests)
      .where(and(isForVariant, isPendingRequest))
      .limit(BATCH_SIZE)
      .all()
    for (const { email, language } of requests) {
      context.db
        .update(restockRequests)
        .set({ notified: true })
        .where(and(isForVariant, eq(restockRequests.email, email)))
        .run()
      queueEmail(
        context,
        { ...createRestockEmail(context, item, language), to: email },
        {
          businessId: shop.id,
          type: 'product',
          id: product.id,
          label: product.name,
        },
      )
    }
    if (requests.length === BATCH_SIZE)
      enqueueTask(context, restockTask, { variantId })
    else publishEvent(context, 'business:updated', { businessId: shop.id })
  })
}

/** Covers an item that returns with no stock change: shown again, made unlimited, or its shop's plan renewed. */
export function queueDueRestockTasks(context: Context): void {
  runTransaction(context, () => {
    for (const { variant } of listRestockedItems(context))
      enqueueTask(context, restockTask, { variantId: variant.id })
  })
}

function createRestockEmail(
  context: Context,
  { shop, product, variant }: RestockedItem,
  language: Language,
): ShopEmail {
  const t = getTranslator(language, 'marketing')
  const details = [
    variant.size,
    variant.color,
    formatMoney(product.price, shop.currency),
  ]
    .filter(Boolean)
    .join(' · ')
  const [coverId] = product.photos
  return createShopEmail(context, shop, {
    language,
    subject: t('restock.subject', { productName: product.name }),
    body: (
      <>
        <h2>{t('restock.title')}</h2>
        <p>{t('restock.message')}</p>
        {coverId && (
          <img
            src={getImageUrl(context.config, coverId, 'preview')}
            alt=""
            width={512}
            style="display:block;width:100%;margin-bottom:14px;border-radius:12px"
          />
        )}
        <div style="font-size:18px;font-weight:700">{product.name}</div>
        <div style="color:#4b5563">{details}</div>
      </>
    ),
    bodyText: `${t('restock.message')}\n\n${product.name}\n${details}`,
    button: {
      label: t('restock.order'),
      url: getProductUrl(context.config, shop.slug, product.itemNumber),
    },
    reason: t('restock.reason', { shopName: shop.name }),
  })
}
