import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type {
  PayoutDestination,
  SendPayoutDestinationCodeResponse,
} from '@/api/generated'
import { CODE_LENGTH, CodeInput, ResendCodeRow } from '@/components/form'
import { Button, Card, Text } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useCountdown } from '@/hooks/use-countdown'
import { getErrorMessage } from '@/lib/error-message'
import { formatPhone } from '@/utils/phone'

export interface CodeRequest extends SendPayoutDestinationCodeResponse {
  destination: PayoutDestination
  sentAt: number
}

interface DestinationCodeStepProps {
  request: CodeRequest
  error: Error | null
  isSaving: boolean
  isResending: boolean
  onResend: () => void
  onSubmit: (code: string, onRefusal: () => void) => void
}

/** An autofilled code submits nothing by itself, so the owner first reads the account back. */
export function DestinationCodeStep({
  request,
  error,
  isSaving,
  isResending,
  onResend,
  onSubmit,
}: DestinationCodeStepProps): ReactElement {
  const { t } = useTranslation(['payouts', 'auth'])
  const { country } = useActiveBusiness()
  const [code, setCode] = useState('')
  const { remainingSeconds } = useCountdown(request.resendAfterSeconds)
  const { destination, identifier, channel } = request
  const [account, holder] =
    destination.type === 'mpesa'
      ? [formatPhone(destination.phone, country), t('destination.mpesa')]
      : [
          destination.accountNumber,
          `${destination.bankName} · ${destination.accountName}`,
        ]

  return (
    <>
      <Card className="items-center gap-0.5">
        <Text variant="heading" className="text-center">
          {account}
        </Text>
        <Text color="muted" className="text-center">
          {holder}
        </Text>
      </Card>
      <Text color="muted">
        {t('code.sentTo', {
          recipient:
            channel === 'phone' ? formatPhone(identifier, country) : identifier,
        })}
      </Text>
      <CodeInput
        label={t('auth:code.label')}
        value={code}
        onChange={setCode}
        error={error && code === '' ? getErrorMessage(error) : undefined}
      />
      <View className="-my-2">
        <ResendCodeRow
          remainingSeconds={remainingSeconds}
          isResending={isResending}
          onResend={onResend}
        />
      </View>
      <Button
        label={t('code.confirm')}
        requiresConnection
        isDisabled={code.length < CODE_LENGTH}
        isLoading={isSaving}
        onPress={() => onSubmit(code, () => setCode(''))}
      />
    </>
  )
}
