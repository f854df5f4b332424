import { desc, eq } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { riders, type Rider } from '../../db/schema/delivery.js'

const RECENT_RIDER_COUNT = 5

export type RiderContact = Pick<Rider, 'name' | 'phone'>

export function saveRider(
  context: Context,
  businessId: string,
  { name, phone }: RiderContact,
): void {
  const changes = { name, lastDispatchedAt: context.clock.now() }
  context.db
    .insert(riders)
    .values({ businessId, phone, ...changes })
    .onConflictDoUpdate({
      target: [riders.businessId, riders.phone],
      set: changes,
    })
    .run()
}

export function listRecentRiders(
  context: Context,
  businessId: string,
): Rider[] {
  return context.db
    .select()
    .from(riders)
    .where(eq(riders.businessId, businessId))
    .orderBy(desc(riders.lastDispatchedAt))
    .limit(RECENT_RIDER_COUNT)
    .all()
}
