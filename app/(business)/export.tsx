import { useMutation } from '@tanstack/react-query'
import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { DateField } from '@/components/form'
import { StackScreen } from '@/components/layout'
import {
  Button,
  Card,
  ChipGroup,
  ListGroup,
  ListRow,
  Text,
} from '@/components/ui'
import {
  useActiveBusiness,
  useHasPermission,
} from '@/hooks/use-active-business'
import { useDeviceServices } from '@/hooks/use-device-services'
import { useZodForm } from '@/hooks/use-zod-form'
import { downloadFile } from '@/lib/file-transfer'
import { exportSchema, type ExportRequest } from '@/schemas/export.schema'
import {
  EXPORT_PERIODS,
  getPeriodDates,
  type ExportPeriod,
} from '@/utils/export-periods'

const KIND_ICONS = { orders: 'inbox', statement: 'credit-card' } as const

export default function ExportScreen(): ReactElement {
  const { t } = useTranslation('documents')
  const { id: businessId, slug } = useActiveBusiness()
  const { shareSheet } = useDeviceServices()
  const params = useLocalSearchParams<{ kind?: string }>()
  const kinds: ExportRequest['kind'][] = useHasPermission('manage_payouts')
    ? ['orders', 'statement']
    : ['orders']

  const [period, setPeriod] = useState<ExportPeriod>('thisMonth')
  const periodDates = getPeriodDates(period)
  const form = useZodForm(exportSchema, {
    kind: kinds.find((kind) => kind === params.kind) ?? 'orders',
    ...periodDates,
  })
  const values = useWatch({ control: form.control })
  const hasPeriodDates =
    values.from === periodDates.from && values.to === periodDates.to

  const exportFile = useMutation({
    mutationFn: async ({ kind, from, to }: ExportRequest) =>
      shareSheet.shareFile(
        await downloadFile(
          `/businesses/${businessId}/exports/${kind}?from=${from}&to=${to}`,
          `${slug}-${kind}-${from}-${to}.csv`,
        ),
      ),
    meta: { skipInvalidation: true },
  })

  function selectPeriod(nextPeriod: ExportPeriod): void {
    setPeriod(nextPeriod)
    form.reset({ ...form.getValues(), ...getPeriodDates(nextPeriod) })
  }

  return (
    <StackScreen
      title={t('export.title')}
      footer={
        <Button
          icon="share-2"
          label={t('export.submit')}
          isLoading={exportFile.isPending}
          requiresConnection
          onPress={form.handleSubmit((request) => exportFile.mutate(request))}
        />
      }
    >
      <ListGroup>
        {kinds.map((kind) => (
          <ListRow
            key={kind}
            icon={KIND_ICONS[kind]}
            tone={kind === values.kind ? 'warning' : 'neutral'}
            title={t(`export.kinds.${kind}.title`)}
            subtitle={t(`export.kinds.${kind}.hint`)}
            isSelected={kind === values.kind}
            onPress={() => form.setValue('kind', kind)}
          />
        ))}
      </ListGroup>
      <Card title={t('export.dates')} className="gap-4">
        <ChipGroup
          options={EXPORT_PERIODS.map((value) => ({
            value,
            label: t(`export.periods.${value}`),
          }))}
          value={hasPeriodDates ? period : null}
          onChange={selectPeriod}
        />
        <DateField
          control={form.control}
          name="from"
          label={t('export.from')}
        />
        <DateField
          control={form.control}
          name="to"
          label={t('export.to')}
          minimumDate={values.from}
        />
      </Card>
      <Text variant="caption" className="px-1">
        {t('export.hint')}
      </Text>
    </StackScreen>
  )
}
