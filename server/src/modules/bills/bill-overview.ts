import type { Context } from '../../context.js'
import type { Bill, BillStatus } from '../../db/schema/bills.js'
import type { Business } from '../../db/schema/businesses.js'
import type { Payment, Refund } from '../../db/schema/payments.js'
import { getTranslator } from '../../i18n/index.js'
import { formatDate, formatDateTime, getLocalDate } from '../../lib/dates.js'
import type { Language } from '../../lib/languages.js'
import { formatMoney } from '../../lib/money.js'
import { getBusiness } from '../businesses/businesses.js'
import { findConfirmedPayment, getMpesaReceipt } from '../payments/payments.js'
import { getDisputeState } from '../refunds/disputes.js'
import { listRefunds } from '../refunds/refunds.js'
import { getBillTextValues } from './bill-texts.js'
import { isBillOpen } from './bills.js'

/** What the customer's page and PDFs show. */
export interface BillOverview {
  bill: Bill
  business: Business
  state: BillStatus | 'disputed' | 'part_disputed'
  payment: Payment | undefined
  refunds: Refund[]
  facts: { label: string; value: string }[]
  textValues: ReturnType<typeof getBillTextValues> & { disputedAmount: string }
}

export const BILL_STATE_TONES = {
  sent: 'warning',
  overdue: 'danger',
  paid: 'success',
  void: 'neutral',
  disputed: 'danger',
  part_disputed: 'warning',
} as const satisfies Record<BillOverview['state'], string>

export function getBillOverview(
  context: Context,
  bill: Bill,
  language: Language,
): BillOverview {
  const business = getBusiness(context, bill.businessId)
  const payment = findConfirmedPayment(context, bill.id)
  return {
    bill,
    business,
    state: (payment && getDisputeState(payment)) ?? bill.status,
    payment,
    refunds: listRefunds(context, bill.id),
    facts: listFacts(bill, payment, business.timeZone, language),
    textValues: {
      ...getBillTextValues(context, bill, language),
      disputedAmount: formatMoney(payment?.disputedAmount ?? 0, bill.currency),
    },
  }
}

function listFacts(
  bill: Bill,
  payment: Payment | undefined,
  timeZone: string,
  language: Language,
): BillOverview['facts'] {
  const t = getTranslator(language, 'bills')
  const facts: BillOverview['facts'] = [
    {
      label: t('facts.sent'),
      value: formatDate(getLocalDate(bill.createdAt, timeZone), language),
    },
  ]
  if (isBillOpen(bill))
    facts.push({
      label: t('facts.due'),
      value: formatDate(bill.dueDate, language),
    })
  if (payment?.settledAt) {
    facts.push(
      {
        label: t('facts.paid'),
        value: formatDateTime(payment.settledAt, timeZone, language),
      },
      {
        label: t('facts.method'),
        value: getTranslator(
          language,
          'web',
        )(`payment.methods.${payment.provider}`),
      },
    )
  }
  const receipt = getMpesaReceipt(payment)
  if (receipt) facts.push({ label: t('facts.mpesaCode'), value: receipt })
  return facts
}
