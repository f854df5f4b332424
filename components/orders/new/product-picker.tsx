import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Chip, EmptyState, Image, ListRow } from '@/components/ui'
import { useMoney } from '@/hooks/use-money'
import { useProducts } from '@/hooks/use-products'
import { joinLabels } from '@/lib/order-labels'
import type { LocalProduct } from '@/lib/products/local-product'
import { getVariantLabel } from '@/lib/products/variant-options'
import type { DraftLine } from '@/schemas/order.schema'

import { PickerResults } from './picker-results'

export function ProductPicker({
  onPick,
}: {
  onPick: (line: DraftLine) => void
}): ReactElement {
  const { t } = useTranslation('orders')
  const { formatMoney } = useMoney()
  const [search, setSearch] = useState('')
  const [expandedId, setExpandedId] = useState<string | null>(null)
  const { query, products } = useProducts('all', search)
  // The server cannot quote a product that still waits in the edit queue.
  const savedProducts = products.filter(({ itemNumber }) => itemNumber !== null)

  function renderProduct(product: LocalProduct): ReactElement {
    const thumbnailUrl = product.photos[0]?.thumbnailUrl ?? null
    const variants = product.variants.filter(
      ({ stock }) => product.unlimited || stock > 0,
    )
    const stock = variants.reduce((sum, variant) => sum + variant.stock, 0)
    const stockLabel =
      variants.length === 0
        ? t('new.soldOut')
        : !product.unlimited && t('new.inStock', { stock })
    const onlyVariant = product.variants.length === 1 ? variants[0] : undefined

    function pickVariant(variant: (typeof variants)[number]): void {
      onPick({
        variantId: variant.id,
        quantity: 1,
        name: product.name,
        variantLabel: getVariantLabel(variant),
        thumbnailUrl,
        unitPrice: product.price,
      })
    }

    return (
      <View key={product.id}>
        <ListRow
          leading={<Image source={thumbnailUrl} className="h-12 w-12" />}
          title={product.name}
          subtitle={joinLabels([
            formatMoney(product.price),
            stockLabel,
            !product.active && t('new.hidden'),
          ])}
          hasChevron={product.variants.length > 1}
          isDisabled={variants.length === 0}
          className="px-0"
          onPress={() =>
            onlyVariant
              ? pickVariant(onlyVariant)
              : setExpandedId(expandedId === product.id ? null : product.id)
          }
        />
        {expandedId === product.id && (
          <View className="flex-row flex-wrap gap-2 pb-2 pl-[60px]">
            {variants.map((variant) => (
              <Chip
                key={variant.id}
                label={getVariantLabel(variant)}
                onPress={() => pickVariant(variant)}
              />
            ))}
          </View>
        )}
      </View>
    )
  }

  return (
    <PickerResults
      query={query}
      search={search}
      onSearch={setSearch}
      placeholder={t('new.searchProducts')}
      empty={
        <EmptyState
          icon="tag"
          title={t('new.noProducts.title')}
          message={t('new.noProducts.message')}
        />
      }
    >
      {savedProducts.map(renderProduct)}
    </PickerResults>
  )
}
