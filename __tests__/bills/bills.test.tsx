import { screen, userEvent, waitFor } from '@testing-library/react-native'

import {
  addStaffMember,
  answerMpesaPrompt,
  createSeller,
  fillField,
  pressButton,
  renderApp,
  setNetworkConnected,
  setUpApp,
} from '../support'
import { holdNextResponse } from '../support/network-faults'
import { waitForFreshQueries } from '../support/request-log'
import { addCashOrder } from '../support/test-deliveries'
import { disputeCardPayment } from '../support/test-disputes'
import { addBill, startMpesaPayment } from '../support/test-payments'

const server = setUpApp()

async function setUpBill(plan = 'free') {
  const seller = await createSeller(server, { plan })
  return { seller, bill: await addBill(seller) }
}

it('sends a bill with the total of its lines', async () => {
  const seller = await createSeller(server)
  await renderApp('/bills/new', { seller })
  await fillField('Name', 'Amina Wanjiru')
  await fillField('Phone number', '0712 345 678')
  await fillField('Item 1', 'Kikoi scarf')
  await fillField('Price each', 'Ksh 1,500')
  await fillField('Quantity', '3')
  await pressButton('Send bill · KES 4,500')

  expect(await screen.findByText('INV-0001')).toBeOnTheScreen()
  expect((await seller.api.get('/bills')).items).toMatchObject([
    { total: 4_500_00 },
  ])
})

it('stays on the previous screen if the user left while the bill was being sent', async () => {
  const { seller, bill } = await setUpBill()
  const { getPathname } = await renderApp(
    `/bills/new?sourceBillId=${bill.id}`,
    { seller },
  )
  const response = holdNextResponse()
  await pressButton('Send bill · KES 2,000')
  await response.waitUntilHeld()
  await pressButton('Back')
  await waitFor(() => expect(getPathname()).toBe('/'))
  response.release()
  await screen.findByText(/INV-0002/)
  await waitForFreshQueries()

  expect(getPathname()).toBe('/')
})

it('fills the name and phone of an earlier buyer', async () => {
  const seller = await createSeller(server)
  await addCashOrder(seller, {
    buyerName: 'Grace Kamau',
    buyerPhone: '+254722000111',
  })
  await renderApp('/bills/new', { seller })
  await pressButton('Earlier buyer')
  await userEvent.press(await screen.findByText('Grace Kamau'))

  expect(await screen.findByDisplayValue('Grace Kamau')).toBeOnTheScreen()
  expect(screen.getByDisplayValue('0722 000 111')).toBeOnTheScreen()
})

it('adds a second line', async () => {
  await renderApp('/bills/new', { seller: await createSeller(server) })
  await pressButton('Add another item')

  expect(await screen.findByLabelText('Item 2')).toBeOnTheScreen()
})

it('keeps the input and sends nothing when a field is invalid', async () => {
  const seller = await createSeller(server)
  await renderApp('/bills/new', { seller })
  await fillField('Phone number', '0712')
  await pressButton('Send bill')

  expect(await screen.findByText(/0712 345 678/)).toBeOnTheScreen()
  expect(screen.getByDisplayValue('0712')).toBeOnTheScreen()
  expect((await seller.api.get('/bills')).items).toEqual([])
})

it('disables sending while offline', async () => {
  await renderApp('/bills/new', { seller: await createSeller(server) })
  await screen.findByLabelText('Name')
  await setNetworkConnected(false)

  expect(
    await screen.findByRole('button', { name: 'Send bill' }),
  ).toBeDisabled()
})

it('filters the list by status', async () => {
  const { seller } = await setUpBill()
  await renderApp('/bills', { seller })
  await screen.findByText('Amina Wanjiru')
  await userEvent.press(await screen.findByRole('tab', { name: /^Paid/ }))

  expect(await screen.findByText('No paid bills yet')).toBeOnTheScreen()
})

it('lists bills without their total for the Orders role', async () => {
  const { seller } = await setUpBill('business')
  await renderApp('/bills', { seller: await addStaffMember(seller, 'orders') })
  await screen.findByRole('tab', { name: 'Sent 1' })

  expect(await screen.findByText('Amina Wanjiru')).toBeOnTheScreen()
  expect(screen.queryByText('Waiting to be paid')).toBeNull()
})

