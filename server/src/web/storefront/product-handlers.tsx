import type { VNode } from 'preact'
import { z } from 'zod'
import type { Context } from '../../context.js'
import { requireFound } from '../../lib/errors.js'
import { emailSchema, parseInput } from '../../lib/validation.js'
import { hasFeature } from '../../modules/plans/plans.js'
import { addRestockRequest } from '../../modules/restock-requests/restock-requests.js'
import {
  findProductDetails,
  isForSale,
  listStockLevels,
  type ProductDetails,
} from '../../modules/storefront/product-details.js'
import { listRelatedListings } from '../../modules/storefront/product-listings.js'
import { handleForm } from '../shared/form-state.js'
import { getLanguage } from '../shared/language.js'
import { sendPage } from '../shared/send-page.js'
import { countItems, readCart } from './cart-cookie.js'
import type { EmailFormState } from './components/shop-details.js'
import { attachLinkDiscount, DiscountLinkNotice } from './discount-link.js'
import { sendCachedPage } from './page-cache.js'
import { ProductGonePage, ProductPage } from './product-page.js'
import type { ShopRequest } from './shop-handler.js'
import { getShopProfile } from './shop-profile.js'

const restockSchema = z.object({
  variantId: z.string().max(64),
  email: emailSchema,
})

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
  const discountCheck = attachLinkDiscount(context, shopRequest)
  const hasRequestedRestock = request.query.requested !== undefined
  function render(): VNode {
    const product = getRequestedProduct(context, shopRequest)
    if (!isForSale(product)) response.status(410)
    return renderProductPage(context, shopRequest, product, {
      notice: discountCheck && (
        <DiscountLinkNotice check={discountCheck} currency={shop.currency} />
      ),
      restockForm: hasRequestedRestock ? 'done' : undefined,
    })
  }
  if (hasRequestedRestock) return sendPage(context, response, render())
  const itemNumber = Number(request.params.itemNumber)
  sendCachedPage(context, shopRequest, {
    url: `/${shop.slug}/p/${itemNumber}`,
    render,
    discountCheck,
    stockLevels: listStockLevels(context, shop.id, itemNumber),
  })
}

export function submitRestockRequest(
  context: Context,
  shopRequest: ShopRequest,
): Promise<void> {
  const { request, response, shop } = shopRequest
  const product = getRequestedProduct(context, shopRequest)
  const productPath = `/${shop.slug}/p/${product.itemNumber}`
  return handleForm(context, request, response, {
    submit: () => {
      const input = parseInput(restockSchema, request.body ?? {})
      const outcome = addRestockRequest(context, shop, {
        ...input,
        language: getLanguage(request),
      })
      return outcome === 'added'
        ? `${productPath}?requested#restock`
        : productPath
    },
    renderRefusal: (restockForm) =>
      renderProductPage(context, shopRequest, product, { restockForm }),
  })
}
