import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card, Divider, IconTile, Text } from '@/components/ui'
import {
  useActiveBusiness,
  useHasPermission,
} from '@/hooks/use-active-business'
import { formatDate } from '@/utils/dates'

export function CurrentPlanCard(): ReactElement {
  const { t } = useTranslation(['plan', 'common'])
  const { plan, planExpiresAt } = useActiveBusiness()
  const canManagePlan = useHasPermission('manage_plan')
  const [openedAt] = useState(Date.now)
  const isExpired = planExpiresAt !== null && planExpiresAt <= openedAt

  return (
    <Card>
      <View className="flex-row items-center gap-3">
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
      </View>
      <Divider />
      <Text variant="caption">
        {t(canManagePlan ? 'managedOnWeb' : 'managedByOwner')}
      </Text>
    </Card>
  )
}
