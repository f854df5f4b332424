import { createDiscount } from '../../__tests__/support/test-marketing'
import { captureScreen, createSeller, signInDemoOwner, test } from '../support'

test('discounts', async ({ page, openApp, server }) => {
  await openApp('/discounts', { seller: await signInDemoOwner(server) })
  await page.getByText('SAVE10').waitFor()
  await captureScreen(page, 'discounts')

  await page.getByRole('button', { name: 'Share SAVE10' }).click()
  await captureScreen(page, 'discount-share')
  await page.reload()

  await page.getByText('FIRST1').click()
  await page.getByText('Edit code').waitFor()
  await captureScreen(page, 'discount-editor')
  await page.getByRole('button', { name: 'Delete code' }).click()
  await captureScreen(page, 'discount-delete')

  await page.goto('/discounts/deleted')
  await page.getByText('This code was deleted').waitFor()
  await captureScreen(page, 'discount-deleted')
})

test('first discount', async ({ page, openApp, server, context }) => {
  await openApp('/discounts', {
    seller: await createSeller(server, { plan: 'starter' }),
  })
  await page.getByText('Give buyers a reason').waitFor()
  await captureScreen(page, 'discounts-empty')

  await page.getByRole('button', { name: 'New code' }).click()
  await page.getByLabel('Code', { exact: true }).fill('50%')
  await page.getByLabel('Percent off').fill('150')
  await page.getByRole('button', { name: 'Create code' }).click()
  await captureScreen(page, 'discount-errors')

  await context.setOffline(true)
  await page.getByLabel('Code', { exact: true }).fill('karibu')
  await page.getByLabel('Percent off').fill('15')
  await page.getByRole('button', { name: 'Create code' }).click()
  await page.getByText('15% off').waitFor()
  await captureScreen(page, 'discounts-offline')
})

test('discounts locked by plan', async ({ page, openApp, seller, server }) => {
  await openApp('/discounts', { seller })
  await page.getByText('Sell more with discount codes').waitFor()
  await captureScreen(page, 'discounts-locked')

  const downgradedSeller = await createSeller(server, { plan: 'starter' })
  await createDiscount(downgradedSeller)
  await server.api.post(`/dev/businesses/${downgradedSeller.business.id}`, {
    plan: 'free',
  })
  await openApp('/discounts', { seller: downgradedSeller })
  await page.getByText('Your codes are paused').waitFor()
  await captureScreen(page, 'discounts-paused')
})

test('tracking links', async ({ page, openApp, server }) => {
  await openApp('/tracking-links', { seller: await signInDemoOwner(server) })
  await page.getByText('Status Friday').waitFor()
  await captureScreen(page, 'tracking-links')

  await page.getByRole('button', { name: 'New link' }).click()
  await page.getByRole('button', { name: 'TikTok' }).click()
  await captureScreen(page, 'tracking-link-new')
  await page.getByRole('button', { name: 'Opens, Whole shop' }).click()
  await page.getByRole('radio', { name: /Denim jacket/ }).waitFor()
  await captureScreen(page, 'tracking-link-target')
  await page.getByRole('radio', { name: /Denim jacket/ }).click()
  await page.getByRole('button', { name: 'Create link' }).click()
  await page.getByRole('dialog', { name: 'TikTok' }).waitFor()
  await captureScreen(page, 'tracking-link-share')

  await page.reload()
  await page.getByRole('button', { name: 'More actions for TikTok' }).click()
  await captureScreen(page, 'tracking-link-menu')
  await page.getByRole('button', { name: 'Delete link' }).click()
  await captureScreen(page, 'tracking-link-delete')
  await page.getByRole('button', { name: 'Cancel' }).click()
  await page.getByRole('button', { name: 'More actions for TikTok' }).click()
  await page.getByRole('button', { name: 'Rename' }).click()
  await captureScreen(page, 'tracking-link-rename')
})

test('no tracking links', async ({ page, openApp, seller }) => {
  await openApp('/tracking-links', { seller })
  await page.getByText('See which posts bring sales').waitFor()
  await captureScreen(page, 'tracking-links-empty')
})

test('promotions at 320 dp in Swahili', async ({ page, openApp, server }) => {
  await page.setViewportSize({ width: 320, height: 640 })
  const seller = await createSeller(server, { plan: 'starter' })
  await createDiscount(seller, {
    code: 'MWISHO-WA-MWEZI-2030',
    kind: 'fixed',
    value: 1_250_000_00,
    maxUses: 5000,
    expiresOn: '2099-12-31',
  })
  await openApp('/discounts', { seller, language: 'sw' })
  await page.getByText('MWISHO-WA-MWEZI-2030').waitFor()
  await captureScreen(page, 'discounts-narrow')

  await openApp('/tracking-links', {
    seller: await signInDemoOwner(server),
    language: 'sw',
  })
  await page.getByText('Status Friday').waitFor()
  await captureScreen(page, 'tracking-links-narrow')
})
