import type { Context } from '../../context.js'
import type { Business } from '../../db/schema/businesses.js'
import type { Order } from '../../db/schema/orders.js'
import type { Payment, Refund } from '../../db/schema/payments.js'
import { getTranslator } from '../../i18n/index.js'
import { formatDateTime } from '../../lib/dates.js'
import type { Language } from '../../lib/languages.js'
import { maskPhone } from '../../lib/phone.js'
import { getOrderUrl } from '../../lib/urls.js'
import { getBusiness } from '../businesses/businesses.js'
import { listOrderItems } from '../orders/order-store.js'
import { findConfirmedPayment, getMpesaReceipt } from '../payments/payments.js'
import { getDisputeState } from '../refunds/disputes.js'
import { findRefundOfPayment } from '../refunds/refunds.js'
import type {
  DocumentContent,
  DocumentTone,
  DocumentTotal,
  PdfFile,
} from './document-content.js'
import { renderDocument } from './render-document.js'

const STATUS_TONES = {
  paid: 'success',
  free: 'success',
  part_paid: 'warning',
  unpaid: 'warning',
  cash_due: 'warning',
  refunding: 'warning',
  cancelled: 'neutral',
  refunded: 'neutral',
  disputed: 'danger',
  part_disputed: 'warning',
} satisfies Record<string, DocumentTone>

type ReceiptStatus = keyof typeof STATUS_TONES

interface Receipt {
  business: Business
  order: Order
  payment: Payment | undefined
  refund: Refund | undefined
  status: ReceiptStatus
  amountPaid: number
  language: Language
}

/**
 * Receipts get forwarded, also by the seller, so every copy masks the phone
 * and omits the email, address, note and fees.
 */
export async function renderOrderReceipt(
  context: Context,
  order: Order,
  language: Language,
): Promise<PdfFile> {
  const t = getTranslator(language, 'documents')
  const business = getBusiness(context, order.businessId)
  const payment = findConfirmedPayment(context, order.id)
  const refund = payment && findRefundOfPayment(context, payment.id)
  const status = getReceiptStatus(order, payment, refund)
  const amountPaid = payment?.amount ?? order.cashCollected ?? 0
  const receipt = {
    business,
    order,
    payment,
    refund,
    status,
    amountPaid,
    language,
  }

  const content = await renderDocument(context, business, {
    language,
    currency: order.currency,
    title: t(amountPaid > 0 ? 'receipt.title' : 'receipt.summaryTitle'),
    number: `#${order.number}`,
    status: {
      label: t(`receipt.status.${status}`),
      tone: STATUS_TONES[status],
    },
    recipient: {
      label: t('receipt.buyer'),
      lines: [order.buyerName, maskPhone(order.buyerPhone)],
    },
    facts: listFacts(receipt),
    lines: listOrderItems(context, order.id).map((item) => ({
      ...item,
      description: item.name,
      detail: [item.size, item.color].filter(Boolean).join(' · '),
    })),
    totals: [...listCharges(receipt), ...listSettlements(receipt)],
    notes: [t(`receipt.note.${status}`, { shop: business.name })],
    link: {
      label: t('receipt.link'),
      url: getOrderUrl(context.config, order.token),
    },
  })
  return { content, fileName: `${business.slug}-${order.number}.pdf` }
}

function getReceiptStatus(
  order: Order,
  payment: Payment | undefined,
  refund: Refund | undefined,
): ReceiptStatus {
  if (refund && refund.status !== 'superseded')
    return refund.status === 'succeeded' ? 'refunded' : 'refunding'
  if (payment) return getDisputeState(payment) ?? 'paid'
  if (order.status === 'cancelled' || order.itemsReturnedAt !== null)
    return 'cancelled'
  if (order.total === 0) return 'free'
  if (order.status === 'pending_payment') return 'unpaid'
  if (order.status !== 'delivered') return 'cash_due'
  if (!order.cashCollected) return 'unpaid'
  return order.cashCollected < order.total ? 'part_paid' : 'paid'
}

function listFacts({
  business,
  order,
  payment,
  language,
}: Receipt): DocumentContent['facts'] {
  const t = getTranslator(language, 'documents')
  const formatTime = (timestamp: number | null): string | null =>
    timestamp === null
      ? null
      : formatDateTime(timestamp, business.timeZone, language)
  return [
    { label: t('receipt.ordered'), value: formatTime(order.createdAt) },
    { label: t('receipt.paid'), value: formatTime(order.paidAt) },
    { label: t('receipt.delivered'), value: formatTime(order.deliveredAt) },
    {
      label: t('receipt.method'),
      value: t(`receipt.methods.${payment?.provider ?? order.method}`),
    },
    {
      label: t('receipt.mpesaCode'),
      value: getMpesaReceipt(payment),
    },
  ].flatMap(({ label, value }) => (value === null ? [] : [{ label, value }]))
}

function listCharges({ order, language }: Receipt): DocumentTotal[] {
  const t = getTranslator(language, 'documents')
  const charges: DocumentTotal[] = [
    { label: t('receipt.subtotal'), amount: order.subtotal },
  ]
  if (order.discountAmount > 0)
    charges.push({
      label: t('receipt.discount', { code: order.discountCode }),
      amount: -order.discountAmount,
    })
  if (order.areaName !== null)
    charges.push({
      label: t('receipt.deliveryTo', { area: order.areaName }),
      amount: order.deliveryFee,
    })
  return [
    ...charges,
    { label: t('receipt.total'), amount: order.total, isEmphasized: true },
  ]
}

function listSettlements({
  order,
  refund,
  status,
  amountPaid,
  language,
}: Receipt): DocumentTotal[] {
  const t = getTranslator(language, 'documents')
  const paid = { label: t('receipt.amountPaid'), amount: amountPaid }
  const disputed =
    order.disputedAmount > 0
      ? [{ label: t('receipt.amountDisputed'), amount: -order.disputedAmount }]
      : []
  switch (status) {
    case 'free':
    case 'cancelled':
      return []
    case 'paid':
    case 'disputed':
    case 'part_disputed':
      return [paid, ...disputed]
    case 'refunding':
    case 'refunded':
      return [
        paid,
        ...disputed,
        {
          label: t(
            status === 'refunded'
              ? 'receipt.amountRefunded'
              : 'receipt.amountRefunding',
          ),
          amount: -(refund?.amount ?? 0),
        },
      ]
    case 'unpaid':
    case 'cash_due':
    case 'part_paid':
      return [
        paid,
        {
          label: t('receipt.amountDue'),
          amount: order.total - amountPaid,
          isEmphasized: true,
        },
      ]
  }
}
