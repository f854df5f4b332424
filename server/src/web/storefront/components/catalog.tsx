import type { VNode } from 'preact'
import type { Business } from '../../../db/schema/businesses.js'
import type { ListingPage } from '../../../modules/storefront/product-listings.js'
import { ButtonLink } from '../../shared/components/button.js'
import { Icon } from '../../shared/components/icon.js'
import { useTranslator } from '../../shared/use-translator.js'
import { getCatalogPath, type CatalogQuery } from '../catalog-query.js'
import { ProductGrid } from './product-grid.js'
import { SearchForm } from './search-form.js'

export interface CatalogProps {
  shop: Business
  query: CatalogQuery
  page: ListingPage
  sizes: string[]
}

function SizeFilter({ shop, query, sizes }: CatalogProps): VNode {
  const t = useTranslator('storefront')
  return (
    <nav class="tabs" aria-label={t('search.sizes')}>
      {['', ...sizes].map((size) => (
        <a
          class="chip"
          href={getCatalogPath(shop.slug, { ...query, size, pageNumber: 1 })}
          aria-current={
            size.toUpperCase() === query.size.toUpperCase() ? 'true' : undefined
          }
        >
          {size || t('search.allSizes')}
        </a>
      ))}
    </nav>
  )
}

function Pagination({ shop, query, page }: CatalogProps): VNode {
  const t = useTranslator('storefront')
  const { pageNumber } = query
  return (
    <nav class="pagination" aria-label={t('pagination.label')}>
      {pageNumber > 1 && (
        <a
          class="chip"
          rel="prev"
          href={getCatalogPath(shop.slug, {
            ...query,
            pageNumber: pageNumber - 1,
          })}
        >
          <Icon name="arrow-left" size={16} />
          {t('pagination.previous')}
        </a>
      )}
      <span class="muted small">
        {t('pagination.page', { page: pageNumber })}
      </span>
      {page.hasNextPage && (
        <a
          class="chip"
          rel="next"
          href={getCatalogPath(shop.slug, {
            ...query,
            pageNumber: pageNumber + 1,
          })}
        >
          {t('pagination.next')}
          <Icon name="arrow-right" size={16} />
        </a>
      )}
    </nav>
  )
}

function EmptyCatalog({ shop, query }: CatalogProps): VNode {
  const t = useTranslator('storefront')
  const isFiltered =
    Boolean(query.searchQuery || query.size) || query.pageNumber > 1
  const filteredTitle = query.searchQuery
    ? t('search.noResults', { query: query.searchQuery })
    : t('search.noItems')
  return (
    <div class="empty-catalog">
      <Icon name={isFiltered ? 'search' : 'package'} size={32} />
      <h2>{isFiltered ? filteredTitle : t('empty.title')}</h2>
      <p class="muted">
        {isFiltered ? t('search.noResultsHint') : t('empty.message')}
      </p>
      {isFiltered && (
        <ButtonLink variant="secondary" isSmall href={`/${shop.slug}`}>
          {t('search.clear')}
        </ButtonLink>
      )}
    </div>
  )
}

/** Search, sizes and products. Without the hero above it, it carries the page's h1. */
export function Catalog({
  hasHero,
  ...props
}: CatalogProps & { hasHero: boolean }): VNode {
  const t = useTranslator('storefront')
  const { shop, query, page, sizes } = props
  const hasSearchForm =
    !hasHero || (shop.theme !== 'market' && page.listings.length > 1)
  const hasSizeFilter =
    sizes.length > 1 && (page.listings.length > 1 || query.size !== '')
  const sizeTitle = query.size
    ? t('search.sizeResults', { size: query.size })
    : t('search.all')
  return (
    <section class="container catalog" aria-label={t('products')}>
      {(hasSearchForm || hasSizeFilter) && (
        <div class={hasHero ? 'toolbar toolbar-browsing' : 'toolbar'}>
          {hasSearchForm && (
            <SearchForm slug={shop.slug} searchQuery={query.searchQuery} />
          )}
          {hasSizeFilter && <SizeFilter {...props} />}
        </div>
      )}
      {!hasHero && (
        <h1 class="results-title">
          {query.searchQuery
            ? t('search.results', { query: query.searchQuery })
            : sizeTitle}
        </h1>
      )}
      {page.listings.length > 0 ? (
        <ProductGrid shop={shop} listings={page.listings} />
      ) : (
        <EmptyCatalog {...props} />
      )}
      {(page.hasNextPage || query.pageNumber > 1) && <Pagination {...props} />}
    </section>
  )
}
