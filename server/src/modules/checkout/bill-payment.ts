import type { Context } from '../../context.js'
import type { Bill } from '../../db/schema/bills.js'
import type { Payment } from '../../db/schema/payments.js'
import { runTransaction } from '../../db/transaction.js'
import { assertBillOpen, formatBillNumber, getBillUrl } from '../bills/bills.js'
import { assertOpenForSales, getBusiness } from '../businesses/businesses.js'
import {
  createPaymentAttempt,
  type PaymentChoice,
} from '../payments/attempts.js'
import { submitPaymentAttempt } from '../settlement/submit-payment.js'

export async function startBillPayment(
  context: Context,
  bill: Bill,
  choice: PaymentChoice,
): Promise<Payment> {
  const { businessId, id, total: amount, currency } = bill
  assertBillOpen(bill)
  assertOpenForSales(getBusiness(context, businessId))
  const payment = runTransaction(context, () =>
    createPaymentAttempt(
      context,
      { businessId, type: 'bill', id, amount, currency },
      choice,
    ),
  )
  return submitPaymentAttempt(context, payment, {
    description: formatBillNumber(bill.number),
    returnUrl: getBillUrl(context, bill),
  })
}
