import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { sendPayLinkMutation } from '@/api/generated/@tanstack/react-query.gen'
import { Button, Notice, Text } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { copyLink } from '@/lib/clipboard'
import { getErrorMessage } from '@/lib/error-message'
import { openExternalUrl } from '@/lib/external-links'
import { showToast } from '@/lib/toast'
import { formatDateTime } from '@/utils/dates'
import { formatPhone } from '@/utils/phone'

import type { ActionFormProps } from './action-form'
import { MessagePreview } from './message-preview'

export function PayLinkForm({
  order,
  path,
  onClose,
}: ActionFormProps): ReactElement {
  const { t } = useTranslation(['orders', 'common'])
  const { country } = useActiveBusiness()
  const sendPayLink = useMutation({
    ...sendPayLinkMutation(),
    meta: { handledErrorCodes: 'all' },
    onSuccess: ({ whatsappUrl }) => {
      onClose()
      if (whatsappUrl) openExternalUrl(whatsappUrl)
      else showToast(t('payLink.sent'))
    },
  })
  const pendingChannel = sendPayLink.isPending
    ? sendPayLink.variables.body.channel
    : null
  const lastSentAt = order.timeline.find(
    ({ type }) => type === 'pay_link_sent',
  )?.createdAt

  return (
    <>
      <MessagePreview
        label={t('payLink.preview', {
          name: order.buyerName,
          phone: formatPhone(order.buyerPhone, country),
        })}
        text={order.payLinkText}
      />
      {lastSentAt !== undefined && (
        <Text variant="caption">
          {t('payLink.lastSent', { time: formatDateTime(lastSentAt) })}
        </Text>
      )}
      {sendPayLink.error && (
        <Notice tone="danger" message={getErrorMessage(sendPayLink.error)} />
      )}
      <View className="gap-2">
        <Button
          icon="send"
          label={t('payLink.sms')}
          requiresConnection
          isLoading={pendingChannel === 'sms'}
          onPress={() => sendPayLink.mutate({ path, body: { channel: 'sms' } })}
        />
        <Button
          variant="secondary"
          icon="message-circle"
          label={t('payLink.whatsapp')}
          requiresConnection
          isLoading={pendingChannel === 'whatsapp'}
          onPress={() =>
            sendPayLink.mutate({ path, body: { channel: 'whatsapp' } })
          }
        />
        <Button
          variant="link"
          icon="copy"
          label={t('common:actions.copyLink')}
          onPress={() => copyLink(order.statusUrl)}
        />
      </View>
    </>
  )
}
