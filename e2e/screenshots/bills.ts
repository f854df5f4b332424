import { disputeCardPayment } from '../../__tests__/support/test-disputes'
import {
  answerMpesaPrompt,
  captureScreen,
  expect,
  signInDemoOwner,
  test,
} from '../support'
import { sendBill } from '../support/billing'
import { captureBothLanguages, capturePage } from '../support/web-pages'

test('bill screens', async ({ page, openApp, server }) => {
  await openApp('/bills', { seller: await signInDemoOwner(server) })
  await page.getByText('Waiting to be paid').waitFor()
  await captureScreen(page, 'bills-list')

  await page.getByText('Mercy Achieng').click()
  await page.getByText('You receive').waitFor()
  await captureScreen(page, 'bill-paid')
  await page.goBack()

  await page.getByText("Wanjirũ Ng'ang'a").click()
  await page.getByText('Next reminder').waitFor()
  await captureScreen(page, 'bill-overdue')
  await page.getByRole('button', { name: 'More actions' }).click()
  await captureScreen(page, 'bill-menu')
  await page.getByRole('button', { name: 'Void the bill' }).click()
  await captureScreen(page, 'bill-void-sheet')
  await page.getByRole('button', { name: 'Keep the bill' }).click()
  await page.getByRole('button', { name: 'Text it again' }).click()
  await captureScreen(page, 'bill-resend-sheet')
})

test('bill editor', async ({ page, openApp, seller }) => {
  await openApp('/bills', { seller })
  await page.getByText('Get paid for anything').waitFor()
  await captureScreen(page, 'bills-empty')

  await page.getByRole('button', { name: 'New bill' }).click()
  await page.getByLabel('Name').fill('Amina Wanjiru')
  await captureScreen(page, 'bill-editor')
  await page.getByLabel('Item 1').fill('Wedding dress deposit')
  await page.getByLabel('Price each').fill('12,500')
  await page.getByRole('button', { name: 'Add another item' }).click()
  await page.getByRole('button', { name: /^Send bill/ }).click()
  await page.getByText('Until it is paid').scrollIntoViewIfNeeded()
  await captureScreen(page, 'bill-editor-errors')
})

test('a void bill and its copy', async ({ page, openApp, server }) => {
  await openApp('/bills', { seller: await signInDemoOwner(server) })
  await page.getByRole('tab', { name: /^Void/ }).click()
  await page.getByText('Peter Kamau').click()
  await page.getByText('Bill voided').waitFor()
  await captureScreen(page, 'bill-void')
  await page.getByRole('button', { name: 'Copy to a new bill' }).click()
  await page.getByLabel('Item 1').waitFor()
  await captureScreen(page, 'bill-editor-copy')
  await page.getByRole('button', { name: 'Earlier buyer' }).click()
  await page.getByRole('dialog').getByText(/^07/).first().waitFor()
  await captureScreen(page, 'bill-customer-picker')
})

test('a bill of a Ugandan shop', async ({ page, openApp, server }) => {
  await openApp('/bills/new', {
    seller: await signInDemoOwner(server, 'kampala-crafts'),
  })
  await page.getByLabel('Name').fill('Nakato Ssempala')
  await page.getByLabel('Phone number').fill('0772 123 456')
  await page.getByLabel('Item 1').fill('Bark cloth wall hanging')
  await page.getByLabel('Price each').fill('1 250 000/=')
  await captureScreen(page, 'bill-editor-uganda')
  await page.getByRole('button', { name: /^Send bill/ }).click()
  await page.getByText('Next reminder').waitFor()
  await captureScreen(page, 'bill-sent-uganda')
  await page.getByRole('button', { name: 'Share the bill' }).click()
  await captureScreen(page, 'bill-share-sheet')
})

