import {
  createDraft,
  editDraft,
  joinEmailList,
} from '../../__tests__/support/test-marketing'
import {
  captureScreen,
  createSeller,
  signInDemoOwner,
  test,
  waitUntil,
} from '../support'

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

  await page.reload()
  await page.getByRole('tab', { name: /Subscribers/ }).click()
  await page.getByPlaceholder('Search by email').fill('wanjiku')
  await page.getByText('wanjiku.kamau@example.com').click()
  await captureScreen(page, 'subscriber-unsubscribed')
})

test('a campaign from draft to report', async ({ page, openApp, server }) => {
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

test('a draft that another phone changed', async ({
  page,
  openApp,
  server,
}) => {
  const seller = await createSeller(server, { plan: 'business' })
  const draft = await createDraft(seller)
  await openApp(`/campaigns/${draft.id}`, { seller })
  await page.getByLabel('Subject').waitFor()
  await editDraft(seller, draft, 'Baskets are back')
  await page.getByLabel('Subject').fill('New baskets, 15% off')
  await page.getByRole('button', { name: 'Save as a new draft' }).waitFor()
  await captureScreen(page, 'campaign-conflict')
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
