import { addCashOrder } from '../../__tests__/support/test-deliveries'
import {
  answerMpesaPrompt,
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

  await page.goto(`${server.url}/operator/shops?search=nothing`)
  await capturePage(page, 'operator-shops-no-results')
  await page.goto(`${server.url}/operator/audit`)
  await captureBothLanguages(page, 'operator-audit')
})

test('transfers that wait for the operator', async ({
  page,
  isolatedServer: server,
}) => {
  const seller = await createSeller(server, { verified: 'approved' })
  async function addPaidOrder() {
    const { id, buyerPhone } = await addCashOrder(seller, { method: 'mpesa' })
    await page.goto((await seller.api.get(`/orders/${id}`)).statusUrl)
    await page.getByRole('button', { name: /^Pay/ }).click()
    await answerMpesaPrompt(server, buyerPhone)
    return id
  }
  await server.api.post('/dev/answers', { mode: 'manual' })
  const destination = { type: 'mpesa', phone: seller.identifier }
  await seller.api.post('/payouts/destination/code', destination)
  const code = await readOneTimeCode(server, seller.identifier)
  await seller.api.put('/payouts/destination', { destination, code })
  await seller.api.post(`/orders/${await addPaidOrder()}/cancel`)
  const paidOutOrderId = await addPaidOrder()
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
