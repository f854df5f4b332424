import type { VNode } from 'preact'
import { Icon } from '../../shared/components/icon.js'
import { useTranslator } from '../../shared/use-translator.js'
import { MAX_SEARCH_LENGTH } from '../catalog-query.js'

interface SearchFormProps {
  slug: string
  searchQuery?: string
}

/** An empty `searchQuery` means that the buyer has just opened search, so the field takes the focus. */
export function SearchForm({ slug, searchQuery }: SearchFormProps): VNode {
  const t = useTranslator('storefront')
  const label = useTranslator('web')('search')
  return (
    <form class="search-form" action={`/${slug}`} role="search">
      <input
        class="input"
        type="search"
        name="q"
        value={searchQuery}
        maxLength={MAX_SEARCH_LENGTH}
        placeholder={t('search.placeholder')}
        aria-label={t('search.placeholder')}
        autofocus={searchQuery === ''}
      />
      <button class="icon-button" aria-label={label}>
        <Icon name="search" />
      </button>
    </form>
  )
}
