import { captureScreen, signInDemoOwner, test } from '../support'

test('delivery areas', async ({ page, openApp, server }) => {
  await openApp('/delivery-areas', { seller: await signInDemoOwner(server) })
  await page.getByText('Westlands').waitFor()
  await captureScreen(page, 'delivery-areas')
  await page.getByText('Westlands').click()
  await captureScreen(page, 'delivery-areas-sheet')
  await page.getByRole('button', { name: 'Delete area' }).click()
  await captureScreen(page, 'delivery-areas-delete')
})

test('first delivery area', async ({ page, openApp, seller, context }) => {
  await openApp('/delivery-areas', { seller })
  await page.getByText('Where do you deliver?').waitFor()
  await captureScreen(page, 'delivery-areas-empty')

  await page.getByRole('button', { name: 'Add area' }).click()
  await page.getByLabel('Delivery fee').fill('1.500')
  await page.getByRole('button', { name: 'Save area' }).click()
  await captureScreen(page, 'delivery-areas-errors')

  await context.setOffline(true)
  await page.getByLabel('Area name').fill('Kitengela, Athi River and Syokimau')
  await page.getByLabel('Delivery fee').fill('Ksh 1,500')
  await page.getByRole('button', { name: 'Save area' }).click()
  await page.getByText('Waiting to sync', { exact: true }).waitFor()
  await captureScreen(page, 'delivery-areas-waiting')
})
