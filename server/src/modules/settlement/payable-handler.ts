import type { Context } from '../../context.js'
import type { Payment } from '../../db/schema/payments.js'

/**
 * `unconfirmed`: reported paid without a callback. `wrong_amount` and
 * `extra_payment`: the money is being refunded. `refund_queued`: sent again, approved or no longer held.
 */
export type PaymentEvent =
  | 'failed'
  | 'unconfirmed'
  | 'wrong_amount'
  | 'extra_payment'
  | 'dispute_lost'
  | 'refund_queued'
  | 'refund_succeeded'
  | 'refund_failed'
  | 'refund_superseded'

/** What settlement needs from an order, bill or plan purchase. All of it runs in settlement's transaction. */
export interface PayableHandler {
  /** 0 when nothing is due, in which case an arriving payment is refunded. */
  getAmountDue: (context: Context, payableId: string) => number
  /** The payment is confirmed, and a sale is already in the ledger. */
  applyPayment: (context: Context, payment: Payment) => void
  /** Called after the payment or its refund has been updated. `amount` is the refund's or the dispute's, and defaults to the payment's. */
  handleEvent: (
    context: Context,
    payment: Payment,
    event: PaymentEvent,
    amount?: number,
  ) => void
}
