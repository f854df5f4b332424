import type { ActionReason } from '../../db/schema/orders.js'
import { canReturnItems } from '../orders/cancel-order.js'
import { canTransition } from '../orders/order-transitions.js'
import type { OrderRow } from './order-rows.js'

export const ORDER_ACTIONS = [
  'retry_refund',
  'enter_mpesa_code',
  'resend_texts',
  'dispatch',
  'send_again',
  'send_pay_link',
  'change_rider',
  'view_receipt',
  'return_items',
  'cancel',
] as const

export type OrderAction = (typeof ORDER_ACTIONS)[number]

const IS_ALLOWED: Record<OrderAction, (order: OrderRow) => boolean> = {
  retry_refund: ({ problems }) => problems.includes('refund_failed'),
  enter_mpesa_code: ({ problems }) => problems.includes('missing_confirmation'),
  resend_texts: ({ problems }) => problems.includes('message_failed'),
  dispatch: (order) =>
    order.status !== 'failed' && canTransition(order, 'out_for_delivery'),
  send_again: (order) =>
    order.status === 'failed' && canTransition(order, 'out_for_delivery'),
  send_pay_link: ({ status, problems }) =>
    status === 'pending_payment' && !problems.includes('missing_confirmation'),
  change_rider: ({ status }) => status === 'out_for_delivery',
  view_receipt: ({ confirmedAt }) => confirmedAt !== null,
  return_items: canReturnItems,
  cancel: (order) => canTransition(order, 'cancelled'),
}

/** The actions that can be `nextAction`, the most urgent first. */
const NEXT_ACTIONS: OrderAction[] = [
  'retry_refund',
  'enter_mpesa_code',
  'dispatch',
  'send_again',
  'send_pay_link',
  'resend_texts',
]

/** Null where the seller must read the order before choosing. */
const REASON_ACTIONS: Record<ActionReason, OrderAction | null> = {
  refund_failed: 'retry_refund',
  missing_confirmation: 'enter_mpesa_code',
  stock_conflict: null,
  wrong_amount: null,
  short_cash: null,
  extra_cash: null,
  message_failed: 'resend_texts',
  delivery_failed: 'send_again',
  ready_to_dispatch: 'dispatch',
  unpaid: 'send_pay_link',
}

export interface AllowedActions {
  actions: OrderAction[]
  nextAction: OrderAction | null
  rowAction: OrderAction | null
}

export function getAllowedActions(order: OrderRow): AllowedActions {
  const actions = ORDER_ACTIONS.filter((action) => IS_ALLOWED[action](order))
  const nextAction =
    NEXT_ACTIONS.find((action) => actions.includes(action)) ?? null
  return {
    actions,
    nextAction,
    rowAction: order.actionReason
      ? getReasonAction(order.actionReason)
      : nextAction,
  }
}

export function getReasonAction(reason: ActionReason): OrderAction | null {
  return REASON_ACTIONS[reason]
}
