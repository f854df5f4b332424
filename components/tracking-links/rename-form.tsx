import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { TrackingLink } from '@/api/generated'
import { renameTrackingLinkMutation } from '@/api/generated/@tanstack/react-query.gen'
import { TextField } from '@/components/form'
import { Button } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useZodForm } from '@/hooks/use-zod-form'
import { showToast } from '@/lib/toast'
import { linkLabelSchema } from '@/schemas/tracking-link.schema'

export function RenameForm({
  link,
  onSaved,
}: {
  link: TrackingLink
  onSaved: () => void
}): ReactElement {
  const { t } = useTranslation(['tracking-links', 'common'])
  const { id: businessId } = useActiveBusiness()
  const form = useZodForm(linkLabelSchema, { label: link.label })
  const renameLink = useMutation({
    ...renameTrackingLinkMutation(),
    onSuccess: () => {
      onSaved()
      showToast(t('common:saved'))
    },
  })
  const submitForm = form.handleSubmit((body) =>
    renameLink.mutate({ path: { businessId, linkId: link.id }, body }),
  )

  return (
    <>
      <TextField
        control={form.control}
        name="label"
        label={t('form.label')}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('common:actions.save')}
        isLoading={renameLink.isPending}
        requiresConnection
        onPress={submitForm}
      />
    </>
  )
}
