import { and, eq, lte, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import {
  payments,
  type OnlineMethod,
  type Payment,
} from '../../db/schema/payments.js'
import { requireFound } from '../../lib/errors.js'

export function getPayment(context: Context, paymentId: string): Payment {
  return requireFound(
    context.db.select().from(payments).where(eq(payments.id, paymentId)).get(),
    `Payment ${paymentId}`,
  )
}

export function findPaymentByCallbackToken(
  context: Context,
  token: string,
): Payment | undefined {
  return context.db
    .select()
    .from(payments)
    .where(eq(payments.callbackToken, token))
    .get()
}

export function findCardPayment(
  context: Context,
  paymentRef: string,
): Payment | undefined {
  return context.db
    .select()
    .from(payments)
    .where(
      and(eq(payments.provider, 'card'), eq(payments.providerRef, paymentRef)),
    )
    .get()
}

export function findPaymentByReceipt(
  context: Context,
  provider: OnlineMethod,
  receipt: string,
): Payment | undefined {
  return context.db
    .select()
    .from(payments)
    .where(and(eq(payments.provider, provider), eq(payments.receipt, receipt)))
    .get()
}

const getPaymentsQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(payments)
    .where(eq(payments.payableId, sql.placeholder('payableId')))
    .orderBy(payments.rowId)
    .prepare(),
)

/** The attempts for an order, bill or plan purchase, oldest first. */
export function listPayments(context: Context, payableId: string): Payment[] {
  return getPaymentsQuery(context).all({ payableId })
}

export function findConfirmedPayment(
  context: Context,
  payableId: string,
): Payment | undefined {
  return listPayments(context, payableId).find(
    (payment) => payment.status === 'confirmed',
  )
}

export function updatePayment(
  context: Context,
  paymentId: string,
  changes: Partial<Payment>,
): Payment {
  return context.db
    .update(payments)
    .set(changes)
    .where(eq(payments.id, paymentId))
    .returning()
    .get()
}

/** What arrived, or else what the attempt asked for. */
export function getReceivedAmount(payment: Payment): number {
  return payment.receivedAmount ?? payment.amount
}

/** A card payment's receipt is the gateway's id, which means nothing to a person. */
export function getMpesaReceipt(
  payment: Pick<Payment, 'provider' | 'receipt'> | null | undefined,
): string | null {
  return payment?.provider === 'mpesa' ? payment.receipt : null
}

/** The provider reported a success that no callback has confirmed. */
export function isUnconfirmed(payment: Payment): boolean {
  return payment.status === 'initiated' && payment.reportedPaidAt !== null
}

export function hasUnconfirmedPayment(
  context: Context,
  payableId: string,
): boolean {
  return listPayments(context, payableId).some(isUnconfirmed)
}

export function findPaymentDueForQuery(context: Context): Payment | undefined {
  return context.db
    .select()
    .from(payments)
    .where(lte(payments.nextQueryAt, context.clock.now()))
    .orderBy(payments.nextQueryAt)
    .limit(1)
    .get()
}
