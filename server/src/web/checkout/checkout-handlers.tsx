import type { VNode } from 'preact'
import type { Context } from '../../context.js'
import type { Order } from '../../db/schema/orders.js'
import type { AppError } from '../../lib/errors.js'
import { createToken } from '../../lib/tokens.js'
import { getOrderUrl } from '../../lib/urls.js'
import { listCheckoutMethods } from '../../modules/checkout/checkout-methods.js'
import {
  placeSiteOrder,
  type PlacedOrder,
} from '../../modules/checkout/place-order.js'
import { isReplaceable } from '../../modules/checkout/replace-order.js'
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
import { findReplacedOrder, getOrderFormValues } from './replaced-order.js'
import { getWhatsAppOrderUrl } from './whatsapp-order.js'

interface CheckoutState {
  recentOrder: Order | undefined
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
  { recentOrder, lines, form, discountNotice }: CheckoutState,
): VNode {
  const { request, shop } = shopRequest
  const { areaId, discountCode, idempotencyKey = createToken() } = form.values
  const order = findReplacedOrder(context, shop, {
    recentOrder,
    lines,
    values: form.values,
  })
  const replacedOrder =
    order && isReplaceable(context, order) ? order : undefined
  const review = reviewOrder(context, shop, {
    lines,
    areaId,
    discountCode,
    replacedOrderId: replacedOrder?.id,
  })
  if (review.lines.length === 0)
    return (
      <EmptyOrderPage
        shop={shop}
        review={review}
        cartItemCount={countItems(readCart(request))}
        notice={<RecentOrderNotice order={recentOrder} />}
      />
    )
  return (
    <CheckoutPage
      shop={shop}
      review={review}
      methods={listCheckoutMethods(context, shop)}
      form={form}
      hiddenFields={{
        idempotencyKey,
        changedOrder: replacedOrder && form.values.changedOrder,
      }}
      notice={
        <>
          <RecentOrderNotice
            order={recentOrder}
            isReplaced={Boolean(replacedOrder)}
          />
          {discountNotice}
        </>
      }
    />
  )
}

/** `?changedOrder=` takes the number of the browser's recent order, and starts from its items. */
export function showCheckout(context: Context, shopRequest: ShopRequest): void {
  const { request, response, shop } = shopRequest
  const check = checkAttachedDiscount(context, shopRequest)
  const areas = listDeliveryAreas(context, shop.id)
  const lines = getLines(shopRequest, request.query)
  const defaults = {
    discountCode: check?.discount?.code,
    areaId: areas.length === 1 ? areas[0]?.id : undefined,
    changedOrder: getFormValues(request.query).changedOrder,
  }
  const recentOrder = findRecentOrder(context, shopRequest)
  const order = findReplacedOrder(context, shop, {
    recentOrder,
    lines,
    values: defaults,
  })
  if (order && !isReplaceable(context, order))
    return response.redirect(`/o/${order.token}`)
  const values = { ...defaults, ...(order && getOrderFormValues(order)) }
  const page = renderCheckout(context, shopRequest, {
    recentOrder,
    lines:
      order && defaults.changedOrder
        ? listOrderItems(context, order.id)
        : lines,
    form: { values },
    discountNotice:
      check?.refusal && !values.discountCode ? (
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
  const values: FormState['values'] = {
    discountCode: readAttachedDiscountCode(request),
    ...getFormValues(request.body),
  }
  // Other requests run while a submission waits, so its refusal reads the recent order again.
  const renderForm = (error?: AppError): VNode =>
    renderCheckout(context, shopRequest, {
      recentOrder: findRecentOrder(context, shopRequest),
      lines,
      form: { values, error },
    })
  if (request.body?.intent === 'apply-code')
    return sendPage(context, response, renderForm())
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
        // A post that did not come from the page was not told about a replacement.
        replacedOrderId: values.idempotencyKey
          ? findReplacedOrder(context, shop, {
              recentOrder: findRecentOrder(context, shopRequest),
              lines,
              values,
            })?.id
          : undefined,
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
    renderRefusal: ({ error }) => renderForm(error),
  })
}
