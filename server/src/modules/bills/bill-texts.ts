import { desc, eq } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { billTexts, type Bill, type BillText } from '../../db/schema/bills.js'
import type { Payment } from '../../db/schema/payments.js'
import { publishEvent } from '../../db/transaction.js'
import { getTranslator } from '../../i18n/index.js'
import { formatDate, getLocalDate } from '../../lib/dates.js'
import type { Language } from '../../lib/languages.js'
import { formatMoney } from '../../lib/money.js'
import type { SmsMessage } from '../../providers/sms/sms-sender.js'
import { getBusiness } from '../businesses/businesses.js'
import { notifyMembers } from '../notifications/notify.js'
import { queueSms } from '../outbox/messages.js'
import { enqueueTask, type OutboxTask } from '../outbox/outbox.js'
import {
  getReceivedAmount,
  hasUnconfirmedPayment,
} from '../payments/payments.js'
import {
  formatBillNumber,
  getBillById,
  getBillSubject,
  getBillUrl,
  isBillOpen,
} from './bills.js'

interface PaymentRequest extends SmsMessage {
  billId: string
  textId: number
}

export const billTextTask: OutboxTask<PaymentRequest> = {
  kind: 'bill_text',
  lane: 'sms',
}

/** The values that every text, page and PDF about a bill interpolates. */
export function getBillTextValues(
  context: Context,
  bill: Bill,
  language: Language,
): Record<
  'shop' | 'customer' | 'number' | 'total' | 'dueDate' | 'url',
  string
> {
  return {
    shop: getBusiness(context, bill.businessId).name,
    customer: bill.customerName,
    number: formatBillNumber(bill.number),
    total: formatMoney(bill.total, bill.currency),
    dueDate: formatDate(bill.dueDate, language),
    url: getBillUrl(context, bill),
  }
}

/** The text that fits the bill's state now. */
export function buildBillText(
  context: Context,
  bill: Bill,
  template: 'sent' | 'reminder' = 'sent',
): string {
  const { timeZone } = getBusiness(context, bill.businessId)
  const isOverdue = getLocalDate(context.clock.now(), timeZone) > bill.dueDate
  const openKey = isOverdue ? 'overdue' : template
  const key =
    bill.status === 'paid' || bill.status === 'void' ? bill.status : openKey
  return getTranslator(bill.language, 'bills')(
    `text.${key}`,
    getBillTextValues(context, bill, bill.language),
  )
}

/** `offsetDays` is null unless the text is a scheduled reminder. */
export function queuePaymentRequest(
  context: Context,
  bill: Bill,
  offsetDays: number | null,
): void {
  const { id: textId } = context.db
    .insert(billTexts)
    .values({
      billId: bill.id,
      offsetDays,
      status: 'queued',
      createdAt: context.clock.now(),
    })
    .returning()
    .get()
  const text = buildBillText(
    context,
    bill,
    offsetDays === null ? 'sent' : 'reminder',
  )
  enqueueTask(
    context,
    billTextTask,
    { billId: bill.id, textId, to: bill.customerPhone, text },
    getBillSubject(bill),
  )
}

/** A retry can run long after the text was queued, and must not ask for money that is no longer due. */
export async function deliverPaymentRequest(
  context: Context,
  { billId, textId, to, text }: PaymentRequest,
): Promise<void> {
  const bill = getBillById(context, billId)
  if (isBillOpen(bill) && !hasUnconfirmedPayment(context, billId)) {
    await context.providers.sms.sendSms({ to, text })
    setBillTextStatus(context, textId, 'sent')
  } else {
    context.db.delete(billTexts).where(eq(billTexts.id, textId)).run()
  }
  publishEvent(context, 'business:updated', { businessId: bill.businessId })
}

export function setBillTextStatus(
  { db }: Context,
  textId: number,
  status: BillText['status'],
): void {
  db.update(billTexts).set({ status }).where(eq(billTexts.id, textId)).run()
}

/** Newest first. */
export function listBillTexts({ db }: Context, billId: string): BillText[] {
  return db
    .select()
    .from(billTexts)
    .where(eq(billTexts.billId, billId))
    .orderBy(desc(billTexts.id))
    .all()
}

export function queueRefundNotice(
  context: Context,
  bill: Bill,
  payment: Payment,
  reason: 'wrong_amount' | 'extra_payment',
): void {
  const text = getTranslator(bill.language, 'bills')(`text.${reason}`, {
    ...getBillTextValues(context, bill, bill.language),
    amount: formatMoney(getReceivedAmount(payment), payment.currency),
  })
  queueSms(
    context,
    { to: payment.phone ?? bill.customerPhone, text },
    getBillSubject(bill),
  )
}

export function notifyAboutBill(
  context: Context,
  bill: Bill,
  type:
    | 'paid'
    | 'wrong_amount'
    | 'missing_confirmation'
    | 'refund_failed'
    | 'dispute_lost',
  amount = bill.total,
): void {
  notifyMembers(
    context,
    getBusiness(context, bill.businessId),
    'manage_bills',
    {
      path: `/bills/${bill.id}`,
      buildText: (language) => {
        const t = getTranslator(language, 'bills')
        const values = {
          ...getBillTextValues(context, bill, language),
          amount: formatMoney(amount, bill.currency),
        }
        return {
          title: t(`notification.${type}.title`, values),
          body: t(`notification.${type}.body`, values),
        }
      },
    },
  )
}
