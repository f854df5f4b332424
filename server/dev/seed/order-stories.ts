import { randomBytes } from 'node:crypto'
import { and, eq } from 'drizzle-orm'
import type { Context } from '../../src/context.js'
import type { Business } from '../../src/db/schema/businesses.js'
import {
  products,
  variants,
  type Variant,
} from '../../src/db/schema/catalog.js'
import type { Order, PaymentMethod } from '../../src/db/schema/orders.js'
import { trackingLinks } from '../../src/db/schema/promotions.js'
import { runTransaction } from '../../src/db/transaction.js'
import { requireFound } from '../../src/lib/errors.js'
import { createOrderAttempt } from '../../src/modules/checkout/order-payment.js'
import {
  placeManualOrder,
  placeSiteOrder,
} from '../../src/modules/checkout/place-order.js'
import { listDeliveryAreas } from '../../src/modules/delivery-areas/delivery-areas.js'
import {
  markDelivered,
  markDeliveryFailed,
} from '../../src/modules/delivery/close-delivery.js'
import { dispatchOrder } from '../../src/modules/delivery/dispatch.js'
import { receiveRiderCash } from '../../src/modules/delivery/rider-cash.js'
import { setStock } from '../../src/modules/inventory/stock.js'
import {
  cancelOrder,
  returnItems,
} from '../../src/modules/orders/cancel-order.js'
import { getAmountDue } from '../../src/modules/orders/order-state.js'
import { getOrderById } from '../../src/modules/orders/order-store.js'
import { listPayments } from '../../src/modules/payments/payments.js'
import { listRefunds } from '../../src/modules/refunds/refunds.js'
import {
  markReportedPaid,
  settlePayment,
} from '../../src/modules/settlement/settle-payment.js'
import { settleRefund } from '../../src/modules/settlement/settle-refund.js'
import type { DemoBuyer } from './demo-buyers.js'
import { uploadDemoImage } from './demo-images.js'
import {
  getDemoShop,
  getOwnerActor,
  type DemoSlug,
  type DemoStep,
} from './demo-step.js'

const MINUTES_PER_DAY = 24 * 60
const SHORTFALL = 500_00

const RIDERS = [
  { riderName: 'Otieno', riderPhone: '+254700000101' },
  { riderName: 'Musa', riderPhone: '+254700000102' },
] as const

type OrderEffect = (
  context: Context,
  order: Order,
  business: Business,
) => unknown

const EFFECTS = {
  pay: (context, order) => payOrder(context, order, order.total),
  underpay: (context, order) =>
    payOrder(context, order, order.total - SHORTFALL),
  cancelPrompt: (context, order) =>
    settlePayment(context, getAttemptId(context, order), {
      status: 'failed',
      reason: 'cancelled',
    }),
  loseCallback: (context, order) =>
    markReportedPaid(context, getAttemptId(context, order)),
  dispatch: (context, order, business) =>
    dispatchOrder(
      context,
      order.id,
      RIDERS[order.number % 3 === 0 ? 1 : 0],
      getOwnerActor(business),
    ),
  deliver: (context, order) =>
    markDelivered(context, order.id, { cashCollected: getAmountDue(order) }),
  deliverShort: (context, order) =>
    markDelivered(context, order.id, {
      cashCollected: order.total - SHORTFALL,
    }),
  deliverWithPhoto: async (context, order) =>
    markDelivered(context, order.id, {
      cashCollected: getAmountDue(order),
      proofImageId: await uploadDemoImage(
        context,
        order.businessId,
        'leather-tote',
        'private',
      ),
    }),
  failDelivery: (context, order) =>
    markDeliveryFailed(context, order.id, 'The buyer did not answer the phone'),
  receiveCash: (context, order, business) =>
    receiveRiderCash(context, business.id, [order.id], getOwnerActor(business)),
  returnItems: (context, order, business) =>
    returnItems(context, order.id, getOwnerActor(business)),
  cancel: (context, order, business) =>
    cancelOrder(context, order.id, getOwnerActor(business)),
  completeRefund: (context, order) =>
    settleRefund(context, getRefundId(context, order), {
      status: 'succeeded',
      receipt: null,
    }),
  failRefund: (context, order) =>
    settleRefund(context, getRefundId(context, order), {
      status: 'failed',
      reason: 'The M-Pesa account is inactive',
    }),
} satisfies Record<string, OrderEffect>

