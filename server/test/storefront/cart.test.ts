import { expect, it } from 'vitest'
import { createSeller } from '../support/sellers.js'
import { insertProduct } from '../support/shop-data.js'
import { listStoredOrders, setUpShop } from '../support/storefront.js'

it('adds up repeated additions of one item', async () => {
  const { server, shop, buyer } = await setUpShop()
  const product = insertProduct(server, shop)

  await buyer.addToCart(shop, product)
  const cart = await buyer.addToCart(shop, product, { quantity: '2' })

  expect(cart.getTexts('.stepper span')).toEqual(['3'])
  expect(cart.getTexts('.amount-total dd')).toEqual(['KES 6,000'])
})

it('reduces a quantity to the stock, and says so', async () => {
  const { server, shop, buyer } = await setUpShop()

  const cart = await buyer.addToCart(
    shop,
    insertProduct(server, shop, { stock: 1 }),
    { quantity: '4' },
  )

  expect(cart.getTexts('.stepper span')).toEqual(['1'])
  expect(cart.text).toContain('only 1 left')
})

it('removes a line whose quantity is set to 0', async () => {
  const { server, shop, buyer } = await setUpShop()
  const cart = await buyer.addToCart(shop, insertProduct(server, shop))

  expect(
    (await buyer.submitForm(cart, '.stepper', { quantity: '0' })).heading,
  ).toBe('Your cart is empty')
})

it('keeps a separate cart for each shop', async () => {
  const { server, shop, buyer } = await setUpShop()
  const otherShop = createSeller(server).business
  await buyer.addToCart(shop, insertProduct(server, shop, { name: 'Dress' }))
  await buyer.addToCart(
    otherShop,
    insertProduct(server, otherShop, { name: 'Lamp' }),
  )

  expect(
    (await buyer.openPage(`/${shop.slug}/cart`)).getTexts('.item-title'),
  ).toEqual(['Dress'])
})

it('refuses a 51st line and keeps the other 50', async () => {
  const { server, shop, buyer } = await setUpShop()
  const products = Array.from({ length: 51 }, () => insertProduct(server, shop))
  const productPage = await buyer.openPage(`/${shop.slug}/p/1`)

  let cart = productPage
  for (const { variantId } of products)
    cart = await buyer.submitForm(productPage, '#purchase', { variantId })

  expect(cart.text).toContain('Your cart is full')
  expect(cart.getTexts('.item-title')).toHaveLength(50)
})

it.each(['0', '-1', '1.5', 'many', '1000'])(
  'answers 400 for quantity %s',
  async (quantity) => {
    const { server, shop, buyer } = await setUpShop()

    expect(
      (await buyer.addToCart(shop, insertProduct(server, shop), { quantity }))
        .status,
    ).toBe(400)
  },
)

it('treats a corrupt cookie as an empty cart', async () => {
  const { server, shop } = await setUpShop()

  const response = await server.http
    .get(`/${shop.slug}/cart`)
    .set('Cookie', 'cart=j:{"a":1}')

  expect(response.text).toContain('Your cart is empty')
})

it('orders every line, then is empty', async () => {
  const { server, shop, buyer } = await setUpShop()
  await buyer.addToCart(shop, insertProduct(server, shop, { price: 500_00 }), {
    quantity: '2',
  })
  await buyer.addToCart(shop, insertProduct(server, shop, { price: 700_00 }))

  await buyer.submitCheckout(await buyer.openPage(`/${shop.slug}/checkout`), {
    paymentMethod: 'cod',
  })

  expect(listStoredOrders(server)).toMatchObject([{ total: 1_700_00 }])
  expect((await buyer.openPage(`/${shop.slug}/cart`)).heading).toBe(
    'Your cart is empty',
  )
})

it('is left alone by Buy now for another item', async () => {
  const { server, shop, buyer } = await setUpShop()
  await buyer.addToCart(
    shop,
    insertProduct(server, shop, { name: 'Scarf', price: 500_00 }),
  )

  await buyer.buyNow(shop, insertProduct(server, shop).variantId, {
    paymentMethod: 'cod',
  })

  expect(listStoredOrders(server)).toMatchObject([{ total: 2_000_00 }])
  expect(
    (await buyer.openPage(`/${shop.slug}/cart`)).getTexts('.item-title'),
  ).toEqual(['Scarf'])
})
