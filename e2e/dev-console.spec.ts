import { addCashOrder } from '../__tests__/support/test-deliveries'
import { createSeller, expect, test as baseTest } from './support'

const EXPECTED_TEXTS = {
  Pay: 'Paid. Thank you!',
  Cancel: "didn't go through",
  'Wrong amount': 'We received a different amount',
}

const test = baseTest.extend<{
  pressConsoleButton: (name: string) => Promise<void>
}>({
  // Leaves `page` on a new order that waits for its M-Pesa prompt.
  pressConsoleButton: async (
    { page, browser, isolatedServer: server },
    provide,
  ) => {
    const seller = await createSeller(server)
    const { id } = await addCashOrder(seller, { method: 'mpesa' })
    await page.goto((await seller.api.get(`/orders/${id}`)).statusUrl)
    await page.getByRole('button', { name: /^Pay/ }).click()
    const consolePage = await browser.newPage()
    await consolePage.goto(`${server.url}/dev`)
    await provide(async (name) => {
      const response = consolePage.waitForResponse(/\/dev\/./)
      await consolePage.getByRole('button', { name, exact: true }).click()
      await response
    })
    await consolePage.close()
  },
})

for (const [button, expectedText] of Object.entries(EXPECTED_TEXTS)) {
  test(`${button} answers the buyer's prompt`, async ({
    page,
    pressConsoleButton,
  }) => {
    await pressConsoleButton(button)

    await expect(page.getByText(expectedText)).toBeVisible()
  })
}

test('Lose callback leaves the payment unconfirmed', async ({
  page,
  pressConsoleButton,
}) => {
  await pressConsoleButton('Lose callback')
  await pressConsoleButton('+2 min')

  await expect(
    page.getByRole('heading', { name: "Don't pay again" }),
  ).toBeVisible()
})
