import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { ProductFilter } from '@/api/generated'
import { QueryList, TabScreen } from '@/components/layout'
import { BulkProgressCard } from '@/components/products/bulk/bulk-progress-card'
import { PriceSheet } from '@/components/products/price-sheet'
import { ProductRow } from '@/components/products/product-row'
import { ProductsEmptyState } from '@/components/products/products-empty-state'
import { ProductsMenu } from '@/components/products/products-menu'
import { SelectionActions } from '@/components/products/selection-actions'
import { ProductShareSheet } from '@/components/sharing/product-share-sheet'
import {
  FilterChips,
  IconButton,
  ListSkeleton,
  SearchField,
} from '@/components/ui'
import { useBulkProgress } from '@/hooks/use-bulk-add'
import { useProductCounts, useProducts } from '@/hooks/use-products'
import { useSelection } from '@/hooks/use-selection'
import type { LocalProduct } from '@/lib/products/local-product'

const FILTERS: ProductFilter[] = ['all', 'in_stock', 'sold_out', 'hidden']

export default function ProductsScreen(): ReactElement {
  const { t } = useTranslation(['products', 'common'])
  const [filter, setFilter] = useState<ProductFilter>('all')
  // Null while the search field is closed.
  const [search, setSearch] = useState<string | null>(null)
  const [repricedProduct, setRepricedProduct] = useState<LocalProduct | null>(
    null,
  )
  const [sharedProduct, setSharedProduct] = useState<LocalProduct | null>(null)
  const { selectedIds, startSelection, toggleId, endSelection } = useSelection()
  const { query, products } = useProducts(filter, search ?? '')
  const counts = useProductCounts()
  const bulkProgress = useBulkProgress()

  const isShopEmpty = counts?.all === 0
  const isSearching = search !== null
  const selectedProducts = products.filter(({ id }) => selectedIds?.has(id))
  const hasBulkProducts = products.some(({ id }) =>
    bulkProgress.productIds.includes(id),
  )

  function clearFilters(): void {
    setFilter('all')
    setSearch(null)
  }

  const browsingProps = {
    title: t('title'),
    headerRight: !isShopEmpty && (
      <>
        <IconButton
          icon={isSearching ? 'x' : 'search'}
          label={isSearching ? t('closeSearch') : t('common:actions.search')}
          onPress={() => setSearch(isSearching ? null : '')}
        />
        <ProductsMenu onSelect={startSelection} />
      </>
    ),
    toolbar: !isShopEmpty && (
      <>
        {isSearching && (
          <SearchField
            value={search}
            onChange={setSearch}
            placeholder={t('search')}
            autoFocus={search === ''}
          />
        )}
        <FilterChips
          options={FILTERS.map((value) => ({
            value,
            label: t(`filters.${value}`),
            count: search ? undefined : counts?.[value],
          }))}
          value={filter}
          onChange={setFilter}
        />
      </>
    ),
  }
  const selectingProps = {
    title: t('selection.title', { selectedCount: selectedProducts.length }),
    headerRight: (
      <IconButton
        icon="x"
        label={t('selection.close')}
        onPress={endSelection}
      />
    ),
    toolbar: (
      <SelectionActions products={selectedProducts} onDone={endSelection} />
    ),
  }

  return (
    <TabScreen
      {...(selectedIds ? selectingProps : browsingProps)}
      isScrollable={false}
    >
      <QueryList
        query={query}
        items={products}
        keyExtractor={(product) => product.id}
        renderItem={({ item }) => (
          <ProductRow
            product={item}
            isSelected={selectedIds?.has(item.id)}
            onToggle={toggleId}
            onEditPrice={setRepricedProduct}
            onShare={setSharedProduct}
          />
        )}
        header={
          hasBulkProducts && !search && <BulkProgressCard {...bulkProgress} />
        }
        skeleton={<ListSkeleton leading="thumbnail" />}
        empty={
          <ProductsEmptyState
            filter={filter}
            search={search ?? ''}
            onClear={clearFilters}
          />
        }
      />
      <PriceSheet
        product={repricedProduct}
        onClose={() => setRepricedProduct(null)}
      />
      <ProductShareSheet
        product={sharedProduct}
        onClose={() => setSharedProduct(null)}
      />
    </TabScreen>
  )
}
