import {
  answerMpesaPrompt,
  createPhoneNumber,
  expect,
  expectAccessible,
  listMessages,
  test,
  waitUntil,
} from './support'
import { sendBill, signInToAccount } from './support/billing'

test('a bill sent from the app is paid by M-Pesa from its text', async ({
  page,
  context,
  openApp,
  seller,
  server,
}) => {
  const phone = createPhoneNumber()
  await openApp('/bills/new', { seller })
  await page.getByLabel('Name').fill('Amina Wanjiru')
  await page.getByLabel('Phone number').fill(phone)
  await page.getByLabel('Item 1').fill('Wedding dress deposit')
  await page.getByLabel('Price each').fill('2,000/=')
  await page.getByRole('button', { name: 'Send bill · KES 2,000' }).click()

  const url = await waitUntil(
    async () =>
      (await listMessages(server, phone))[0]?.text.match(/http\S+/)?.[0],
  )
  const customerPage = await context.newPage()
  await customerPage.goto(url)
  await expectAccessible(customerPage)
  await customerPage.getByRole('button', { name: 'Pay KES 2,000' }).click()
  await answerMpesaPrompt(server, phone)

  await expect(
    customerPage.getByRole('heading', { name: 'Paid. Thank you!' }),
  ).toBeVisible()
  await expectAccessible(customerPage)
  await expect(page.getByText('You receive').locator('..')).toContainText(
    'KES 1,930',
  )
})

test('a bill is paid by card', async ({ page, seller }) => {
  await page.goto((await sendBill(seller)).url)
  await page.getByRole('radio', { name: /^Card/ }).check()
  await page.getByRole('button', { name: 'Pay KES 2,000' }).click()
  await page.waitForURL(/card-form/)
  await page.getByRole('button', { name: 'Pay KES 2,000' }).click()

  await expect(page.getByRole('link', { name: 'Receipt (PDF)' })).toBeVisible()
})

test('the owner buys a plan by M-Pesa', async ({ page, seller, server }) => {
  await signInToAccount(page, server, seller.identifier)
  await expectAccessible(page)
  await page.getByRole('link', { name: /Choose a plan/ }).click()
  await expectAccessible(page)
  await page.getByRole('button', { name: 'Get Business' }).click()
  await page.waitForURL(/purchases/)
  await expectAccessible(page)
  await page.getByRole('button', { name: 'Pay KES 1,500' }).click()
  await answerMpesaPrompt(server, seller.identifier)

  await expect(page.getByText('30 days of Business')).toBeVisible()
  await expectAccessible(page)
  expect((await seller.api.get('')).plan).toBe('business')
})
