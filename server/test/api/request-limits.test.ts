import { describe, expect, it } from 'vitest'
import { placeOrder } from '../support/orders.js'
import { createSeller } from '../support/sellers.js'
import { insertProduct } from '../support/shop-data.js'
import { createTestServer } from '../support/test-server.js'

function requestForwardedCode(server, addressIndex) {
  return server.http
    .post('/auth/code')
    .set('X-Forwarded-For', `192.0.2.${addressIndex}`)
    .send({})
}

describe('request limits', () => {
  it('refuses a JSON body over 256 KB', async () => {
    const { api } = createSeller(await createTestServer())
    const response = await api
      .post('/products')
      .send({ description: 'x'.repeat(256 * 1024) })
    expect([response.status, response.body.code]).toEqual([
      413,
      'payload_too_large',
    ])
  })

  it('refuses an order with more than 50 lines', async () => {
    const { api } = createSeller(await createTestServer())
    const response = await api
      .post('/orders')
      .send({ lines: Array(51).fill({ variantId: 'variant', quantity: 1 }) })
    expect(response.body.details.fields.lines).toBe('too_many')
  })

  it('refuses the eleventh M-Pesa prompt to one phone in 15 minutes', async () => {
    const server = await createTestServer()
    const { business } = createSeller(server)
    const { variantId } = insertProduct(server, business, { unlimited: true })
    const checkOut = () =>
      placeOrder(server, business, { variantId, buyerPhone: '+254712345678' })
    for (let index = 0; index < 10; index++) await checkOut()
    await expect(checkOut()).rejects.toMatchObject({ code: 'rate_limited' })
  })

  it('refuses the 61st code request from one address in a minute', async () => {
    const server = await createTestServer()
    const requestCode = () => server.http.post('/auth/code').send({})
    for (let index = 0; index < 60; index++) await requestCode().expect(400)
    expect((await requestCode()).status).toBe(429)
  })

  it('ignores X-Forwarded-For unless a proxy is configured', async () => {
    const server = await createTestServer()
    for (let index = 0; index < 60; index++)
      await requestForwardedCode(server, index)
    expect((await requestForwardedCode(server, 60)).status).toBe(429)
  })

  it('counts each forwarded address separately behind a configured proxy', async () => {
    const server = await createTestServer({ trustProxy: 1 })
    for (let index = 0; index < 60; index++)
      await requestForwardedCode(server, index)
    expect((await requestForwardedCode(server, 60)).status).toBe(400)
  })
})
