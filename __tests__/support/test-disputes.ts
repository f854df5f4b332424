import type { TestServer } from './test-server'

/** Pays a bill's or an order's page by card, then disputes that payment. */
export async function disputeCardPayment(
  server: TestServer,
  pageUrl: string,
  action: 'open-dispute' | 'lose-dispute' | 'lose-partial-dispute',
) {
  await server.api.post(
    new URL(pageUrl).pathname,
    new URLSearchParams({ paymentMethod: 'card' }),
  )
  await server.api.post('/dev/card/payments/latest/pay')
  await server.api.post(`/dev/card/payments/latest/${action}`)
}
