import { randomUUID } from 'node:crypto'
import { and, eq } from 'drizzle-orm'
import type { Context } from '../../context.js'
import {
  actionItems,
  type ActionItem,
  type Subject,
} from '../../db/schema/messaging.js'
import { publishEvent } from '../../db/transaction.js'

/** Adds a Needs action row, unless `subject` already has one for `reason`. */
export function raiseActionItem(
  context: Context,
  subject: Subject,
  reason: ActionItem['reason'],
): void {
  const { changes } = context.db
    .insert(actionItems)
    .values({
      id: randomUUID(),
      businessId: subject.businessId,
      subjectType: subject.type,
      subjectId: subject.id,
      subjectLabel: subject.label,
      reason,
      createdAt: context.clock.now(),
    })
    .onConflictDoNothing()
    .run()
  if (changes > 0)
    publishEvent(context, 'business:updated', {
      businessId: subject.businessId,
    })
}

export function clearActionItem(
  context: Context,
  subjectId: string,
  reason: ActionItem['reason'],
): void {
  const item = context.db
    .delete(actionItems)
    .where(
      and(eq(actionItems.subjectId, subjectId), eq(actionItems.reason, reason)),
    )
    .returning()
    .get()
  if (item)
    publishEvent(context, 'business:updated', { businessId: item.businessId })
}
