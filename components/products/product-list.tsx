import { useState, type ReactElement } from 'react'

import { QueryList } from '@/components/layout'
import { ProductShareSheet } from '@/components/sharing/product-share-sheet'
import { ListSkeleton } from '@/components/ui'
import { useBulkDraftCount, useBulkProgress } from '@/hooks/use-bulk-add'
import type { ProductResults } from '@/hooks/use-products'
import type { LocalProduct } from '@/lib/products/local-product'

import { BulkDraftNotice } from './bulk/bulk-draft-notice'
import { BulkProgressCard } from './bulk/bulk-progress-card'
import { PriceSheet } from './price-sheet'
import { ProductRow } from './product-row'

interface ProductListProps extends ProductResults {
  isSearchResult: boolean
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null
  onToggle: (productId: string) => void
  empty: ReactElement
}

/** Product rows under the state of a bulk add, with the sheets that the rows open. */
export function ProductList({
  query,
  products,
  isSearchResult,
  selectedIds,
  onToggle,
  empty,
}: ProductListProps): ReactElement {
  const [repricedProduct, setRepricedProduct] = useState<LocalProduct | null>(
    null,
  )
  const [sharedProduct, setSharedProduct] = useState<LocalProduct | null>(null)
  const draftCount = useBulkDraftCount()
  const bulkProgress = useBulkProgress()
  const hasBulkProducts = products.some(({ id }) =>
    bulkProgress.productIds.includes(id),
  )

  return (
    <>
      <QueryList
        query={query}
        items={products}
        keyExtractor={(product) => product.id}
        renderItem={({ item }) => (
          <ProductRow
            product={item}
            isSelected={selectedIds?.has(item.id)}
            onToggle={onToggle}
            onEditPrice={setRepricedProduct}
            onShare={setSharedProduct}
          />
        )}
        header={
          !isSearchResult &&
          (draftCount > 0 || hasBulkProducts) && (
            <>
              {draftCount > 0 && <BulkDraftNotice photoCount={draftCount} />}
              {hasBulkProducts && <BulkProgressCard {...bulkProgress} />}
            </>
          )
        }
        skeleton={<ListSkeleton leading="thumbnail" />}
        empty={empty}
      />
      <PriceSheet
        product={repricedProduct}
        onClose={() => setRepricedProduct(null)}
      />
      <ProductShareSheet
        product={sharedProduct}
        onClose={() => setSharedProduct(null)}
      />
    </>
  )
}
