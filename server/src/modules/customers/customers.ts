import { and, desc, eq, lt, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import type { Business } from '../../db/schema/businesses.js'
import { customers, type Customer } from '../../db/schema/order-summaries.js'
import { orders, type Order } from '../../db/schema/orders.js'
import { customerSearch } from '../../db/search-indexes.js'
import { publishEvent } from '../../db/transaction.js'
import { buildMatchQuery } from '../../lib/buyer-search.js'
import { decodeUpperBound } from '../../lib/descending-cursor.js'
import { requireFound } from '../../lib/errors.js'
import { createPage, PAGE_SIZE, type Page } from '../../lib/pagination.js'
import { parsePhone } from '../../lib/phone.js'

/** The area and address are those of the latest order. */
export interface CustomerRow
  extends
    Omit<Customer, 'businessId' | 'blockedAt' | 'nameTerms'>,
    Pick<Order, 'areaId' | 'areaName' | 'address'> {
  isBlocked: boolean
  lastOrderAt: number
}

const ROW_COLUMNS = {
  rowId: customers.rowId,
  phone: customers.phone,
  name: customers.name,
  lastOrderNumber: customers.lastOrderNumber,
  orderCount: customers.orderCount,
  amountSpent: customers.amountSpent,
  failedDeliveryCount: customers.failedDeliveryCount,
  isBlocked: sql`${customers.blockedAt} is not null`.mapWith(Boolean),
  lastOrderAt: orders.createdAt,
  areaId: orders.areaId,
  areaName: orders.areaName,
  address: orders.address,
}

const { placeholder } = sql

// The queries use cross joins, which fix SQLite's join order.
const isLatestOrderInBusiness = and(
  eq(customers.businessId, placeholder('businessId')),
  eq(orders.businessId, customers.businessId),
  eq(orders.number, customers.lastOrderNumber),
)

const getByPhoneQuery = definePreparedQuery((db) =>
  db
    .select(ROW_COLUMNS)
    .from(customers)
    .crossJoin(orders)
    .where(
      and(isLatestOrderInBusiness, eq(customers.phone, placeholder('phone'))),
    )
    .prepare(),
)

const getRecentQuery = definePreparedQuery((db) =>
  db
    .select(ROW_COLUMNS)
    .from(customers)
    .crossJoin(orders)
    .where(
      and(
        isLatestOrderInBusiness,
        lt(customers.lastOrderNumber, placeholder('before')),
      ),
    )
    .orderBy(desc(customers.lastOrderNumber))
    .limit(PAGE_SIZE + 1)
    .prepare(),
)

const getSearchQuery = definePreparedQuery((db) =>
  db
    .select(ROW_COLUMNS)
    .from(customerSearch)
    .crossJoin(customers)
    .crossJoin(orders)
    .where(
      and(
        sql`${customerSearch} match ${placeholder('matchQuery')}`,
        lt(
          customerSearch.rowId,
          sql`cast(${placeholder('before')} as integer)`,
        ),
        eq(customers.rowId, customerSearch.rowId),
        isLatestOrderInBusiness,
      ),
    )
    .orderBy(desc(customerSearch.rowId))
    .limit(PAGE_SIZE + 1)
    .prepare(),
)

/** The latest buyer first. */
export function listCustomers(
  context: Context,
  businessId: string,
  cursor?: string,
): Page<CustomerRow> {
  const rows = getRecentQuery(context).all({
    businessId,
    before: decodeUpperBound(cursor),
  })
  return createPage(rows, (row) => row.lastOrderNumber)
}

/** The newest customer first. */
export function searchCustomers(
  context: Context,
  business: Business,
  search: string,
  cursor?: string,
): Page<CustomerRow> {
  const matchQuery = buildMatchQuery(business, search)
  const rows = matchQuery
    ? getSearchQuery(context).all({
        businessId: business.id,
        matchQuery,
        before: decodeUpperBound(cursor),
      })
    : []
  return createPage(rows, (row) => row.rowId)
}

export function getCustomer(
  context: Context,
  business: Business,
  typedPhone: string,
): CustomerRow {
  const phone = parsePhone(typedPhone, business.country) ?? typedPhone
  return requireFound(
    getByPhoneQuery(context).get({ businessId: business.id, phone }),
    'A customer with this phone number',
  )
}

/** A blocked number cannot order on the site. The seller can still add an order for it. */
export function setCustomerBlocked(
  context: Context,
  business: Business,
  typedPhone: string,
  isBlocked: boolean,
): CustomerRow {
  const customer = getCustomer(context, business, typedPhone)
  context.db
    .update(customers)
    .set({ blockedAt: isBlocked ? context.clock.now() : null })
    .where(eq(customers.rowId, customer.rowId))
    .run()
  publishEvent(context, 'business:updated', { businessId: business.id })
  return { ...customer, isBlocked }
}
