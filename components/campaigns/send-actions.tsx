import { useMutation, useQueryClient } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Campaign } from '@/api/generated'
import {
  getCampaignQueryKey,
  sendCampaignMutation,
} from '@/api/generated/@tanstack/react-query.gen'
import { MessagePreview } from '@/components/orders/sheets/message-preview'
import { Button, ConfirmSheet, Sheet } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useSubscriberCount } from '@/hooks/use-campaigns'
import { useDisclosure } from '@/hooks/use-disclosure'
import { useLeaveScreen } from '@/hooks/use-leave-screen'
import { invalidateBusinessQueries } from '@/lib/query-client'
import { formatNumber } from '@/utils/money'

import { TestEmailForm } from './test-email-form'

export function SendActions({ draft }: { draft: Campaign }): ReactElement {
  const { t } = useTranslation('campaigns')
  const { id: businessId } = useActiveBusiness()
  const path = { businessId, campaignId: draft.id }
  const queryClient = useQueryClient()
  const subscriberCount = useSubscriberCount()
  const recipients = {
    count: subscriberCount ?? 0,
    total: formatNumber(subscriberCount ?? 0),
  }
  const testSheet = useDisclosure()
  const confirmation = useDisclosure()
  const leaveScreen = useLeaveScreen()
  const sendCampaign = useMutation({
    ...sendCampaignMutation(),
    onSuccess: (campaign) => {
      confirmation.close()
      queryClient.setQueryData(getCampaignQueryKey({ path }), campaign)
      leaveScreen(() => {
        router.dismissTo('/email-marketing')
        router.push(`/campaigns/${campaign.id}`)
      })
    },
    // Another phone may have changed or sent the draft, so the preview is refetched.
    onError: () => {
      confirmation.close()
      void invalidateBusinessQueries(businessId)
    },
  })

  return (
    <>
      <Button
        variant="secondary"
        size="small"
        label={t('test.title')}
        onPress={testSheet.open}
      />
      <Button
        icon="send"
        label={
          subscriberCount ? t('send.action', recipients) : t('send.confirm')
        }
        isDisabled={!subscriberCount}
        disabledReason={
          subscriberCount === 0 ? t('send.noSubscribers') : undefined
        }
        requiresConnection
        onPress={confirmation.open}
      />
      <Sheet
        isOpen={testSheet.isOpen}
        onClose={testSheet.close}
        title={t('test.title')}
        description={t('test.description')}
      >
        <TestEmailForm campaignId={draft.id} onSent={testSheet.close} />
      </Sheet>
      <ConfirmSheet
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        title={t('send.title', recipients)}
        message={t('send.message')}
        confirmLabel={t('send.confirm')}
        isLoading={sendCampaign.isPending}
        requiresConnection
        onConfirm={() =>
          sendCampaign.mutate({
            path,
            body: { expectedRevision: draft.revision },
          })
        }
      >
        <MessagePreview label={t('composer.subject')} text={draft.subject} />
      </ConfirmSheet>
    </>
  )
}
