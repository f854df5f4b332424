import { expect, test } from './support'

test('shows the banner while the network is down', async ({
  page,
  context,
  openApp,
  seller,
}) => {
  await openApp('/pending-edits', { seller })
  await page.getByText('Everything is synced').waitFor()
  const banner = page.getByText("You're offline").filter({ visible: true })

  await context.setOffline(true)
  await expect(banner).toBeVisible()
  await context.setOffline(false)
  await expect(banner).toBeHidden()
})

test('treats an API that does not answer as offline', async ({
  page,
  openApp,
  seller,
  server,
}) => {
  await openApp('/pending-edits', { seller })
  await page.waitForFunction(
    (slug) => localStorage.getItem('rafu.query-cache')?.includes(slug),
    seller.business.slug,
  )

  await page.route(`${server.url}/**`, () => undefined)
  await page.reload()

  await expect(page.getByText('Everything is synced')).toBeVisible()
  await expect(
    page.getByText("You're offline").filter({ visible: true }),
  ).toBeVisible({ timeout: 40_000 })
})