it('shares the link', async () => {
  const { seller, bill } = await setUpBill()
  const { device } = await renderApp(`/bills/${bill.id}`, { seller })
  await pressButton('Share the bill')
  await pressButton('Share link')

  expect(device.shareSheet.shareText).toHaveBeenCalledWith(
    expect.stringContaining(bill.url),
  )
})

it('voids a bill after confirmation', async () => {
  const { seller, bill } = await setUpBill()
  await renderApp(`/bills/${bill.id}`, { seller })
  await pressButton('More actions')
  await pressButton('Void the bill')
  await pressButton('Void and tell the customer')

  expect(await screen.findByText('Bill voided')).toBeOnTheScreen()
})

it('prefills a new bill from an earlier one', async () => {
  const { seller, bill } = await setUpBill()
  await renderApp(`/bills/${bill.id}`, { seller })
  await pressButton('More actions')
  await pressButton('Copy to a new bill')
  await pressButton('Send bill · KES 2,000')
  await screen.findByText('INV-0002')

  const [copy] = (await seller.api.get('/bills')).items
  expect(await seller.api.get(`/bills/${copy.id}`)).toMatchObject({
    customerName: bill.customerName,
    customerPhone: bill.customerPhone,
    lines: bill.lines,
  })
})

it("keeps the customer's language in a copy", async () => {
  const { seller, bill } = await setUpBill()
  const { id } = await seller.api.post('/bills', { ...bill, language: 'sw' })
  await renderApp(`/bills/new?sourceBillId=${id}`, { seller })

  expect(await screen.findByRole('radio', { name: 'Kiswahili' })).toBeChecked()
})

it('opens the invoice PDF', async () => {
  const { seller, bill } = await setUpBill()
  await renderApp(`/bills/${bill.id}`, { seller })
  await pressButton('More actions')
  await pressButton('Invoice PDF')

  expect(await screen.findByTestId('pdf-viewer')).toBeOnTheScreen()
})

it('reads a Ugandan phone number and a price without minor units', async () => {
  const seller = await createSeller(server, { country: 'UG' })
  await renderApp('/bills/new', { seller })
  await fillField('Name', 'Nakato Ssempala')
  await fillField('Phone number', '0772 123 456')
  await fillField('Item 1', 'Basket')
  await fillField('Price each', '45,000/=')
  await pressButton('Send bill · UGX 45,000')
  await screen.findByText('INV-0001')

  const [bill] = (await seller.api.get('/bills')).items
  expect(await seller.api.get(`/bills/${bill.id}`)).toMatchObject({
    customerPhone: '+256772123456',
    total: 45_000,
  })
})

it('shows the fees and the net amount of a paid bill', async () => {
  const { seller, bill } = await setUpBill()
  await startMpesaPayment(server, bill.url)
  await answerMpesaPrompt(server, bill.customerPhone)
  await renderApp(`/bills/${bill.id}`, { seller })

  expect(await screen.findByText('KES 1,930')).toBeOnTheScreen()
  expect(screen.getByText('Rafu fee, 2%')).toBeOnTheScreen()
})

it('explains the refund of a wrong amount', async () => {
  const { seller, bill } = await setUpBill()
  await startMpesaPayment(server, bill.url)
  await answerMpesaPrompt(server, bill.customerPhone, 'wrong-amount')
  await renderApp(`/bills/${bill.id}`, { seller })

  expect(await screen.findByText(/paid a different amount/)).toBeOnTheScreen()
})

it('shows a bill as reversed after a lost dispute', async () => {
  const { seller, bill } = await setUpBill()
  await disputeCardPayment(server, bill.url, 'lose-dispute')
  await renderApp(`/bills/${bill.id}`, { seller })

  expect(await screen.findByText('Reversed')).toBeOnTheScreen()
  expect(screen.queryByText('Paid')).toBeNull()
})

it('confirms a lost callback with the M-Pesa code', async () => {
  const { seller, bill } = await setUpBill()
  await startMpesaPayment(server, bill.url)
  await answerMpesaPrompt(server, bill.customerPhone, 'lose-callback')
  const { receipt } = (await server.api.get('/dev/mpesa/prompts')).at(-1)
  await server.api.post('/dev/clock', { advanceMs: 100_000 })
  await renderApp(`/bills/${bill.id}`, { seller })
  await pressButton('Enter the M-Pesa code')
  await fillField('M-Pesa code', receipt)
  await pressButton('Check with M-Pesa')

  expect(
    await screen.findByText('M-Pesa confirmed the payment.'),
  ).toBeOnTheScreen()
})
