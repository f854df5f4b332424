import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { ProductFilter } from '@/api/generated'
import { TabScreen } from '@/components/layout'
import { ProductList } from '@/components/products/product-list'
import { ProductsEmptyState } from '@/components/products/products-empty-state'
import { ProductsMenu } from '@/components/products/products-menu'
import { SelectionActions } from '@/components/products/selection-actions'
import { FilterChips, IconButton, SearchField } from '@/components/ui'
import { useProductCounts, useProducts } from '@/hooks/use-products'
import { useSelection } from '@/hooks/use-selection'

const FILTERS: ProductFilter[] = ['all', 'in_stock', 'sold_out', 'hidden']

export default function ProductsScreen(): ReactElement {
  const { t } = useTranslation(['products', 'common'])
  const [filter, setFilter] = useState<ProductFilter>('all')
  // Null while the search field is closed.
  const [search, setSearch] = useState<string | null>(null)
  const { selectedIds, startSelection, toggleId, endSelection } = useSelection()
  const { query, products } = useProducts(filter, search ?? '')
  const counts = useProductCounts()

  const isShopEmpty = counts?.all === 0
  const isSearching = search !== null
  const selectedProducts = products.filter(({ id }) => selectedIds?.has(id))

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
      <ProductList
        // A new list starts at its top.
        key={`${filter}:${search ?? ''}`}
        query={query}
        products={products}
        isSearchResult={Boolean(search)}
        selectedIds={selectedIds}
        onToggle={toggleId}
        empty={
          <ProductsEmptyState
            filter={filter}
            search={search ?? ''}
            onClear={clearFilters}
          />
        }
      />
    </TabScreen>
  )
}
