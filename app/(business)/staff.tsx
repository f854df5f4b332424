import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { ListStaffResponse } from '@/api/generated'
import { listStaffOptions } from '@/api/generated/@tanstack/react-query.gen'
import { QueryState, StackScreen } from '@/components/layout'
import { InvitationRow } from '@/components/staff/invitation-row'
import { InviteSheet } from '@/components/staff/invite-sheet'
import { MemberRow } from '@/components/staff/member-row'
import {
  Button,
  EmptyState,
  ListGroup,
  ListSkeleton,
  PlanLock,
  PlanNotice,
} from '@/components/ui'
import { useActiveBusiness, useHasFeature } from '@/hooks/use-active-business'
import { useDisclosure } from '@/hooks/use-disclosure'

export default function StaffScreen(): ReactElement {
  const { t } = useTranslation('staff')
  const { id: businessId } = useActiveBusiness()
  const isUnlocked = useHasFeature('staff')
  const query = useQuery(listStaffOptions({ path: { businessId } }))
  const inviteSheet = useDisclosure()

  return (
    <StackScreen
      title={t('title')}
      onRefresh={query.refetch}
      footer={
        isUnlocked && (
          <Button
            icon="user-plus"
            label={t('invite.action')}
            requiresConnection
            onPress={inviteSheet.open}
          />
        )
      }
    >
      <QueryState query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {(staff) => <StaffList {...staff} />}
      </QueryState>
      <InviteSheet isOpen={inviteSheet.isOpen} onClose={inviteSheet.close} />
    </StackScreen>
  )
}

function StaffList({ members, invitations }: ListStaffResponse): ReactElement {
  const { t } = useTranslation('staff')
  const isUnlocked = useHasFeature('staff')

  if (members.length + invitations.length === 0) {
    return isUnlocked ? (
      <EmptyState
        icon="users"
        title={t('empty.title')}
        message={t('empty.message')}
      />
    ) : (
      <PlanLock
        icon="users"
        title={t('lock.title')}
        message={t('lock.message')}
        requiredPlan="business"
      />
    )
  }

  return (
    <>
      {!isUnlocked && (
        <PlanNotice
          title={t('pausedNotice.title')}
          message={t('pausedNotice.message')}
          requiredPlan="business"
        />
      )}
      <ListGroup title={t('team')}>
        {members.map((member) => (
          <MemberRow key={member.userId} member={member} />
        ))}
      </ListGroup>
      <ListGroup title={t('invited')} footnote={t('invitedFootnote')}>
        {invitations.map((invitation) => (
          <InvitationRow key={invitation.id} invitation={invitation} />
        ))}
      </ListGroup>
    </>
  )
}
