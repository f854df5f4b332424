import { z } from 'zod'
import type { Context } from '../context.js'
import type { Business } from '../db/schema/businesses.js'
import { LEDGER_ENTRY_TYPES } from '../db/schema/ledger.js'
import { ONLINE_METHODS } from '../db/schema/payments.js'
import { PAYOUT_SCHEDULES, type Payout } from '../db/schema/payouts.js'
import { isInKenya } from '../lib/countries.js'
import { createTextSchema } from '../lib/validation.js'
import { KENYAN_BANK_PAYBILLS } from '../modules/payouts/kenyan-banks.js'
import { formatDestination } from '../modules/payouts/payout-messages.js'
import {
  getPayoutSummary,
  PAYOUT_BLOCKS,
} from '../modules/payouts/payout-summary.js'
import { listOpenPayouts } from '../modules/payouts/payouts.js'
import { findPayoutHold } from '../modules/payouts/submit-payout.js'
import { getTransferLimits } from '../modules/payouts/transfer-amounts.js'
import { typedPhoneSchema } from './framework/schemas.js'

export const scheduleSchema = z
  .enum(PAYOUT_SCHEDULES)
  .meta({ id: 'PayoutSchedule' })

export const destinationSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('mpesa'), phone: typedPhoneSchema }),
    z.object({
      type: z.literal('bank'),
      bankName: createTextSchema(80).min(1),
      accountName: createTextSchema(80).min(1),
      accountNumber: z.string().max(60),
    }),
  ])
  .meta({ id: 'PayoutDestination' })

export const payoutSummarySchema = z
  .object({
    balance: z.int(),
    payableAmount: z.int().describe('What Pay out now would send'),
    minimumAmount: z.int(),
    pendingAmount: z.int().describe('The payouts that are on their way'),
    destination: z.union([destinationSchema, z.null()]),
    destinationLabel: z.string().nullable(),
    schedule: scheduleSchema,
    heldUntil: z.int().nullable(),
    block: z.union([
      z.enum(PAYOUT_BLOCKS).meta({ id: 'PayoutBlock' }),
      z.null(),
    ]),
    nextPayout: z.object({ date: z.string(), amount: z.int() }).nullable(),
    allowsMpesa: z.boolean(),
    bankNames: z
      .array(z.string())
      .describe('The banks to choose from. Empty when any name may be typed'),
  })
  .meta({ id: 'PayoutSummary' })

export function toPayoutSummaryResponse(
  context: Context,
  business: Business,
): z.input<typeof payoutSummarySchema> {
  const summary = getPayoutSummary(context, business)
  const isKenyan = isInKenya(business)
  return {
    ...summary,
    destinationLabel:
      summary.destination && formatDestination(summary.destination),
    minimumAmount: getTransferLimits(business).minAmount,
    pendingAmount: listOpenPayouts(context, business.id).reduce(
      (sum, { amount }) => sum + amount,
      0,
    ),
    allowsMpesa: isKenyan,
    bankNames: isKenyan ? [...KENYAN_BANK_PAYBILLS.keys()] : [],
  }
}

export const payoutSchema = z
  .object({
    id: z.string(),
    amount: z.int(),
    destination: z.enum(['mpesa', 'bank']),
    account: z.string(),
    schedule: z
      .union([scheduleSchema, z.null()])
      .describe('Null for Pay out now'),
    status: z.enum(['scheduled', 'sent', 'failed']),
    stage: z
      .enum([
        'held',
        'sending',
        'bank_transfer',
        'checking',
        'sent',
        'sent_late',
        'failed',
        'cancelled',
      ])
      .describe('The status in more detail'),
    receipt: z.string().nullable(),
    createdAt: z.int(),
    completedAt: z.int().nullable(),
  })
  .meta({ id: 'Payout' })

type PayoutResponse = z.input<typeof payoutSchema>

export function toPayoutResponse(
  context: Context,
  payout: Payout,
): PayoutResponse {
  const { status, destination } = payout
  return {
    ...payout,
    destination: destination.type,
    account: formatDestination(destination),
    status: status === 'sent' || status === 'failed' ? status : 'scheduled',
    stage: getPayoutStage(context, payout),
  }
}

function getPayoutStage(
  context: Context,
  payout: Payout,
): PayoutResponse['stage'] {
  const { status } = payout
  if (status === 'sent') return payout.lateSuccessOfId ? 'sent_late' : 'sent'
  if (status === 'failed')
    return payout.submittedAt === null ? 'cancelled' : 'failed'
  if (status === 'unresolved') return 'checking'
  if (status === 'queued' && findPayoutHold(context, payout)) return 'held'
  return payout.channel === 'operator' ? 'bank_transfer' : 'sending'
}

export const statementEntrySchema = z
  .object({
    id: z.int(),
    type: z.enum(LEDGER_ENTRY_TYPES),
    amount: z.int(),
    balanceAfter: z.int(),
    createdAt: z.int(),
    source: z.object({
      type: z.enum(['order', 'bill', 'payout']),
      id: z.string(),
      label: z.string(),
    }),
    customerName: z.string().nullable(),
    method: z.enum(ONLINE_METHODS).nullable(),
    receipt: z.string().nullable(),
  })
  .meta({ id: 'StatementEntry' })
