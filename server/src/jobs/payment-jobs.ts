import { flagUnpaidOrders } from '../modules/orders/order-problems.js'
import { refundTask } from '../modules/refunds/refunds.js'
import { queryOpenPayments } from '../modules/settlement/query-payments.js'
import {
  receiptLookupTask,
  requestReceiptLookup,
} from '../modules/settlement/receipt-claims.js'
import { failQueuedRefund } from '../modules/settlement/settle-refund.js'
import {
  reviewSubmittedRefunds,
  submitRefund,
} from '../modules/settlement/submit-refund.js'
import { defineTaskHandler, type Job } from './job.js'

export const paymentJobs: Job[] = [
  { name: 'query-open-payments', intervalSeconds: 15, run: queryOpenPayments },
  { name: 'flag-unpaid-orders', intervalSeconds: 15, run: flagUnpaidOrders },
  {
    name: 'review-submitted-refunds',
    intervalSeconds: 120,
    run: reviewSubmittedRefunds,
  },
]

export const paymentHandlers = [
  defineTaskHandler(refundTask, {
    run: (context, { refundId }) => submitRefund(context, refundId),
    onFailure: (context, { refundId }) => failQueuedRefund(context, refundId),
  }),
  defineTaskHandler(receiptLookupTask, {
    run: (context, { paymentId, receipt }) =>
      requestReceiptLookup(context, paymentId, receipt),
  }),
]
