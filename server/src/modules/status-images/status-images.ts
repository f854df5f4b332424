import sharp, { type OverlayOptions, type Sharp } from 'sharp'
import type { Context } from '../../context.js'
import type { Business } from '../../db/schema/businesses.js'
import type { Product } from '../../db/schema/catalog.js'
import { getTranslator } from '../../i18n/index.js'
import type { Language } from '../../lib/languages.js'
import { formatMoney } from '../../lib/money.js'
import { getSiteUrl } from '../../lib/urls.js'
import { listVariants } from '../catalog/product-queries.js'
import { runSellerImageJob } from '../media/image-encoding.js'
import { readImage } from '../media/images.js'
import { sortSizes } from '../storefront/sizes.js'
import {
  findOrCreateProductLink,
  getTrackingUrl,
} from '../tracking-links/tracking-links.js'
import {
  CANVAS,
  drawOverlay,
  LOGO_BOX,
  PHOTO_BOX,
  type StatusContent,
} from './status-layout.js'

/** A photo is cropped to fill its box only while at least this share of it stays visible. */
const MIN_VISIBLE_RATIO = 0.75

/** The product's tracking link, and the text to post with its status image. */
export function getStatusCaption(
  context: Context,
  business: Business,
  product: Product,
  language: Language,
): { url: string; caption: string } {
  const url = getTrackingUrl(
    context.config,
    findOrCreateProductLink(context, product, language),
  )
  const caption = getTranslator(language, 'status-image')('caption', {
    name: product.name,
    price: formatMoney(product.price, business.currency),
    url,
  })
  return { url, caption }
}

/** A 1080 × 1920 JPEG. */
export async function renderStatusImage(
  context: Context,
  business: Business,
  product: Product,
  language: Language,
): Promise<Buffer> {
  const overlay = await drawOverlay(
    getStatusContent(context, business, product, language),
  )
  const [photo, logo] = await Promise.all(
    [product.photos[0], business.logoImageId].map((imageId) =>
      imageId ? readImage(context, imageId) : null,
    ),
  )
  return runSellerImageJob(async () => {
    const layers = [
      ...(photo ? await createPhotoLayers(photo) : []),
      ...(logo
        ? [await createLayer(sharp(logo).resize(LOGO_BOX), LOGO_BOX)]
        : []),
      { input: Buffer.from(overlay) },
    ]
    return sharp({ create: { ...CANVAS, channels: 3, background: '#f3f4f6' } })
      .composite(layers)
      .jpeg({ quality: 88 })
      .toBuffer()
  })
}

function getStatusContent(
  context: Context,
  business: Business,
  product: Product,
  language: Language,
): StatusContent {
  const t = getTranslator(language, 'status-image')
  const sizes = sortSizes(
    listVariants(context, [product.id])
      .filter(({ stock }) => product.unlimited || stock > 0)
      .map(({ size }) => size),
  )
  const itemNumber = t('itemNumber', { itemNumber: product.itemNumber })
  return {
    colors: business.colors,
    hasLogo: business.logoImageId !== null,
    shopName: business.name,
    shopAddress: getSiteUrl(context.config, business.slug).replace(
      /^https?:\/\//,
      '',
    ),
    badgeText: product.soldOut ? `${itemNumber} · ${t('soldOut')}` : itemNumber,
    name: product.name,
    price: formatMoney(product.price, business.currency),
    sizes:
      sizes.length > 0
        ? t('sizes', { count: sizes.length, sizes: sizes.join(', ') })
        : '',
    qrCodeUrl: getStatusCaption(context, business, product, language).url,
    qrCodeLabel: t('scanToBuy'),
  }
}

/** A photo that cropping would spoil is shown whole, over a blurred copy of itself. */
async function createPhotoLayers(photo: Buffer): Promise<OverlayOptions[]> {
  const { width, height } = await sharp(photo).metadata()
  const shapeRatio = width / height / (PHOTO_BOX.width / PHOTO_BOX.height)
  const cropped = sharp(photo).resize(PHOTO_BOX)
  if (Math.min(shapeRatio, 1 / shapeRatio) >= MIN_VISIBLE_RATIO)
    return [await createLayer(cropped, PHOTO_BOX)]

  const whole = sharp(photo).resize({
    ...PHOTO_BOX,
    fit: 'contain',
    background: '#00000000',
  })
  return [
    await createLayer(cropped.blur(24), PHOTO_BOX),
    await createLayer(whole.ensureAlpha(), PHOTO_BOX),
  ]
}

async function createLayer(
  image: Sharp,
  { left, top }: { left: number; top: number },
): Promise<OverlayOptions> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true })
  return { input: data, raw: info, left, top }
}
