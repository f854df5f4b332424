import { eq } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { disputes, type Dispute } from '../../db/schema/disputes.js'
import type { Payment } from '../../db/schema/payments.js'
import { prorate } from '../../lib/money.js'
import { getReceivedAmount } from '../payments/payments.js'

export function insertDispute(
  { db }: Context,
  dispute: typeof disputes.$inferInsert,
): Dispute {
  return db.insert(disputes).values(dispute).returning().get()
}

export function updateDispute(
  { db }: Context,
  disputeId: string,
  changes: Partial<Dispute>,
): Dispute {
  return db
    .update(disputes)
    .set(changes)
    .where(eq(disputes.id, disputeId))
    .returning()
    .get()
}

/** Oldest first. */
export function listDisputes({ db }: Context, paymentId: string): Dispute[] {
  return db
    .select()
    .from(disputes)
    .where(eq(disputes.paymentId, paymentId))
    .orderBy(disputes.createdAt)
    .all()
}

export function hasOpenDispute(context: Context, paymentId: string): boolean {
  return listDisputes(context, paymentId).some(
    ({ status }) => status === 'open',
  )
}

/** The most that a refund may send. */
export function getUndisputedAmount(payment: Payment): number {
  return getReceivedAmount(payment) - payment.disputedAmount
}

/**
 * What remains of a confirmed payment's net amount after its lost disputes.
 * Every debit is a difference of this value, so rounding errors never accumulate.
 */
export function getUndisputedNet({
  net,
  amount,
  disputedAmount,
}: Pick<Payment, 'net' | 'amount' | 'disputedAmount'>): number {
  return net - prorate(net, disputedAmount, amount)
}

export function getDisputeState(
  payment: Payment,
): 'disputed' | 'part_disputed' | null {
  if (payment.disputedAmount === 0) return null
  return getUndisputedAmount(payment) === 0 ? 'disputed' : 'part_disputed'
}
