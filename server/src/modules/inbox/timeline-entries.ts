import { eq } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { members, type Business } from '../../db/schema/businesses.js'
import type { OrderEvent, OrderEventDetails } from '../../db/schema/orders.js'
import { listOrderEvents } from '../orders/order-timeline.js'

/** `viewer` is the member who is reading the timeline. */
export const TIMELINE_ACTORS = [
  'viewer',
  'owner',
  'staff',
  'buyer',
  'rider',
  'operator',
  'system',
] as const

type TimelineActor = (typeof TIMELINE_ACTORS)[number]

export interface TimelineEntry
  extends OrderEventDetails, Pick<OrderEvent, 'id' | 'type' | 'createdAt'> {
  actor: TimelineActor
  staffName: string | null
}

/** Newest first. */
export function listTimelineEntries(
  context: Context,
  business: Business,
  orderId: string,
  viewerId: string,
): TimelineEntry[] {
  const staff = context.db
    .select()
    .from(members)
    .where(eq(members.businessId, business.id))
    .all()

  function getActor({ actorType, actorUserId }: OrderEvent): TimelineActor {
    if (actorType !== 'member') return actorType
    if (actorUserId === viewerId) return 'viewer'
    return actorUserId === business.ownerId ? 'owner' : 'staff'
  }

  return listOrderEvents(context, orderId)
    .map((event) => ({
      ...event.details,
      id: event.id,
      type: event.type,
      createdAt: event.createdAt,
      actor: getActor(event),
      staffName:
        staff.find(({ userId }) => userId === event.actorUserId)?.name ?? null,
    }))
    .reverse()
}
