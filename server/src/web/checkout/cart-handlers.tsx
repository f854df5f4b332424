import { z } from 'zod'
import type { Context } from '../../context.js'
import { createFieldError } from '../../lib/errors.js'
import { parseInput } from '../../lib/validation.js'
import {
  MAX_LINE_QUANTITY,
  MAX_ORDER_LINES,
  mergeLines,
} from '../../modules/checkout/quote.js'
import { reviewOrder } from '../../modules/storefront/order-review.js'
import { handleForm } from '../shared/form-state.js'
import { sendPage } from '../shared/send-page.js'
import { readCart, writeCart } from '../storefront/cart-cookie.js'
import {
  checkAttachedDiscount,
  DiscountLinkNotice,
} from '../storefront/discount-link.js'
import type { ShopRequest } from '../storefront/shop-handler.js'
import { CartPage, CartRefusalNotice } from './cart-page.js'
import { assertValidQuantities, parseFormLines } from './form-lines.js'
import { findRecentOrder, RecentOrderNotice } from './recent-order.js'
import { findReplacedOrder } from './replaced-order.js'

const quantitySchema = z.object({
  quantity: z.coerce.number().int().min(0).max(MAX_LINE_QUANTITY),
})

export function showCart(context: Context, shopRequest: ShopRequest): void {
  const { request, response, shop } = shopRequest
  const lines = readCart(request)
  const recentOrder = findRecentOrder(context, shopRequest)
  const replacedOrder = findReplacedOrder(context, shop, {
    recentOrder,
    lines,
    values: {},
  })
  const review = reviewOrder(context, shop, {
    lines,
    replacedOrderId: replacedOrder?.id,
  })
  const discountCheck = checkAttachedDiscount(context, shopRequest)
  const notice = (
    <>
      <RecentOrderNotice order={recentOrder} />
      {discountCheck && (
        <DiscountLinkNotice check={discountCheck} currency={shop.currency} />
      )}
    </>
  )
  writeCart(context, shopRequest, review.lines)
  sendPage(
    context,
    response,
    <CartPage shop={shop} review={review} notice={notice} />,
  )
}

/** The cart page then fits the quantities to the stock, and says so. */
export function addToCart(
  context: Context,
  shopRequest: ShopRequest,
): Promise<void> {
  const { request, response, shop } = shopRequest
  const cartLines = readCart(request)
  return handleForm(context, request, response, {
    submit: () => {
      assertValidQuantities(request.body)
      const addedLines = parseFormLines(request.body)
      if (addedLines.length === 0)
        throw createFieldError({ variantId: 'required' })
      const lines = mergeLines([...cartLines, ...addedLines])
      if (lines.length > MAX_ORDER_LINES)
        throw createFieldError({ variantId: 'too_many' })
      writeCart(context, shopRequest, lines)
      return `/${shop.slug}/cart`
    },
    renderRefusal: ({ error }) => (
      <CartPage
        shop={shop}
        review={reviewOrder(context, shop, { lines: cartLines })}
        notice={<CartRefusalNotice fields={error?.details.fields} />}
      />
    ),
  })
}

export function setCartQuantity(
  context: Context,
  shopRequest: ShopRequest,
): void {
  const { request, response, shop } = shopRequest
  const { quantity } = parseInput(quantitySchema, request.body ?? {})
  const lines = readCart(request)
    .map((line) =>
      line.variantId === request.params.variantId
        ? { ...line, quantity }
        : line,
    )
    .filter((line) => line.quantity > 0)
  writeCart(context, shopRequest, lines)
  response.redirect(303, `/${shop.slug}/cart`)
}
