import { expect, expectAccessible, test } from './support'
import {
  fillIdForm,
  requestOperatorCode,
  signInOperator,
} from './support/operator-console'

test('an operator approves the ID that a seller sent from the app', async ({
  page,
  openApp,
  seller,
  server,
  context,
}) => {
  await openApp('/id-verification', { seller })
  await fillIdForm(page, "Wanjirũ Ng'ang'a")
  await page.getByRole('button', { name: 'Send for approval' }).click()
  await expect(
    page.getByRole('heading', { name: "We're checking your ID" }),
  ).toBeVisible()

  const operatorPage = await context.newPage()
  await signInOperator(operatorPage, server)
  await operatorPage.getByRole('link', { name: "Wanjirũ Ng'ang'a" }).click()
  await expect(
    operatorPage.getByAltText('Front of the document'),
  ).toHaveJSProperty('naturalWidth', 1110)
  await expectAccessible(operatorPage)
  await operatorPage.getByRole('button', { name: 'Approve ID' }).click()

  await expect(operatorPage.getByText('The ID is approved')).toBeVisible()
  await expect(
    page.getByRole('heading', { name: 'Your ID is approved' }),
  ).toBeVisible()
})

for (const width of [320, 1280]) {
  test(`the operator console is accessible and fits ${width} px`, async ({
    page,
    server,
  }) => {
    await page.setViewportSize({ width, height: 800 })
    await requestOperatorCode(page, server)
    await expectAccessible(page)
    await signInOperator(page, server)
    for (const section of [
      'ids',
      'payments',
      'refunds',
      'payouts',
      'shops',
      'audit',
    ]) {
      await page.goto(`${server.url}/operator/${section}`)
      await expectAccessible(page)
      expect(
        await page.evaluate(() => document.documentElement.scrollWidth),
      ).toBe(width)
    }
  })
}
