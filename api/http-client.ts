import { isConnectionError, isUnauthorized } from './api-failure'
import { client } from './generated/client.gen'
import { addIdempotencyInterceptors } from './idempotency'

const READ_TIMEOUT_MS = 10_000
// A mutation can wait for a payment or SMS provider.
const WRITE_TIMEOUT_MS = 30_000

interface HttpHandlers {
  getToken: () => string | null
  onUnauthorized: () => void
  onConnectionError: () => void
}

export function setApiUrl(apiUrl: string): void {
  client.setConfig({ baseURL: apiUrl.replace(/\/$/, '') })
}

export function getApiUrl(): string {
  const { baseURL } = client.getConfig()
  if (!baseURL) throw new Error('setApiUrl must be called before getApiUrl')
  return baseURL
}

/** The handlers are injected so that `api/` imports no store. */
export function configureHttpClient(handlers: HttpHandlers): void {
  const { interceptors } = client.instance
  interceptors.request.clear()
  interceptors.response.clear()

  // Request interceptors run last to first, so this one sees the token.
  addIdempotencyInterceptors(client.instance)

  interceptors.request.use((request) => {
    const token = handlers.getToken()
    if (token) request.headers.setAuthorization(`Bearer ${token}`)
    request.timeout ||=
      request.method === 'get' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS
    return request
  })

  interceptors.response.use(undefined, (error: unknown) => {
    if (isConnectionError(error)) handlers.onConnectionError()
    // A late 401 for a previous session must not end the current one.
    if (
      isUnauthorized(error) &&
      error.config?.headers.Authorization === `Bearer ${handlers.getToken()}`
    ) {
      handlers.onUnauthorized()
    }
    throw error
  })
}
