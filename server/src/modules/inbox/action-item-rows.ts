import { and, count, desc, eq, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import { actionItems, type ActionItem } from '../../db/schema/messaging.js'
import { AppError, requireFound } from '../../lib/errors.js'
import { PAGE_SIZE } from '../../lib/pagination.js'
import type { Membership } from '../members/members.js'
import { hasPermission } from '../members/permissions.js'
import { clearActionItem } from '../notifications/action-items.js'
import { discardFailedRows, retryFailedRows } from '../outbox/outbox.js'
import { retryFailedRefunds } from '../settlement/settle-refund.js'

export const ITEM_ACTIONS = ['resend', 'retry_refund', 'dismiss'] as const

type ItemAction = (typeof ITEM_ACTIONS)[number]

/** A missing confirmation is cleared by the M-Pesa code, which the bill's own screen takes. */
const ALLOWED_ACTIONS: Record<ActionItem['reason'], ItemAction[]> = {
  message_failed: ['resend', 'dismiss'],
  refund_failed: ['retry_refund'],
  wrong_amount: ['dismiss'],
  missing_confirmation: [],
}

export interface ActionItemRow extends ActionItem {
  actions: ItemAction[]
  billId: string | null
}

// Rows about products and campaigns are failed marketing emails.
const isVisible = and(
  eq(actionItems.businessId, sql.placeholder('businessId')),
  sql`(${sql.placeholder('includesMarketing')} or subject_type not in ('product', 'campaign'))`,
  sql`(${sql.placeholder('isOwner')} or subject_type <> 'owner_alert')`,
)

/** The placeholder values of `isVisible`. */
function getVisibilityParameters({
  business,
  role,
}: Membership): Record<string, unknown> {
  return {
    businessId: business.id,
    includesMarketing: Number(hasPermission(role, 'manage_marketing')),
    isOwner: Number(role === 'owner'),
  }
}

const getCountQuery = definePreparedQuery((db) =>
  db
    .select({ itemCount: count() })
    .from(actionItems)
    .where(isVisible)
    .prepare(),
)

export function countActionItems(
  context: Context,
  membership: Membership,
): number {
  return (
    getCountQuery(context).get(getVisibilityParameters(membership))
      ?.itemCount ?? 0
  )
}

/** The newest PAGE_SIZE rows. Older ones appear as these are cleared. */
export function listActionItems(
  context: Context,
  membership: Membership,
): ActionItemRow[] {
  return context.db
    .select()
    .from(actionItems)
    .where(isVisible)
    .orderBy(desc(actionItems.createdAt))
    .limit(PAGE_SIZE)
    .all(getVisibilityParameters(membership))
    .map((item) => ({
      ...item,
      actions: ALLOWED_ACTIONS[item.reason],
      billId: item.subjectType === 'bill' ? item.subjectId : null,
    }))
}

export function resolveActionItem(
  context: Context,
  membership: Membership,
  itemId: string,
  action: ItemAction,
): void {
  const { subjectId, reason } = requireFound(
    context.db
      .select()
      .from(actionItems)
      .where(and(eq(actionItems.id, itemId), isVisible))
      .get(getVisibilityParameters(membership)),
    `Action item ${itemId}`,
  )
  if (!ALLOWED_ACTIONS[reason].includes(action))
    throw new AppError(
      'invalid_order_status',
      `Action ${action} does not apply to reason ${reason}`,
    )

  if (action === 'resend') retryFailedRows(context, subjectId)
  else if (action === 'retry_refund') retryFailedRefunds(context, subjectId)
  else if (reason === 'message_failed') discardFailedRows(context, subjectId)
  clearActionItem(context, subjectId, reason)
}
