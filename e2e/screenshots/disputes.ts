import { addCashOrder } from '../../__tests__/support/test-deliveries'
import { disputeCardPayment } from '../../__tests__/support/test-disputes'
import type { TestSeller } from '../../__tests__/support/test-seller'
import { captureScreen, createSeller, test, waitUntil } from '../support'
import { signInOperator } from '../support/operator-console'
import { captureBothLanguages } from '../support/web-pages'

async function addCardOrder(seller: TestSeller) {
  const { id } = await addCashOrder(seller, { method: 'card' })
  return seller.api.get(`/orders/${id}`)
}

test('a partly disputed order', async ({ page, openApp, seller, server }) => {
  const order = await addCardOrder(seller)
  await disputeCardPayment(server, order.statusUrl, 'lose-partial-dispute')
  await server.api.post('/dev/card/payments/latest/open-dispute')
  await openApp('/payouts/statement', { seller })
  await page.getByText(/^Card dispute #/).waitFor()
  await captureScreen(page, 'dispute-statement')

  await page.getByText(/^Card dispute #/).click()
  await page.getByText('You receive').scrollIntoViewIfNeeded()
  await captureScreen(page, 'dispute-order')
  await page.getByRole('button', { name: 'More actions' }).click()
  await page.getByRole('button', { name: 'Cancel order' }).click()
  await page.getByText('dispute over this payment').waitFor()
  await captureScreen(page, 'dispute-order-cancel')
  await page.getByRole('button', { name: 'Cancel order' }).click()
  await page.getByText("isn't paid twice").scrollIntoViewIfNeeded()
  await captureScreen(page, 'dispute-order-refund-held')

  await page.goto(order.statusUrl)
  await captureBothLanguages(page, 'dispute-order')
})

test('disputes in the operator console', async ({
  page,
  isolatedServer: server,
}) => {
  const seller = await createSeller(server)
  const order = await addCardOrder(seller)
  await disputeCardPayment(server, order.statusUrl, 'lose-partial-dispute')
  await seller.api.post(`/orders/${order.id}/cancel`)
  await waitUntil(async () => {
    const { refunds } = await seller.api.get(`/orders/${order.id}`)
    return refunds[0].status === 'succeeded'
  })
  await server.api.post('/dev/card/payments/latest/lose-partial-dispute')
  await disputeCardPayment(
    server,
    (await addCardOrder(seller)).statusUrl,
    'open-dispute',
  )

  await signInOperator(page, server)
  await page.goto(`${server.url}/operator/disputes`)
  await captureBothLanguages(page, 'operator-disputes')
  for (const [rowIndex, name] of ['overpaid', 'open'].entries()) {
    await page.goto(`${server.url}/operator/disputes`)
    await page.locator('a.console-row').nth(rowIndex).click()
    await page.waitForURL('**/disputes/*')
    await captureBothLanguages(page, `operator-dispute-${name}`)
  }
})