// A text fails only after hours of retries, so the response is edited.
test('a bill whose text and refund failed', async ({
  page,
  openApp,
  seller,
  server,
}) => {
  const bill = await sendBill(seller)
  await page.route(`${server.url}/**/bills/${bill.id}`, (route) =>
    route.fulfill({
      json: {
        ...bill,
        actions: [...bill.actions, 'retry_refund'],
        texts: [{ ...bill.texts[0], status: 'failed' }],
        refunds: [
          { id: 'refund', amount: 1_000_00, method: 'mpesa', status: 'failed' },
        ],
      },
    }),
  )
  await openApp(`/bills/${bill.id}`, { seller })
  await page.getByText(/^The last text did not reach/).waitFor()
  await captureScreen(page, 'bill-text-failed')
  await page.getByRole('button', { name: 'Retry the refund' }).click()
  await captureScreen(page, 'bill-retry-refund-sheet')
})

test('a large bill in Swahili on a small phone', async ({
  page,
  openApp,
  seller,
}) => {
  await sendBill(seller, {
    customerName: 'Mwanaisha Abdulrahman Wanjirũ-Odhiambo Events Limited',
    lines: [
      {
        description: 'Sare za wafanyakazi zenye nembo ya kampuni, saizi zote',
        quantity: 1200,
        unitPrice: 2_450_00,
      },
    ],
  })
  await page.setViewportSize({ width: 320, height: 640 })
  await openApp('/bills', { seller, language: 'sw' })
  await page.getByText('Zinazosubiri kulipwa').waitFor()
  await captureScreen(page, 'bills-list-small')
  await page.getByText(/^Mwanaisha/).click()
  await page.getByText('Kikumbusho kijacho').waitFor()
  await captureScreen(page, 'bill-sent-small')
})

test('a bill with a lost callback', async ({
  page,
  context,
  openApp,
  seller,
  server,
}) => {
  const bill = await sendBill(seller)
  const customerPage = await context.newPage()
  await customerPage.goto(bill.url)
  await customerPage.getByRole('button', { name: /^Pay/ }).click()
  await customerPage.getByText('Check your phone').waitFor()
  await capturePage(customerPage, 'bill-waiting')
  await answerMpesaPrompt(server, bill.customerPhone, 'lose-callback')
  await server.api.post('/dev/clock', { advanceMs: 100_000 })
  await customerPage.getByRole('heading', { name: "Don't pay again" }).waitFor()
  await capturePage(customerPage, 'bill-unconfirmed')

  await openApp(`/bills/${bill.id}`, { seller })
  await page.getByText('Confirmation missing').waitFor()
  await captureScreen(page, 'bill-unconfirmed')
  await page.getByRole('button', { name: 'Enter the M-Pesa code' }).click()
  await expect(page.getByLabel('M-Pesa code', { exact: true })).toBeInViewport()
  await captureScreen(page, 'bill-code-sheet')
})

test('a bill paid in the wrong amount', async ({
  page,
  openApp,
  seller,
  server,
}) => {
  const bill = await sendBill(seller)
  await page.goto(bill.url)
  await page.getByRole('button', { name: /^Pay/ }).click()
  await answerMpesaPrompt(server, bill.customerPhone, 'wrong-amount')
  await page.getByText('We received a different amount').waitFor()
  await capturePage(page, 'bill-failed')

  await page.setViewportSize({ width: 390, height: 844 })
  await openApp(`/bills/${bill.id}`, { seller })
  await page.getByText(/^Refund of/).waitFor()
  await captureScreen(page, 'bill-refund')
})

for (const [name, action, badge] of [
  ['disputed', 'lose-dispute', 'Reversed'],
  ['part-disputed', 'lose-partial-dispute', 'Partly reversed'],
] as const) {
  test(`a ${name} bill`, async ({ page, openApp, seller, server }) => {
    const bill = await sendBill(seller)
    await disputeCardPayment(server, bill.url, action)
    await openApp('/bills', { seller })
    await page.getByText(badge).waitFor()
    await captureScreen(page, `bills-list-${name}`)
    await page.getByText(bill.customerName).click()
    await page.getByText('Card dispute lost', { exact: true }).waitFor()
    await captureScreen(page, `bill-${name}`)

    await page.goto(bill.url)
    await captureBothLanguages(page, `bill-${name}`)
  })
}
