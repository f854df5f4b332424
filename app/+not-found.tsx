import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { StackScreen } from '@/components/layout'
import { EmptyState } from '@/components/ui'

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation('common')
  return (
    <StackScreen>
      <EmptyState
        icon="compass"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{
          label: t('notFound.goHome'),
          onPress: () => router.dismissTo('/'),
        }}
      />
    </StackScreen>
  )
}
