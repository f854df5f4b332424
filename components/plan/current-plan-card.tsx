import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card, IconTile, Text } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { formatDate } from '@/utils/dates'

export function CurrentPlanCard(): ReactElement {
  const { t } = useTranslation(['plan', 'common'])
  const { plan, planExpiresAt } = useActiveBusiness()
  const [openedAt] = useState(Date.now)
  const isExpired = planExpiresAt !== null && planExpiresAt <= openedAt

  return (
    <Card className="flex-row items-center">
      <IconTile
        icon={isExpired ? 'clock' : 'award'}
        tone={isExpired ? 'danger' : 'warning'}
        size="medium"
      />
      <View className="flex-1">
        <Text variant="subheading">
          {t('status.title', { plan: t(`common:plans.${plan}`) })}
        </Text>
        <Text color={isExpired ? 'danger' : 'muted'}>
          {planExpiresAt === null
            ? t('status.noExpiry')
            : t(isExpired ? 'status.expired' : 'status.paidUntil', {
                date: formatDate(planExpiresAt),
              })}
        </Text>
      </View>
    </Card>
  )
}
