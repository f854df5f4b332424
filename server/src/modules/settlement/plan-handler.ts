import { formatMoney } from '../../lib/money.js'
import { getBusiness } from '../businesses/businesses.js'
import { getReceivedAmount } from '../payments/payments.js'
import { sendPlanAlert } from '../plan-subscriptions/plan-alerts.js'
import {
  completePlanPurchase,
  getPlanPurchase,
  revokePlanPurchase,
} from '../plan-subscriptions/plan-purchases.js'
import type { PayableHandler } from './payable-handler.js'

/** Unconfirmed payments and failed refunds are Rafu's own money, so the operator console lists them, not Needs action. */
export const planHandler: PayableHandler = {
  getAmountDue(context, purchaseId) {
    const { paidAt, price } = getPlanPurchase(context, purchaseId)
    return paidAt === null ? price : 0
  },

  applyPayment(context, payment) {
    completePlanPurchase(context, getPlanPurchase(context, payment.payableId))
  },

  handleEvent(context, payment, event, amount = getReceivedAmount(payment)) {
    const business = getBusiness(context, payment.businessId)
    if (business.deletedAt !== null) return
    if (event === 'wrong_amount' || event === 'extra_payment')
      sendPlanAlert(context, business, 'refunding', {
        amount: formatMoney(amount, payment.currency),
      })
    if (event === 'dispute_lost' && payment.status === 'confirmed')
      revokePlanPurchase(
        context,
        getPlanPurchase(context, payment.payableId),
        amount,
      )
  },
}
