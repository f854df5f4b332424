import { readdir } from 'node:fs/promises'
import { beforeEach, describe, expect, it } from 'vitest'
import { DAY_MS, HOUR_MS } from '../../src/lib/dates.js'
import { updateBusiness } from '../../src/modules/businesses/businesses.js'
import { findImage, processImage } from '../../src/modules/media/images.js'
import { addProduct, createPhoto, uploadPhoto } from '../support/catalog.js'
import { placeOrder } from '../support/orders.js'
import { createSeller, type Seller } from '../support/sellers.js'
import { createTestServer, type TestServer } from '../support/test-server.js'

let server: TestServer
let seller: Seller
let imageId: string

beforeEach(async () => {
  server = await createTestServer()
  seller = createSeller(server)
  imageId = await uploadPhoto(seller)
})

async function runCleanupAfter(dayCount: number) {
  await server.runJobs()
  await server.runJobs(dayCount * DAY_MS)
}

function listImageDirectories() {
  return readdir(server.context.providers.files.getAbsolutePath('images'))
}

describe('image clean-up', () => {
  it('deletes an upload and its files after 30 days without a reference', async () => {
    await runCleanupAfter(31)
    expect(findImage(server.context, imageId)).toBeUndefined()
    expect(await listImageDirectories()).toEqual([])
  })

  it('keeps an upload whose product arrives 29 days later', async () => {
    await runCleanupAfter(29)
    await addProduct(seller, { imageIds: [imageId] })
    await runCleanupAfter(31)
    await server.http.get(`/media/${imageId}/320.webp`).expect(200)
  })

  it('counts the grace period from the removal of a photo, not from its upload', async () => {
    const product = await addProduct(seller, { imageIds: [imageId] })
    await runCleanupAfter(20)
    await seller.api
      .patch(`/products/${product.id}`)
      .send({ imageIds: [] })
      .expect(200)
    await runCleanupAfter(20)
    expect(findImage(server.context, imageId)).toBeDefined()
  })

  it('keeps the photo of an archived product that an order shows', async () => {
    const { id, variantId } = await addProduct(seller, { imageIds: [imageId] })
    await placeOrder(server, seller.business, { variantId, method: 'cod' })
    await seller.api.delete(`/products/${id}`).expect(204)
    await runCleanupAfter(31)
    expect(findImage(server.context, imageId)).toBeDefined()
  })

  it('keeps a logo', async () => {
    updateBusiness(server.context, seller.business.id, { logoImageId: imageId })
    await runCleanupAfter(31)
    expect(findImage(server.context, imageId)).toBeDefined()
  })

  it('deletes the files of an image that was processed but never saved', async () => {
    await processImage(server.context, await createPhoto(), {
      visibility: 'private',
    })
    await server.runJobs(2 * HOUR_MS)
    expect(await listImageDirectories()).toEqual([
      findImage(server.context, imageId)?.storageId,
    ])
  })
})
