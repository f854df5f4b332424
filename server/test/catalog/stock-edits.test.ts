import { beforeEach, describe, expect, it } from 'vitest'
import { HOUR_MS } from '../../src/lib/dates.js'
import { addRestockRequest } from '../../src/modules/restock-requests/restock-requests.js'
import { addProduct, createVariant } from '../support/catalog.js'
import { placePaidOrder } from '../support/orders.js'
import { createSeller, type Seller } from '../support/sellers.js'
import { getStock } from '../support/shop-data.js'
import { createTestServer, type TestServer } from '../support/test-server.js'

let server: TestServer
let seller: Seller

beforeEach(async () => {
  server = await createTestServer()
  seller = createSeller(server, { plan: 'business' })
})

function patchProduct({ id }: { id: string }, changes: object) {
  return seller.api.patch(`/products/${id}`).send(changes)
}

async function addSoldProduct() {
  const product = await addProduct(seller)
  await placePaidOrder(server, seller.business, {
    variantId: product.variantId,
  })
  return product
}

describe('stock edits', () => {
  it('cannot bring back a sold item with a stale expectedStock', async () => {
    const product = await addSoldProduct()
    const { body } = await patchProduct(product, {
      price: 900_00,
      variants: [{ id: product.variantId, stock: 1, expectedStock: 1 }],
    }).expect(409)

    expect(body).toMatchObject({
      code: 'stock_changed',
      details: {
        conflicts: [{ variantId: product.variantId, currentStock: 0 }],
      },
    })
    expect(
      (await seller.api.get(`/products/${product.id}`)).body,
    ).toMatchObject({ soldOut: true, price: 1_500_00 })
  })

  it('requires expectedStock', async () => {
    const product = await addSoldProduct()
    await patchProduct(product, {
      variants: [{ id: product.variantId, stock: 1 }],
    }).expect(400)
  })

  it('restocks with the current expectedStock', async () => {
    const product = await addSoldProduct()
    const { body } = await patchProduct(product, {
      variants: [{ id: product.variantId, stock: 3, expectedStock: 0 }],
    })
    expect(body).toMatchObject({ soldOut: false, variants: [{ stock: 3 }] })
  })

  it('leaves stock alone when the price or a size changes', async () => {
    const product = await addSoldProduct()
    await patchProduct(product, {
      price: 900_00,
      variants: [{ id: product.variantId, size: 'M' }],
    }).expect(200)
    expect(getStock(server, product.variantId)).toBe(0)
  })

  it('adds and removes variants, and keeps those that the edit does not name', async () => {
    const product = await addProduct(seller, {
      variants: [createVariant(2, 'S'), createVariant(4, 'M')],
    })
    const { body } = await patchProduct(product, {
      removedVariantIds: [product.variantId],
      variants: [createVariant(1, 'L')],
    })
    expect(body.variants).toMatchObject([
      { size: 'M', stock: 4 },
      { size: 'L', stock: 1 },
    ])
  })

  it('is sold out once its only stocked variant is removed', async () => {
    const product = await addProduct(seller, {
      variants: [createVariant(2, 'S'), createVariant(0, 'M')],
    })
    expect(
      (await patchProduct(product, { removedVariantIds: [product.variantId] }))
        .body.soldOut,
    ).toBe(true)
  })

  it('refuses to remove the last variant', async () => {
    const product = await addProduct(seller)
    await patchProduct(product, {
      removedVariantIds: [product.variantId],
    }).expect(400)
  })

  it("cannot change another product's variant", async () => {
    const { variantId } = await addProduct(createSeller(server))
    await patchProduct(await addProduct(seller), {
      variants: [{ id: variantId, size: 'M', stock: 9, expectedStock: 1 }],
    }).expect(400)
    expect(getStock(server, variantId)).toBe(1)
  })

  it('marks several products sold out, unlimited ones too', async () => {
    const products = [
      await addProduct(seller, {
        variants: [createVariant(2, 'S'), createVariant(4, 'M')],
      }),
      await addProduct(seller, { unlimited: true }),
    ]
    await addProduct(seller)
    await seller.api
      .post('/product-actions')
      .send({
        action: 'mark_sold_out',
        productIds: products.map(({ id }) => id),
      })
      .expect(204)
    expect((await seller.api.get('/products')).body.counts).toMatchObject({
      in_stock: 1,
      sold_out: 2,
    })
  })
})

describe('waiting buyers', () => {
  async function addRequestedProduct() {
    const product = await addProduct(seller, { variants: [createVariant(0)] })
    addRestockRequest(server.context, seller.business, {
      variantId: product.variantId,
      email: 'amina@example.com',
      language: 'en',
    })
    return product
  }

  it('are counted per variant', async () => {
    const { id } = await addRequestedProduct()
    expect(
      (await seller.api.get(`/products/${id}`)).body.variants,
    ).toMatchObject([{ waitingBuyerCount: 1 }])
  })

  it('are emailed when unlimited stock is turned on', async () => {
    await patchProduct(await addRequestedProduct(), { unlimited: true })
    await server.runJobs(HOUR_MS)
    expect(server.email.messages).toHaveLength(1)
  })
})
