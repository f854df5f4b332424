import type { TFunction } from 'i18next'
import type { VNode } from 'preact'
import type { Business, Theme } from '../../../db/schema/businesses.js'
import { formatMoney } from '../../../lib/money.js'
import type { ProductListing } from '../../../modules/storefront/product-listings.js'
import { sortSizes } from '../../../modules/storefront/sizes.js'
import { Icon } from '../../shared/components/icon.js'
import { useTranslator } from '../../shared/use-translator.js'
import { Photo, type PhotoPriority } from './photo.js'

interface ProductGridProps {
  shop: Business
  listings: ProductListing[]
  isBelowFirstScreen?: boolean
}

interface ProductCardProps {
  shop: Business
  listing: ProductListing
  priority: PhotoPriority
  photoSizes: string
}

const MAX_LISTED_SIZES = 4

/** The width of a photo, and how many are on a phone's first screen. */
const GRID_LAYOUTS: Record<
  Theme,
  { photoSizes: string; visibleCount: number }
> = {
  classic: { photoSizes: '(min-width:900px) 282px, 44vw', visibleCount: 2 },
  boutique: { photoSizes: '(min-width:900px) 374px, 44vw', visibleCount: 2 },
  bold: {
    photoSizes: '(min-width:900px) 386px, (min-width:600px) 46vw, 92vw',
    visibleCount: 1,
  },
  market: { photoSizes: '(min-width:900px) 116px, 88px', visibleCount: 4 },
}

function describeSizes(
  t: TFunction<'storefront'>,
  listing: ProductListing,
): string {
  const sizes = sortSizes(listing.availability.sizes)
  if (sizes.length <= MAX_LISTED_SIZES) return sizes.join(', ')
  return t('card.sizeRange', { first: sizes[0], last: sizes.at(-1) })
}

function describeAvailability(
  t: TFunction<'storefront'>,
  listing: ProductListing,
): string {
  const { isLastUnit } = listing.availability
  return [describeSizes(t, listing), isLastUnit && t('card.lastOne')]
    .filter(Boolean)
    .join(' · ')
}

function ProductCard({
  shop,
  listing,
  priority,
  photoSizes,
}: ProductCardProps): VNode {
  const t = useTranslator('storefront')
  const productPath = `/${shop.slug}/p/${listing.itemNumber}`
  const { onlyVariantId } = listing.availability
  const buyPath = onlyVariantId
    ? `/${shop.slug}/checkout?variantId=${onlyVariantId}`
    : productPath
  const availability = describeAvailability(t, listing)
  return (
    <li class={listing.soldOut ? 'product-card sold-out' : 'product-card'}>
      <a class="product-link" href={productPath}>
        <span class="card-photo">
          {listing.coverImageId ? (
            <Photo
              imageId={listing.coverImageId}
              sizes={photoSizes}
              priority={priority}
            />
          ) : (
            <Icon name="image" size={28} />
          )}
          {listing.soldOut && (
            <span class="card-badge">{t('card.soldOut')}</span>
          )}
        </span>
        <span class="card-text">
          <span class="card-name">{listing.name}</span>
          <span class="card-price">
            {formatMoney(listing.price, shop.currency)}
          </span>
          {shop.theme === 'bold' && (
            <span class="card-number">
              {t('card.itemNumber', { number: listing.itemNumber })}
            </span>
          )}
          {availability && <span class="card-detail">{availability}</span>}
        </span>
      </a>
      {shop.theme === 'market' && !listing.soldOut && (
        <a
          class="button button-primary button-small"
          href={buyPath}
          aria-label={t('card.buyItem', { name: listing.name })}
        >
          {t('card.buy')}
        </a>
      )}
    </li>
  )
}

/** Below a product, Bold has Classic's columns. A catalogue's only product is as wide as in Bold. */
function getGridLayout({
  shop,
  listings,
  isBelowFirstScreen,
}: ProductGridProps): Theme {
  if (shop.theme === 'market') return 'market'
  if (isBelowFirstScreen) return 'classic'
  return listings.length === 1 ? 'bold' : shop.theme
}

/** A catalogue's only product fills its row on a wide screen. Boutique and Market style it themselves. */
function isFeatured({
  shop,
  listings,
  isBelowFirstScreen,
}: ProductGridProps): boolean {
  return (
    listings.length === 1 &&
    !isBelowFirstScreen &&
    (shop.theme === 'classic' || shop.theme === 'bold')
  )
}

export function ProductGrid(props: ProductGridProps): VNode {
  const { shop, listings, isBelowFirstScreen } = props
  const { photoSizes, visibleCount } = GRID_LAYOUTS[getGridLayout(props)]
  function getPriority(index: number): PhotoPriority {
    if (isBelowFirstScreen || index >= visibleCount) return 'lazy'
    return index === 0 ? 'high' : 'eager'
  }
  return (
    <ul class={isFeatured(props) ? 'product-grid featured' : 'product-grid'}>
      {listings.map((listing, index) => (
        <ProductCard
          shop={shop}
          listing={listing}
          priority={getPriority(index)}
          photoSizes={photoSizes}
        />
      ))}
    </ul>
  )
}
