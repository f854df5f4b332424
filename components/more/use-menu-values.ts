import { useQuery } from '@tanstack/react-query'
import { useIsFocused } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { getBusinessOverviewOptions } from '@/api/generated/@tanstack/react-query.gen'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useUnsyncedEdits } from '@/hooks/use-edit-queue'
import { formatMoney, formatNumber } from '@/utils/money'

import type { MenuItemName } from './menu-groups'

/** The text at the right of each row. A zero count shows none. */
export function useMenuValues(): Partial<Record<MenuItemName, string>> {
  const { t } = useTranslation(['more', 'common'])
  const business = useActiveBusiness()
  const unsyncedEdits = useUnsyncedEdits()
  const { data: overview } = useQuery({
    ...getBusinessOverviewOptions({ path: { businessId: business.id } }),
    subscribed: useIsFocused(),
  })
  const {
    balance = null,
    overdueBillCount,
    activeDiscountCount,
  } = overview ?? {}

  function formatCount(count: number | null | undefined): string | undefined {
    if (!count) return undefined
    return formatNumber(count) + (count === overview?.maxCount ? '+' : '')
  }

  return {
    payouts: balance === null ? undefined : formatMoney(balance, business),
    bills: overdueBillCount
      ? t('overdueBills', { count: overdueBillCount })
      : undefined,
    deliveryAreas: formatCount(overview?.deliveryAreaCount),
    customers: formatCount(overview?.customerCount),
    discounts: activeDiscountCount
      ? t('activeDiscounts', { count: activeDiscountCount })
      : undefined,
    staff: formatCount(overview?.staffCount),
    plan: t(`common:plans.${business.plan}`),
    pendingEdits: formatCount(unsyncedEdits.length),
  }
}
