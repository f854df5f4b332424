import { eq, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import { deliveryAreas, type DeliveryArea } from '../../db/schema/catalog.js'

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
