import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { User } from '@/api/generated'
import {
  getCurrentUserQueryKey,
  updateCurrentUserMutation,
} from '@/api/generated/@tanstack/react-query.gen'
import { Card, SectionTitle, SwitchRow } from '@/components/ui'
import { useIsOnline } from '@/hooks/use-is-online'
import { queryClient } from '@/lib/query-client'

export function OrderAlertCard({ user }: { user: User }): ReactElement {
  const { t } = useTranslation(['settings', 'common'])
  const isOnline = useIsOnline()
  const updateUser = useMutation({
    ...updateCurrentUserMutation(),
    onSuccess: (updatedUser) =>
      queryClient.setQueryData(getCurrentUserQueryKey(), updatedUser),
  })
  const pendingValue = updateUser.isPending
    ? updateUser.variables.body.receivesOrderTexts
    : undefined

  return (
    <View className="gap-2">
      <SectionTitle title={t('alerts')} />
      <Card>
        <SwitchRow
          label={
            user.phone ? t('orderTexts.label') : t('orderTexts.emailLabel')
          }
          description={
            isOnline
              ? t('orderTexts.description')
              : t('common:offline.needsConnection')
          }
          value={pendingValue ?? user.receivesOrderTexts}
          isDisabled={!isOnline}
          onChange={(receivesOrderTexts) =>
            updateUser.mutate({ body: { receivesOrderTexts } })
          }
        />
      </Card>
    </View>
  )
}
