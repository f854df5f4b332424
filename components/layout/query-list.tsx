import { FlashList, type FlashListProps } from '@shopify/flash-list'
import { useContext, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'

import { Button, ListSkeleton } from '@/components/ui'
import { SPACING } from '@/constants/theme.constant'
import { useThemeColors } from '@/hooks/use-theme'

import { QueryState, type QueryStatus } from './query-state'
import { ScreenInsetsContext } from './screen-insets'
import { useListPosition } from './use-list-position'
import { useRefreshControl } from './use-refresh-control'

interface ListQuery extends QueryStatus<unknown> {
  hasNextPage?: boolean
  isFetchingNextPage?: boolean
  isFetchNextPageError?: boolean
  fetchNextPage?: () => Promise<unknown>
}

interface QueryListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'getItemType' | 'extraData'
> {
  /** A query or an infinite query; the latter loads more pages on scroll. */
  query: ListQuery
  items: readonly Item[]
  keyExtractor: (item: Item) => string
  empty: ReactNode
  skeleton?: ReactNode
  /** Scrolls with the rows. */
  header?: ReactNode
  /** Replaces `query.refetch` as the pull-to-refresh action. */
  onRefresh?: () => Promise<unknown>
}

export function QueryList<Item>({
  query,
  items,
  empty,
  skeleton = <ListSkeleton />,
  header,
  onRefresh = () => query.refetch(),
  ...listProps
}: QueryListProps<Item>): ReactElement {
  const { contentBottom } = useContext(ScreenInsetsContext)
  const refreshControl = useRefreshControl(onRefresh)
  const positionProps = useListPosition(items, query.data)

  function loadNextPage(): void {
    const isIdle = query.fetchStatus === 'idle' && !query.isFetchNextPageError
    if (query.hasNextPage && isIdle) void query.fetchNextPage?.()
  }

  return (
    <FlashList
      {...listProps}
      {...positionProps}
      data={items}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      contentContainerStyle={{
        paddingHorizontal: SPACING.gutter,
        paddingBottom: contentBottom,
      }}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={
        header ? <View className="gap-3 pb-3">{header}</View> : null
      }
      ListEmptyComponent={
        <QueryState query={query} skeleton={skeleton}>
          {() => empty}
        </QueryState>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
    />
  )
}

function RowSeparator(): ReactElement {
  return <View className="h-3" />
}

function NextPageStatus({ query }: { query: ListQuery }): ReactElement | null {
  const { t } = useTranslation('common')
  const colors = useThemeColors()
  if (!query.hasNextPage) return null

  return (
    <View className="min-h-16 items-center justify-center">
      {query.isFetchingNextPage ? (
        <ActivityIndicator aria-label={t('loading')} color={colors.muted} />
      ) : (
        <Button
          variant="link"
          label={t('actions.loadMore')}
          requiresConnection
          onPress={() => query.fetchNextPage?.()}
        />
      )}
    </View>
  )
}
