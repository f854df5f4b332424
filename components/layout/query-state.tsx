import type { FetchStatus } from '@tanstack/react-query'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import {
  CardSkeleton,
  EmptyState,
  ErrorState,
  SkeletonGroup,
} from '@/components/ui'

export interface QueryStatus<Data> {
  data: Data | undefined
  error: unknown
  fetchStatus: FetchStatus
  refetch: () => Promise<unknown>
}

interface QueryStateProps<Data> {
  query: QueryStatus<Data>
  skeleton?: ReactNode
  children: (data: Data) => ReactNode
}

const DEFAULT_SKELETON = (
  <>
    <CardSkeleton lineCount={2} />
    <CardSkeleton lineCount={4} />
  </>
)

/** Renders cached data whenever there is some; otherwise the reason that there is none. */
export function QueryState<Data>({
  query,
  skeleton = DEFAULT_SKELETON,
  children,
}: QueryStateProps<Data>): ReactElement {
  const { t } = useTranslation('common')
  if (query.data !== undefined) return <>{children(query.data)}</>

  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon="wifi-off"
        title={t('offline.noCacheTitle')}
        message={t('offline.noCacheMessage')}
      />
    )
  }
  if (query.error && query.fetchStatus === 'idle') {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />
  }
  return <SkeletonGroup>{skeleton}</SkeletonGroup>
}
