import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client'
import Constants from 'expo-constants'

import { truncatePages } from './paged-query'
import { CACHE_MAX_AGE_MS, queryClient } from './query-client'

// Android cannot read an AsyncStorage value over 2 MB, and a character can take
// several bytes. The whole value is also parsed before the first screen.
const MAX_CACHE_LENGTH = 1_000_000

/** Keeps the most recently updated queries that fit in `MAX_CACHE_LENGTH`. */
function serializeCache({
  buster,
  timestamp,
  clientState,
}: PersistedClient): string {
  const newestFirst = [...clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  )
  const serializedQueries: string[] = []
  let remainingLength = MAX_CACHE_LENGTH

  for (const query of newestFirst) {
    // A request error holds the session token in its headers.
    const state = {
      ...query.state,
      data: truncatePages(query.state.data),
      status: 'success',
      error: null,
      fetchFailureReason: null,
    }
    const serializedQuery = JSON.stringify({ ...query, state })
    if (serializedQuery.length > remainingLength) continue
    remainingLength -= serializedQuery.length
    serializedQueries.push(serializedQuery)
  }

  // Concatenation avoids serializing the whole cache a second time.
  const serializedState = `{"mutations":[],"queries":[${serializedQueries.join()}]}`
  return `{"buster":"${buster}","timestamp":${timestamp},"clientState":${serializedState}}`
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'rafu.query-cache',
  serialize: serializeCache,
})

let unsubscribe: (() => void) | undefined

/** Restores the cache and keeps saving it. The cache of another user or app version is discarded. */
export async function startCachePersistence(userId: string): Promise<void> {
  const buster = `${userId}@${Constants.expoConfig?.version}`
  const options = { queryClient, persister, buster }
  // The library deletes a cache that it cannot read, and the app refetches.
  await persistQueryClientRestore({
    ...options,
    maxAge: CACHE_MAX_AGE_MS,
  }).catch(() => undefined)

  unsubscribe?.()
  unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      // A query opts out of persistence by setting its own gcTime.
      shouldDehydrateQuery: ({ state, gcTime }) =>
        state.data !== undefined && gcTime === CACHE_MAX_AGE_MS,
      shouldDehydrateMutation: () => false,
    },
  })
}

export async function deleteCache(): Promise<void> {
  // Clearing while subscribed replaces a throttled write with an empty cache.
  queryClient.clear()
  unsubscribe?.()
  unsubscribe = undefined
  await persister.removeClient()
}
