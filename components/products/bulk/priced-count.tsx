import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ProgressBar, Text } from '@/components/ui'
import type { BulkForm } from '@/hooks/use-bulk-form'

export function PricedCount({
  control,
}: {
  control: BulkForm['control']
}): ReactElement {
  const { t } = useTranslation('products')
  const items = useWatch({ control, name: 'items' })
  const pricedCount = items.filter(({ price }) => price.trim() !== '').length
  const label = t('bulk.pricedCount', { pricedCount, total: items.length })
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <ProgressBar
          progress={pricedCount / Math.max(items.length, 1)}
          label={label}
        />
      </View>
      <Text variant="label">{label}</Text>
    </View>
  )
}
