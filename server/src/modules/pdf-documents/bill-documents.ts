import type { Context } from '../../context.js'
import type { Bill } from '../../db/schema/bills.js'
import { getTranslator } from '../../i18n/index.js'
import { requireFound } from '../../lib/errors.js'
import type { Language } from '../../lib/languages.js'
import { maskPhone } from '../../lib/phone.js'
import { BILL_STATE_TONES, getBillOverview } from '../bills/bill-overview.js'
import { isBillOpen } from '../bills/bills.js'
import type { DocumentTotal, PdfFile } from './document-content.js'
import { renderDocument } from './render-document.js'

export const BILL_DOCUMENT_TYPES = ['invoice', 'receipt'] as const

/** Only a paid bill has a receipt. Both documents get forwarded, so they mask the phone and omit the fees. */
export async function renderBillDocument(
  context: Context,
  bill: Bill,
  type: (typeof BILL_DOCUMENT_TYPES)[number],
  language: Language,
): Promise<PdfFile> {
  const t = getTranslator(language, 'bills')
  const tDocuments = getTranslator(language, 'documents')
  const { business, state, payment, facts, textValues } = getBillOverview(
    context,
    bill,
    language,
  )
  if (type === 'receipt')
    requireFound(payment, `A confirmed payment of bill ${bill.id}`)

  const totals: DocumentTotal[] = [
    {
      label: tDocuments('receipt.total'),
      amount: bill.total,
      isEmphasized: true,
    },
  ]
  if (state === 'paid' || state === 'part_disputed')
    totals.push({ label: tDocuments('receipt.amountPaid'), amount: bill.total })
  if (payment && state === 'part_disputed')
    totals.push({
      label: tDocuments('receipt.amountDisputed'),
      amount: -payment.disputedAmount,
    })

  const content = await renderDocument(context, business, {
    language,
    currency: bill.currency,
    title: t(`document.${type}`),
    number: textValues.number,
    status: { label: t(`status.${state}`), tone: BILL_STATE_TONES[state] },
    recipient: {
      label: t('facts.customer'),
      lines: [bill.customerName, maskPhone(bill.customerPhone)],
    },
    facts,
    lines: bill.lines,
    totals,
    notes: [t(`document.note.${state}`, textValues)],
    link: {
      label: t(isBillOpen(bill) ? 'document.payLink' : 'document.viewLink'),
      url: textValues.url,
    },
  })
  return {
    content,
    fileName: `${business.slug}-${textValues.number}-${type}.pdf`,
  }
}
