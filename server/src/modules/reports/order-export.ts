import type { Readable } from 'node:stream'
import { and, eq, gte, lt, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import type { Business } from '../../db/schema/businesses.js'
import { orders, type Order } from '../../db/schema/orders.js'
import { payments, refunds, type Payment } from '../../db/schema/payments.js'
import { getTranslator } from '../../i18n/index.js'
import { getLocalDateTime } from '../../lib/dates.js'
import { getItemName } from '../../lib/item-name.js'
import type { Language } from '../../lib/languages.js'
import { toMajorUnits } from '../../lib/money.js'
import { formatPhone } from '../../lib/phone.js'
import { listOrderItems } from '../orders/order-store.js'
import { getMpesaReceipt } from '../payments/payments.js'
import { getUndisputedNet } from '../refunds/disputes.js'
import {
  createCsvStream,
  getTimeRange,
  type CsvColumn,
  type DateRange,
  type TimeRange,
} from './csv-export.js'

/** Small, because a batch blocks every other request while it is built. */
const BATCH_SIZE = 25

interface OrderRow {
  order: Order
  payment: Pick<
    Payment,
    'provider' | 'receipt' | 'amount' | 'net' | 'disputedAmount'
  > | null
  refundId: string | null
}

const getBatchQuery = definePreparedQuery((db) => {
  const { provider, receipt, amount, net, disputedAmount } = payments
  const createdAt = sql.placeholder('createdAt')
  return db
    .select({
      order: orders,
      payment: { provider, receipt, amount, net, disputedAmount },
      refundId: refunds.id,
    })
    .from(orders)
    .leftJoin(
      payments,
      and(
        eq(payments.payableId, orders.id),
        sql`${payments.status} = 'confirmed'`,
      ),
    )
    .leftJoin(refunds, eq(refunds.paymentId, payments.id))
    .where(
      and(
        eq(orders.businessId, sql.placeholder('businessId')),
        gte(orders.createdAt, createdAt),
        lt(orders.createdAt, sql.placeholder('toTime')),
        sql`(${orders.createdAt}, ${orders.rowId}) > (${createdAt}, ${sql.placeholder('rowId')})`,
      ),
    )
    .orderBy(orders.createdAt, orders.rowId)
    .limit(BATCH_SIZE)
    .prepare()
})

/** The orders placed in `range`, oldest first, one per row. */
export function exportOrders(
  context: Context,
  business: Business,
  range: DateRange,
  language: Language,
): Readable {
  return createCsvStream(
    listColumns(context, business, language),
    iterateBatches(context, business.id, getTimeRange(business, range)),
  )
}

function* iterateBatches(
  context: Context,
  businessId: string,
  { fromTime, toTime }: TimeRange,
): Generator<OrderRow[]> {
  let lastKey: Pick<Order, 'createdAt' | 'rowId'> | undefined = {
    createdAt: fromTime,
    rowId: 0,
  }
  while (lastKey) {
    const rows: OrderRow[] = getBatchQuery(context).all({
      businessId,
      toTime,
      createdAt: lastKey.createdAt,
      rowId: lastKey.rowId,
    })
    yield rows
    lastKey = rows[BATCH_SIZE - 1]?.order
  }
}

/** Spaces keep a spreadsheet from reading a phone as a number, and a leading plus would start a formula. */
function formatPhoneCell(phone: string): string {
  return formatPhone(phone).replace(/^\+\d{1,3}/, '($&)')
}

/** What refunds and disputes have left of the payment. Fees are charged only on that part. */
function getKeptPayment({
  payment,
  refundId,
}: OrderRow): Pick<Payment, 'amount' | 'net'> {
  if (!payment || refundId !== null) return { amount: 0, net: 0 }
  return {
    amount: payment.amount - payment.disputedAmount,
    net: getUndisputedNet(payment),
  }
}

function listColumns(
  context: Context,
  { currency, timeZone }: Business,
  language: Language,
): CsvColumn<OrderRow>[] {
  const t = getTranslator(language, 'documents')
  // Looked up once, since a translation per cell would double the time of a batch.
  const {
    orders: headings,
    statuses,
    sources,
  } = t('export', { returnObjects: true })
  const methods = t('receipt.methods', { returnObjects: true })

  function defineColumn(
    name: keyof typeof headings,
    getCell: CsvColumn<OrderRow>['getCell'],
  ): CsvColumn<OrderRow> {
    return { heading: headings[name], getCell }
  }

  function defineAmountColumn(
    name: keyof typeof headings,
    getAmount: (row: OrderRow) => number,
  ): CsvColumn<OrderRow> {
    return defineColumn(name, (row) => toMajorUnits(getAmount(row), currency))
  }

  return [
    defineColumn('number', ({ order }) => order.number),
    defineColumn('date', ({ order }) =>
      getLocalDateTime(order.createdAt, timeZone),
    ),
    defineColumn(
      'status',
      ({ order }) =>
        statuses[order.itemsReturnedAt === null ? order.status : 'returned'],
    ),
    defineColumn('source', ({ order }) => sources[order.source]),
    defineColumn('buyer', ({ order }) => order.buyerName),
    defineColumn('phone', ({ order }) => formatPhoneCell(order.buyerPhone)),
    defineColumn('email', ({ order }) => order.buyerEmail),
    defineColumn('area', ({ order }) => order.areaName),
    defineColumn('address', ({ order }) => order.address),
    defineColumn('note', ({ order }) => order.note),
    defineColumn('items', ({ order }) =>
      listOrderItems(context, order.id)
        .map((item) => `${item.quantity} x ${getItemName(item)}`)
        .join(' | '),
    ),
    defineColumn('currency', () => currency),
    defineAmountColumn('subtotal', ({ order }) => order.subtotal),
    defineColumn('discountCode', ({ order }) => order.discountCode),
    defineAmountColumn('discount', ({ order }) => order.discountAmount),
    defineAmountColumn('deliveryFee', ({ order }) => order.deliveryFee),
    defineAmountColumn('total', ({ order }) => order.total),
    defineColumn(
      'method',
      ({ order, payment }) => methods[payment?.provider ?? order.method],
    ),
    defineColumn('receipt', ({ payment }) => getMpesaReceipt(payment)),
    defineAmountColumn(
      'fees',
      (row) => getKeptPayment(row).amount - getKeptPayment(row).net,
    ),
    defineAmountColumn(
      'cashCollected',
      ({ order }) => order.cashCollected ?? 0,
    ),
    defineAmountColumn(
      'refunded',
      (row) => (row.payment?.amount ?? 0) - getKeptPayment(row).amount,
    ),
    defineAmountColumn(
      'net',
      (row) => getKeptPayment(row).net + (row.order.cashCollected ?? 0),
    ),
    defineColumn('rider', ({ order }) => order.riderName),
  ]
}
