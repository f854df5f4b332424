import { AxiosError, getAdapter, type AxiosAdapter } from 'axios'

import { client } from '@/api/generated/client.gen'

import { waitUntil } from './test-server'

function interceptNextMutation(
  wrapAdapter: (sendRequest: AxiosAdapter) => AxiosAdapter,
) {
  const { request: requestInterceptors } = client.instance.interceptors
  const interceptorId = requestInterceptors.use((request) => {
    if (request.method === 'get') return request
    requestInterceptors.eject(interceptorId)
    request.adapter = wrapAdapter(getAdapter(request.adapter))
    return request
  })
}

function createHold() {
  let resume: (() => void) | undefined
  return {
    waitForRelease: () => new Promise<void>((resolve) => (resume = resolve)),
    waitUntilHeld: () => waitUntil(() => resume),
    release: () => resume!(),
  }
}

/** The app sends its next mutation, but the server gets it only on release. */
export function holdNextRequest() {
  const hold = createHold()
  interceptNextMutation(
    (sendRequest) => (config) =>
      hold.waitForRelease().then(() => sendRequest(config)),
  )
  return hold
}

/** The server commits the next mutation, but the app gets the response only on release. */
export function holdNextResponse() {
  const hold = createHold()
  interceptNextMutation(
    (sendRequest) => (config) =>
      sendRequest(config).finally(hold.waitForRelease),
  )
  return hold
}

/** The server commits the next mutation, but the app gets `status` or no response. */
export function failNextResponse(status?: number) {
  interceptNextMutation((sendRequest) => async (config) => {
    await sendRequest(config)
    const response = status && {
      status,
      config,
      headers: {},
      data: { code: 'internal_error' },
    }
    throw new AxiosError(
      'Response failed',
      'ERR_NETWORK',
      config,
      {},
      response as never,
    )
  })
}
