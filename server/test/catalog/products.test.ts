import { randomUUID } from 'node:crypto'
import { beforeEach, describe, expect, it } from 'vitest'
import {
  addProduct,
  createVariant,
  postProduct,
  uploadPhoto,
} from '../support/catalog.js'
import { createMember, createSeller, type Seller } from '../support/sellers.js'
import { insertProduct } from '../support/shop-data.js'
import { createTestServer, type TestServer } from '../support/test-server.js'

let server: TestServer
let seller: Seller

beforeEach(async () => {
  server = await createTestServer()
  seller = createSeller(server, { plan: 'business' })
})

async function listNames(query: object = {}) {
  const { body } = await seller.api.get('/products').query(query).expect(200)
  return body.items.map(({ name }: { name: string }) => name)
}

describe('creating a product', () => {
  it('needs only a photo and a price', async () => {
    const imageId = await uploadPhoto(seller)
    expect(await addProduct(seller, { imageIds: [imageId] })).toMatchObject({
      name: 'Item 1',
      active: true,
      soldOut: false,
      url: `${server.url}/${seller.business.slug}/p/1`,
      photos: [{ id: imageId }],
      variants: [{ size: null, color: null, stock: 1 }],
    })
  })

  it('numbers items per business and never reuses a number', async () => {
    await addProduct(createSeller(server))
    await seller.api.delete(`/products/${(await addProduct(seller)).id}`)
    expect((await addProduct(seller)).itemNumber).toBe(2)
  })

  it('creates one product when an id is sent twice', async () => {
    const { id } = await addProduct(seller)
    await addProduct(seller, { id })
    expect(await listNames()).toEqual(['Item 1'])
  })

  it("refuses the id of another business's product", async () => {
    const { id } = await addProduct(createSeller(server))
    await postProduct(seller, { id }).expect(400)
  })

  it.each([
    [{ price: 'too_small' }, { price: 0 }],
    [{ price: 'whole_amount_required' }, { price: 1_500_50 }],
    [{ name: 'too_long' }, { name: 'a'.repeat(81) }],
    [
      { imageIds: 'too_many' },
      { imageIds: Array.from({ length: 9 }, () => randomUUID()) },
    ],
    [{ variants: 'required' }, { variants: [] }],
    [
      { variants: 'too_many' },
      {
        variants: Array.from({ length: 101 }, (_, index) =>
          createVariant(1, `${index}`),
        ),
      },
    ],
    [
      { variants: 'duplicate' },
      { variants: [createVariant(1, 'M'), createVariant(1, ' m ')] },
    ],
    [{ 'variants.0.stock': 'too_small' }, { variants: [createVariant(-1)] }],
  ])('refuses %j and saves nothing', async (fields, input) => {
    const { body } = await postProduct(seller, input).expect(400)
    expect(body.details.fields).toEqual(fields)
    expect(await listNames()).toEqual([])
  })
})

describe('editing a product', () => {
  it('reorders its photos', async () => {
    const imageIds = [await uploadPhoto(seller), await uploadPhoto(seller)]
    const { id } = await addProduct(seller, { imageIds })
    const { body } = await seller.api
      .patch(`/products/${id}`)
      .send({ imageIds: imageIds.toReversed() })
    expect(body.photos).toMatchObject([
      { id: imageIds[1] },
      { id: imageIds[0] },
    ])
  })

  it('restores the default name when the name is cleared', async () => {
    const { id } = await addProduct(seller, { name: 'Hat' })
    expect(
      (await seller.api.patch(`/products/${id}`).send({ name: ' ' })).body.name,
    ).toBe('Item 1')
  })

  it('archives it, so that its link says that it is gone', async () => {
    const { id, url } = await addProduct(seller)
    await seller.api.delete(`/products/${id}`).expect(204)
    expect(await listNames()).toEqual([])
    expect((await server.http.get(new URL(url).pathname)).text).toContain(
      'This item is gone',
    )
  })

  it('cannot reactivate an archived product', async () => {
    const { id } = await addProduct(seller)
    await seller.api.delete(`/products/${id}`)
    await seller.api.patch(`/products/${id}`).send({ active: true }).expect(404)
  })

  it("never reaches another business's product", async () => {
    const { id } = await addProduct(seller)
    const { api } = createSeller(server)
    await api.get(`/products/${id}`).expect(404)
    await api.patch(`/products/${id}`).send({ price: 100 }).expect(404)
    await api.delete(`/products/${id}`)
    await api
      .post('/product-actions')
      .send({ action: 'hide', productIds: [id] })
    expect(await listNames({ filter: 'in_stock' })).toEqual(['Item 1'])
  })

  it('lets the Orders role list products but not change them', async () => {
    const member = createMember(server, seller.business, 'orders')
    await member.api.get('/products').expect(200)
    await postProduct(member).expect(403)
  })
})

describe('listing products', () => {
  it('filters and counts by status', async () => {
    insertProduct(server, seller.business, { name: 'Dress' })
    insertProduct(server, seller.business, { name: 'Bag', stock: 0 })
    insertProduct(server, seller.business, { name: 'Hat', active: false })
    expect(await listNames({ filter: 'in_stock' })).toEqual(['Dress'])
    expect(await listNames({ filter: 'sold_out' })).toEqual(['Bag'])
    expect(await listNames({ filter: 'hidden' })).toEqual(['Hat'])
    expect((await seller.api.get('/products')).body.counts).toEqual({
      all: 3,
      in_stock: 1,
      sold_out: 1,
      hidden: 1,
    })
  })

  it.each(['wanjiru', 'DRESS nganga', '1', 'No. 1', '%'])(
    'finds a product by %j',
    async (search) => {
      await addProduct(seller, { name: 'Wanjirũ Ng’ang’a dress, 100% cotton' })
      await addProduct(seller, { name: 'Bag' })
      expect(await listNames({ search })).toEqual([
        'Wanjirũ Ng’ang’a dress, 100% cotton',
      ])
    },
  )

  it('repeats no product when one is added between pages', async () => {
    for (let number = 1; number <= 27; number++)
      insertProduct(server, seller.business, { name: `Bag ${number}` })
    const { body } = await seller.api.get('/products')
    insertProduct(server, seller.business)
    expect(await listNames({ cursor: body.nextCursor })).toEqual([
      'Bag 2',
      'Bag 1',
    ])
  })
})

describe('net amounts', () => {
  it("subtracts the processor's and the plan's fee, and nothing from cash", async () => {
    const { body } = await createSeller(server).api.get(
      '/net-amounts?price=200000',
    )
    expect(body).toEqual({
      online: [
        { method: 'mpesa', net: 1_930_00 },
        { method: 'card', net: 1_902_00 },
      ],
      cash: 2_000_00,
    })
  })

  it('has no M-Pesa outside Kenya', async () => {
    const { body } = await createSeller(server, { country: 'UG' }).api.get(
      '/net-amounts?price=1000',
    )
    expect(body.online).toEqual([{ method: 'card', net: 951 }])
  })
})
