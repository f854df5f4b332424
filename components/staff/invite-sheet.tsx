import { useMutation } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { Controller } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { inviteStaffMemberMutation } from '@/api/generated/@tanstack/react-query.gen'
import { PhoneField, TextField } from '@/components/form'
import { Button, Card, ConfirmSheet, Sheet, Text } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useZodForm } from '@/hooks/use-zod-form'
import { setFieldErrors } from '@/lib/error-message'
import { showToast } from '@/lib/toast'
import {
  createInvitationSchema,
  type InvitationValues,
} from '@/schemas/invitation.schema'
import { formatPhone } from '@/utils/phone'

import { RolePicker } from './role-picker'

interface InviteSheetProps {
  isOpen: boolean
  onClose: () => void
}

/** The form outlives the sheet, so closing it by accident loses no input. */
export function InviteSheet({
  isOpen,
  onClose,
}: InviteSheetProps): ReactElement {
  const { t } = useTranslation(['staff', 'common'])
  const business = useActiveBusiness()
  const form = useZodForm(createInvitationSchema(business.country), {
    name: '',
    phone: '',
    role: 'orders',
  })
  const [invitation, setInvitation] = useState<InvitationValues | null>(null)

  const invite = useMutation({
    ...inviteStaffMemberMutation(),
    meta: { handledErrorCodes: ['validation_failed'] },
    onSuccess: () => {
      onClose()
      form.reset()
      showToast(t('invite.sent'))
    },
    onError: (error) => setFieldErrors(form, error),
    onSettled: () => setInvitation(null),
  })

  return (
    <>
      <Sheet isOpen={isOpen} onClose={onClose} title={t('invite.action')}>
        <TextField
          control={form.control}
          name="name"
          label={t('invite.name')}
          autoCapitalize="words"
          nextFieldName="phone"
        />
        <PhoneField
          control={form.control}
          name="phone"
          label={t('invite.phone')}
        />
        <Controller
          control={form.control}
          name="role"
          render={({ field }) => (
            <RolePicker value={field.value} onChange={field.onChange} />
          )}
        />
        <Button
          label={t('common:actions.continue')}
          onPress={form.handleSubmit(setInvitation)}
        />
      </Sheet>
      <ConfirmSheet
        isOpen={invitation !== null}
        onClose={() => setInvitation(null)}
        title={t('invite.confirmTitle')}
        message={t('invite.confirmMessage', {
          business: business.name,
          role: t(`common:roles.${invitation?.role ?? 'orders'}`),
        })}
        confirmLabel={t('invite.send')}
        cancelLabel={t('invite.changeNumber')}
        isLoading={invite.isPending}
        requiresConnection
        onConfirm={() =>
          invitation &&
          invite.mutate({ path: { businessId: business.id }, body: invitation })
        }
      >
        {invitation && (
          <Card className="items-center gap-0.5 py-5">
            <Text variant="title">
              {formatPhone(invitation.phone, business.country)}
            </Text>
            <Text color="muted" className="text-center">
              {invitation.name}
            </Text>
          </Card>
        )}
      </ConfirmSheet>
    </>
  )
}
