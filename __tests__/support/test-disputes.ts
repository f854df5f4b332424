import type { TestServer } from './test-server'

/** Pays a bill's or an order's page by card, then loses a dispute over that payment. */
export async function loseCardDispute(server: TestServer, pageUrl: string) {
  await server.api.post(
    new URL(pageUrl).pathname,
    new URLSearchParams({ paymentMethod: 'card' }),
  )
  await server.api.post('/dev/card/payments/latest/pay')
  await server.api.post('/dev/card/payments/latest/lose-dispute')
}
