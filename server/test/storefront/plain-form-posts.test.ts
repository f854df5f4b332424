import { expect, it } from 'vitest'
import { BUYER_DETAILS } from '../support/buyer.js'
import { createPhone } from '../support/sellers.js'
import { insertDiscount, insertProduct } from '../support/shop-data.js'
import { listStoredOrders, setUpShop } from '../support/storefront.js'

// A script sends only the documented fields: no cookies, expectedTotal or idempotencyKey.
async function setUpPlainPosts(stock: number) {
  const setup = await setUpShop({ plan: 'starter' })
  const { server, shop } = setup
  const { variantId } = insertProduct(server, shop, { stock })
  const postCheckout = (fields: Record<string, string>) =>
    server.http
      .post(`/${shop.slug}/checkout`)
      .type('form')
      .send({ ...BUYER_DETAILS, variantId, quantity: '1', ...fields })
  return { ...setup, postCheckout }
}

it.each(['cod', 'mpesa', 'card'])(
  'sells one unit to exactly one of 50 concurrent %s checkouts',
  async (paymentMethod) => {
    const { server, postCheckout } = await setUpPlainPosts(1)

    const responses = await Promise.all(
      Array.from({ length: 50 }, () =>
        postCheckout({ paymentMethod, buyerPhone: createPhone() }),
      ),
    )

    expect(responses.map(({ status }) => status).sort()).toEqual([
      303,
      ...Array(49).fill(409),
    ])
    expect(listStoredOrders(server)).toHaveLength(1)
  },
)

it.each(['cod', 'mpesa'])(
  'creates one order when a %s form with a one-use code is posted twice',
  async (paymentMethod) => {
    const { server, shop, postCheckout } = await setUpPlainPosts(5)
    insertDiscount(server, shop, { maxUses: 1 })
    const fields = { paymentMethod, discountCode: 'SAVE10' }

    await Promise.all([postCheckout(fields), postCheckout(fields)])

    expect(listStoredOrders(server)).toMatchObject([{ discountAmount: 200_00 }])
  },
)

it.each(['cod', 'mpesa'])(
  'creates an order for each identical %s post without an idempotencyKey',
  async (paymentMethod) => {
    const { server, postCheckout } = await setUpPlainPosts(5)

    await postCheckout({ paymentMethod })
    await postCheckout({ paymentMethod })

    expect(listStoredOrders(server)).toHaveLength(2)
  },
)

it('sends one prompt when a form with the same idempotencyKey is posted twice', async () => {
  const { server, postCheckout } = await setUpPlainPosts(5)
  const fields = { paymentMethod: 'mpesa', idempotencyKey: 'first-attempt' }

  const [first, second] = await Promise.all([
    postCheckout(fields),
    postCheckout(fields),
  ])

  expect(second.headers.location).toBe(first.headers.location)
  expect(server.mpesa.prompts).toHaveLength(1)
})

it.each(['0', '-1', '1.5', 'two', '1000'])(
  'names the cause and keeps the input for the quantity %s',
  async (quantity) => {
    const { postCheckout } = await setUpPlainPosts(5)

    const { text } = await postCheckout({
      paymentMethod: 'cod',
      quantity,
    }).expect(400)

    expect(text).toContain('The quantity must be a whole number from 1 to 999.')
    expect(text).toContain(BUYER_DETAILS.address)
  },
)

it.each([
  [{ variantId: 'any', quantity: '0' }, 'The quantity must be a whole number'],
  [{ quantity: '1' }, 'choose a size or colour'],
])('says why %j was not added to the cart', async (fields, expectedText) => {
  const { server, shop } = await setUpShop()

  const { text } = await server.http
    .post(`/${shop.slug}/cart`)
    .type('form')
    .send(fields)
    .expect(400)

  expect(text).toContain(expectedText)
})

it.each([
  ['/subscribe', ''],
  ['/p/1/restock', '/p/1'],
])("redirects a GET of %s to the form's page", async (action, expectedPath) => {
  const { server, shop } = await setUpShop()

  await server.http
    .get(`/${shop.slug}${action}`)
    .expect('Location', `/${shop.slug}${expectedPath}`)
})
