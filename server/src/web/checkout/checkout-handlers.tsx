import type { VNode } from 'preact'
import type { Context } from '../../context.js'
import { createToken } from '../../lib/tokens.js'
import { getOrderUrl } from '../../lib/urls.js'
import { listCheckoutMethods } from '../../modules/checkout/checkout-methods.js'
import {
  placeSiteOrder,
  type PlacedOrder,
} from '../../modules/checkout/place-order.js'
import { listDeliveryAreas } from '../../modules/delivery-areas/delivery-areas.js'
import type { StockLine } from '../../modules/inventory/availability.js'
import { listOrderItems } from '../../modules/orders/order-store.js'
import { reviewOrder } from '../../modules/storefront/order-review.js'
import { readTrackingLinkId } from '../marketing/tracking-cookie.js'
import {
  getFormValues,
  handleForm,
  type FormState,
} from '../shared/form-state.js'
import { getLanguage } from '../shared/language.js'
import { sendPage } from '../shared/send-page.js'
import { countItems, readCart, writeCart } from '../storefront/cart-cookie.js'
import {
  checkAttachedDiscount,
  detachDiscount,
  DiscountLinkNotice,
  readAttachedDiscountCode,
} from '../storefront/discount-link.js'
import type { ShopRequest } from '../storefront/shop-handler.js'
import { parseCheckoutForm } from './checkout-form.js'
import { CheckoutPage } from './checkout-page.js'
import { EmptyOrderPage } from './empty-order-page.js'
import { assertValidQuantities, parseFormLines } from './form-lines.js'
import {
  findRecentOrder,
  RecentOrderNotice,
  writeRecentOrder,
} from './recent-order.js'
import { getWhatsAppOrderUrl } from './whatsapp-order.js'

interface CheckoutState {
  lines: StockLine[]
  form: FormState
  discountNotice?: VNode
}

/** Buy now and the checkout form name their own lines. Without any, the cart is checked out. */
function getLines({ request }: ShopRequest, fields: unknown): StockLine[] {
  const lines = parseFormLines(fields)
  return lines.length > 0 ? lines : readCart(request)
}

function renderCheckout(
  context: Context,
  shopRequest: ShopRequest,
  { lines, form, discountNotice }: CheckoutState,
): VNode {
  const { request, shop } = shopRequest
  const orderNotice = (
    <RecentOrderNotice order={findRecentOrder(context, shopRequest)} />
  )
  const { areaId, discountCode, idempotencyKey = createToken() } = form.values
  const review = reviewOrder(context, shop, { lines, areaId, discountCode })
  if (review.lines.length === 0)
    return (
      <EmptyOrderPage
        shop={shop}
        review={review}
        cartItemCount={countItems(readCart(request))}
        notice={orderNotice}
      />
    )
  return (
    <CheckoutPage
      shop={shop}
      review={review}
      methods={listCheckoutMethods(context, shop)}
      form={form}
      idempotencyKey={idempotencyKey}
      notice={
        <>
          {orderNotice}
          {discountNotice}
        </>
      }
    />
  )
}

export function showCheckout(context: Context, shopRequest: ShopRequest): void {
  const { request, response, shop } = shopRequest
  const check = checkAttachedDiscount(context, shopRequest)
  const areas = listDeliveryAreas(context, shop.id)
  const values = {
    discountCode: check?.discount?.code,
    areaId: areas.length === 1 ? areas[0]?.id : undefined,
  }
  const page = renderCheckout(context, shopRequest, {
    lines: getLines(shopRequest, request.query),
    form: { values },
    discountNotice: check?.refusal ? (
      <DiscountLinkNotice check={check} currency={shop.currency} />
    ) : undefined,
  })
  sendPage(context, response, page)
}

function getNextUrl(
  context: Context,
  { shop }: ShopRequest,
  { order, payment }: PlacedOrder,
): string {
  if (order.source !== 'whatsapp')
    return payment?.checkoutUrl ?? `/o/${order.token}`
  return getWhatsAppOrderUrl({
    shop,
    order,
    items: listOrderItems(context, order.id),
    orderUrl: getOrderUrl(context.config, order.token),
    includesBuyerDetails: true,
  })
}

export async function submitCheckout(
  context: Context,
  shopRequest: ShopRequest,
): Promise<void> {
  const { request, response, shop } = shopRequest
  const lines = getLines(shopRequest, request.body)
  const values = {
    discountCode: readAttachedDiscountCode(request),
    ...getFormValues(request.body),
  }
  if (request.body?.intent === 'apply-code') {
    return sendPage(
      context,
      response,
      renderCheckout(context, shopRequest, { lines, form: { values } }),
    )
  }
  await handleForm(context, request, response, {
    submit: async () => {
      assertValidQuantities(request.body)
      const placedOrder = await placeSiteOrder(context, shop, {
        ...parseCheckoutForm({
          shop,
          areas: listDeliveryAreas(context, shop.id),
          lines,
          values,
        }),
        language: getLanguage(request),
        trackingLinkId: readTrackingLinkId(context, request, shop.id),
      })
      const remainingLines = readCart(request).filter((cartLine) =>
        lines.every((line) => line.variantId !== cartLine.variantId),
      )
      writeCart(context, shopRequest, remainingLines)
      writeRecentOrder(context, shopRequest, placedOrder.order)
      if (placedOrder.order.discountId) detachDiscount(shopRequest)
      return getNextUrl(context, shopRequest, placedOrder)
    },
    renderRefusal: ({ error }) =>
      renderCheckout(context, shopRequest, { lines, form: { values, error } }),
  })
}
