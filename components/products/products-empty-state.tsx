import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { ProductFilter } from '@/api/generated'
import { EmptyState, NoResults } from '@/components/ui'

import { PhotoFan } from './photo-fan'

interface ProductsEmptyStateProps {
  filter: ProductFilter
  search: string
  onClear: () => void
}

export function ProductsEmptyState({
  filter,
  search,
  onClear,
}: ProductsEmptyStateProps): ReactElement {
  const { t } = useTranslation('products')
  if (search) return <NoResults query={search} onClear={onClear} />
  if (filter !== 'all') {
    return (
      <EmptyState
        icon="tag"
        title={t(`emptyFilter.${filter}`)}
        action={{
          label: t('emptyFilter.action'),
          variant: 'secondary',
          onPress: onClear,
        }}
      />
    )
  }
  return (
    <EmptyState
      illustration={<PhotoFan />}
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        label: t('empty.action'),
        icon: 'camera',
        onPress: () => router.push('/product/new'),
      }}
    />
  )
}
