import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import {
  dismissOrderNoticeMutation,
  resendOrderTextsMutation,
  retryOrderRefundMutation,
} from '@/api/generated/@tanstack/react-query.gen'
import { Button, Text } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useMoney } from '@/hooks/use-money'
import { showToast } from '@/lib/toast'
import { formatPhone } from '@/utils/phone'

import type { ActionFormProps } from './action-form'
import { MessagePreview } from './message-preview'

export function RetryRefundForm({
  order,
  path,
  onClose,
}: ActionFormProps): ReactElement {
  const { t } = useTranslation('orders')
  const { formatMoney } = useMoney()
  const retryRefund = useMutation({
    ...retryOrderRefundMutation(),
    onSuccess: () => {
      onClose()
      showToast(t('item.done.retry_refund'))
    },
  })
  const amount = formatMoney(
    order.notices.find(({ reason }) => reason === 'refund_failed')?.amount ?? 0,
  )

  return (
    <>
      <Text color="muted">
        {t('retry.refundIntro', { name: order.buyerName, amount })}
      </Text>
      <Button
        label={t('retry.refundSubmit', { amount })}
        requiresConnection
        isLoading={retryRefund.isPending}
        onPress={() => retryRefund.mutate({ path })}
      />
    </>
  )
}

export function ResendTextsForm({
  order,
  path,
  onClose,
}: ActionFormProps): ReactElement {
  const { t } = useTranslation('orders')
  const { country } = useActiveBusiness()
  const resendTexts = useMutation({
    ...resendOrderTextsMutation(),
    onSuccess: () => {
      onClose()
      showToast(t('item.done.resend'))
    },
  })
  const dismissNotice = useMutation({
    ...dismissOrderNoticeMutation(),
    onSuccess: onClose,
  })

  return (
    <>
      <Text color="muted">{t('notice.message_failed')}</Text>
      {order.failedTexts.map(({ id, phone, text }) => (
        <MessagePreview
          key={id}
          label={t('retry.textTo', { phone: formatPhone(phone, country) })}
          text={text}
        />
      ))}
      <View className="gap-2">
        <Button
          icon="send"
          label={t('action.resend_texts')}
          requiresConnection
          isLoading={resendTexts.isPending}
          onPress={() => resendTexts.mutate({ path })}
        />
        <Button
          variant="secondary"
          label={t('retry.discardTexts')}
          requiresConnection
          isLoading={dismissNotice.isPending}
          onPress={() =>
            dismissNotice.mutate({ path, body: { reason: 'message_failed' } })
          }
        />
      </View>
    </>
  )
}
