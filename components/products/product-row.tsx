import { replaceEqualDeep } from '@tanstack/react-query'
import { router } from 'expo-router'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card, Icon, IconButton, Image, Pressable, Text } from '@/components/ui'
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen'
import { useMoney } from '@/hooks/use-money'
import type { LocalProduct } from '@/lib/products/local-product'
import { cn } from '@/utils/cn'

import { ProductStatus } from './product-status'

const PRICE_HIT_SLOP = { top: 4, bottom: 16, right: 12 }

interface ProductRowProps {
  product: LocalProduct
  /** Undefined unless the list is in selection mode. */
  isSelected: boolean | undefined
  onToggle: (productId: string) => void
  onEditPrice: (product: LocalProduct) => void
  onShare: (product: LocalProduct) => void
}

/** Compares by value, because each change to the edit queue rebuilds every product that has a pending edit. */
function arePropsEqual(
  previous: ProductRowProps,
  next: ProductRowProps,
): boolean {
  return replaceEqualDeep(previous, next) === previous
}

export const ProductRow = memo(function ProductRow({
  product,
  isSelected,
  onToggle,
  onEditPrice,
  onShare,
}: ProductRowProps): ReactElement {
  const { t } = useTranslation('products')
  const price = useMoney().formatMoney(product.price)
  const name = product.name || t('newItem')
  const toggleProduct = (): void => onToggle(product.id)
  const openEditor = (): void => router.push(`/product/${product.id}`)

  const nameText = (
    <Text variant="bodyLarge" weight="medium" numberOfLines={2}>
      {name}
    </Text>
  )
  const priceText = (
    <Text variant="bodyLarge" weight="bold" className="shrink">
      {price}
    </Text>
  )

  if (isSelected !== undefined) {
    return (
      <Pressable
        role="checkbox"
        aria-label={name}
        aria-checked={isSelected}
        onPress={toggleProduct}
      >
        <RowLayout
          product={product}
          nameSlot={nameText}
          priceSlot={priceText}
          trailing={<CheckMark isSelected={isSelected} />}
        />
      </Pressable>
    )
  }

  return (
    // The row holds buttons, so screen readers get the name as its button instead.
    <Pressable
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={openEditor}
      onLongPress={toggleProduct}
    >
      <RowLayout
        product={product}
        nameSlot={
          <Pressable onPress={openEditor} onLongPress={toggleProduct}>
            {nameText}
          </Pressable>
        }
        priceSlot={
          <Pressable
            aria-label={t('row.changePrice', { name, price })}
            hitSlop={PRICE_HIT_SLOP}
            className="flex-row flex-wrap items-center gap-x-1.5 self-start"
            onPress={() => onEditPrice(product)}
            onLongPress={toggleProduct}
          >
            {priceText}
            <Icon name="edit-2" size={12} color="muted" />
          </Pressable>
        }
        trailing={
          <IconButton
            icon="share-2"
            label={t('row.share', { name })}
            isDisabled={!product.url}
            onPress={() => onShare(product)}
          />
        }
      />
    </Pressable>
  )
}, arePropsEqual)

interface RowLayoutProps {
  product: LocalProduct
  nameSlot: ReactElement
  priceSlot: ReactElement
  trailing: ReactElement
}

function RowLayout({
  product,
  nameSlot,
  priceSlot,
  trailing,
}: RowLayoutProps): ReactElement {
  const isNarrow = useIsNarrowScreen()
  return (
    <Card
      className={cn('flex-row items-center p-2', isNarrow ? 'gap-2' : 'pr-3')}
    >
      <Image
        source={product.photos[0]?.thumbnailUrl}
        className={cn(
          'h-20',
          isNarrow ? 'w-16' : 'w-20',
          !product.active && 'opacity-50',
        )}
      />
      <View className="flex-1 gap-0.5">
        {nameSlot}
        {priceSlot}
        <ProductStatus product={product} />
      </View>
      {trailing}
    </Card>
  )
}

function CheckMark({ isSelected }: { isSelected: boolean }): ReactElement {
  return (
    <View
      className={cn(
        'mx-2 h-7 w-7 items-center justify-center rounded-full',
        isSelected ? 'bg-primary' : 'border-2 border-border-strong',
      )}
    >
      {isSelected && <Icon name="check" size={18} color="on-primary" />}
    </View>
  )
}
