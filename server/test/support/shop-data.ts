import { randomUUID } from 'node:crypto'
import { eq } from 'drizzle-orm'
import type { Business } from '../../src/db/schema/businesses.js'
import {
  deliveryAreas,
  products,
  variants,
  type Product,
} from '../../src/db/schema/catalog.js'
import { discounts, type Discount } from '../../src/db/schema/promotions.js'
import { normalizeSearchText } from '../../src/lib/search-text.js'
import { takeNextNumber } from '../../src/modules/businesses/sequences.js'
import { refreshAvailability } from '../../src/modules/inventory/stock.js'
import type { TestServer } from './test-server.js'

/** One variant; KES 2,000 and stock 5 by default. */
export function insertProduct(
  { context }: TestServer,
  business: Business,
  {
    stock = 5,
    name = 'Kitenge wrap dress',
    size = null,
    ...overrides
  }: Partial<Product> & { stock?: number; size?: string | null } = {},
) {
  const product = context.db
    .insert(products)
    .values({
      id: randomUUID(),
      businessId: business.id,
      itemNumber: takeNextNumber(context, business.id, 'item'),
      name,
      searchText: normalizeSearchText(name),
      price: 2_000_00,
      photos: [],
      active: true,
      unlimited: false,
      createdAt: context.clock.now(),
      ...overrides,
    })
    .returning()
    .get()
  const variantId = randomUUID()
  context.db
    .insert(variants)
    .values({ id: variantId, productId: product.id, size, stock, position: 0 })
    .run()
  refreshAvailability(context, product.id)
  return { ...product, variantId }
}

export function getStock({ context }: TestServer, variantId: string) {
  return context.db
    .select()
    .from(variants)
    .where(eq(variants.id, variantId))
    .get()?.stock
}

export function insertDeliveryArea(
  { context }: TestServer,
  business: Business,
  name = 'Westlands',
  fee = 300_00,
) {
  return context.db
    .insert(deliveryAreas)
    .values({ id: randomUUID(), businessId: business.id, name, fee })
    .returning()
    .get()
}

/** SAVE10, for 10%, by default. */
export function insertDiscount(
  { context }: TestServer,
  business: Business,
  overrides: Partial<Discount> = {},
) {
  return context.db
    .insert(discounts)
    .values({
      id: randomUUID(),
      businessId: business.id,
      code: 'SAVE10',
      kind: 'percent',
      value: 10,
      createdAt: context.clock.now(),
      ...overrides,
    })
    .returning()
    .get()
}

export function getDiscountUses({ context }: TestServer, discountId: string) {
  return context.db
    .select()
    .from(discounts)
    .where(eq(discounts.id, discountId))
    .get()?.used
}
