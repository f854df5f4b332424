import type {
  InfiniteData,
  UseInfiniteQueryResult,
} from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { QueryState } from '@/components/layout'
import { Button, ListSkeleton, NoResults, SearchField } from '@/components/ui'

interface PickerResultsProps {
  query: UseInfiniteQueryResult<InfiniteData<unknown>>
  search: string
  onSearch: (search: string) => void
  placeholder: string
  empty: ReactElement
  children: ReactElement[]
}

/** A search field above paged rows, for a sheet. */
export function PickerResults({
  query,
  search,
  onSearch,
  placeholder,
  empty,
  children,
}: PickerResultsProps): ReactElement {
  const { t } = useTranslation('common')
  return (
    <>
      <SearchField
        value={search}
        onChange={onSearch}
        placeholder={placeholder}
      />
      {children.length > 0 ? (
        <View>{children}</View>
      ) : (
        <QueryState query={query} skeleton={<ListSkeleton rowCount={4} />}>
          {() =>
            search ? (
              <NoResults query={search} onClear={() => onSearch('')} />
            ) : (
              empty
            )
          }
        </QueryState>
      )}
      {query.hasNextPage && (
        <Button
          variant="link"
          label={t('actions.loadMore')}
          requiresConnection
          onPress={() => query.fetchNextPage()}
        />
      )}
    </>
  )
}
