import {
  answerMpesaPrompt,
  createPhoneNumber,
  expect,
  signInDemoOwner,
  test,
} from '../support'
import { buyDemoItem, capturePage } from '../support/shop-pages'

test('order states', async ({ page, server }) => {
  const seller = await signInDemoOwner(server)
  const { siteUrl } = seller.business
  async function captureState(heading: string, name: string) {
    await page.reload()
    await page.getByRole('heading', { name: heading }).waitFor()
    await capturePage(page, `order-${name}`)
  }

  await answerMpesaPrompt(
    server,
    await buyDemoItem(page, siteUrl, 'M-Pesa'),
    'cancel',
  )
  await captureState("didn't go through", 'failed')

  const phone = await buyDemoItem(page, siteUrl, 'M-Pesa')
  await server.api.post('/dev/clock', { advanceMs: 100_000 })
  await captureState('Still checking', 'still-checking')
  await answerMpesaPrompt(server, phone, 'lose-callback')
  await server.api.post('/dev/clock', { advanceMs: 180_000 })
  await captureState("Don't pay again", 'unconfirmed')

  const cashPhone = await buyDemoItem(page, siteUrl, 'Cash')
  await captureState('Order confirmed', 'cash-confirmed')

  const { items } = await seller.api.get(
    `/orders?tab=all&search=${cashPhone.slice(-9)}`,
  )
  const orderPath = `/orders/${items[0].id}`
  await seller.api.post(`${orderPath}/dispatch`, {
    riderName: 'Otieno',
    riderPhone: '0711 222 333',
  })
  await captureState('On its way', 'on-the-way')
  const { link } = await seller.api.get(`${orderPath}/delivery`)
  await page.request.post(link.url, {
    form: { intent: 'delivered', cash: '1300' },
  })
  await captureState('Delivered', 'delivered')
})

test('pay link and refund', async ({ page, server }) => {
  const seller = await signInDemoOwner(server)
  const { items: products } = await seller.api.get('/products?search=kikoi')
  const { items: areas } = await seller.api.get('/delivery-areas')
  const buyerPhone = createPhoneNumber()
  const order = await seller.api.post('/orders', {
    buyerName: 'Amina Wanjiru',
    buyerPhone,
    address: 'Mpaka Road, gate 4',
    note: '',
    areaId: areas[0].id,
    method: 'mpesa',
    lines: [{ variantId: products[0].variants[0].id, quantity: 2 }],
  })

  await page.goto(order.statusUrl)
  await capturePage(page, 'order-pay-link')
  await page.getByRole('button', { name: /^Pay/ }).click()
  await answerMpesaPrompt(server, buyerPhone)
  await seller.api.post(`/orders/${order.id}/cancel`)
  await expect(async () => {
    await page.reload()
    expect(await page.locator('h1').textContent()).toBe('Refunded')
  }).toPass()
  await capturePage(page, 'order-refunded')
})
