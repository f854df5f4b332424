import type { VNode } from 'preact'
import type { Context } from '../../context.js'
import { requireFound } from '../../lib/errors.js'
import { hasFeature } from '../../modules/plans/plans.js'
import {
  findProductDetails,
  isForSale,
  type ProductDetails,
} from '../../modules/storefront/product-details.js'
import { listRelatedListings } from '../../modules/storefront/product-listings.js'
import { sendPage } from '../shared/send-page.js'
import { countItems, readCart } from './cart-cookie.js'
import type { EmailFormState } from './components/shop-details.js'
import { attachLinkDiscount, DiscountLinkNotice } from './discount-link.js'
import { sendCachedPage } from './page-cache.js'
import { ProductGonePage, ProductPage } from './product-page.js'
import type { ShopRequest } from './shop-handler.js'
import { getShopProfile } from './shop-profile.js'

function getRequestedProduct(
  context: Context,
  { request, shop }: ShopRequest,
): ProductDetails {
  const itemNumber = Number(request.params.itemNumber)
  return requireFound(
    findProductDetails(context, shop.id, itemNumber),
    `Item ${itemNumber} of ${shop.slug}`,
  )
}

function renderProductPage(
  context: Context,
  { request, shop }: ShopRequest,
  product: ProductDetails,
  extras: { notice?: VNode; restockForm?: EmailFormState },
): VNode {
  const common = {
    relatedListings: listRelatedListings(context, shop.id, product.itemNumber),
    cartItemCount: countItems(readCart(request)),
  }
  if (!isForSale(product)) return <ProductGonePage shop={shop} {...common} />
  return (
    <ProductPage
      profile={getShopProfile(context, shop)}
      product={product}
      offersRestockEmail={hasFeature(shop, 'restock_emails')}
      {...common}
      {...extras}
    />
  )
}

export function showProduct(context: Context, shopRequest: ShopRequest): void {
  const { request, response, shop } = shopRequest
  const product = getRequestedProduct(context, shopRequest)
  const discountCheck = attachLinkDiscount(context, shopRequest)
  const hasRequestedRestock = request.query.requested !== undefined
  const render = (): VNode =>
    renderProductPage(context, shopRequest, product, {
      notice: discountCheck && (
        <DiscountLinkNotice check={discountCheck} currency={shop.currency} />
      ),
      restockForm: hasRequestedRestock ? 'done' : undefined,
    })
  if (!isForSale(product))
    return sendPage(context, response.status(410), render())
  if (discountCheck || hasRequestedRestock)
    return sendPage(context, response, render())
  sendCachedPage(context, shopRequest, {
    url: `/${shop.slug}/p/${product.itemNumber}`,
    cartItemCount: countItems(readCart(request)),
    render,
  })
}
