import type { Context } from '../../context.js'
import type { ActionReason, Order } from '../../db/schema/orders.js'
import type { Actor } from '../../lib/actor.js'
import { createFieldError } from '../../lib/errors.js'
import type { SmsMessage } from '../../providers/sms/sms-sender.js'
import { clearOrderProblems } from '../orders/order-problems.js'
import { publishOrderEvent } from '../orders/order-store.js'
import { recordOrderEvent } from '../orders/order-timeline.js'
import {
  discardFailedRows,
  listFailedRows,
  retryFailedRows,
} from '../outbox/outbox.js'

/** The other problems leave money or stock unsettled, so only their own action clears them. */
const DISMISSIBLE_PROBLEMS = [
  'wrong_amount',
  'short_cash',
  'extra_cash',
  'message_failed',
] as const

export function isDismissible(
  reason: ActionReason,
): reason is (typeof DISMISSIBLE_PROBLEMS)[number] {
  return DISMISSIBLE_PROBLEMS.some((problem) => problem === reason)
}

export function dismissOrderProblem(
  context: Context,
  order: Order,
  problem: ActionReason,
  actor: Actor,
): void {
  if (!isDismissible(problem)) throw createFieldError({ reason: 'invalid' })
  if (!order.problems.includes(problem)) return
  if (problem === 'message_failed') discardFailedRows(context, order.id)
  recordOrderEvent(context, order.id, 'problem_dismissed', actor, {
    reason: problem,
  })
  clearOrderProblems(context, order.id, [problem])
}

export interface FailedText {
  id: number
  phone: string
  text: string
}

export function listFailedTexts(
  context: Context,
  orderId: string,
): FailedText[] {
  return listFailedRows(context, orderId)
    .filter(({ lane }) => lane === 'sms')
    .map(({ id, payload }) => {
      const { to, text } = payload as SmsMessage
      return { id, phone: to, text }
    })
}

export function resendOrderTexts(
  context: Context,
  order: Order,
  actor: Actor,
): void {
  if (!order.problems.includes('message_failed')) return
  retryFailedRows(context, order.id)
  recordOrderEvent(context, order.id, 'texts_resent', actor)
  clearOrderProblems(context, order.id, ['message_failed'])
}

export function recordReceiptClaim(
  context: Context,
  order: Order,
  actor: Actor,
): void {
  recordOrderEvent(context, order.id, 'receipt_claimed', actor)
  publishOrderEvent(context, 'order:updated', order)
}
