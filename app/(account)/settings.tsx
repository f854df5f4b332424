import { useQuery } from '@tanstack/react-query'
import Constants from 'expo-constants'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getCurrentUserOptions } from '@/api/generated/@tanstack/react-query.gen'
import { StackScreen } from '@/components/layout'
import { AccountActions } from '@/components/settings/account-actions'
import { OrderAlertCard } from '@/components/settings/order-alert-card'
import { PreferenceRows } from '@/components/settings/preference-rows'
import { Avatar, Card, Text } from '@/components/ui'
import { useBusinesses } from '@/hooks/use-businesses'
import { useSessionStore } from '@/stores/session.store'
import { formatPhone } from '@/utils/phone'

export default function SettingsScreen(): ReactElement | null {
  const { t } = useTranslation('settings')
  const sessionUser = useSessionStore((state) => state.user)
  const userQuery = useQuery({
    ...getCurrentUserOptions(),
    enabled: sessionUser !== null,
  })
  const user = userQuery.data ?? sessionUser
  const ownsBusiness = useBusinesses().data?.items.some(
    ({ role }) => role === 'owner',
  )
  if (!user) return null

  return (
    <StackScreen title={t('title')}>
      <Card className="flex-row items-center">
        <Avatar name="" size={48} />
        <View className="flex-1">
          <Text variant="caption">{t('signedInAs')}</Text>
          <Text variant="subheading">
            {user.phone ? formatPhone(user.phone) : user.email}
          </Text>
        </View>
      </Card>
      <PreferenceRows />
      {ownsBusiness && <OrderAlertCard user={user} />}
      <AccountActions />
      <Text variant="caption" className="py-2 text-center">
        Rafu {Constants.expoConfig?.version}
      </Text>
    </StackScreen>
  )
}
