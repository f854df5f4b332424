import type { Page } from '@playwright/test'

import {
  addCashOrder,
  dispatchOrder,
} from '../__tests__/support/test-deliveries'
import {
  answerMpesaPrompt,
  createPhoneNumber,
  expect,
  expectAccessible,
  listMessages,
  PHOTO_PATH,
  signInDemoOwner,
  test,
  waitUntil,
  type TestSeller,
} from './support'
import { buyDemoItem } from './support/shop-pages'

async function openRiderPage(page: Page, seller: TestSeller) {
  const order = await addCashOrder(seller)
  await page.goto(await dispatchOrder(seller, order.id))
  return {
    order,
    getDelivery: () => seller.api.get(`/orders/${order.id}/delivery`),
  }
}

function pressDelivered(page: Page) {
  return page.getByRole('button', { name: 'Delivered', exact: true }).click()
}

test("a cash order goes from checkout through Dispatch to the rider's photo", async ({
  page,
  context,
  openApp,
  server,
}) => {
  const seller = await signInDemoOwner(server)
  const buyerPage = await context.newPage()
  const buyerPhone = await buyDemoItem(
    buyerPage,
    seller.business.siteUrl,
    'Cash on delivery',
  )
  const { items } = await seller.api.get(
    `/orders?tab=all&search=${buyerPhone.slice(-9)}`,
  )

  const riderPhone = createPhoneNumber()
  await openApp(`/order/${items[0].id}`, { seller })
  await page.getByRole('button', { name: 'Dispatch', exact: true }).click()
  await page.getByRole('radio', { name: 'New rider' }).click()
  await page.getByLabel("Rider's name").fill('Baraka')
  await page.getByLabel("Rider's phone").fill(riderPhone)
  await expect(
    page.getByText(
      /with Baraka, 07\d{8}\. Please have KES\s[\d,]+ ready in cash/,
    ),
  ).toBeVisible()
  await expectAccessible(page)
  await page.getByRole('button', { name: 'Dispatch order' }).click()

  const riderUrl = await waitUntil(
    async () =>
      (await listMessages(server, riderPhone))[0]?.text.match(/http\S+/)?.[0],
  )
  const riderPage = await context.newPage()
  await riderPage.goto(riderUrl)
  await expectAccessible(riderPage)
  await riderPage.getByLabel('Photo at the door').setInputFiles(PHOTO_PATH)
  await pressDelivered(riderPage)
  await expect(
    riderPage.getByRole('heading', { name: 'Delivered. Thank you!' }),
  ).toBeVisible()
  await expectAccessible(riderPage)
  expect((await riderPage.reload())?.status()).toBe(410)

  await expect(page.getByText(/^Baraka still has KES/)).toBeVisible()
  await expect(
    page.getByLabel('Open the delivery photo').locator('img').last(),
  ).not.toHaveJSProperty('naturalWidth', 0)
  expect(
    (await context.request.get(`${buyerPage.url()}/receipt.pdf`)).headers()[
      'content-type'
    ],
  ).toBe('application/pdf')
})

test('a camera-sized photo is resized before its upload', async ({
  page,
  seller,
  server,
}) => {
  const { order } = await openRiderPage(page, seller)
  const dataUrl = await page.evaluate(() =>
    Object.assign(document.createElement('canvas'), {
      width: 4000,
      height: 3000,
    }).toDataURL(),
  )
  const buffer = Buffer.from(dataUrl.replace(/^.*,/, ''), 'base64')

  await page
    .getByLabel('Photo at the door')
    .setInputFiles({ name: 'door.png', mimeType: 'image/png', buffer })
  await pressDelivered(page)
  await page.getByText('Delivered. Thank you!').waitFor()

  await page.setExtraHTTPHeaders({ Authorization: `Bearer ${seller.token}` })
  await page.goto(
    `${server.url}/businesses/${seller.business.id}/orders/${order.id}/delivery-photo`,
  )
  await expect(page.locator('img')).toHaveJSProperty('naturalWidth', 1280)
})

test('the cash and the photo survive a lost connection and a refusal', async ({
  page,
  context,
  seller,
}) => {
  const { getDelivery } = await openRiderPage(page, seller)
  await page.getByLabel('Photo at the door').setInputFiles(PHOTO_PATH)
  await page.getByLabel('Cash collected').fill('30000')

  await context.setOffline(true)
  await pressDelivered(page)
  await expect(page.getByRole('alert')).toContainText('Nothing is lost')
  await context.setOffline(false)
  await pressDelivered(page)
  await expect(page.getByText('The order is only KES 3,500')).toBeVisible()
  await expectAccessible(page)
  await page.getByLabel('Cash collected').fill('3000')
  await pressDelivered(page)

  await page.getByText('Delivered. Thank you!').waitFor()
  expect(await getDelivery()).toMatchObject({
    hasPhoto: true,
    heldCash: 3_000_00,
  })
})

test('the rider can deliver without a file that is no photo', async ({
  page,
  seller,
}) => {
  const { getDelivery } = await openRiderPage(page, seller)
  await page.getByLabel('Photo at the door').setInputFiles({
    name: 'door.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  })

  await pressDelivered(page)
  await expect(
    page.getByText("That file isn't a photo we can read"),
  ).toBeVisible()
  await pressDelivered(page)

  await page.getByText('Delivered. Thank you!').waitFor()
  expect(await getDelivery()).toMatchObject({
    hasPhoto: false,
    heldCash: 3_500_00,
  })
})

test('the rider page changes to Already paid when M-Pesa confirms', async ({
  page,
  seller,
  server,
}) => {
  const { order } = await openRiderPage(page, seller)
  await page.getByText('Buyer wants to pay by M-Pesa').click()
  await expectAccessible(page)
  await page.getByRole('button', { name: 'Send M-Pesa prompt' }).click()
  await page.getByText('Ask the buyer to enter their PIN').waitFor()

  await answerMpesaPrompt(server, order.buyerPhone)

  await expect(
    page.getByRole('heading', { name: 'Already paid' }),
  ).toBeVisible()
  await page.getByText('Failed', { exact: true }).click()
  await expectAccessible(page)
})

test('Home, Rider cash, notifications and Export are accessible', async ({
  page,
  openApp,
  server,
}) => {
  const seller = await signInDemoOwner(server)
  const loadedTexts = {
    '/': 'This month',
    '/rider-cash': 'Still with riders',
    '/notifications': 'is paid',
    '/export': 'Dates',
  }

  for (const [route, loadedText] of Object.entries(loadedTexts)) {
    await openApp(route, { seller })
    await page.getByText(loadedText).first().waitFor()
    await expectAccessible(page)
  }
})

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false })

  for (const hasPhoto of [true, false]) {
    test(`the rider delivers ${hasPhoto ? 'with' : 'without'} a photo`, async ({
      page,
      seller,
    }) => {
      const { getDelivery } = await openRiderPage(page, seller)
      await page
        .getByLabel('Photo at the door')
        .setInputFiles(hasPhoto ? PHOTO_PATH : [])

      await pressDelivered(page)

      await page.getByText('Delivered. Thank you!').waitFor()
      expect(await getDelivery()).toMatchObject({
        hasPhoto,
        heldCash: 3_500_00,
      })
    })
  }
})
