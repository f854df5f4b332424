import { useMutation } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { StaffMember } from '@/api/generated'
import {
  removeStaffMemberMutation,
  setStaffRoleMutation,
} from '@/api/generated/@tanstack/react-query.gen'
import {
  Avatar,
  Badge,
  Button,
  ConfirmSheet,
  ListRow,
  Sheet,
} from '@/components/ui'
import { useActiveBusiness, useHasFeature } from '@/hooks/use-active-business'
import { showToast } from '@/lib/toast'
import { formatDate } from '@/utils/dates'
import { formatPhone } from '@/utils/phone'

import { RolePicker } from './role-picker'

export function MemberRow({ member }: { member: StaffMember }): ReactElement {
  const { t } = useTranslation(['staff', 'common'])
  const business = useActiveBusiness()
  const isPaused = !useHasFeature('staff')
  const [openSheet, setOpenSheet] = useState<'role' | 'removal' | null>(null)
  const [role, setRole] = useState(member.role)
  const path = { businessId: business.id, userId: member.userId }
  const phone = formatPhone(member.phone, business.country)

  function closeSheet(): void {
    setOpenSheet(null)
  }

  function finishWithToast(message: string): void {
    closeSheet()
    showToast(message)
  }

  const saveRole = useMutation({
    ...setStaffRoleMutation(),
    onSuccess: () => finishWithToast(t('member.roleChanged')),
  })
  const removeMember = useMutation({
    ...removeStaffMemberMutation(),
    onSuccess: () => finishWithToast(t('member.removed')),
  })

  return (
    <>
      <ListRow
        title={member.name}
        subtitle={phone}
        leading={<Avatar name={member.name} size={40} />}
        trailing={
          isPaused ? (
            <Badge tone="warning" label={t('paused')} />
          ) : (
            <Badge
              tone={member.role === 'manager' ? 'info' : 'neutral'}
              label={t(`common:roles.${member.role}`)}
            />
          )
        }
        onPress={() => {
          setRole(member.role)
          setOpenSheet('role')
        }}
      />
      <Sheet
        isOpen={openSheet === 'role'}
        onClose={closeSheet}
        title={member.name}
        description={`${phone} · ${t('joined', { date: formatDate(member.joinedAt) })}`}
      >
        <RolePicker value={role} onChange={setRole} />
        <View className="gap-2">
          <Button
            label={t('member.saveRole')}
            isLoading={saveRole.isPending}
            requiresConnection
            onPress={() => saveRole.mutate({ path, body: { role } })}
          />
          <Button
            variant="danger"
            label={t('member.remove')}
            onPress={() => setOpenSheet('removal')}
          />
        </View>
      </Sheet>
      <ConfirmSheet
        isOpen={openSheet === 'removal'}
        onClose={closeSheet}
        title={t('member.removeTitle', { name: member.name })}
        message={t('member.removeMessage', { business: business.name })}
        confirmLabel={t('common:actions.remove')}
        isDestructive
        isLoading={removeMember.isPending}
        requiresConnection
        onConfirm={() => removeMember.mutate({ path })}
      />
    </>
  )
}
