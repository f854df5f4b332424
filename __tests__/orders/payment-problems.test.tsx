import { screen, waitFor } from '@testing-library/react-native'

import {
  answerMpesaPrompt,
  createPhoneNumber,
  createSeller,
  pressButton,
  readOneTimeCode,
  renderApp,
  setUpApp,
  type TestSeller,
} from '../support'
import { addOrder } from '../support/test-orders'
import { addBill, startMpesaPayment } from '../support/test-payments'

const server = setUpApp()

async function payOutBalance(seller: TestSeller) {
  const destination = { type: 'mpesa', phone: seller.identifier }
  await seller.api.post('/payouts/destination/code', destination)
  const code = await readOneTimeCode(server, seller.identifier)
  await seller.api.put('/payouts/destination', { destination, code })
  await seller.api.post('/payouts')
}

it('warns before a cancellation whose refund needs approval', async () => {
  const seller = await createSeller(server, { verified: 'approved' })
  const buyerPhone = createPhoneNumber()
  const order = await addOrder(seller, { method: 'mpesa', buyerPhone })
  await startMpesaPayment(server, order.statusUrl)
  await answerMpesaPrompt(server, buyerPhone, 'pay')
  await payOutBalance(seller)

  await renderApp(`/order/${order.id}`, { seller })
  await screen.findByText('You receive')
  await pressButton('More actions')
  await pressButton('Cancel order')

  expect(
    await screen.findByText(/Rafu has to approve it first/),
  ).toBeOnTheScreen()
})

it("dismisses a bill's wrong amount from Needs action", async () => {
  const seller = await createSeller(server)
  const bill = await addBill(seller)
  await startMpesaPayment(server, bill.url)
  await answerMpesaPrompt(server, bill.customerPhone, 'wrong-amount')

  await renderApp('/orders', { seller })
  await screen.findByText(/^Bill INV-0001/)
  await pressButton('Dismiss')

  await waitFor(() =>
    expect(screen.queryByText(/^Bill INV-0001/)).not.toBeOnTheScreen(),
  )
})
