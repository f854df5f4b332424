import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Stepper, Text } from '@/components/ui'

// Primitive props, because react-hook-form clones every variant on each change.
interface StockRowProps {
  variantId: string
  label: string
  /** Null when the stock is unlimited. */
  stock: number | null
  waitingBuyerCount: number
  onStockChange: (variantId: string, stock: number) => void
}

export const StockRow = memo(function StockRow({
  variantId,
  label,
  stock,
  waitingBuyerCount,
  onStockChange,
}: StockRowProps): ReactElement {
  const { t } = useTranslation('products')
  return (
    <View className="min-h-14 flex-row items-center gap-3 border-b border-border py-1.5">
      <View className="flex-1">
        <Text weight="medium">{label}</Text>
        {waitingBuyerCount > 0 && (
          <Text variant="caption" color="info">
            {t('waitingBuyers', { count: waitingBuyerCount })}
          </Text>
        )}
      </View>
      {stock !== null && (
        <Stepper
          label={label}
          value={stock}
          onChange={(nextStock) => onStockChange(variantId, nextStock)}
        />
      )}
    </View>
  )
})
