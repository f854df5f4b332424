import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client'

import { CACHE_MAX_AGE_MS, queryClient } from './query-client'

// Android cannot read an AsyncStorage value larger than 2 MB.
const MAX_CACHE_LENGTH = 1_500_000

/** Keeps the most recently updated queries that fit in `MAX_CACHE_LENGTH`. */
function serializeCache(cache: PersistedClient): string {
  let remainingLength = MAX_CACHE_LENGTH
  const queries = [...cache.clientState.queries]
    .sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    )
    // A request error holds the session token in its headers.
    .map((query) => ({
      ...query,
      promise: undefined,
      state: {
        ...query.state,
        status: 'success',
        error: null,
        fetchFailureReason: null,
      },
    }))
    .filter((query) => {
      const { length } = JSON.stringify(query)
      if (length > remainingLength) return false
      remainingLength -= length
      return true
    })
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } })
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'rafu.query-cache',
  serialize: serializeCache,
})

let unsubscribe: (() => void) | undefined

/** Restores the cache and keeps saving it. Another user's cache is discarded. */
export async function startCachePersistence(userId: string): Promise<void> {
  const options = { queryClient, persister, buster: userId }
  // The library deletes a cache that it cannot read, and the app refetches.
  await persistQueryClientRestore({
    ...options,
    maxAge: CACHE_MAX_AGE_MS,
  }).catch(() => undefined)

  unsubscribe?.()
  unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.state.data !== undefined,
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
