import type { Context } from '../../context.js'
import type { Business } from '../../db/schema/businesses.js'
import type { Order, PaymentMethod } from '../../db/schema/orders.js'
import type { OnlineMethod, Payment } from '../../db/schema/payments.js'
import { countDeductedUnits } from '../inventory/stock.js'
import { findRefundablePayment } from '../orders/cancel-order.js'
import {
  findConfirmedPayment,
  getMpesaReceipt,
  hasUnconfirmedPayment,
} from '../payments/payments.js'
import { calculateFees, type Fees } from '../plans/fees.js'
import {
  getUndisputedAmount,
  getUndisputedNet,
  hasOpenDispute,
} from '../refunds/disputes.js'
import { isPaymentReversed, needsRefundApproval } from '../refunds/refunds.js'

/** `reversed`: a refund or lost disputes took the whole net amount back. */
export const EARNINGS_STATUSES = ['expected', 'received', 'reversed'] as const

export interface Earnings extends Fees {
  status: (typeof EARNINGS_STATUSES)[number]
  method: PaymentMethod
  receipt: string | null
  /** The part of `net` that a refund or lost disputes took back. */
  debitedAmount: number
}

const NO_FEES = {
  processorFeeBasisPoints: 0,
  processorFee: 0,
  platformFeeBasisPoints: 0,
  platformFee: 0,
}

export function getPaymentEarnings(
  context: Context,
  payment: Payment,
): Earnings {
  const isReversed = isPaymentReversed(context, payment)
  return {
    ...payment,
    status: isReversed ? 'reversed' : 'received',
    debitedAmount: payment.net - (isReversed ? 0 : getUndisputedNet(payment)),
    method: payment.provider,
    receipt: getMpesaReceipt(payment),
  }
}

/** Null for an order that ended before any money arrived. */
export function getEarnings(
  context: Context,
  business: Business,
  order: Order,
): Earnings | null {
  const payment = findConfirmedPayment(context, order.id)
  if (payment) return getPaymentEarnings(context, payment)
  const { method, total } = order
  if (order.status === 'delivered')
    return {
      ...NO_FEES,
      net: order.cashCollected ?? 0,
      status: 'received',
      method,
      receipt: null,
      debitedAmount: 0,
    }
  if (order.stage === 'done') return null
  const fees =
    method === 'cod'
      ? { ...NO_FEES, net: total }
      : calculateFees(total, method, business.plan)
  return {
    ...fees,
    status: 'expected',
    method,
    receipt: null,
    debitedAmount: 0,
  }
}

/** What cancelling the order, or marking its items returned, would do. */
export interface Reversal {
  refund: {
    amount: number
    method: OnlineMethod
    needsApproval: boolean
    hasOpenDispute: boolean
  } | null
  restockCount: number
  hasUnconfirmedPayment: boolean
}

export function previewReversal(context: Context, orderId: string): Reversal {
  const payment = findRefundablePayment(context, orderId)
  return {
    refund: payment
      ? {
          amount: getUndisputedAmount(payment),
          method: payment.provider,
          needsApproval: needsRefundApproval(context, payment),
          hasOpenDispute: hasOpenDispute(context, payment.id),
        }
      : null,
    restockCount: countDeductedUnits(context, orderId),
    hasUnconfirmedPayment: hasUnconfirmedPayment(context, orderId),
  }
}
