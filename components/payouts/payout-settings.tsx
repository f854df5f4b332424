import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { PayoutSchedule, PayoutSummary } from '@/api/generated'
import { setPayoutScheduleMutation } from '@/api/generated/@tanstack/react-query.gen'
import { ListGroup, ListRow, SelectSheet } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useDisclosure } from '@/hooks/use-disclosure'
import { useIsOnline } from '@/hooks/use-is-online'
import { joinLabels } from '@/lib/order-labels'
import { showToast } from '@/lib/toast'

const SCHEDULES: PayoutSchedule[] = ['daily', 'weekly', 'monthly']

export function PayoutSettings({
  summary,
}: {
  summary: PayoutSummary
}): ReactElement {
  const { t } = useTranslation(['payouts', 'common'])
  const { id: businessId } = useActiveBusiness()
  const isOnline = useIsOnline()
  const scheduleSheet = useDisclosure()
  const setSchedule = useMutation({
    ...setPayoutScheduleMutation(),
    onSuccess: () => showToast(t('common:saved')),
  })
  const isMpesa = summary.destination
    ? summary.destination.type === 'mpesa'
    : summary.allowsMpesa

  return (
    <>
      <ListGroup>
        <ListRow
          icon={isMpesa ? 'smartphone' : 'briefcase'}
          tone="success"
          title={t('destination.title')}
          subtitle={summary.destinationLabel ?? t('destination.none')}
          onPress={() => router.push('/payouts/destination')}
        />
        <ListRow
          icon="calendar"
          tone="info"
          title={t('schedule.title')}
          subtitle={joinLabels([
            t(`schedule.${summary.schedule}.description`),
            !isOnline && t('common:offline.needsConnection'),
          ])}
          isDisabled={!isOnline || setSchedule.isPending}
          onPress={scheduleSheet.open}
        />
        <ListRow
          icon="file-text"
          tone="warning"
          title={t('statement.title')}
          subtitle={t('statement.hint')}
          onPress={() => router.push('/payouts/statement')}
        />
      </ListGroup>
      <SelectSheet
        isOpen={scheduleSheet.isOpen}
        onClose={scheduleSheet.close}
        title={t('schedule.question')}
        options={SCHEDULES.map((value) => ({
          value,
          label: t(`schedule.${value}.name`),
          description: t(`schedule.${value}.description`),
        }))}
        value={summary.schedule}
        onChange={(schedule) =>
          setSchedule.mutate({ path: { businessId }, body: { schedule } })
        }
      />
    </>
  )
}
