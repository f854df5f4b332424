import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm'
import { z } from 'zod'
import type { Context } from '../../context.js'
import { definePreparedQuery, toLiteralLimit } from '../../db/prepared-query.js'
import type { Business } from '../../db/schema/businesses.js'
import { orders, type Order } from '../../db/schema/orders.js'
import { orderSearch } from '../../db/search-indexes.js'
import { buildMatchQuery } from '../../lib/buyer-search.js'
import {
  decodeUpperBound,
  NO_UPPER_BOUND,
} from '../../lib/descending-cursor.js'
import {
  createPage,
  decodeCursor,
  PAGE_SIZE,
  type Page,
} from '../../lib/pagination.js'

export const INBOX_TABS = [
  'needs_action',
  'paid',
  'out',
  'done',
  'all',
] as const

type InboxTab = (typeof INBOX_TABS)[number]

const ROW_COLUMNS = {
  rowId: orders.rowId,
  id: orders.id,
  number: orders.number,
  source: orders.source,
  buyerName: orders.buyerName,
  areaName: orders.areaName,
  coverImageId: orders.coverImageId,
  total: orders.total,
  method: orders.method,
  status: orders.status,
  problems: orders.problems,
  actionReason: orders.actionReason,
  riderName: orders.riderName,
  cashCollected: orders.cashCollected,
  createdAt: orders.createdAt,
  confirmedAt: orders.confirmedAt,
  paidAt: orders.paidAt,
  itemsReturnedAt: orders.itemsReturnedAt,
}

/** What a list reads of an order. */
export type OrderRow = Pick<Order, keyof typeof ROW_COLUMNS>

const { placeholder } = sql
const isInBusiness = eq(orders.businessId, placeholder('businessId'))

const ROW_COLUMN_ENTRIES = Object.entries(ROW_COLUMNS)

// drizzle's own mapper inspects each column's class for every value, which costs as much as the query.
function toOrderRow(values: unknown[]): OrderRow {
  const row: Record<string, unknown> = {}
  ROW_COLUMN_ENTRIES.forEach(([key, column], index) => {
    const value = values[index]
    row[key] = value === null ? null : column.mapFromDriverValue(value)
  })
  return row as OrderRow
}

type ListRows = (
  context: Context,
  parameters: Record<string, unknown>,
) => OrderRow[]

function definePageQuery(condition: SQL): ListRows {
  const getQuery = definePreparedQuery((db) =>
    db
      .select(ROW_COLUMNS)
      .from(orders)
      .where(
        and(isInBusiness, condition, lt(orders.number, placeholder('before'))),
      )
      .orderBy(desc(orders.number))
      .limit(toLiteralLimit(PAGE_SIZE + 1))
      .prepare(),
  )
  return (context, parameters) =>
    getQuery(context).values(parameters).map(toOrderRow)
}

// Literal conditions, so that SQLite can match the partial indexes.
const listNeedsActionRows = definePageQuery(sql`action_reason is not null`)
const listNoActionRows = definePageQuery(sql`action_reason is null`)
const listStageRows = definePageQuery(eq(orders.stage, placeholder('stage')))
const listBuyerRows = definePageQuery(
  eq(orders.buyerPhone, placeholder('phone')),
)

const getNumberQuery = definePreparedQuery((db) =>
  db
    .select(ROW_COLUMNS)
    .from(orders)
    .where(and(isInBusiness, eq(orders.number, placeholder('number'))))
    .prepare(),
)

// A cross join keeps the search index as the outer loop.
const getSearchQuery = definePreparedQuery((db) =>
  db
    .select(ROW_COLUMNS)
    .from(orderSearch)
    .crossJoin(orders)
    .where(
      and(
        sql`${orderSearch} match ${placeholder('matchQuery')}`,
        lt(orderSearch.rowId, sql`cast(${placeholder('before')} as integer)`),
        eq(orders.rowId, orderSearch.rowId),
        isInBusiness,
        sql`${orders.number} is not ${placeholder('excludedNumber')}`,
      ),
    )
    .orderBy(desc(orderSearch.rowId))
    .limit(toLiteralLimit(PAGE_SIZE + 1))
    .prepare(),
)

export function listTabOrders(
  context: Context,
  businessId: string,
  tab: InboxTab,
  cursor?: string,
): Page<OrderRow> {
  if (tab === 'all') return listAllOrders(context, businessId, cursor)
  const listRows = tab === 'needs_action' ? listNeedsActionRows : listStageRows
  const rows = listRows(context, {
    businessId,
    stage: tab,
    before: decodeUpperBound(cursor),
  })
  return createPage(rows, (row) => row.number)
}

export function listBuyerOrders(
  context: Context,
  businessId: string,
  phone: string,
  cursor?: string,
): Page<OrderRow> {
  const rows = listBuyerRows(context, {
    businessId,
    phone,
    before: decodeUpperBound(cursor),
  })
  return createPage(rows, (row) => row.number)
}

/** Newest first, after the order whose number is exactly `search`. With a leading `#`, only that order. */
export function searchOrders(
  context: Context,
  business: Business,
  search: string,
  cursor?: string,
): Page<OrderRow> {
  const businessId = business.id
  const digits = /^#?\s*([1-9]\d{0,8})$/.exec(search)?.[1]
  const exactRow = digits
    ? getNumberQuery(context).get({ businessId, number: Number(digits) })
    : undefined
  if (search.startsWith('#'))
    return { items: exactRow ? [exactRow] : [], nextCursor: null }

  const matchQuery = buildMatchQuery(business, search)
  const rows = matchQuery
    ? getSearchQuery(context).all({
        businessId,
        matchQuery,
        before: decodeUpperBound(cursor),
        excludedNumber: exactRow?.number ?? null,
      })
    : []
  return createPage(
    exactRow && !cursor ? [exactRow, ...rows] : rows,
    (row) => row.rowId,
  )
}

const allTabSortKeySchema = z.tuple([z.boolean(), z.int()])

function listAllOrders(
  context: Context,
  businessId: string,
  cursor?: string,
): Page<OrderRow> {
  const [needsAction, before] = decodeCursor(cursor, allTabSortKeySchema) ?? [
    true,
    NO_UPPER_BOUND,
  ]
  const rows = needsAction
    ? listNeedsActionRows(context, { businessId, before })
    : []
  if (rows.length <= PAGE_SIZE)
    rows.push(
      ...listNoActionRows(context, {
        businessId,
        before: needsAction ? NO_UPPER_BOUND : before,
      }),
    )
  return createPage(rows, (row) => [row.actionReason !== null, row.number])
}
