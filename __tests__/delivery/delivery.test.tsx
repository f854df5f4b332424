import { readFileSync } from 'node:fs'

import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native'

import {
  createSeller,
  pressButton,
  renderApp,
  setNetworkConnected,
  setUpApp,
} from '../support'
import {
  addCashOrder,
  deliverCashOrder,
  dispatchOrder,
} from '../support/test-deliveries'

const server = setUpApp()

async function openDispatchSheet({ hasRecentRider = false } = {}) {
  const seller = await createSeller(server)
  if (hasRecentRider) await deliverCashOrder(seller)
  const order = await addCashOrder(seller)
  await renderApp(`/order/${order.id}`, { seller })
  await pressButton('Dispatch')
  await screen.findByLabelText("Rider's name")
  return { seller, order }
}

describe('Dispatch', () => {
  it("previews the buyer's text for a typed rider, and dispatches", async () => {
    const { seller, order } = await openDispatchSheet()

    await userEvent.paste(screen.getByLabelText("Rider's name"), 'Musa')
    await userEvent.paste(
      screen.getByLabelText("Rider's phone"),
      '+254 700-000-013',
    )
    expect(
      await screen.findByText(
        /with Musa, 0700000013\. Please have KES 3,500 ready in cash\.$/,
      ),
    ).toBeOnTheScreen()
    await pressButton('Dispatch order')

    expect(await screen.findByText('Rider · 0700 000 013')).toBeOnTheScreen()
    expect((await seller.api.get(`/orders/${order.id}`)).status).toBe(
      'out_for_delivery',
    )
  })

  it('starts with the last rider, and clears the fields for a new one', async () => {
    await openDispatchSheet({ hasRecentRider: true })
    expect(screen.getByLabelText("Rider's phone")).toHaveDisplayValue(
      '0700 000 012',
    )

    await userEvent.press(screen.getByRole('radio', { name: 'New rider' }))

    expect(screen.getByLabelText("Rider's phone")).toHaveDisplayValue('')
  })

  it('explains a refusal inside the sheet', async () => {
    const { seller, order } = await openDispatchSheet({ hasRecentRider: true })
    await dispatchOrder(seller, order.id)

    await pressButton('Dispatch order')

    expect(await screen.findByText(/order has moved on/)).toBeOnTheScreen()
  })

  it('needs a connection', async () => {
    await openDispatchSheet({ hasRecentRider: true })

    setNetworkConnected(false)

    expect(
      await screen.findByRole('button', {
        name: 'Dispatch order',
        disabled: true,
      }),
    ).toBeOnTheScreen()
  })

  it("shares the rider's link", async () => {
    const seller = await createSeller(server)
    const order = await addCashOrder(seller)
    const riderUrl = await dispatchOrder(seller, order.id)
    const { device } = await renderApp(`/order/${order.id}`, { seller })

    await pressButton('Share link')

    expect(device.shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringContaining(riderUrl),
    )
  })
})

describe('Rider cash', () => {
  it('shows on the order what the rider did not collect', async () => {
    const seller = await createSeller(server)
    const order = await deliverCashOrder(seller, { cash: '3000' })

    await renderApp(`/order/${order.id}`, { seller })

    expect(await screen.findByText('Not collected')).toBeOnTheScreen()
    expect(screen.getByText('−500')).toBeOnTheScreen()
  })

  it('marks one order as received', async () => {
    const seller = await createSeller(server)
    const { number } = await deliverCashOrder(seller)
    await deliverCashOrder(seller, { cash: '1000' })
    await renderApp('/rider-cash', { seller })

    await pressButton(`Mark order ${number} as received`)
    expect(
      await screen.findByText('Did Otieno give you KES 3,500?'),
    ).toBeOnTheScreen()
    await pressButton('Yes, I have it')

    expect(await screen.findByText('1 order · 0700 000 012')).toBeOnTheScreen()
  })

  it("marks all of a rider's orders as received", async () => {
    const seller = await createSeller(server)
    await deliverCashOrder(seller)
    await deliverCashOrder(seller)
    await renderApp('/rider-cash', { seller })

    await pressButton('Mark these 2 as received')
    await pressButton('Yes, I have it')

    expect(await screen.findByText('No cash is with riders')).toBeOnTheScreen()
  })
})

describe('documents', () => {
  async function openReceipt() {
    const seller = await createSeller(server)
    const { id } = await deliverCashOrder(seller)
    const app = await renderApp(
      `/document?title=Receipt&url=/businesses/${seller.business.id}/orders/${id}/receipt`,
      { seller },
    )
    return { ...app, viewer: await screen.findByTestId('pdf-viewer') }
  }

  it('shares the PDF that it shows', async () => {
    const { device, viewer } = await openReceipt()

    await pressButton('Share')

    expect(readFileSync(viewer.props.uri, 'latin1')).toMatch(/^%PDF/)
    expect(device.shareSheet.shareFile).toHaveBeenCalledWith({
      uri: viewer.props.uri,
      mimeType: 'application/pdf',
    })
  })

  it('offers Share when the viewer fails', async () => {
    const { viewer } = await openReceipt()

    fireEvent(viewer, 'error')

    expect(
      await screen.findByText('Tap Share to open it in another app.'),
    ).toBeOnTheScreen()
  })

  it('shares the orders as a CSV file', async () => {
    const seller = await createSeller(server)
    await deliverCashOrder(seller, { buyerName: 'Wanjirũ' })
    const { device } = await renderApp('/export', { seller })
    await userEvent.press(await screen.findByLabelText(/^To/))
    fireEvent.changeText(await screen.findByTestId('date-picker'), '2099-12-31')

    await pressButton('Export and share')

    await waitFor(() => expect(device.shareSheet.shareFile).toHaveBeenCalled())
    expect(
      readFileSync(device.shareSheet.shareFile.mock.lastCall[0].uri, 'utf8'),
    ).toMatch(/^\uFEFF"Order".*"Wanjirũ"/s)
  })

  it('refuses an export that ends before it starts', async () => {
    await renderApp('/export', { seller: await createSeller(server) })
    await userEvent.press(await screen.findByLabelText(/^From/))
    fireEvent.changeText(await screen.findByTestId('date-picker'), '2099-12-31')

    await pressButton('Export and share')

    expect(
      await screen.findByText('Pick a date on or after the start date.'),
    ).toBeOnTheScreen()
  })
})
