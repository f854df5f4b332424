import type { ErrorBoundaryProps } from 'expo-router'
import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { EmptyState } from '@/components/ui'
import { useDeviceServices } from '@/hooks/use-device-services'

import { ThemeRoot } from './theme-root'

/** Replaces the root layout after a render error, so it applies the theme itself. */
export function ErrorBoundary({
  error,
  retry,
}: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation('errors')
  const { crashReporter } = useDeviceServices()

  useEffect(() => crashReporter.reportError(error), [crashReporter, error])

  return (
    <ThemeRoot>
      <View className="flex-1 justify-center bg-background">
        <EmptyState
          icon="alert-triangle"
          title={t('crash.title')}
          message={t('crash.message')}
          action={{
            label: t('crash.retry'),
            icon: 'refresh-cw',
            onPress: retry,
          }}
        />
      </View>
    </ThemeRoot>
  )
}
