import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { BillDetail } from '@/api/generated'
import { TimelineRow } from '@/components/orders/timeline-row'
import { Card } from '@/components/ui'
import { useMoney } from '@/hooks/use-money'
import { joinLabels } from '@/lib/order-labels'
import { formatDate, formatDateTime, formatWeekday } from '@/utils/dates'

const TEXT_DOT_CLASSES = {
  queued: 'bg-primary',
  sent: 'bg-info',
  failed: 'bg-danger',
}

export function BillTimelineCard({ bill }: { bill: BillDetail }): ReactElement {
  const { t } = useTranslation('bills')
  const { formatMoney } = useMoney()
  const { nextReminderDate, closedAt, disputeLostAt, earnings } = bill

  function getOffsetLabel(offsetDays: number | null): string | null {
    if (offsetDays === null) return null
    return t(offsetDays < 0 ? 'timeline.daysBefore' : 'timeline.daysAfter', {
      count: Math.abs(offsetDays),
    })
  }

  const entries = [
    nextReminderDate !== null && {
      title: t('timeline.nextReminder'),
      caption: `${formatWeekday(nextReminderDate)}, ${formatDate(nextReminderDate)}`,
      dotClassName: 'border-2 border-border-strong',
    },
    disputeLostAt !== null && {
      title: t('timeline.disputed', {
        amount: formatMoney(bill.disputedAmount),
      }),
      caption: formatDateTime(disputeLostAt),
      dotClassName: 'bg-danger',
    },
    closedAt !== null && {
      title: t(earnings ? 'timeline.paid' : 'timeline.void', {
        context: earnings?.method,
      }),
      caption: joinLabels([formatDateTime(closedAt), earnings?.receipt]),
      dotClassName: earnings ? 'bg-success' : undefined,
    },
    ...bill.texts.map(({ offsetDays, status, createdAt }) => ({
      title: t(
        `timeline.${offsetDays === null ? 'bill' : 'reminder'}.${status}`,
      ),
      caption: joinLabels([
        formatDateTime(createdAt),
        getOffsetLabel(offsetDays),
      ]),
      dotClassName: TEXT_DOT_CLASSES[status],
    })),
  ].filter((entry) => entry !== false)

  return (
    <Card className="gap-0">
      {entries.map((entry, index) => (
        <TimelineRow
          key={index}
          {...entry}
          isLast={index === entries.length - 1}
        />
      ))}
    </Card>
  )
}
