import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { DateField } from '@/components/form'
import { Card, ChipGroup } from '@/components/ui'
import type { BillForm } from '@/schemas/bill.schema'
import { getDateFromToday } from '@/utils/dates'

const PRESET_DAY_COUNTS = [0, 7, 30]

export function DueDateCard({
  form: { control },
}: {
  form: BillForm
}): ReactElement {
  const { t } = useTranslation('bills')
  const { field } = useController({ control, name: 'dueDate' })
  return (
    <Card title={t('new.when')}>
      <ChipGroup
        value={field.value}
        onChange={field.onChange}
        options={PRESET_DAY_COUNTS.map((dayCount) => ({
          value: getDateFromToday(dayCount),
          label:
            dayCount === 0 ? t('new.today') : t('new.inDays', { dayCount }),
        }))}
      />
      <DateField
        control={control}
        name="dueDate"
        label={t('new.dueDate')}
        hint={t('new.reminderHint')}
        minimumDate={getDateFromToday(0)}
      />
    </Card>
  )
}
