import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ListGroup, ListRow } from '@/components/ui'
import { useMoney } from '@/hooks/use-money'

export function RiderCashRow({
  amount,
}: {
  amount: number
}): ReactElement | null {
  const { t } = useTranslation('home')
  const { formatMoney } = useMoney()
  if (amount === 0) return null
  return (
    <ListGroup>
      <ListRow
        icon="dollar-sign"
        tone="warning"
        title={t('riderCash')}
        value={formatMoney(amount)}
        onPress={() => router.push('/rider-cash')}
      />
    </ListGroup>
  )
}
