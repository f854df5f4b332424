import { useState, type ReactElement } from 'react'
import { useWatch, type UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { DateField } from '@/components/form'
import { Card, ChipGroup } from '@/components/ui'
import type { ExportRequest } from '@/schemas/export.schema'
import {
  DEFAULT_EXPORT_PERIOD,
  EXPORT_PERIODS,
  getPeriodDates,
  type ExportPeriod,
} from '@/utils/export-periods'

export function PeriodCard({
  form,
}: {
  form: UseFormReturn<ExportRequest, unknown, ExportRequest>
}): ReactElement {
  const { t } = useTranslation('documents')
  const [period, setPeriod] = useState(DEFAULT_EXPORT_PERIOD)
  const [from, to] = useWatch({ control: form.control, name: ['from', 'to'] })
  const periodDates = getPeriodDates(period)
  const hasPeriodDates = from === periodDates.from && to === periodDates.to

  function selectPeriod(nextPeriod: ExportPeriod): void {
    setPeriod(nextPeriod)
    form.reset({ ...form.getValues(), ...getPeriodDates(nextPeriod) })
  }

  return (
    <Card title={t('export.dates')} className="gap-4">
      <ChipGroup
        options={EXPORT_PERIODS.map((value) => ({
          value,
          label: t(`export.periods.${value}`),
        }))}
        value={hasPeriodDates ? period : null}
        onChange={selectPeriod}
      />
      <DateField control={form.control} name="from" label={t('export.from')} />
      <DateField
        control={form.control}
        name="to"
        label={t('export.to')}
        minimumDate={from}
      />
    </Card>
  )
}
