import { z } from 'zod'
import { createTextSchema, parseInput } from '../../lib/validation.js'
import type { OperatorAction } from '../../modules/operator/work-queue.js'

export const MAX_NOTE_LENGTH = 200

/** What the operator must type for each action. An action that takes a reason is a refusal. */
export const ACTION_FIELDS: Record<
  OperatorAction,
  'reason' | 'reference' | 'receipt' | null
> = {
  id_approved: null,
  id_rejected: 'reason',
  payment_code_entered: 'receipt',
  payment_closed: 'reason',
  refund_approved: null,
  refund_retried: null,
  refund_marked_sent: 'reference',
  refund_marked_failed: 'reason',
  payout_started: null,
  payout_cancelled: null,
  payout_marked_sent: 'reference',
  payout_marked_failed: 'reason',
  shop_suspended: 'reason',
  shop_restored: null,
}

export const actionSchema = z.enum(
  Object.keys(ACTION_FIELDS) as OperatorAction[],
)

export function parseActionForm(body: unknown): {
  action: OperatorAction
  note: string
} {
  const { action } = parseInput(z.object({ action: actionSchema }), body ?? {})
  const field = ACTION_FIELDS[action]
  if (!field) return { action, note: '' }
  const values = parseInput(
    z.object({ [field]: createTextSchema(MAX_NOTE_LENGTH).min(1) }),
    body,
  )
  return { action, note: values[field] ?? '' }
}
