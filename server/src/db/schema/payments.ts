import { sql } from 'drizzle-orm'
import {
  check,
  index,
  integer,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core'
import { PAYMENT_FAILURE_REASONS } from '../../providers/payment-result.js'
import { businesses } from './businesses.js'

export const ONLINE_METHODS = ['mpesa', 'card'] as const

/** `unapplied` money arrived in the wrong amount or when nothing was due, and is refunded. */
const PAYMENT_STATUSES = [
  'initiated',
  'confirmed',
  'failed',
  'unapplied',
] as const

export type OnlineMethod = (typeof ONLINE_METHODS)[number]

export const payments = sqliteTable(
  'payments',
  {
    rowId: integer().primaryKey(),
    id: text().notNull().unique(),
    businessId: text()
      .notNull()
      .references(() => businesses.id),
    payableType: text({ enum: ['order', 'bill', 'plan'] }).notNull(),
    payableId: text().notNull(),
    provider: text({ enum: ONLINE_METHODS }).notNull(),
    /** Daraja's CheckoutRequestID, or the card gateway's payment_id. */
    providerRef: text(),
    /** The secret in the attempt's M-Pesa callback URL. */
    callbackToken: text().notNull().unique(),
    phone: text(),
    checkoutUrl: text(),
    currency: text().notNull(),
    amount: integer().notNull(),
    status: text({ enum: PAYMENT_STATUSES }).notNull(),
    failureReason: text({ enum: PAYMENT_FAILURE_REASONS }),
    /** The attempt timed out without a result, so the payer may still have paid. */
    isOutcomeUnknown: integer({ mode: 'boolean' }).notNull().default(false),
    receivedAmount: integer(),
    receipt: text(),
    processorFeeBasisPoints: integer().notNull().default(0),
    processorFee: integer().notNull().default(0),
    platformFeeBasisPoints: integer().notNull().default(0),
    platformFee: integer().notNull().default(0),
    net: integer().notNull().default(0),
    /** The provider's latest message about this attempt. */
    raw: text({ mode: 'json' }),
    queryCount: integer().notNull().default(0),
    nextQueryAt: integer(),
    /** When a status query reported a success that no callback has confirmed. */
    reportedPaidAt: integer(),
    /** The M-Pesa code that someone typed for this attempt. */
    claimedReceipt: text(),
    claimStatus: text({ enum: ['checking', 'rejected'] }),
    claimedAt: integer(),
    /** The sum of the lost disputes, at most `receivedAmount`. */
    disputedAmount: integer().notNull().default(0),
    /** When `disputedAmount` last rose. */
    disputeLostAt: integer(),
    createdAt: integer().notNull(),
    settledAt: integer(),
  },
  (table) => [
    index('payments_payable').on(table.payableId),
    index('payments_provider_ref').on(table.providerRef),
    uniqueIndex('payments_receipt').on(table.provider, table.receipt),
    uniqueIndex('payments_one_confirmed')
      .on(table.payableId)
      .where(sql`status = 'confirmed'`),
    index('payments_next_query')
      .on(table.nextQueryAt)
      .where(sql`next_query_at is not null`),
    index('payments_outcome_unknown')
      .on(table.createdAt)
      .where(sql`is_outcome_unknown = 1`),
    index('payments_open')
      .on(table.businessId)
      .where(sql`status = 'initiated'`),
    check(
      'payments_net',
      sql`status <> 'confirmed' or (received_amount = amount and net = amount - processor_fee - platform_fee)`,
    ),
  ],
)

export type Payment = typeof payments.$inferSelect
export type PayableType = Payment['payableType']

/**
 * `held`: waits for the result of a card dispute. `superseded`: never sent, because disputes returned the whole payment.
 * `unresolved`: submitted, and without a result for so long that the operator must check.
 */
export const REFUND_STATUSES = [
  'awaiting_approval',
  'held',
  'queued',
  'submitted',
  'unresolved',
  'succeeded',
  'superseded',
  'failed',
] as const

export const refunds = sqliteTable(
  'refunds',
  {
    id: text().primaryKey(),
    businessId: text()
      .notNull()
      .references(() => businesses.id),
    paymentId: text()
      .notNull()
      .unique()
      .references(() => payments.id),
    amount: integer().notNull(),
    status: text({ enum: REFUND_STATUSES }).notNull(),
    /** Identifies one submission: the secret in its result URL, or the card gateway's refund_id. */
    submissionToken: text().unique(),
    failureReason: text(),
    createdAt: integer().notNull(),
    submittedAt: integer(),
    completedAt: integer(),
  },
  (table) => [index('refunds_status').on(table.status, table.businessId)],
)

export type Refund = typeof refunds.$inferSelect
