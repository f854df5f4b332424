import { describe, expect, it } from 'vitest'
import { updateBusiness } from '../../src/modules/businesses/businesses.js'
import { createSeller } from '../support/sellers.js'
import { createTestServer } from '../support/test-server.js'

async function createFixture() {
  const server = await createTestServer()
  const { business } = createSeller(server)
  const getPage = (headers = {}) =>
    server.http.get(`/${business.slug}`).set(headers)
  return { server, business, getPage }
}

describe('the page cache', () => {
  it('sends the same page with and without gzip', async () => {
    const { getPage } = await createFixture()
    const compressed = await getPage({ 'Accept-Encoding': 'gzip, br' })
    const plain = await getPage({ 'Accept-Encoding': 'identity' })
    expect(compressed.headers['content-encoding']).toBe('gzip')
    expect(compressed.headers.vary).toContain('Accept-Encoding')
    expect(plain.headers['content-encoding']).toBeUndefined()
    expect(plain.text).toBe(compressed.text)
  })

  it('answers 304 while the page is unchanged', async () => {
    const { getPage } = await createFixture()
    const { etag } = (await getPage()).headers
    expect((await getPage({ 'If-None-Match': etag })).status).toBe(304)
  })

  it('sends the new page after the shop changes', async () => {
    const { server, business, getPage } = await createFixture()
    const { etag } = (await getPage()).headers
    updateBusiness(server.context, business.id, { name: 'Renamed Shop' })
    const response = await getPage({ 'If-None-Match': etag })
    expect(response.text).toContain('Renamed Shop')
  })
})
