import { Redirect, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { CODE_LENGTH, CodeInput, ResendCodeRow } from '@/components/form'
import { StackScreen } from '@/components/layout'
import { Button, Notice, Text } from '@/components/ui'
import { useCodeVerification } from '@/hooks/use-code-verification'
import { formatCountdown } from '@/utils/dates'
import { formatPhone } from '@/utils/phone'

export default function VerifyCodeScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common'])
  const { identifier = '', resendAfterSeconds } = useLocalSearchParams<{
    identifier?: string
    resendAfterSeconds?: string
  }>()
  const verification = useCodeVerification(
    identifier,
    Number(resendAfterSeconds) || 0,
  )
  const { code, lockoutSeconds, resendSeconds } = verification
  const isLocked = lockoutSeconds > 0

  if (!identifier) return <Redirect href="/sign-in" />

  return (
    <StackScreen>
      <View className="gap-4 px-2 pt-4">
        <View className="gap-2 pb-3">
          <Text role="heading" variant="display">
            {t('code.title')}
          </Text>
          <View className="gap-0.5">
            <Text variant="bodyLarge" color="muted">
              {t('code.sentTo')}
            </Text>
            <Text variant="subheading">
              {identifier.includes('@') ? identifier : formatPhone(identifier)}
            </Text>
          </View>
        </View>
        <CodeInput
          label={t('code.label')}
          value={code}
          error={verification.errorMessage}
          isDisabled={isLocked}
          onChange={verification.changeCode}
          onComplete={verification.verifyCode}
        />
        {isLocked ? (
          <Notice
            tone="warning"
            icon="lock"
            title={t('code.lockedTitle')}
            message={t('code.lockedMessage', {
              time: formatCountdown(lockoutSeconds),
            })}
          />
        ) : (
          <ResendCodeRow
            remainingSeconds={resendSeconds}
            isResending={verification.isResending}
            onResend={verification.resendCode}
          />
        )}
        <Button
          label={t('common:actions.continue')}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={verification.isVerifying}
          onPress={() => verification.verifyCode(code)}
        />
      </View>
    </StackScreen>
  )
}
