import type { ComponentChildren, VNode } from 'preact'
import type { Business } from '../../db/schema/businesses.js'
import { isInKenya } from '../../lib/countries.js'
import type { Language } from '../../lib/languages.js'
import { formatMoney } from '../../lib/money.js'
import { getProductUrl, getWhatsAppUrl } from '../../lib/urls.js'
import {
  isInStock,
  type ProductDetails,
} from '../../modules/storefront/product-details.js'
import type { ProductListing } from '../../modules/storefront/product-listings.js'
import { ButtonLink } from '../shared/components/button.js'
import { Icon } from '../shared/components/icon.js'
import { Badge, StatusHero } from '../shared/components/status.js'
import { usePage } from '../shared/page-context.js'
import { useTranslator } from '../shared/use-translator.js'
import { Gallery } from './components/gallery.js'
import { ProductGrid } from './components/product-grid.js'
import { PurchaseActions, PurchaseForm } from './components/purchase-form.js'
import { RestockForm } from './components/restock-form.js'
import type { EmailFormState } from './components/shop-details.js'
import { StoreLayout } from './components/store-layout.js'
import { createLinkPreview } from './link-preview.js'
import { describeDelivery, type ShopProfile } from './shop-profile.js'

interface ProductPageProps {
  profile: ShopProfile
  product: ProductDetails
  relatedListings: ProductListing[]
  cartItemCount: number
  offersRestockEmail: boolean
  restockForm?: EmailFormState
  notice?: ComponentChildren
}

const LOW_STOCK_THRESHOLD = 3

const METHOD_LIST_FORMATS: Record<Language, Intl.ListFormat> = {
  en: new Intl.ListFormat('en-KE', { type: 'disjunction' }),
  sw: new Intl.ListFormat('sw-KE', { type: 'disjunction' }),
}

function RelatedProducts({
  shop,
  listings,
  title,
}: {
  shop: Business
  listings: ProductListing[]
  title: string
}): VNode {
  const t = useTranslator('storefront')
  return (
    <section class="container stack related-products">
      {listings.length > 0 && (
        <>
          <h2>{title}</h2>
          <ProductGrid shop={shop} listings={listings} isBelowFirstScreen />
        </>
      )}
      <ButtonLink variant="text" href={`/${shop.slug}`}>
        {t('product.seeAll')}
      </ButtonLink>
    </section>
  )
}

function StockBadge({ product }: { product: ProductDetails }): VNode | null {
  const t = useTranslator('storefront')
  if (product.soldOut) return <Badge tone="danger">{t('card.soldOut')}</Badge>
  const totalStock = product.variants.reduce(
    (sum, variant) => sum + variant.stock,
    0,
  )
  if (product.unlimited || totalStock > LOW_STOCK_THRESHOLD) return null
  return (
    <Badge tone="warning">
      {t('product.remaining', { count: totalStock })}
    </Badge>
  )
}

function ProductFacts({
  profile,
  product,
}: Pick<ProductPageProps, 'profile' | 'product'>): VNode {
  const { config, language } = usePage()
  const t = useTranslator('storefront')
  const { shop, methods } = profile
  const delivery = describeDelivery(t, profile)
  const methodNames = METHOD_LIST_FORMATS[language].format(
    methods.map((method) => t(`methods.${method}`)),
  )
  const question = t('product.whatsappMessage', {
    name: product.name,
    number: product.itemNumber,
    url: getProductUrl(config, shop.slug, product.itemNumber),
  })
  return (
    <ul class="product-facts">
      {delivery && (
        <li>
          <Icon name="truck" size={16} />
          {delivery}
        </li>
      )}
      {isInKenya(shop) && (
        <li>
          <Icon name="lock" size={16} />
          {t('methods.payBy', { methods: methodNames })}
        </li>
      )}
      <li>
        <Icon name="message-circle" size={16} />
        <a href={getWhatsAppUrl(shop.whatsappNumber, question)}>
          {t('about.ask')}
        </a>
      </li>
    </ul>
  )
}

export function ProductPage({
  profile,
  product,
  relatedListings,
  cartItemCount,
  offersRestockEmail,
  restockForm,
  notice,
}: ProductPageProps): VNode {
  const { config } = usePage()
  const t = useTranslator('storefront')
  const { shop } = profile
  const price = formatMoney(product.price, shop.currency)
  const soldOutVariants = product.variants.filter(
    (variant) => !isInStock(product, variant),
  )
  const linkPreview = createLinkPreview(config, {
    url: getProductUrl(config, shop.slug, product.itemNumber),
    text: `${product.soldOut ? t('card.soldOut') : price} · ${product.description || shop.name}`,
    imageId: product.photos[0] ?? shop.logoImageId,
  })
  return (
    <StoreLayout
      shop={shop}
      cartItemCount={cartItemCount}
      title={product.name}
      width="full"
      stylesheets={['storefront']}
      scripts={product.photos.length > 1 ? ['gallery'] : []}
      linkPreview={linkPreview}
    >
      <div class="container product">
        <Gallery product={product} />
        <div class="stack product-details">
          <div>
            <div class="product-title">
              <h1>{product.name}</h1>
              <span class="item-number">
                {t('card.itemNumber', { number: product.itemNumber })}
              </span>
            </div>
            <p class="row product-price">
              {price}
              <StockBadge product={product} />
            </p>
          </div>
          {notice}
          {!product.soldOut && (
            <PurchaseForm slug={shop.slug} product={product} />
          )}
          {!product.soldOut && <PurchaseActions slug={shop.slug} />}
          {offersRestockEmail && soldOutVariants.length > 0 && (
            <RestockForm
              productPath={`/${shop.slug}/p/${product.itemNumber}`}
              soldOutVariants={soldOutVariants}
              isProductSoldOut={product.soldOut}
              form={restockForm}
            />
          )}
          {product.description && (
            <p class="multiline">{product.description}</p>
          )}
          <ProductFacts profile={profile} product={product} />
        </div>
      </div>
      <RelatedProducts
        shop={shop}
        listings={relatedListings}
        title={
          product.soldOut ? t('product.stillAvailable') : t('product.related')
        }
      />
    </StoreLayout>
  )
}

export function ProductGonePage({
  shop,
  relatedListings,
  cartItemCount,
}: {
  shop: Business
  relatedListings: ProductListing[]
  cartItemCount: number
}): VNode {
  const t = useTranslator('storefront')
  return (
    <StoreLayout
      shop={shop}
      cartItemCount={cartItemCount}
      title={t('product.goneTitle')}
      width="full"
      stylesheets={['storefront']}
    >
      <div class="container container-narrow">
        <StatusHero tone="brand" icon="package" title={t('product.goneTitle')}>
          {t('product.goneMessage')}
        </StatusHero>
      </div>
      <RelatedProducts
        shop={shop}
        listings={relatedListings}
        title={t('product.stillAvailable')}
      />
    </StoreLayout>
  )
}
