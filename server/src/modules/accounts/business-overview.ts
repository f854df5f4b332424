import { and, eq, gt, gte, isNull, ne, or, type SQL } from 'drizzle-orm'
import type { SQLiteTable } from 'drizzle-orm/sqlite-core'
import type { Context } from '../../context.js'
import { countRows } from '../../db/row-count.js'
import { bills } from '../../db/schema/bills.js'
import { members } from '../../db/schema/businesses.js'
import { deliveryAreas } from '../../db/schema/catalog.js'
import { customers } from '../../db/schema/order-summaries.js'
import { discounts } from '../../db/schema/promotions.js'
import { getLocalDate } from '../../lib/dates.js'
import { getBalance } from '../ledger/ledger.js'
import type { Membership } from '../members/members.js'
import { hasPermission } from '../members/permissions.js'

const MAX_ROW_COUNT = 1_000

/** A figure is null when the role lacks the permission for its screen. */
interface BusinessOverview {
  balance: number | null
  overdueBillCount: number
  deliveryAreaCount: number
  customerCount: number
  activeDiscountCount: number | null
  staffCount: number | null
  maxCount: number
}

export function getBusinessOverview(
  context: Context,
  { business, role }: Membership,
): BusinessOverview {
  const { id } = business
  const today = getLocalDate(context.clock.now(), business.timeZone)

  function countMatches(
    table: SQLiteTable,
    ...conditions: (SQL | undefined)[]
  ): number {
    return countRows(context, table, and(...conditions), MAX_ROW_COUNT)
  }

  return {
    balance: hasPermission(role, 'manage_payouts')
      ? getBalance(context, id)
      : null,
    overdueBillCount: countMatches(
      bills,
      eq(bills.businessId, id),
      eq(bills.status, 'overdue'),
    ),
    deliveryAreaCount: countMatches(
      deliveryAreas,
      eq(deliveryAreas.businessId, id),
    ),
    customerCount: countMatches(customers, eq(customers.businessId, id)),
    activeDiscountCount: hasPermission(role, 'manage_marketing')
      ? countMatches(
          discounts,
          eq(discounts.businessId, id),
          isNull(discounts.archivedAt),
          or(isNull(discounts.expiresOn), gte(discounts.expiresOn, today)),
          or(isNull(discounts.maxUses), gt(discounts.maxUses, discounts.used)),
        )
      : null,
    staffCount: hasPermission(role, 'manage_staff')
      ? countMatches(
          members,
          eq(members.businessId, id),
          ne(members.role, 'owner'),
        )
      : null,
    maxCount: MAX_ROW_COUNT,
  }
}
