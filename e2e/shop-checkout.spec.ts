import { randomUUID } from 'node:crypto'

import { answerMpesaPrompt, createSeller, expect, test } from './support'
import { buyDemoItem, fillCheckout, submitCheckout } from './support/shop-pages'

test('the pay button follows the area and the method', async ({
  page,
  server,
}) => {
  await page.goto(`${server.url}/zuri-threads/p/1?code=SAVE10`)
  await page.getByRole('button', { name: 'Buy now' }).click()
  await expect(page.getByRole('button', { name: 'Pay KES 900' })).toBeVisible()

  await fillCheckout(page, 'Cash')

  await page.getByRole('button', { name: 'Place order · KES 1,200' }).click()
  await expect(
    page.getByRole('heading', { name: 'Order confirmed' }),
  ).toBeVisible()
})

test('the waiting page turns to Paid by itself, with no console error', async ({
  page,
  server,
}) => {
  const consoleErrors: string[] = []
  page.on(
    'console',
    (message) =>
      message.type() === 'error' && consoleErrors.push(message.text()),
  )
  page.on('pageerror', (error) => consoleErrors.push(error.message))
  const phone = await buyDemoItem(page, `${server.url}/zuri-threads`, 'M-Pesa')

  await answerMpesaPrompt(server, phone)

  await expect(
    page.getByRole('heading', { name: 'Paid. Thank you!' }),
  ).toBeVisible()
  expect(consoleErrors).toEqual([])
})

test('a declined card can be tried again', async ({ page, server }) => {
  await buyDemoItem(page, `${server.url}/zuri-threads`, 'Card')
  await page.getByRole('button', { name: 'Decline this card' }).click()
  await expect(page.getByText('The card was declined')).toBeVisible()

  await page.getByRole('button', { name: 'Pay KES 1,300' }).click()
  await page.getByRole('button', { name: 'Decline this card' }).waitFor()
  await page.getByRole('button', { name: 'Pay KES 1,300' }).click()

  await expect(
    page.getByRole('heading', { name: 'Paid. Thank you!' }),
  ).toBeVisible()
})

test('Enter in the code field applies the code', async ({ page, server }) => {
  await page.goto(`${server.url}/zuri-threads/p/1`)
  await page.getByRole('button', { name: 'Buy now' }).click()
  await page.getByText('Have a discount code?').click()
  await page.getByLabel('Discount code').fill(' save10 ')

  await page.getByLabel('Discount code').press('Enter')

  await expect(page.getByRole('button', { name: 'Pay KES 900' })).toBeVisible()
})

test('Enter in another field places the order', async ({ page, server }) => {
  await page.goto(`${server.url}/zuri-threads/p/1`)
  await page.getByRole('button', { name: 'Buy now' }).click()
  await fillCheckout(page, 'Cash')

  await page.getByLabel('Street, building or landmark').press('Enter')

  await expect(
    page.getByRole('heading', { name: 'Order confirmed' }),
  ).toBeVisible()
})

test('a buyer who leaves the card page buys the last unit for cash', async ({
  page,
  server,
}) => {
  const { api } = await createSeller(server)
  const product = await api.post('/products', {
    id: randomUUID(),
    price: 100_00,
  })
  await page.goto(product.url)
  await page.getByRole('button', { name: 'Buy now' }).click()
  await fillCheckout(page, 'Card')
  await submitCheckout(page)
  await page.getByRole('link', { name: 'Go back without paying' }).click()

  await page.getByRole('link', { name: 'Change details or pay cash' }).click()
  await page.getByRole('radio', { name: /^Cash/ }).check()
  await submitCheckout(page)

  await expect(
    page.getByRole('heading', { name: 'Order confirmed' }),
  ).toBeVisible()
})

test('a stopped submission can be sent again', async ({ page, server }) => {
  await page.clock.install()
  await page.goto(`${server.url}/zuri-threads/p/1`)
  // A 204 ends the navigation and keeps the page, as the Stop button does.
  await page.route('**/cart', (route) => route.fulfill({ status: 204 }), {
    times: 1,
  })
  const addButton = page.getByRole('button', { name: 'Add to cart' })
  await Promise.all([page.waitForResponse('**/cart'), addButton.click()])

  await page.clock.fastForward(20_000)
  await addButton.click()

  await expect(page.getByRole('heading', { name: 'Your cart' })).toBeVisible()
})

test('Back from the card page leads to the unpaid order', async ({
  page,
  server,
}) => {
  await buyDemoItem(page, `${server.url}/zuri-threads`, 'Card')

  await page.goBack()
  await page.reload()
  await page.getByRole('link', { name: 'Pay that one instead' }).click()

  await expect(
    page.getByRole('heading', { name: 'Waiting for your card payment' }),
  ).toBeVisible()
})

test('Buy now asks for a size first', async ({ page, server }) => {
  await page.goto(`${server.url}/zuri-threads/p/12`)

  await page.getByRole('button', { name: 'Buy now' }).click()

  await expect(
    page.getByRole('radio', { name: 'S', exact: true }),
  ).toBeFocused()
})

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false })

  test('a buyer confirms the total with delivery, pays, and sees Paid', async ({
    page,
    server,
  }) => {
    await page.goto(`${server.url}/zuri-threads/p/1`)
    await page.getByRole('button', { name: 'Add to cart' }).click()
    await page.getByRole('button', { name: 'One more: Kikoi scarf' }).click()
    await page.getByText('2 × KES 1,000').waitFor()
    await page.getByRole('link', { name: 'Check out' }).click()
    const phone = await fillCheckout(page)
    await submitCheckout(page)

    await page.getByRole('button', { name: 'Pay KES 2,300' }).click()
    await page.getByText('Check your phone').waitFor()
    await answerMpesaPrompt(server, phone)

    await expect(
      page.getByRole('heading', { name: 'Paid. Thank you!' }),
    ).toBeVisible()
  })
})
