import { z } from 'zod'
import { createTextSchema, parseInput } from '../../lib/validation.js'
import type {
  ActionForm,
  OperatorAction,
} from '../../modules/operator/work-queue.js'

export const MAX_NOTE_LENGTH = 200

type ActionField =
  | 'reason'
  | 'reference'
  | 'receipt'
  | 'paymentReference'
  | 'amount'
  | 'disputedAmount'
  | 'outcome'
  | 'checkedStatements'

/** What the operator must type for each action. An action that takes a reason is a refusal. */
export const ACTION_FIELDS: Record<OperatorAction, ActionField[]> = {
  id_approved: [],
  id_rejected: ['reason'],
  payment_code_entered: ['receipt'],
  payment_closed: ['reason'],
  refund_approved: [],
  refund_retried: [],
  refund_marked_sent: ['reference'],
  refund_marked_failed: ['reason'],
  dispute_marked_won: ['reference'],
  dispute_marked_lost: ['reference'],
  dispute_amount_entered: ['disputedAmount', 'reference'],
  dispute_reviewed: ['outcome'],
  payout_started: [],
  payout_cancelled: [],
  payout_marked_sent: ['reference'],
  payout_marked_failed: ['reason'],
  shop_suspended: ['reason'],
  shop_restored: [],
  payout_recorded: ['amount', 'reference'],
  refund_recorded: ['paymentReference'],
  transfers_resumed: ['checkedStatements'],
}

export const actionSchema = z.enum(
  Object.keys(ACTION_FIELDS) as OperatorAction[],
)

const noteSchema = createTextSchema(MAX_NOTE_LENGTH).min(1)

export function parseActionForm(body: unknown): ActionForm {
  const { action } = parseInput(z.object({ action: actionSchema }), body ?? {})
  const fields = ACTION_FIELDS[action]
  const values = parseInput(
    z.object(Object.fromEntries(fields.map((field) => [field, noteSchema]))),
    body,
  )
  const { amount, disputedAmount, ...notes } = values
  return {
    action,
    note: Object.values(notes)[0] ?? '',
    typedAmount: amount ?? disputedAmount ?? '',
  }
}
