import { useMutation } from '@tanstack/react-query'
import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { PeriodCard } from '@/components/export/period-card'
import { StackScreen } from '@/components/layout'
import { Button, ListGroup, ListRow, Text } from '@/components/ui'
import {
  useActiveBusiness,
  useHasPermission,
} from '@/hooks/use-active-business'
import { useDeviceServices } from '@/hooks/use-device-services'
import { useZodForm } from '@/hooks/use-zod-form'
import { downloadFile } from '@/lib/file-transfer'
import { exportSchema, type ExportRequest } from '@/schemas/export.schema'
import { DEFAULT_EXPORT_PERIOD, getPeriodDates } from '@/utils/export-periods'

const KIND_ICONS = { orders: 'inbox', statement: 'credit-card' } as const

export default function ExportScreen(): ReactElement {
  const { t } = useTranslation('documents')
  const { id: businessId, slug } = useActiveBusiness()
  const { shareSheet } = useDeviceServices()
  const params = useLocalSearchParams<{ kind?: string }>()
  const kinds: ExportRequest['kind'][] = useHasPermission('manage_payouts')
    ? ['orders', 'statement']
    : ['orders']

  const form = useZodForm(exportSchema, {
    kind: kinds.find((kind) => kind === params.kind) ?? 'orders',
    ...getPeriodDates(DEFAULT_EXPORT_PERIOD),
  })
  const selectedKind = useWatch({ control: form.control, name: 'kind' })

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
            tone={kind === selectedKind ? 'warning' : 'neutral'}
            title={t(`export.kinds.${kind}.title`)}
            subtitle={t(`export.kinds.${kind}.hint`)}
            isSelected={kind === selectedKind}
            onPress={() => form.setValue('kind', kind)}
          />
        ))}
      </ListGroup>
      <PeriodCard form={form} />
      <Text variant="caption" className="px-1">
        {t('export.hint')}
      </Text>
    </StackScreen>
  )
}
