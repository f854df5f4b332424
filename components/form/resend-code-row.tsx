import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button, Text } from '@/components/ui'
import { formatCountdown } from '@/utils/dates'

interface ResendCodeRowProps {
  /** Until another code can be requested. */
  remainingSeconds: number
  isResending: boolean
  onResend: () => unknown
}

export function ResendCodeRow({
  remainingSeconds,
  isResending,
  onResend,
}: ResendCodeRowProps): ReactElement {
  const { t } = useTranslation('auth')
  return (
    <View className="min-h-11 items-start justify-center">
      {remainingSeconds > 0 ? (
        <Text color="muted">
          {t('code.resendIn', { time: formatCountdown(remainingSeconds) })}
        </Text>
      ) : (
        <Button
          variant="link"
          label={t('code.resend')}
          isLoading={isResending}
          onPress={onResend}
        />
      )}
    </View>
  )
}
