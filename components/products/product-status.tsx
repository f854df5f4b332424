import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { WaitingBadge } from '@/components/sync/waiting-badge'
import { Badge, Text } from '@/components/ui'
import type { LocalProduct } from '@/lib/products/local-product'
import { listUniqueOptions } from '@/lib/products/variant-options'
import { formatNumber } from '@/utils/money'

/** The item number and stock, with badges for what needs the seller's notice. */
export function ProductStatus({
  product,
}: {
  product: LocalProduct
}): ReactElement {
  const { t } = useTranslation('products')
  const { itemNumber, variants, unlimited, soldOut } = product
  const totalStock = variants.reduce((sum, { stock }) => sum + stock, 0)
  const waitingCount = variants.reduce(
    (sum, variant) => sum + variant.waitingBuyerCount,
    0,
  )
  const isLastUnit = !unlimited && totalStock === 1

  function getStockText(): string | null {
    if (unlimited) return t('row.unlimited')
    if (totalStock <= 1) return null
    const stock = formatNumber(totalStock)
    const sizeCount = listUniqueOptions(
      variants.map((variant) => (variant.stock > 0 ? variant.size : null)),
    ).length
    return sizeCount > 1
      ? t('row.inStockWithSizes', { stock, sizeCount })
      : t('row.inStock', { stock })
  }

  const summary = [
    itemNumber && t('row.itemNumber', { itemNumber }),
    getStockText(),
  ]
    .filter(Boolean)
    .join(' · ')

  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      {summary ? (
        <Text variant="caption" className="shrink">
          {summary}
        </Text>
      ) : null}
      {product.isWaiting && <WaitingBadge />}
      {!product.active && (
        <Badge label={t('row.hidden')} tone="neutral" icon="eye-off" />
      )}
      {soldOut && <Badge label={t('row.soldOut')} tone="neutral" />}
      {isLastUnit && !product.isWaiting && (
        <Badge label={t('row.lastOne')} tone="warning" />
      )}
      {waitingCount > 0 && (
        <Badge
          label={t('waitingBuyers', { count: waitingCount })}
          tone="info"
        />
      )}
    </View>
  )
}
