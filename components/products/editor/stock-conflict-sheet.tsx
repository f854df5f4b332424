import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button, Card, Sheet, Text } from '@/components/ui'
import type { StockConflict } from '@/hooks/use-save-product'
import {
  getVariantLabel,
  type VariantDraft,
} from '@/lib/products/variant-options'

interface StockConflictSheetProps {
  /** Empty while the sheet is closed. */
  conflicts: StockConflict[]
  variants: VariantDraft[]
  onResolve: (variants: VariantDraft[]) => void
  onClose: () => void
}

export function StockConflictSheet({
  conflicts,
  variants,
  onResolve,
  onClose,
}: StockConflictSheetProps): ReactElement {
  const { t } = useTranslation('products')
  const findCurrentStock = ({ id }: VariantDraft): number | undefined =>
    conflicts.find(({ variantId }) => variantId === id)?.currentStock

  function resolveConflicts(source: 'current' | 'entered'): void {
    onClose()
    onResolve(
      variants.map((variant) => {
        const currentStock = findCurrentStock(variant)
        if (currentStock === undefined) return variant
        return {
          ...variant,
          expectedStock: currentStock,
          stock: source === 'current' ? currentStock : variant.stock,
        }
      }),
    )
  }

  return (
    <Sheet
      isOpen={conflicts.length > 0}
      onClose={onClose}
      title={t('conflict.title')}
      description={t('conflict.description')}
    >
      <Card>
        {variants
          .filter((variant) => findCurrentStock(variant) !== undefined)
          .map((variant) => (
            <View key={variant.id} className="gap-0.5">
              <Text weight="semibold">
                {getVariantLabel(variant) || t('variants.single')}
              </Text>
              <Text>
                {t('conflict.row', {
                  expectedStock: variant.expectedStock,
                  currentStock: findCurrentStock(variant),
                  stock: variant.stock,
                })}
              </Text>
            </View>
          ))}
      </Card>
      <View className="gap-2">
        <Button
          label={t('conflict.keepCurrent')}
          onPress={() => resolveConflicts('current')}
        />
        <Button
          label={t('conflict.useEntered')}
          variant="secondary"
          onPress={() => resolveConflicts('entered')}
        />
      </View>
    </Sheet>
  )
}
