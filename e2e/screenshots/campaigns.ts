import {
  createDraft,
  findEmail,
  joinEmailList,
} from '../../__tests__/support/test-marketing'
import {
  captureScreen,
  createSeller,
  signInDemoOwner,
  test,
  waitUntil,
} from '../support'
import { capturePage } from '../support/web-pages'

test('subscribers', async ({ page, openApp, server }) => {
  await openApp('/email-marketing', {
    seller: await signInDemoOwner(server, 'savanna-home'),
  })
  await page.getByText('Gifts under KES 2,000').waitFor()
  await captureScreen(page, 'campaigns')

  await page.getByRole('tab', { name: /Subscribers/ }).click()
  await page.getByText('lucy.wambui@example.com').waitFor()
  await captureScreen(page, 'subscribers')
  await page.getByText('lucy.wambui@example.com').click()
  await captureScreen(page, 'subscriber')
  await page.getByRole('button', { name: 'Unsubscribe them' }).click()
  await captureScreen(page, 'subscriber-remove')
})

test('a campaign from draft to inbox', async ({
  page,
  openApp,
  server,
  context,
}) => {
  await openApp('/email-marketing', {
    seller: await signInDemoOwner(server, 'savanna-home'),
  })
  await page.getByText('15% off everything this month').click()
  await page.getByRole('button', { name: 'Copy to a new draft' }).click()
  await page.getByText('Edit draft').waitFor()
  await captureScreen(page, 'campaign-composer')

  await page.getByRole('button', { name: 'Preview' }).click()
  await page.getByText('From Savanna Home').waitFor()
  await captureScreen(page, 'campaign-preview')
  await page.getByRole('button', { name: 'Send me a test' }).click()
  await page.getByLabel('Your email').fill('owner@example.com')
  await captureScreen(page, 'campaign-test')
  await page.getByRole('button', { name: 'Send test' }).click()
  await page.getByRole('button', { name: /Send to \d+ subscribers/ }).click()
  await captureScreen(page, 'campaign-confirm')
  await page.getByRole('button', { name: 'Send now' }).click()
  await page.getByText(/of \d+ emails sent/).waitFor()
  await page.getByText('You can close the app').waitFor({ state: 'hidden' })
  await captureScreen(page, 'campaign-sent')

  const email = await findEmail(server, '/u/')
  const buyerPage = await context.newPage()
  await buyerPage.goto(email.pageUrl)
  await capturePage(buyerPage, 'email-campaign')
  await buyerPage.goto(email.text.match(/\S+\/u\/\S+/)![0])
  await capturePage(buyerPage, 'unsubscribe')
  await buyerPage.getByRole('button', { name: 'Unsubscribe' }).click()
  await buyerPage
    .getByRole('heading', { name: "You're unsubscribed" })
    .waitFor()
  await capturePage(buyerPage, 'unsubscribe-done')
})

test('restock email', async ({ page, server }) => {
  const seller = await signInDemoOwner(server, 'savanna-home')
  const [product] = (await seller.api.get('/products?filter=sold_out')).items
  await seller.api.patch(`/products/${product.id}`, {
    variants: [{ id: product.variants[0].id, stock: 3, expectedStock: 0 }],
  })
  const email = await findEmail(server, 'Order now')
  await page.goto(email.pageUrl)
  await capturePage(page, 'email-restock')
})

test('an email with a logo', async ({ page, server }) => {
  const seller = await signInDemoOwner(server)
  await server.api.post('/dev/businesses/zuri-threads', { plan: 'business' })
  const { id } = await createDraft(seller)
  await seller.api.post(`/campaigns/${id}/test`, { email: 'owner@example.com' })
  await seller.api.delete(`/campaigns/${id}`)
  await server.api.post('/dev/businesses/zuri-threads', { plan: 'starter' })
  await page.goto((await findEmail(server, 'list of Zuri Threads')).pageUrl)
  await capturePage(page, 'email-campaign-with-logo')
})

test('first campaign', async ({ page, openApp, server }) => {
  await openApp('/email-marketing', {
    seller: await createSeller(server, { plan: 'business' }),
  })
  await page.getByText("Tell your buyers what's new").waitFor()
  await captureScreen(page, 'campaigns-empty')

  await page.getByRole('button', { name: 'New campaign' }).click()
  await page.getByRole('button', { name: 'Preview' }).click()
  await captureScreen(page, 'campaign-errors')
  await page.getByRole('button', { name: 'Add a link' }).click()
  await captureScreen(page, 'campaign-link')
})

test('campaigns locked by plan', async ({ page, openApp, seller }) => {
  await openApp('/email-marketing', { seller })
  await page.getByText('No subscribers yet').waitFor()
  await captureScreen(page, 'subscribers-empty')
  await page.getByRole('tab', { name: 'Campaigns' }).click()
  await page.getByText('Email offers to your buyers').waitFor()
  await captureScreen(page, 'campaigns-locked')
})

test('campaigns paused by a lower plan', async ({ page, openApp, server }) => {
  const seller = await createSeller(server, { plan: 'business' })
  const { subject } = await createDraft(seller)
  await server.api.post(`/dev/businesses/${seller.business.id}`, {
    plan: 'free',
  })
  await openApp('/email-marketing', { seller })
  await page.getByRole('tab', { name: 'Campaigns' }).click()
  await page.getByText('Your campaigns are paused').waitFor()
  await captureScreen(page, 'campaigns-paused')
  await page.getByText(subject).click()
  await page.getByRole('button', { name: 'Delete draft' }).click()
  await captureScreen(page, 'campaign-delete')
})

test('composer at 320 dp in Swahili', async ({ page, openApp, server }) => {
  await page.setViewportSize({ width: 320, height: 640 })
  const seller = await createSeller(server, { plan: 'business' })
  await openApp(`/campaigns/${(await createDraft(seller)).id}`, {
    seller,
    language: 'sw',
  })
  await page.getByText('Hariri rasimu').waitFor()
  await captureScreen(page, 'campaign-composer-narrow')
  await page.getByRole('button', { name: 'Ikague' }).click()
  await page.getByText('Bado hakuna aliyejiunga').waitFor()
  await captureScreen(page, 'campaign-preview-narrow')
})

// Last in the file, because it advances the server's clock.
test('a campaign while the mail service is down', async ({
  page,
  openApp,
  server,
}) => {
  const seller = await createSeller(server, { plan: 'business' })
  for (const name of ['amina', 'brian', 'faith'])
    await joinEmailList(seller, `${name}@example.com`)
  const { id } = await createDraft(seller)
  await server.api.post('/dev/providers/email', { mode: 'down' })
  await seller.api.post(`/campaigns/${id}/send`)
  await openApp(`/campaigns/${id}`, { seller })
  await page.getByText('Still to send').waitFor()
  await captureScreen(page, 'campaign-sending')

  await waitUntil(async () => {
    await server.api.post('/dev/clock', { advanceMs: 15 * 60_000 })
    return (await seller.api.get(`/campaigns/${id}`)).status === 'sent'
  })
  await server.api.post('/dev/providers/email', { mode: 'up' })
  await page.getByRole('button', { name: 'Resend' }).waitFor()
  await captureScreen(page, 'campaign-failed')
})
