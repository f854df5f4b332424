import type { Context } from '../../context.js'
import type { Bill } from '../../db/schema/bills.js'
import { publishEvent } from '../../db/transaction.js'
import { notifyAboutBill, queueRefundNotice } from '../bills/bill-texts.js'
import {
  closeBill,
  getBillById,
  getBillSubject,
  isBillOpen,
} from '../bills/bills.js'
import {
  clearActionItem,
  raiseActionItem,
} from '../notifications/action-items.js'
import { hasUnconfirmedPayment } from '../payments/payments.js'
import { hasFailedRefund } from '../refunds/refunds.js'
import type { PayableHandler } from './payable-handler.js'

export const billHandler: PayableHandler = {
  getAmountDue(context, billId) {
    const bill = getBillById(context, billId)
    return isBillOpen(bill) ? bill.total : 0
  },

  applyPayment(context, payment) {
    const bill = getBillById(context, payment.payableId)
    closeBill(context, bill, 'paid')
    clearActionItem(context, bill.id, 'wrong_amount')
    clearSettledProblems(context, bill)
    notifyAboutBill(context, bill, 'paid')
  },

  handleEvent(context, payment, event, amount) {
    const bill = getBillById(context, payment.payableId)
    clearSettledProblems(context, bill)
    switch (event) {
      case 'unconfirmed':
        reportProblem(context, bill, 'missing_confirmation')
        break
      case 'wrong_amount':
        reportProblem(context, bill, event)
        queueRefundNotice(context, bill, payment, event)
        break
      case 'extra_payment':
        queueRefundNotice(context, bill, payment, event)
        break
      case 'refund_failed':
        reportProblem(context, bill, event)
        break
      case 'dispute_lost':
        notifyAboutBill(context, bill, event, amount)
        break
    }
    publishEvent(context, 'business:updated', { businessId: bill.businessId })
  },
}

function reportProblem(
  context: Context,
  bill: Bill,
  problem: 'missing_confirmation' | 'wrong_amount' | 'refund_failed',
): void {
  raiseActionItem(context, getBillSubject(bill), problem)
  notifyAboutBill(context, bill, problem)
}

/** A bill can have several payments, so a problem stays until none of them has it. */
function clearSettledProblems(context: Context, { id }: Bill): void {
  if (!hasUnconfirmedPayment(context, id))
    clearActionItem(context, id, 'missing_confirmation')
  if (!hasFailedRefund(context, id))
    clearActionItem(context, id, 'refund_failed')
}
