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
import { requireFound } from '../../src/lib/errors.js'
import {
  placeManualOrder,
  placeSiteOrder,
} from '../../src/modules/checkout/place-order.js'
import { listDeliveryAreas } from '../../src/modules/delivery-areas/delivery-areas.js'
import { setStock } from '../../src/modules/inventory/stock.js'
import { getOrderById } from '../../src/modules/orders/order-store.js'
import type { DemoBuyer } from './demo-buyers.js'
import {
  getDemoShop,
  getOwnerActor,
  type DemoSlug,
  type DemoStep,
} from './demo-step.js'
import { EFFECTS } from './order-effects.js'

export const HOUR_MINUTES = 60
export const DAY_MINUTES = 24 * HOUR_MINUTES

export interface OrderScenario {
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

export function createOrderSteps(scenario: OrderScenario): DemoStep[] {
  const { slug = 'zuri-threads', minutesAgo, events = {} } = scenario
  let orderId = ''
  const placeStep: DemoStep = {
    daysAgo: minutesAgo / DAY_MINUTES,
    run: async ({ context }) => {
      orderId = (
        await placeOrder(context, getDemoShop(context, slug), scenario)
      ).id
    },
  }
  const eventSteps = Object.entries(events).map(
    ([name, delayMinutes]): DemoStep => ({
      daysAgo: (minutesAgo - delayMinutes) / DAY_MINUTES,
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
  scenario: OrderScenario,
): Promise<Order> {
  const { buyer, method, events = {} } = scenario
  const orderedVariants = scenario.itemNumbers.map((itemNumber) =>
    pickVariant(context, business, itemNumber, scenario.minutesAgo),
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
    note: scenario.note ?? '',
    discountCode: scenario.discountCode,
    method,
    language: 'en' as const,
  }
  if (scenario.isFromChat)
    return placeManualOrder(context, business, request, getOwnerActor(business))
  const { order } = await placeSiteOrder(context, business, {
    ...request,
    idempotencyKey: null,
    trackingLinkId: scenario.linkLabel
      ? findLinkId(context, business, scenario.linkLabel)
      : null,
  })
  return order
}

function pickVariant(
  context: Context,
  business: Business,
  itemNumber: number,
  variantIndex: number,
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
  return requireFound(rows[variantIndex % rows.length], `Item ${itemNumber}`)
    .variant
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
