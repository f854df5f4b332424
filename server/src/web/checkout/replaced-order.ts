import type { Context } from '../../context.js'
import type { Business } from '../../db/schema/businesses.js'
import type { Order } from '../../db/schema/orders.js'
import { formatPhone, parsePhone } from '../../lib/phone.js'
import { isReplaceable } from '../../modules/checkout/replace-order.js'
import { normalizeDiscountCode } from '../../modules/discounts/redemption.js'
import type { StockLine } from '../../modules/inventory/availability.js'
import { listOrderItems } from '../../modules/orders/order-store.js'
import type { FormState } from '../shared/form-state.js'

interface CheckoutContents {
  recentOrder: Order | undefined
  lines: StockLine[]
  values: FormState['values']
}

/**
 * The browser's recent order, if this checkout takes its place: the buyer chose to change it, or
 * orders one of its items or uses its code again with the same phone. Only the cookie proves whose
 * order it is, because anyone can type a phone number.
 */
export function findReplacedOrder(
  context: Context,
  shop: Business,
  { recentOrder: order, lines, values }: CheckoutContents,
): Order | undefined {
  if (!order || order.status === 'cancelled') return undefined
  // Also when it has been paid meanwhile, so that the buyer is led to it and does not order twice.
  if (values.changedOrder === String(order.number)) return order

  const phone = parsePhone(values.buyerPhone ?? '', shop.country)
  if ((phone && phone !== order.buyerPhone) || !isReplaceable(context, order))
    return undefined
  const sharesItem = listOrderItems(context, order.id).some((item) =>
    lines.some((line) => line.variantId === item.variantId),
  )
  const sharesCode =
    normalizeDiscountCode(values.discountCode ?? '') === order.discountCode
  return sharesItem || sharesCode ? order : undefined
}

/** The checkout form as the buyer of `order` filled it in. */
export function getOrderFormValues(order: Order): FormState['values'] {
  return {
    buyerName: order.buyerName,
    buyerPhone: formatPhone(order.buyerPhone),
    buyerEmail: order.buyerEmail ?? undefined,
    areaId: order.areaId ?? undefined,
    address: order.address,
    note: order.note,
    paymentMethod: order.method,
    ...(order.discountCode && { discountCode: order.discountCode }),
  }
}
