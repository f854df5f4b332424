import { readFileSync } from 'node:fs'

import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native'

import { createSeller, pressButton, renderApp, setUpApp } from '../support'
import { deliverCashOrder } from '../support/test-deliveries'

const server = setUpApp()

describe('the receipt', () => {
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
})

describe('Export', () => {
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
