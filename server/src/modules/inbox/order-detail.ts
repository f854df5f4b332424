import { and, eq, lt, ne } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { countRows } from '../../db/row-count.js'
import type { Business } from '../../db/schema/businesses.js'
import {
  orders,
  type ActionReason,
  type Order,
  type OrderItem,
} from '../../db/schema/orders.js'
import { trackingLinks } from '../../db/schema/promotions.js'
import { getTranslator } from '../../i18n/index.js'
import { formatMoney } from '../../lib/money.js'
import { getOrderUrl, getWhatsAppUrl } from '../../lib/urls.js'
import { getCustomer } from '../customers/customers.js'
import { findStockedVariant } from '../inventory/availability.js'
import { getThumbnailUrl } from '../media/image-urls.js'
import { getAmountDue, listActionReasons } from '../orders/order-state.js'
import { listOrderItems } from '../orders/order-store.js'
import { buildPayLinkText } from '../pay-links/pay-links.js'
import {
  findClaimablePayment,
  getClaimState,
  getPaymentProgress,
  type ClaimState,
} from '../payments/payment-progress.js'
import { listRefunds, type RefundWithMethod } from '../refunds/refunds.js'
import { getReasonAction, type OrderAction } from './allowed-actions.js'
import {
  isDismissible,
  listFailedTexts,
  type FailedText,
} from './order-actions.js'
import {
  getEarnings,
  previewReversal,
  type Earnings,
  type Reversal,
} from './order-money.js'
import {
  getReasonAmount,
  summarizeOrder,
  type OrderSummary,
} from './order-summary.js'
import { listTimelineEntries, type TimelineEntry } from './timeline-entries.js'

interface OrderNotice {
  reason: ActionReason
  amount: number | null
  action: OrderAction | null
  isDismissible: boolean
}

interface DetailItem extends OrderItem {
  amount: number
  thumbnailUrl: string | null
  shortProductId: string | null
}

export interface OrderDetail extends Order, OrderSummary {
  notices: OrderNotice[]
  items: DetailItem[]
  amountDue: number
  earnings: Earnings | null
  refunds: RefundWithMethod[]
  reversal: Reversal
  isPaymentInProgress: boolean
  mpesaCodeState: ClaimState
  buyerOrderOrdinal: number
  isBuyerBlocked: boolean
  trackingLinkLabel: string | null
  failedTexts: FailedText[]
  statusUrl: string
  whatsappUrl: string
  payLinkText: string
  timeline: TimelineEntry[]
}

export function getOrderDetail(
  context: Context,
  business: Business,
  order: Order,
  viewerId: string,
): OrderDetail {
  const summary = summarizeOrder(context, order)
  const claimablePayment = findClaimablePayment(context, order.id)
  return {
    ...order,
    ...summary,
    // An attempt that M-Pesa never answered raises no problem, yet may hold the buyer's money.
    actions: claimablePayment
      ? [...new Set<OrderAction>([...summary.actions, 'enter_mpesa_code'])]
      : summary.actions,
    notices: listNotices(context, order),
    items: listDetailItems(context, order),
    amountDue: getAmountDue(order),
    earnings: getEarnings(context, business, order),
    refunds: listRefunds(context, order.id),
    reversal: previewReversal(context, order.id),
    isPaymentInProgress:
      getAmountDue(order) > 0 &&
      getPaymentProgress(context, order.id).status === 'waiting',
    mpesaCodeState: claimablePayment
      ? getClaimState(context, claimablePayment)
      : 'none',
    buyerOrderOrdinal: getBuyerOrderOrdinal(context, order),
    isBuyerBlocked: getCustomer(context, business, order.buyerPhone).isBlocked,
    trackingLinkLabel: findTrackingLinkLabel(context, order),
    failedTexts: listFailedTexts(context, order.id),
    statusUrl: getOrderUrl(context.config, order.token),
    whatsappUrl: getWhatsAppUrl(
      order.buyerPhone,
      buildChatMessage(context, business, order),
    ),
    payLinkText: buildPayLinkText(context, business, order),
    timeline: listTimelineEntries(context, business, order.id, viewerId),
  }
}

function listNotices(context: Context, order: Order): OrderNotice[] {
  return listActionReasons(order, context.clock.now()).map((reason) => ({
    reason,
    amount: getReasonAmount(context, order, reason),
    action: getReasonAction(reason),
    isDismissible: isDismissible(reason),
  }))
}

function listDetailItems(context: Context, order: Order): DetailItem[] {
  const needsStock =
    order.status === 'pending_payment' ||
    order.problems.includes('stock_conflict')
  return listOrderItems(context, order.id).map((item) => {
    const stocked = needsStock
      ? findStockedVariant(context, item.variantId, order.id)
      : undefined
    return {
      ...item,
      amount: item.unitPrice * item.quantity,
      thumbnailUrl: getThumbnailUrl(context.config, item.imageId),
      shortProductId:
        stocked && stocked.available < item.quantity
          ? stocked.product.id
          : null,
    }
  })
}

/** Earlier cancelled orders do not count, so a buyer who replaced their first order is still new. */
function getBuyerOrderOrdinal(
  context: Context,
  { businessId, buyerPhone, number }: Order,
): number {
  const earlierOrderCount = countRows(
    context,
    orders,
    and(
      eq(orders.businessId, businessId),
      eq(orders.buyerPhone, buyerPhone),
      lt(orders.number, number),
      ne(orders.status, 'cancelled'),
    ),
  )
  return earlierOrderCount + 1
}

function findTrackingLinkLabel(
  context: Context,
  { trackingLinkId }: Order,
): string | null {
  if (trackingLinkId === null) return null
  return (
    context.db
      .select()
      .from(trackingLinks)
      .where(eq(trackingLinks.id, trackingLinkId))
      .get()?.label ?? null
  )
}

function buildChatMessage(
  context: Context,
  business: Business,
  order: Order,
): string {
  const t = getTranslator(order.language, 'orders')
  // These messages would contradict what the buyer knows, such as asking again for money that was sent.
  const needsNeutralMessage =
    order.problems.includes('missing_confirmation') ||
    order.itemsReturnedAt !== null
  return t(`chat.${needsNeutralMessage ? 'neutral' : order.status}`, {
    name: order.buyerName.split(/\s/)[0],
    shop: business.name,
    number: order.number,
    total: formatMoney(order.total, order.currency),
    url: getOrderUrl(context.config, order.token),
  })
}
