import { z } from 'zod'
import type { Context } from '../context.js'
import {
  BILL_STATUSES,
  BILL_TEXT_STATUSES,
  type Bill,
} from '../db/schema/bills.js'
import type { Business } from '../db/schema/businesses.js'
import { getLocalDate } from '../lib/dates.js'
import { LANGUAGES } from '../lib/languages.js'
import { getWhatsAppUrl } from '../lib/urls.js'
import { BILL_ACTIONS, listBillActions } from '../modules/bills/bill-actions.js'
import { buildBillText, listBillTexts } from '../modules/bills/bill-texts.js'
import { formatBillNumber, getBillUrl } from '../modules/bills/bills.js'
import { getPaymentEarnings } from '../modules/inbox/order-money.js'
import {
  CLAIM_STATES,
  findClaimablePayment,
  getClaimState,
} from '../modules/payments/payment-progress.js'
import {
  findConfirmedPayment,
  hasUnconfirmedPayment,
} from '../modules/payments/payments.js'
import { listRefunds } from '../modules/refunds/refunds.js'
import { earningsSchema, refundSchema } from './order-schemas.js'

export const billStatusSchema = z.enum(BILL_STATUSES).meta({ id: 'BillStatus' })

export const billSummarySchema = z
  .object({
    id: z.string(),
    number: z.string().describe('Such as INV-0001'),
    customerName: z.string(),
    description: z.string().describe("The first line's"),
    lineCount: z.int(),
    total: z.int(),
    dueDate: z.string(),
    status: billStatusSchema,
    createdAt: z.int(),
    closedAt: z.int().nullable().describe('When it was paid or voided'),
    disputeLostAt: z
      .int()
      .nullable()
      .describe(
        'When the bank last took money back from the card payment. The status stays paid.',
      ),
    disputedAmount: z
      .int()
      .describe('How much of the total the bank took back'),
  })
  .meta({ id: 'BillSummary' })

export const billDetailSchema = z
  .object({
    ...billSummarySchema.shape,
    customerPhone: z.string(),
    language: z.enum(LANGUAGES).describe("Of the customer's texts"),
    lines: z.array(
      z.object({
        description: z.string(),
        quantity: z.int(),
        unitPrice: z.int(),
        amount: z.int(),
      }),
    ),
    actions: z.array(z.enum(BILL_ACTIONS)),
    earnings: z.union([earningsSchema, z.null()]).describe('Set once paid'),
    refunds: z.array(refundSchema),
    hasUnconfirmedPayment: z.boolean(),
    mpesaCodeState: z.enum(CLAIM_STATES),
    texts: z
      .array(
        z.object({
          id: z.int(),
          offsetDays: z
            .int()
            .nullable()
            .describe(
              "A reminder's distance from the due date; null when the seller sent it",
            ),
          status: z.enum(BILL_TEXT_STATUSES),
          createdAt: z.int(),
        }),
      )
      .describe('Newest first'),
    nextReminderDate: z.string().nullable(),
    url: z.string().describe("The customer's page"),
    shareText: z.string(),
    whatsappUrl: z.string(),
  })
  .meta({ id: 'BillDetail' })

export function toBillSummary(
  context: Context,
  bill: Bill,
): z.input<typeof billSummarySchema> {
  const payment =
    bill.status === 'paid' ? findConfirmedPayment(context, bill.id) : undefined
  return {
    ...bill,
    number: formatBillNumber(bill.number),
    description: bill.lines[0]?.description ?? '',
    lineCount: bill.lines.length,
    disputeLostAt: payment?.disputeLostAt ?? null,
    disputedAmount: payment?.disputedAmount ?? 0,
  }
}

export function toBillDetail(
  context: Context,
  { timeZone }: Business,
  bill: Bill,
): z.input<typeof billDetailSchema> {
  const payment = findConfirmedPayment(context, bill.id)
  const claimablePayment = findClaimablePayment(context, bill.id)
  const isUnconfirmed = hasUnconfirmedPayment(context, bill.id)
  const summary = toBillSummary(context, bill)
  const shareText = buildBillText(context, bill)
  // The text would ask for money that is paid, or thank for money that was taken back.
  const isTextMisleading = isUnconfirmed || summary.disputeLostAt !== null
  return {
    ...summary,
    customerPhone: bill.customerPhone,
    language: bill.language,
    lines: bill.lines.map((line) => ({
      ...line,
      amount: line.quantity * line.unitPrice,
    })),
    actions: listBillActions(context, bill),
    earnings: payment ? getPaymentEarnings(context, payment) : null,
    refunds: listRefunds(context, bill.id),
    hasUnconfirmedPayment: isUnconfirmed,
    mpesaCodeState: claimablePayment
      ? getClaimState(context, claimablePayment)
      : 'none',
    texts: listBillTexts(context, bill.id),
    nextReminderDate:
      bill.nextReminderAt === null || isUnconfirmed
        ? null
        : getLocalDate(bill.nextReminderAt, timeZone),
    url: getBillUrl(context, bill),
    shareText,
    whatsappUrl: getWhatsAppUrl(
      bill.customerPhone,
      isTextMisleading ? undefined : shareText,
    ),
  }
}
