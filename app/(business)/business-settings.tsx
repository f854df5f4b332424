import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { updateBusinessSettingsMutation } from '@/api/generated/@tanstack/react-query.gen'
import { PhoneField, TextField, UnsavedChangesGuard } from '@/components/form'
import { StackScreen } from '@/components/layout'
import { SiteShareSheet } from '@/components/sharing/site-share-sheet'
import { Button, Card, ListGroup, ListRow } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useDisclosure } from '@/hooks/use-disclosure'
import { useLeaveScreen } from '@/hooks/use-leave-screen'
import { useZodForm } from '@/hooks/use-zod-form'
import { setFieldErrors } from '@/lib/error-message'
import { showToast } from '@/lib/toast'
import { createBusinessSettingsSchema } from '@/schemas/business.schema'
import { formatPhone } from '@/utils/phone'

export default function BusinessSettingsScreen(): ReactElement {
  const { t } = useTranslation(['site', 'common'])
  const business = useActiveBusiness()
  const form = useZodForm(createBusinessSettingsSchema(business.country), {
    name: business.name,
    whatsappNumber: formatPhone(business.whatsappNumber, business.country),
  })
  const shareSheet = useDisclosure()
  const leaveScreen = useLeaveScreen()
  const updateSettings = useMutation({
    ...updateBusinessSettingsMutation(),
    meta: { handledErrorCodes: ['validation_failed'] },
    onSuccess: () => {
      showToast(t('common:saved'))
      leaveScreen()
    },
    onError: (error) => setFieldErrors(form, error),
  })
  const submitForm = form.handleSubmit((body) =>
    updateSettings.mutate({ path: { businessId: business.id }, body }),
  )

  return (
    <StackScreen
      title={t('settings.title')}
      footer={
        <Button
          label={t('common:actions.saveChanges')}
          isLoading={updateSettings.isPending}
          requiresConnection
          onPress={submitForm}
        />
      }
    >
      <Card className="gap-4">
        <TextField
          control={form.control}
          name="name"
          label={t('settings.name')}
          hint={t('settings.nameHint')}
          autoCapitalize="words"
          nextFieldName="whatsappNumber"
        />
        <PhoneField
          control={form.control}
          name="whatsappNumber"
          label={t('settings.whatsappNumber')}
          hint={t('settings.whatsappHint')}
        />
      </Card>
      <ListGroup footnote={t('settings.fixedHint')}>
        <ListRow
          icon="link"
          tone="info"
          title={t('settings.siteAddress')}
          subtitle={business.siteUrl}
          onPress={shareSheet.open}
        />
        <ListRow
          icon="credit-card"
          tone="success"
          title={t('settings.currency')}
          subtitle={business.currency}
        />
      </ListGroup>
      <SiteShareSheet isOpen={shareSheet.isOpen} onClose={shareSheet.close} />
      <UnsavedChangesGuard
        hasUnsavedChanges={form.formState.isDirty}
        isSaving={updateSettings.isPending || updateSettings.isSuccess}
      />
    </StackScreen>
  )
}
