import { randomUUID } from 'node:crypto'

import type { Page } from '@playwright/test'

import {
  addCashOrder,
  dispatchOrder,
  postRiderForm,
} from '../../__tests__/support/test-deliveries'
import {
  answerMpesaPrompt,
  createPhoneNumber,
  createSeller,
  expect,
  signInDemoOwner,
  test,
  type TestSeller,
} from '../support'
import {
  buyDemoItem,
  fillCheckout,
  LONG_SHOP_NAME,
  submitCheckout,
} from '../support/shop-pages'
import { captureBothLanguages } from '../support/web-pages'

async function captureState(page: Page, heading: string, name: string) {
  await expect(async () => {
    await page.reload()
    expect(await page.locator('h1').textContent()).toContain(heading)
  }).toPass({ timeout: 20_000 })
  await captureBothLanguages(page, `order-${name}`)
}

/** Adds an order for the demo shop's item 1, and opens its status page. */
async function openDemoOrder(page: Page, seller: TestSeller, method: string) {
  const { items: products } = await seller.api.get('/products?search=kikoi')
  const { items: areas } = await seller.api.get('/delivery-areas')
  const order = await addCashOrder(seller, {
    variantId: products[0].variants[0].id,
    areaId: areas[0].id,
    method,
  })
  await page.goto((await seller.api.get(`/orders/${order.id}`)).statusUrl)
  return order
}

/** Opens the checkout for a new product, of which one unit is in stock. */
async function openCheckout(
  page: Page,
  seller: TestSeller,
  price: number,
  query = '',
) {
  const { variants } = await seller.api.post('/products', {
    id: randomUUID(),
    name: 'Hand-embroidered stonewashed denim jacket with kitenge lining',
    price,
  })
  await page.goto(
    `${seller.business.siteUrl}/checkout?variantId=${variants[0].id}${query}`,
  )
  return variants[0].id
}

test('failed and unconfirmed payments', async ({ page, server }) => {
  const siteUrl = `${server.url}/zuri-threads`
  await answerMpesaPrompt(
    server,
    await buyDemoItem(page, siteUrl, 'M-Pesa'),
    'cancel',
  )
  await captureState(page, "didn't go through", 'failed')

  const phone = await buyDemoItem(page, siteUrl, 'M-Pesa')
  await captureState(page, 'Check your phone', 'waiting')
  await server.api.post('/dev/clock', { advanceMs: 100_000 })
  await captureState(page, 'Still checking', 'still-checking')
  await answerMpesaPrompt(server, phone, 'lose-callback')
  await server.api.post('/dev/clock', { advanceMs: 180_000 })
  await captureState(page, "Don't pay again", 'unconfirmed')
})

test('an abandoned card page', async ({ page, server }) => {
  await buyDemoItem(page, `${server.url}/zuri-threads`, 'Card')
  await page.getByRole('link', { name: 'Go back without paying' }).click()
  await page.waitForURL(/\/o\//)
  await captureState(page, 'Waiting for your card', 'waiting-for-card')
})

test('a cash order that is delivered', async ({ page, server }) => {
  const seller = await signInDemoOwner(server)
  const { id } = await openDemoOrder(page, seller, 'cod')
  await captureState(page, 'Order confirmed', 'cash-confirmed')
  const riderUrl = await dispatchOrder(seller, id)
  await captureState(page, 'On its way', 'on-the-way')
  await postRiderForm(riderUrl, { intent: 'delivered', cash: '1000' })
  await captureState(page, 'Delivered', 'delivered')
})

test('a cash order that is returned', async ({ page, server }) => {
  const seller = await signInDemoOwner(server)
  const { id } = await openDemoOrder(page, seller, 'cod')
  await postRiderForm(await dispatchOrder(seller, id), {
    intent: 'failed',
    reason: 'other',
    details: 'Flooded road',
  })
  await captureState(page, "We couldn't deliver it", 'delivery-failed')
  await seller.api.post(`/orders/${id}/return-items`)
  await captureState(page, 'Returned', 'returned')
})

test('a pay link that is paid and refunded', async ({ page, server }) => {
  const seller = await signInDemoOwner(server)
  const { id, buyerPhone } = await openDemoOrder(page, seller, 'mpesa')
  await captureBothLanguages(page, 'order-pay-link')
  await page.getByRole('button', { name: /^Pay/ }).click()
  await answerMpesaPrompt(server, buyerPhone)
  await seller.api.post(`/orders/${id}/cancel`)
  await captureState(page, 'Refunded', 'refunded')
})

test('a payment for a cancelled order', async ({ page, server }) => {
  const seller = await signInDemoOwner(server)
  const { id, buyerPhone } = await openDemoOrder(page, seller, 'mpesa')
  await page.getByRole('button', { name: /^Pay/ }).click()
  await page.getByText('Check your phone').waitFor()
  await seller.api.post(`/orders/${id}/cancel`)
  await captureState(page, 'Order cancelled', 'cancelled')
  await answerMpesaPrompt(server, buyerPhone)
  await captureState(page, 'Order cancelled', 'extra-refund')
})

test('a stock conflict and its refund', async ({
  page,
  isolatedServer: server,
}) => {
  const seller = await createSeller(server, { name: LONG_SHOP_NAME })
  const variantId = await openCheckout(page, seller, 4_500_00)
  const phone = await fillCheckout(page)
  await submitCheckout(page)
  await page.getByText('Check your phone').waitFor()
  await server.api.post('/dev/answers', { mode: 'manual' })
  await server.api.post('/dev/clock', { advanceMs: 360_000 })
  await addCashOrder(seller, { variantId })
  await answerMpesaPrompt(server, phone)
  await captureState(page, 'an item ran out', 'stock-conflict')
  const { items } = await seller.api.get('/orders?tab=paid')
  await seller.api.post(`/orders/${items[0].id}/cancel`)
  await captureState(page, 'refund is on its way', 'refunding')
})

test('a zero total', async ({ page, server }) => {
  const seller = await createSeller(server, { plan: 'starter' })
  await seller.api.put(`/discounts/${randomUUID()}`, {
    code: 'GIFT',
    kind: 'percent',
    value: 100,
    expiresOn: null,
    maxUses: null,
  })
  await openCheckout(page, seller, 500_00, '&code=GIFT')
  await captureBothLanguages(page, 'checkout-zero-total')
  await fillCheckout(page)
  await submitCheckout(page)
  await page.waitForURL(/\/o\//)
  await captureState(page, 'Order confirmed', 'zero-total')
})

test('a WhatsApp order with a seven-digit total', async ({ page, server }) => {
  const seller = await createSeller(server, {
    name: LONG_SHOP_NAME,
    country: 'UG',
    whatsappNumber: '+256772123456',
  })
  const variantId = await openCheckout(page, seller, 1_250_000)
  await captureBothLanguages(page, 'checkout-seven-digits')
  // The response redirects to WhatsApp, which is not followed.
  await page.request.post(`${seller.business.siteUrl}/checkout`, {
    form: {
      variantId,
      buyerName: 'Grace Nakato',
      buyerPhone: createPhoneNumber(),
      address: 'Ntinda',
    },
    maxRedirects: 0,
  })
  await page.goto(`${seller.business.siteUrl}/cart`)
  await captureBothLanguages(page, 'cart-recent-order')
  await page.getByRole('link', { name: 'View your order' }).click()
  await page.waitForURL(/\/o\//)
  await captureState(page, 'Your order is saved', 'whatsapp')
})
