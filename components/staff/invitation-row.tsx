import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Invitation } from '@/api/generated'
import { cancelInvitationMutation } from '@/api/generated/@tanstack/react-query.gen'
import { Avatar, Badge, ConfirmSheet, ListRow } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useDisclosure } from '@/hooks/use-disclosure'
import { showToast } from '@/lib/toast'
import { formatDate } from '@/utils/dates'
import { formatPhone } from '@/utils/phone'

export function InvitationRow({
  invitation,
}: {
  invitation: Invitation
}): ReactElement {
  const { t } = useTranslation(['staff', 'common'])
  const business = useActiveBusiness()
  const confirmation = useDisclosure()
  const phone = formatPhone(invitation.phone, business.country)
  const cancellation = useMutation({
    ...cancelInvitationMutation(),
    onSuccess: () => {
      confirmation.close()
      showToast(t('invitation.cancelled'))
    },
  })

  return (
    <>
      <ListRow
        title={invitation.name}
        subtitle={`${phone}\n${t('expires', { date: formatDate(invitation.expiresAt) })}`}
        leading={<Avatar name={invitation.name} size={40} />}
        trailing={<Badge label={t(`common:roles.${invitation.role}`)} />}
        onPress={confirmation.open}
      />
      <ConfirmSheet
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        title={t('invitation.cancelTitle')}
        message={t('invitation.cancelMessage', { phone })}
        confirmLabel={t('invitation.cancel')}
        cancelLabel={t('invitation.keep')}
        isDestructive
        isLoading={cancellation.isPending}
        requiresConnection
        onConfirm={() =>
          cancellation.mutate({
            path: { businessId: business.id, invitationId: invitation.id },
          })
        }
      />
    </>
  )
}
