import { and, eq, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import type { Business } from '../../db/schema/businesses.js'
import { deliveryAreas, type DeliveryArea } from '../../db/schema/catalog.js'
import { publishEvent } from '../../db/transaction.js'
import { createFieldError, requireFound } from '../../lib/errors.js'
import { assertAmountStep } from '../../lib/money.js'
import { normalizeSearchText } from '../../lib/search-text.js'

const MAX_AREA_COUNT = 200

type AreaFields = Pick<DeliveryArea, 'name' | 'fee'>

const getAreasQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(deliveryAreas)
    .where(eq(deliveryAreas.businessId, sql.placeholder('businessId')))
    .orderBy(sql`${deliveryAreas.name} collate nocase`)
    .prepare(),
)

export function listDeliveryAreas(
  context: Context,
  businessId: string,
): DeliveryArea[] {
  return getAreasQuery(context).all({ businessId })
}

/** Returns the existing area when the business already has one with that id. */
export function createDeliveryArea(
  context: Context,
  business: Business,
  input: AreaFields & { id: string },
): DeliveryArea {
  const areas = listDeliveryAreas(context, business.id)
  const existing = areas.find(({ id }) => id === input.id)
  if (existing) return existing
  if (areas.length >= MAX_AREA_COUNT)
    throw createFieldError({ name: 'too_many' })
  const area = { ...input, businessId: business.id }
  assertValidArea(business, area, areas)

  const { changes } = context.db
    .insert(deliveryAreas)
    .values(area)
    .onConflictDoNothing()
    .run()
  if (changes === 0) throw createFieldError({ id: 'duplicate' })
  publishEvent(context, 'catalog:updated', { businessId: business.id })
  return area
}

export function updateDeliveryArea(
  context: Context,
  business: Business,
  areaId: string,
  changes: Partial<AreaFields>,
): DeliveryArea {
  const areas = listDeliveryAreas(context, business.id)
  const area = {
    ...requireFound(
      areas.find(({ id }) => id === areaId),
      `Delivery area ${areaId}`,
    ),
    ...changes,
  }
  assertValidArea(business, area, areas)
  context.db
    .update(deliveryAreas)
    .set({ name: area.name, fee: area.fee })
    .where(eq(deliveryAreas.id, areaId))
    .run()
  publishEvent(context, 'catalog:updated', { businessId: business.id })
  return area
}

/** Orders keep their own copy of the name and fee. A repeat changes nothing. */
export function deleteDeliveryArea(
  context: Context,
  businessId: string,
  areaId: string,
): void {
  context.db
    .delete(deliveryAreas)
    .where(
      and(
        eq(deliveryAreas.businessId, businessId),
        eq(deliveryAreas.id, areaId),
      ),
    )
    .run()
  publishEvent(context, 'catalog:updated', { businessId })
}

function assertValidArea(
  business: Business,
  area: DeliveryArea,
  existingAreas: DeliveryArea[],
): void {
  assertAmountStep(area.fee, business.currency, 'fee')
  const nameKey = normalizeSearchText(area.name)
  const isDuplicate = existingAreas.some(
    ({ id, name }) => id !== area.id && normalizeSearchText(name) === nameKey,
  )
  if (isDuplicate) throw createFieldError({ name: 'duplicate' })
}
