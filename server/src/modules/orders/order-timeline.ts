import { eq } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { getColumnPlaceholders } from '../../db/placeholders.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import {
  orderEvents,
  type OrderEvent,
  type OrderEventDetails,
  type OrderEventType,
} from '../../db/schema/orders.js'
import type { Actor } from '../../lib/actor.js'

export const SYSTEM_ACTOR: Actor = { type: 'system' }

const getInsertQuery = definePreparedQuery((db) =>
  db.insert(orderEvents).values(getColumnPlaceholders(orderEvents)).prepare(),
)

export function recordOrderEvent(
  context: Context,
  orderId: string,
  type: OrderEventType,
  actor: Actor,
  details: OrderEventDetails = {},
): void {
  getInsertQuery(context).run({
    id: null,
    orderId,
    type,
    actorType: actor.type,
    actorUserId: 'userId' in actor ? actor.userId : null,
    details,
    createdAt: context.clock.now(),
  })
}

/** Oldest first. */
export function listOrderEvents(
  context: Context,
  orderId: string,
): OrderEvent[] {
  return context.db
    .select()
    .from(orderEvents)
    .where(eq(orderEvents.orderId, orderId))
    .orderBy(orderEvents.id)
    .all()
}
