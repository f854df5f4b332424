import type { ComponentChildren, VNode } from 'preact'
import type { Context } from '../../context.js'
import type { Business } from '../../db/schema/businesses.js'
import { getSiteUrl } from '../../lib/urls.js'
import {
  listProductListings,
  listSizesInStock,
  type ListingPage,
} from '../../modules/storefront/product-listings.js'
import { usePage } from '../shared/page-context.js'
import { useTranslator } from '../shared/use-translator.js'
import type { CatalogQuery } from './catalog-query.js'
import { Catalog } from './components/catalog.js'
import { Hero } from './components/hero.js'
import { ShopDetails, type EmailFormState } from './components/shop-details.js'
import { StoreLayout } from './components/store-layout.js'
import { createLinkPreview } from './link-preview.js'
import { getShopProfile, type ShopProfile } from './shop-profile.js'

interface StorefrontView {
  profile: ShopProfile
  query: CatalogQuery
  page: ListingPage
  sizes: string[]
}

interface StorefrontPageProps {
  view: StorefrontView
  cartItemCount: number
  notice?: ComponentChildren
  subscribeForm?: EmailFormState
}

export function getStorefrontView(
  context: Context,
  shop: Business,
  query: CatalogQuery,
): StorefrontView {
  return {
    profile: getShopProfile(context, shop),
    query,
    page: listProductListings(context, shop.id, {
      ...query,
      searchQuery: query.searchQuery ?? '',
    }),
    sizes: listSizesInStock(context, shop.id),
  }
}

export function StorefrontPage({
  view,
  cartItemCount,
  notice,
  subscribeForm,
}: StorefrontPageProps): VNode {
  const { config } = usePage()
  const t = useTranslator('storefront')
  const { profile, query, page, sizes } = view
  const { shop } = profile
  const hasHero = query.searchQuery === undefined && query.pageNumber === 1
  const linkPreview = createLinkPreview(config, {
    url: getSiteUrl(config, shop.slug),
    text:
      shop.headline || shop.about || t('description', { shopName: shop.name }),
    imageId:
      shop.bannerImageId ?? page.listings[0]?.coverImageId ?? shop.logoImageId,
  })
  return (
    <StoreLayout
      shop={shop}
      cartItemCount={cartItemCount}
      title={shop.name}
      width="full"
      stylesheets={['storefront']}
      linkPreview={linkPreview}
      header={hasHero && shop.theme === 'market' ? null : undefined}
    >
      {hasHero && <Hero profile={profile} cartItemCount={cartItemCount} />}
      {notice && <div class="container page-notice">{notice}</div>}
      <Catalog
        shop={shop}
        query={query}
        page={page}
        sizes={sizes}
        hasHero={hasHero}
      />
      <ShopDetails profile={profile} subscribeForm={subscribeForm} />
    </StoreLayout>
  )
}
