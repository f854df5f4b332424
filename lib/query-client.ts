import {
  MutationCache,
  QueryCache,
  QueryClient,
  type Query,
  type QueryFilters,
} from '@tanstack/react-query'
import { isAxiosError } from 'axios'

import {
  getApiFailure,
  isConnectionError,
  isRejection,
  type ApiFailure,
} from '@/api/api-failure'

import { getDeviceServices } from './device-services'
import { getErrorMessage } from './error-message'
import { truncatePages } from './paged-query'
import { showToast } from './toast'

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** Codes that the screen shows itself, so they raise no toast. */
      handledErrorCodes?: ApiFailure['code'][] | 'all'
      /** For a mutation that changes no server data, or refetches what it changes. */
      skipInvalidation?: boolean
    }
  }
}

export const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000
const STALE_TIME_MS = 15_000
const MAX_RETRY_COUNT = 2

function reportUnexpectedError(error: Error): void {
  if (!isAxiosError(error)) getDeviceServices().crashReporter.reportError(error)
}

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      gcTime: CACHE_MAX_AGE_MS,
      // The socket reconnects and refetches.
      refetchOnReconnect: false,
      // A connection error sets the app offline, which pauses the retry.
      retry: (failureCount, error) =>
        isConnectionError(error) ||
        (!isRejection(error) && failureCount < MAX_RETRY_COUNT),
    },
    // A payment action must fail now, not run unattended after a reconnection.
    mutations: { networkMode: 'always', gcTime: 0 },
  },

  queryCache: new QueryCache({
    onError(error, query) {
      reportUnexpectedError(error)
      // Without cached data, the screen shows the error in place of its content.
      if (query.state.data !== undefined && !isRejection(error)) {
        showToast(getErrorMessage(error), 'error')
      }
    },
  }),

  mutationCache: new MutationCache({
    onSuccess(_data, _variables, _context, { meta }) {
      if (!meta?.skipInvalidation) void queryClient.invalidateQueries()
    },
    onError(error, _variables, _context, { meta }) {
      reportUnexpectedError(error)
      const handledCodes = meta?.handledErrorCodes ?? []
      if (
        handledCodes !== 'all' &&
        !handledCodes.includes(getApiFailure(error).code)
      ) {
        showToast(getErrorMessage(error), 'error')
      }
    },
  }),
})

/** Unlike `setQueryData`, this leaves the query as stale as it was. */
function truncateQuery(query: Query): void {
  const data = truncatePages(query.state.data)
  if (data !== query.state.data) query.setState({ data })
}

queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type === 'observerRemoved' && query.getObserversCount() === 0)
    truncateQuery(query)
})

/** Drops the deep pages of the list that shows `data`. They must be off screen. */
export function dropDeepPages(data: unknown): void {
  queryClient
    .getQueryCache()
    .findAll({ predicate: ({ state }) => state.data === data })
    .forEach(truncateQuery)
}

/** Matches every generated query key whose path has this `businessId`. */
export function createBusinessFilter(businessId: string): QueryFilters {
  return { queryKey: [{ path: { businessId } }] }
}

export function invalidateBusinessQueries(businessId: string): Promise<void> {
  return queryClient.invalidateQueries(createBusinessFilter(businessId))
}
