import { eq, gt, gte, isNull, ne, or } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { bills } from '../../db/schema/bills.js'
import { members } from '../../db/schema/businesses.js'
import { deliveryAreas } from '../../db/schema/catalog.js'
import { customers } from '../../db/schema/order-summaries.js'
import { discounts } from '../../db/schema/promotions.js'
import { getLocalDate } from '../../lib/dates.js'
import { getBalance } from '../ledger/ledger.js'
import type { Membership } from '../members/members.js'
import { hasPermission } from '../members/permissions.js'
import { countRows, MAX_ROW_COUNT } from './row-count.js'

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

  return {
    balance: hasPermission(role, 'manage_payouts')
      ? getBalance(context, id)
      : null,
    overdueBillCount: countRows(
      context,
      bills,
      eq(bills.businessId, id),
      eq(bills.status, 'overdue'),
    ),
    deliveryAreaCount: countRows(
      context,
      deliveryAreas,
      eq(deliveryAreas.businessId, id),
    ),
    customerCount: countRows(context, customers, eq(customers.businessId, id)),
    activeDiscountCount: hasPermission(role, 'manage_marketing')
      ? countRows(
          context,
          discounts,
          eq(discounts.businessId, id),
          isNull(discounts.archivedAt),
          or(isNull(discounts.expiresOn), gte(discounts.expiresOn, today)),
          or(isNull(discounts.maxUses), gt(discounts.maxUses, discounts.used)),
        )
      : null,
    staffCount: hasPermission(role, 'manage_staff')
      ? countRows(
          context,
          members,
          eq(members.businessId, id),
          ne(members.role, 'owner'),
        )
      : null,
    maxCount: MAX_ROW_COUNT,
  }
}
