import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ListGroup, ListRow } from '@/components/ui'
import { useOrderCounts } from '@/hooks/use-order-counts'
import { formatNumber } from '@/utils/money'

const ROWS = [
  {
    countName: 'needsAction',
    tab: 'needs_action',
    icon: 'alert-circle',
    tone: 'danger',
  },
  { countName: 'paid', tab: 'paid', icon: 'package', tone: 'success' },
  { countName: 'out', tab: 'out', icon: 'truck', tone: 'info' },
] as const

export function OpenOrders({
  isHiddenWhenEmpty = false,
}: {
  isHiddenWhenEmpty?: boolean
}): ReactElement {
  const { t } = useTranslation('home')
  const { data: counts } = useOrderCounts()
  return (
    <ListGroup>
      {ROWS.filter(
        ({ countName }) => !isHiddenWhenEmpty || counts?.[countName],
      ).map(({ countName, tab, icon, tone }) => (
        <ListRow
          key={tab}
          icon={icon}
          tone={tone}
          title={t(`openOrders.${countName}`)}
          value={counts && formatNumber(counts[countName])}
          onPress={() => router.navigate(`/orders?tab=${tab}`)}
        />
      ))}
    </ListGroup>
  )
}
