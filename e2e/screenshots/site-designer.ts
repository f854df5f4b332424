import { captureScreen, choosePhotos, signInDemoOwner, test } from '../support'

test('site designer', async ({ page, openApp, server, context }) => {
  await openApp('/site-designer', { seller: await signInDemoOwner(server) })
  const preview = page.frameLocator('iframe')
  await preview.locator('.theme-classic').waitFor()
  await captureScreen(page, 'site-designer-theme')

  await page.getByRole('radio', { name: 'Bold' }).click()
  await page.getByRole('tab', { name: 'Colours' }).click()
  await page.getByRole('radio', { name: 'Lime' }).click()
  await preview.locator('[style*="bef264"]').waitFor()
  await captureScreen(page, 'site-designer-colors')

  await page.getByRole('tab', { name: 'Images' }).click()
  await page.getByText('Banner', { exact: true }).click()
  await choosePhotos(page.getByText('Choose from library'))
  await page.waitForResponse(/site\/preview/)
  await captureScreen(page, 'site-designer-images')

  await page
    .getByRole('button', { name: 'Open the full preview' })
    .first()
    .click()
  await captureScreen(page, 'site-designer-full-preview')
  await page.getByRole('button', { name: 'Back to editing' }).click()

  await page.getByRole('tab', { name: 'Text' }).click()
  await captureScreen(page, 'site-designer-text')
  await context.setOffline(true)
  await page.getByLabel('Headline').fill('Fresh on Friday')
  await page.getByText('The preview needs a connection').waitFor()
  await captureScreen(page, 'site-designer-offline')
})

test('site designer in Swahili at 320 dp', async ({
  page,
  openApp,
  seller,
}) => {
  await page.setViewportSize({ width: 320, height: 640 })
  await openApp('/site-designer', { seller, language: 'sw' })
  await page.frameLocator('iframe').locator('.theme-classic').waitFor()
  await captureScreen(page, 'site-designer-sw')
  await page.getByRole('tab', { name: 'Rangi' }).click()
  await page.getByText('Tunachagua').scrollIntoViewIfNeeded()
  await captureScreen(page, 'site-designer-colors-sw')
})

test('site designer when the preview fails', async ({
  page,
  openApp,
  seller,
}) => {
  await page.route(/site\/preview/, (route) => route.fulfill({ status: 500 }))
  await openApp('/site-designer', { seller })
  await page.getByRole('progressbar', { includeHidden: true }).first().waitFor()
  await captureScreen(page, 'site-designer-loading')
  await page.getByText("We couldn't load the preview.").waitFor()
  await captureScreen(page, 'site-designer-error')
})

test('business settings', async ({ page, openApp, server }) => {
  await openApp('/business-settings', { seller: await signInDemoOwner(server) })
  await page.getByLabel('Business name').waitFor()
  await captureScreen(page, 'business-settings')
  await page.getByText('Site address').click()
  await captureScreen(page, 'site-share')
})
