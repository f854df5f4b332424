import {
  addCashOrder,
  deliverCashOrder,
  dispatchOrder,
} from '../../__tests__/support/test-deliveries'
import { captureScreen, PHOTO_PATH, test } from '../support'

const MUSA = { riderName: 'Musa', riderPhone: '0700 000 013' }

test('Dispatch and the rider card', async ({
  page,
  context,
  openApp,
  seller,
}) => {
  await deliverCashOrder(seller, { rider: MUSA })
  await deliverCashOrder(seller)
  const order = await addCashOrder(seller)
  await openApp(`/order/${order.id}`, { seller })
  await page.getByRole('button', { name: 'Dispatch', exact: true }).click()
  await page.getByText('Amina gets this text').waitFor()
  await captureScreen(page, 'dispatch-sheet')

  await page.getByRole('radio', { name: 'New rider' }).click()
  await page.getByLabel("Rider's name").fill('Baraka')
  await page.getByText(/with Baraka/).waitFor()
  await captureScreen(page, 'dispatch-new-rider')

  await page.getByRole('radio', { name: 'Otieno' }).click()
  await page.getByRole('button', { name: 'Dispatch order' }).click()
  await page
    .getByText('Share link')
    .evaluate((element) => element.scrollIntoView({ block: 'center' }))
  await captureScreen(page, 'order-rider-link')

  const riderPage = await context.newPage()
  await riderPage.goto(
    (await seller.api.get(`/orders/${order.id}/delivery`)).link.url,
  )
  await riderPage.getByLabel('Photo at the door').setInputFiles(PHOTO_PATH)
  await riderPage
    .getByRole('button', { name: 'Delivered', exact: true })
    .click()
  await page
    .getByLabel('Open the delivery photo')
    .evaluate((element) => element.scrollIntoView({ block: 'center' }))
  await captureScreen(page, 'order-rider-photo')

  await page.getByLabel('Open the delivery photo').click()
  await page.getByRole('dialog').waitFor()
  await captureScreen(page, 'order-rider-photo-enlarged')
})

test('Change rider in Swahili at 320 dp', async ({ page, openApp, seller }) => {
  const order = await addCashOrder(seller)
  await dispatchOrder(seller, order.id)
  await page.setViewportSize({ width: 320, height: 640 })
  await openApp(`/order/${order.id}`, { seller, language: 'sw' })
  await page
    .getByRole('button', { name: 'Badilisha mwendeshaji' })
    .first()
    .click()
  await page.getByText('atapata ujumbe huu').waitFor()
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Badilisha mwendeshaji' })
    .click()
  await captureScreen(page, 'change-rider-swahili-320')
})

test('Rider cash', async ({ page, openApp, seller }) => {
  await openApp('/rider-cash', { seller })
  await page.getByText('No cash is with riders').waitFor()
  await captureScreen(page, 'rider-cash-empty')

  await deliverCashOrder(seller)
  await deliverCashOrder(seller, { buyerName: "Grace Ng'ang'a", cash: '3000' })
  await deliverCashOrder(seller, { buyerName: 'Brian Odhiambo', rider: MUSA })
  await page.getByText('Brian Odhiambo').waitFor()
  await captureScreen(page, 'rider-cash')

  await page.getByRole('button', { name: 'Mark these 2 as received' }).click()
  await captureScreen(page, 'rider-cash-confirm')
})
