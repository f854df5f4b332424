import { getAdapter } from 'axios'

import { client } from '@/api/generated/client.gen'

import { waitUntil } from './test-server'

/** The server handles the next mutation, but the app gets its response only on release. */
export function holdNextResponse() {
  let releaseResponse: (() => void) | undefined
  const { request: requestInterceptors } = client.instance.interceptors
  const interceptorId = requestInterceptors.use((request) => {
    if (request.method === 'get') return request
    requestInterceptors.eject(interceptorId)
    const sendRequest = getAdapter(request.adapter)
    request.adapter = (config) =>
      sendRequest(config).finally(
        () => new Promise<void>((resolve) => (releaseResponse = resolve)),
      )
    return request
  })
  return {
    waitForServer: () => waitUntil(() => releaseResponse),
    releaseResponse: () => releaseResponse!(),
  }
}
