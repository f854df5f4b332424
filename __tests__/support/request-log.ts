import { waitFor } from '@testing-library/react-native'

import { client } from '@/api/generated/client.gen'
import { queryClient } from '@/lib/query-client'

/** The URLs that the app reads from now on. Starting the app again ends the log. */
export function recordReads() {
  const urls: string[] = []
  client.instance.interceptors.request.use((request) => {
    if (request.method === 'get') urls.push(request.url!)
    return request
  })
  return urls
}

export function waitForFreshQueries() {
  return waitFor(() =>
    expect(
      queryClient.getQueryCache().findAll({
        type: 'active',
        predicate: ({ state }) =>
          state.isInvalidated || state.fetchStatus !== 'idle',
      }).length,
    ).toBe(0),
  )
}
