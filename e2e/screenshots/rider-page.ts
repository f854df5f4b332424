import {
  addCashOrder,
  dispatchOrder,
  postRiderForm,
} from '../../__tests__/support/test-deliveries'
import {
  answerMpesaPrompt,
  PHOTO_PATH,
  signInDemoOwner,
  test,
  type TestServer,
} from '../support'
import { captureBothLanguages, capturePage } from '../support/web-pages'

async function dispatchDemoOrder(server: TestServer) {
  const seller = await signInDemoOwner(server)
  const { items: products } = await seller.api.get('/products?search=1')
  const { items: areas } = await seller.api.get('/delivery-areas')
  const { variants } = products.find(
    ({ itemNumber }: { itemNumber: number }) => itemNumber === 1,
  )
  const order = await addCashOrder(seller, {
    variantId: variants[0].id,
    areaId: areas[0].id,
    note: 'Call when you reach the gate',
  })
  return { seller, order, url: await dispatchOrder(seller, order.id) }
}

test('cash at the door', async ({ page, server }) => {
  await page.goto((await dispatchDemoOrder(server)).url)
  await captureBothLanguages(page, 'rider-cash-due')

  await page.getByLabel('Photo at the door').setInputFiles(PHOTO_PATH)
  await page.getByLabel('Cash collected').fill('35000')
  await page.getByRole('button', { name: 'Delivered', exact: true }).click()
  await page.getByText('The order is only').waitFor()
  await capturePage(page, 'rider-cash-refused')

  await page.getByLabel('Cash collected').fill('1000')
  await page.getByRole('button', { name: 'Delivered', exact: true }).click()
  await page.getByText('Delivered. Thank you!').waitFor()
  await capturePage(page, 'rider-delivered')
})

test('M-Pesa at the door', async ({ page, context, server }) => {
  const { order, url } = await dispatchDemoOrder(server)
  const stalePage = await context.newPage()
  await stalePage.goto(url)
  await page.goto(url)
  await page.getByText('Buyer wants to pay by M-Pesa').click()
  await capturePage(page, 'rider-mpesa-form')

  await page.getByRole('button', { name: 'Send M-Pesa prompt' }).click()
  await page.getByText('Ask the buyer to enter').waitFor()
  await capturePage(page, 'rider-mpesa-waiting')

  await answerMpesaPrompt(server, order.buyerPhone)
  await page.getByRole('heading', { name: 'Already paid' }).waitFor()
  await capturePage(page, 'rider-already-paid')

  await stalePage
    .getByRole('button', { name: 'Delivered', exact: true })
    .click()
  await stalePage.getByText('Do you have cash').waitFor()
  await capturePage(stalePage, 'rider-extra-cash')
})

test('M-Pesa at the door without a confirmation', async ({ page, server }) => {
  const { order, url } = await dispatchDemoOrder(server)
  const sendPrompt = () =>
    postRiderForm(url, { intent: 'mpesa', phone: order.buyerPhone })
  await sendPrompt()
  await answerMpesaPrompt(server, order.buyerPhone, 'cancel')
  await page.goto(url)
  await page.getByText('The buyer cancelled').waitFor()
  await capturePage(page, 'rider-mpesa-cancelled')

  await sendPrompt()
  await answerMpesaPrompt(server, order.buyerPhone, 'lose-callback')
  await server.api.post('/dev/clock', { advanceMs: 120_000 })
  await page.reload()
  await page.getByText("Don't take cash").waitFor()
  await captureBothLanguages(page, 'rider-mpesa-unconfirmed')
})

test('a failed delivery, in Swahili at 320 px', async ({ page, server }) => {
  await page.setViewportSize({ width: 320, height: 640 })
  await page.goto(`${(await dispatchDemoOrder(server)).url}?lang=sw`)
  await page.getByText('Imeshindikana').click()
  await page.getByLabel('Mnunuzi hakupatikana').check()
  await capturePage(page, 'rider-failure-form-swahili', [320])

  await page.getByRole('button', { name: 'Ripoti' }).click()
  await page.getByRole('heading', { name: 'Imeripotiwa' }).waitFor()
  await capturePage(page, 'rider-failed-swahili', [320])
})

test('a revoked link', async ({ page, server }) => {
  const { seller, order, url } = await dispatchDemoOrder(server)
  await seller.api.post(`/orders/${order.id}/change-rider`, {
    riderName: 'Musa',
    riderPhone: '0700 000 013',
  })
  await page.goto(url)
  await capturePage(page, 'rider-link-revoked')
})
