import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Subscriber } from '@/api/generated'
import { removeSubscriptionMutation } from '@/api/generated/@tanstack/react-query.gen'
import { MessagePreview } from '@/components/orders/sheets/message-preview'
import { Button, ConfirmSheet, Notice, Sheet } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useDisclosure } from '@/hooks/use-disclosure'
import { showToast } from '@/lib/toast'
import { formatDateTime } from '@/utils/dates'

interface SubscriberSheetProps {
  subscriber: Subscriber | null
  onClose: () => void
}

export function SubscriberSheet({
  subscriber,
  onClose,
}: SubscriberSheetProps): ReactElement {
  const { t } = useTranslation('campaigns')
  const { id: businessId } = useActiveBusiness()
  const confirmation = useDisclosure()
  const removeSubscription = useMutation({
    ...removeSubscriptionMutation(),
    onSuccess: () => {
      confirmation.close()
      onClose()
      showToast(t('subscribers.removed'))
    },
  })

  return (
    <>
      <Sheet
        isOpen={subscriber !== null && !confirmation.isOpen}
        onClose={onClose}
        title={subscriber?.email ?? ''}
        description={
          subscriber
            ? `${t(`subscribers.source.${subscriber.source}`)} · ${formatDateTime(subscriber.consentedAt)}`
            : undefined
        }
      >
        <MessagePreview
          label={t('subscribers.consent')}
          text={subscriber?.consentText ?? ''}
        />
        {subscriber?.unsubscribed ? (
          <Notice
            tone="neutral"
            icon="slash"
            message={t('subscribers.unsubscribedNotice')}
          />
        ) : (
          <Button
            variant="danger"
            label={t('subscribers.remove')}
            requiresConnection
            onPress={confirmation.open}
          />
        )}
      </Sheet>
      <ConfirmSheet
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        title={t('subscribers.removeTitle')}
        message={t('subscribers.removeMessage', {
          email: subscriber?.email ?? '',
        })}
        confirmLabel={t('subscribers.remove')}
        isDestructive
        isLoading={removeSubscription.isPending}
        requiresConnection
        onConfirm={() =>
          subscriber &&
          removeSubscription.mutate({
            path: { businessId, subscriberId: String(subscriber.id) },
          })
        }
      />
    </>
  )
}
