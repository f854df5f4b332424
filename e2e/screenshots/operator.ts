import { addCashOrder } from '../../__tests__/support/test-deliveries'
import { startMpesaPayment } from '../../__tests__/support/test-payments'
import type { TestSeller } from '../../__tests__/support/test-seller'
import type { TestServer } from '../../__tests__/support/test-server'
import {
  answerMpesaPrompt,
  captureScreen,
  createSeller,
  readOneTimeCode,
  test,
  waitUntil,
} from '../support'
import {
  requestOperatorCode,
  signInOperator,
} from '../support/operator-console'
import { captureBothLanguages, capturePage } from '../support/web-pages'

async function createPayableSeller(server: TestServer) {
  const seller = await createSeller(server, { verified: 'approved' })
  const destination = { type: 'mpesa', phone: seller.identifier }
  await seller.api.post('/payouts/destination/code', destination)
  const code = await readOneTimeCode(server, seller.identifier)
  await seller.api.put('/payouts/destination', { destination, code })
  return seller
}

async function addPaidOrder(server: TestServer, seller: TestSeller) {
  const { id, buyerPhone } = await addCashOrder(seller, { method: 'mpesa' })
  await startMpesaPayment(
    server,
    (await seller.api.get(`/orders/${id}`)).statusUrl,
  )
  await answerMpesaPrompt(server, buyerPhone)
  return id
}

test('operator sign-in', async ({ page, server }) => {
  await page.goto(`${server.url}/operator`)
  await capturePage(page, 'operator-sign-in')
  await requestOperatorCode(page, server)
  await page.getByLabel('Code').fill('1')
  await page.getByRole('button', { name: 'Sign in' }).click()
  await page.getByRole('alert').waitFor()
  await capturePage(page, 'operator-wrong-code')
})

test('operator console', async ({ page, server }) => {
  await signInOperator(page, server)
  for (const section of ['ids', 'payments', 'refunds', 'payouts', 'shops']) {
    await page.goto(`${server.url}/operator/${section}`)
    await captureBothLanguages(page, `operator-${section}`)
    await page.locator('a.console-row').first().click()
    await page.waitForURL(`**/${section}/*`)
    await captureBothLanguages(page, `operator-${section}-record`)
  }

  await page.goto(`${server.url}/operator/payouts`)
  await page.getByRole('link', { name: 'Ready to send' }).click()
  await page.getByRole('button', { name: 'Start transfer' }).click()
  await page.getByLabel('Transaction reference').fill('FT2701100123')
  await capturePage(page, 'operator-payouts-started')
  await page.getByRole('button', { name: 'Mark as sent' }).click()
  await page.getByText('The payout is marked as sent').waitFor()
  await capturePage(page, 'operator-payouts-done')

  await page.goto(`${server.url}/operator/payments`)
  await page.locator('a.console-row').first().click()
  await page.getByLabel('M-Pesa code').fill('123')
  await page.getByRole('button', { name: 'Check the code' }).click()
  await page.getByText('10 letters and numbers').waitFor()
  await capturePage(page, 'operator-payments-invalid-code')

  await page.goto(`${server.url}/operator/shops?search=nothing`)
  await capturePage(page, 'operator-shops-no-results')
  await page.goto(`${server.url}/operator/audit`)
  await captureBothLanguages(page, 'operator-audit')
})

test('transfers that wait for the operator', async ({
  page,
  isolatedServer: server,
}) => {
  await server.api.post('/dev/answers', { mode: 'manual' })
  const seller = await createPayableSeller(server)
  await seller.api.post(`/orders/${await addPaidOrder(server, seller)}/cancel`)
  const paidOutOrderId = await addPaidOrder(server, seller)
  await seller.api.post('/payouts')
  await waitUntil(async () => {
    await server.api.post('/dev/jobs')
    return (await server.api.get('/dev/mpesa/transfers')).length === 2
  })
  await seller.api.post(`/orders/${paidOutOrderId}/cancel`)
  await server.api.post('/dev/clock', { advanceMs: 31 * 60_000 })

  await signInOperator(page, server)
  await capturePage(page, 'operator-empty-queue')
  for (const [section, rowIndex, name] of [
    ['refunds', 0, 'refund-unresolved'],
    ['refunds', 1, 'refund-awaiting-approval'],
    ['payouts', 0, 'payout-unresolved'],
  ] as const) {
    await page.goto(`${server.url}/operator/${section}`)
    await page.locator('a.console-row').nth(rowIndex).click()
    await page.waitForURL(`**/${section}/*`)
    await captureBothLanguages(page, `operator-${name}`)
  }
})

test("a refund that needs the operator's approval, in the app", async ({
  page,
  openApp,
  server,
}) => {
  const seller = await createPayableSeller(server)
  const orderId = await addPaidOrder(server, seller)
  await seller.api.post('/payouts')
  await openApp(`/order/${orderId}`, { seller })
  await page.getByRole('button', { name: 'More actions' }).click()
  await page.getByRole('button', { name: 'Cancel order' }).click()
  await page.getByText('Rafu has to approve it first').waitFor()
  await captureScreen(page, 'order-cancel-needs-approval')
})

test('a restored backup', async ({ page, isolatedServer: server }) => {
  const seller = await createPayableSeller(server)
  await addPaidOrder(server, seller)
  await server.api.post('/dev/transfer-pause')

  await signInOperator(page, server)
  await page.goto(`${server.url}/operator/shops/${seller.business.id}`)
  await page.getByLabel('Amount').fill('9,000')
  await page.getByLabel('Transaction reference').fill('UA12345678')
  await page.getByRole('button', { name: 'Record payout' }).click()
  await page.getByText("more than the shop's balance").waitFor()
  await capturePage(page, 'operator-restore-payout')
  await page.getByRole('link', { name: 'Check and resume' }).click()
  await page.waitForURL('**/restore')
  await captureBothLanguages(page, 'operator-restore')
  await page.getByLabel('Statements you checked').fill('M-Pesa and card')
  await page.getByRole('button', { name: 'Resume payouts and refunds' }).click()
  await page.getByText('are going out again').waitFor()
  await capturePage(page, 'operator-restore-done')
})
