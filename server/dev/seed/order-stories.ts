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

// The times of a story are in minutes.
export const HOUR = 60
export const DAY = 24 * HOUR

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
    daysAgo: minutesAgo / DAY,
    run: async ({ context }) => {
      orderId = (await placeOrder(context, getDemoShop(context, slug), story))
        .id
    },
  }
  const eventSteps = Object.entries(events).map(
    ([name, delayMinutes]): DemoStep => ({
      daysAgo: (minutesAgo - delayMinutes) / DAY,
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
