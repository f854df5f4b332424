import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton } from '@/components/ui'

export function SettingsButton(): ReactElement {
  const { t } = useTranslation('settings')
  return (
    <IconButton
      icon="settings"
      label={t('title')}
      onPress={() => router.push('/settings')}
    />
  )
}
