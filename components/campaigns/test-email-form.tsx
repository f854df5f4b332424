import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { sendCampaignTestMutation } from '@/api/generated/@tanstack/react-query.gen'
import { TextField } from '@/components/form'
import { Button } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useZodForm } from '@/hooks/use-zod-form'
import { setFieldErrors } from '@/lib/error-message'
import { showToast } from '@/lib/toast'
import { testEmailSchema } from '@/schemas/campaign.schema'
import { useSessionStore } from '@/stores/session.store'

export function TestEmailForm({
  campaignId,
  onSent,
}: {
  campaignId: string
  onSent: () => void
}): ReactElement {
  const { t } = useTranslation('campaigns')
  const { id: businessId } = useActiveBusiness()
  const ownEmail = useSessionStore((state) => state.user?.email)
  const form = useZodForm(testEmailSchema, { email: ownEmail ?? '' })
  const sendTest = useMutation({
    ...sendCampaignTestMutation(),
    meta: { skipInvalidation: true, handledErrorCodes: ['validation_failed'] },
    onSuccess: ({ email }) => {
      onSent()
      showToast(t('test.sent', { email }))
    },
    onError: (error) => setFieldErrors(form, error),
  })
  const submitForm = form.handleSubmit((body) =>
    sendTest.mutate({ path: { businessId, campaignId }, body }),
  )

  return (
    <>
      <TextField
        control={form.control}
        name="email"
        label={t('test.email')}
        editable={!ownEmail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('test.send')}
        isLoading={sendTest.isPending}
        requiresConnection
        onPress={submitForm}
      />
    </>
  )
}
