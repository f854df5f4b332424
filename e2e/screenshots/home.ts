import { deliverCashOrder } from '../../__tests__/support/test-deliveries'
import {
  captureScreen,
  createSeller,
  selectBusiness,
  signInDemoOwner,
  signInUser,
  test,
} from '../support'

test('Home', async ({ page, openApp, server }) => {
  await openApp('/', { seller: await signInDemoOwner(server) })
  await page.getByText('This month').waitFor()
  await captureScreen(page, 'home')

  await page.getByRole('slider').click({ position: { x: 200, y: 50 } })
  await page
    .getByText('Design site')
    .evaluate((element) => element.scrollIntoView())
  await captureScreen(page, 'home-chart-day')
})

test('Home in Swahili at 320 dp, with a long name and seven digits', async ({
  page,
  openApp,
  server,
}) => {
  const seller = await createSeller(server, {
    name: 'Mama Wanjirũ Kitenge and Beadwork Emporium',
    country: 'UG',
  })
  await server.api.post(`/dev/businesses/${seller.business.id}`, {
    verified: 'rejected',
  })
  for (let orderCount = 0; orderCount < 3; orderCount++)
    await deliverCashOrder(seller, {
      cash: '350,000',
      rider: { riderName: 'Okello', riderPhone: '0772 123456' },
    })
  await page.setViewportSize({ width: 320, height: 1000 })
  await openApp('/', { seller, language: 'sw' })
  await page.getByText('Mwezi huu').waitFor()
  await captureScreen(page, 'home-swahili-320')
})

test('Home of a new shop', async ({ page, openApp, server }) => {
  await openApp('/', {
    seller: await createSeller(server, { verified: 'pending' }),
  })
  await page.getByText('Get your first order').waitFor()
  await captureScreen(page, 'home-setup')
})

test('Home for the Orders role', async ({ page, openApp, server }) => {
  const { business } = await signInDemoOwner(server, 'savanna-home')
  await openApp('/', {
    seller: await selectBusiness(
      await signInUser(server, '+254700000003'),
      business.id,
    ),
  })
  await page.getByText('Out for delivery').waitFor()
  await captureScreen(page, 'home-orders-role')
})

test('notifications', async ({ page, openApp, server, seller }) => {
  await openApp('/notifications', { seller })
  await page.getByText('Nothing yet').waitFor()
  await captureScreen(page, 'notifications-empty')

  const owner = await signInDemoOwner(server)
  await openApp('/notifications', { seller: owner })
  await page
    .getByText(/^Order #/)
    .first()
    .waitFor()
  await captureScreen(page, 'notifications')
})

test('export', async ({ page, openApp, seller }) => {
  await openApp('/export', { seller })
  await page.getByText('Statement').waitFor()
  await captureScreen(page, 'export')

  await page.setViewportSize({ width: 320, height: 640 })
  await openApp('/export', { seller, language: 'sw' })
  await page.getByText('Taarifa ya salio').waitFor()
  await captureScreen(page, 'export-swahili-320')
})

test('a receipt', async ({ page, openApp, server }) => {
  const seller = await signInDemoOwner(server)
  const [order] = (await seller.api.get('/orders?tab=paid')).items
  const url = `/businesses/${seller.business.id}/orders/${order.id}/receipt`
  await openApp(
    `/document?${new URLSearchParams({ url, title: `Receipt #${order.number}` })}`,
    { seller },
  )
  await page.getByRole('button', { name: 'Share', disabled: false }).waitFor()
  await captureScreen(page, 'document')

  await page.getByTitle('PDF').dispatchEvent('error')
  await page.getByTitle('PDF').waitFor({ state: 'detached' })
  await captureScreen(page, 'document-viewer-failed')

  await openApp(`/document?url=${url}-missing`, { seller })
  await page.getByText('It may have been removed').waitFor()
  await captureScreen(page, 'document-not-found')
})

test('Home of a suspended shop', async ({ page, openApp, server }) => {
  const seller = await signInDemoOwner(server)
  // Suspending the demo shop would affect the worker's other tests.
  await page.route(
    `${server.url}/businesses/${seller.business.id}`,
    async (route) =>
      route.fulfill({
        response: await route.fetch(),
        json: { ...seller.business, isSuspended: true },
      }),
  )
  const home = await seller.api.get('/home')
  await page.route(
    `${server.url}/businesses/${seller.business.id}/home`,
    async (route) =>
      route.fulfill({
        response: await route.fetch(),
        json: { ...home, payout: { ...home.payout, date: null } },
      }),
  )
  await openApp('/', { seller })
  await page.getByText('This shop is suspended').waitFor()
  await page.getByText('This month').waitFor()
  await captureScreen(page, 'home-suspended')
})