export interface OrderStory {
  slug?: DemoSlug
  minutesAgo: number
  buyer: DemoBuyer
  itemNumbers: number[]
  method: PaymentMethod
  isFromChat?: boolean
  linkLabel?: string
  discountCode?: string
  note?: string
  /** What happens to the order, with the minutes since it was placed. */
  events?: Partial<Record<keyof typeof EFFECTS, number>>
}

export function createOrderSteps(story: OrderStory): DemoStep[] {
  const { slug = 'zuri-threads', minutesAgo, events = {} } = story
  let orderId = ''
  const placeStep: DemoStep = {
    daysAgo: minutesAgo / MINUTES_PER_DAY,
    run: async ({ context }) => {
      orderId = (await placeOrder(context, getDemoShop(context, slug), story))
        .id
    },
  }
  const eventSteps = Object.entries(events).map(
    ([name, delayMinutes]): DemoStep => ({
      daysAgo: (minutesAgo - delayMinutes) / MINUTES_PER_DAY,
      run: ({ context }) =>
        EFFECTS[name as keyof typeof EFFECTS](
          context,
          getOrderById(context, orderId),
          getDemoShop(context, slug),
        ),
    }),
  )
  return [placeStep, ...eventSteps]
}

async function placeOrder(
  context: Context,
  business: Business,
  story: OrderStory,
): Promise<Order> {
  const { buyer, method, events = {} } = story
  const orderedVariants = story.itemNumbers.map((itemNumber) =>
    pickVariant(context, business, itemNumber, story.minutesAgo),
  )
  // Each lasting sale adds its own unit first, so the catalogue ends with the stock that it was seeded with.
  if (
    (method === 'cod' || events.pay) &&
    !events.cancel &&
    !events.returnItems
  ) {
    for (const variant of orderedVariants)
      setStock(context, variant, variant.stock + 1)
  }
  const request = {
    buyerName: buyer.name,
    buyerPhone: buyer.phone,
    address: buyer.address,
    areaId: listDeliveryAreas(context, business.id).find(
      ({ name }) => name === buyer.areaName,
    )?.id,
    lines: orderedVariants.map(({ id }) => ({ variantId: id, quantity: 1 })),
    note: story.note ?? '',
    discountCode: story.discountCode,
    method,
    language: 'en' as const,
  }
  if (story.isFromChat)
    return placeManualOrder(context, business, request, getOwnerActor(business))
  const { order } = await placeSiteOrder(context, business, {
    ...request,
    idempotencyKey: null,
    trackingLinkId: story.linkLabel
      ? findLinkId(context, business, story.linkLabel)
      : null,
  })
  return order
}

function pickVariant(
  context: Context,
  business: Business,
  itemNumber: number,
  seed: number,
): Variant {
  const rows = context.db
    .select({ variant: variants })
    .from(products)
    .innerJoin(variants, eq(variants.productId, products.id))
    .where(
      and(
        eq(products.businessId, business.id),
        eq(products.itemNumber, itemNumber),
      ),
    )
    .orderBy(variants.position)
    .all()
  return requireFound(rows[seed % rows.length], `Item ${itemNumber}`).variant
}

function findLinkId(
  context: Context,
  business: Business,
  label: string,
): string | undefined {
  return context.db
    .select()
    .from(trackingLinks)
    .where(
      and(
        eq(trackingLinks.businessId, business.id),
        eq(trackingLinks.label, label),
      ),
    )
    .get()?.id
}

/** An order from a chat has no attempt until the buyer opens its pay link. */
function getAttemptId(context: Context, order: Order): string {
  const attempt =
    listPayments(context, order.id).at(-1) ??
    runTransaction(context, () =>
      createOrderAttempt(context, order, {
        method: order.method === 'card' ? 'card' : 'mpesa',
        phone: order.buyerPhone,
      }),
    )
  return attempt.id
}

function payOrder(context: Context, order: Order, amount: number): void {
  settlePayment(context, getAttemptId(context, order), {
    status: 'succeeded',
    amount,
    currency: order.currency,
    receipt: `UA${randomBytes(4).toString('hex').toUpperCase()}`,
  })
}

function getRefundId(context: Context, order: Order): string {
  return requireFound(
    listRefunds(context, order.id)[0],
    `A refund of order ${order.id}`,
  ).id
}
