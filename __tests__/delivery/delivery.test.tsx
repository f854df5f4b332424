import { screen, userEvent } from '@testing-library/react-native'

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
import { createDiscount } from '../support/test-marketing'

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

  it('starts with the last rider', async () => {
    await openDispatchSheet({ hasRecentRider: true })

    expect(screen.getByLabelText("Rider's phone")).toHaveDisplayValue(
      '0700 000 012',
    )
  })

  it('clears the fields for a new rider', async () => {
    await openDispatchSheet({ hasRecentRider: true })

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
})

describe('an order that is out for delivery', () => {
  it('names its rider in the inbox', async () => {
    const seller = await createSeller(server)
    await dispatchOrder(seller, (await addCashOrder(seller)).id)

    await renderApp('/orders?tab=out', { seller })

    expect(await screen.findByText('Otieno')).toBeOnTheScreen()
  })

  it('is not labelled Cash when its total is zero', async () => {
    const seller = await createSeller(server, { plan: 'starter' })
    await createDiscount(seller, { code: 'GIFT', value: 100 })
    const order = await addCashOrder(seller, { discountCode: 'GIFT' })
    await dispatchOrder(seller, order.id)

    await renderApp('/orders?tab=out', { seller })

    expect(await screen.findByText('Nothing to pay')).toBeOnTheScreen()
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

  it('records a dismissed shortfall in the timeline', async () => {
    const seller = await createSeller(server)
    const order = await deliverCashOrder(seller, { cash: '3000' })
    await renderApp(`/order/${order.id}`, { seller })

    await pressButton('Dismiss')

    expect(
      await screen.findByText('Short cash notice dismissed'),
    ).toBeOnTheScreen()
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
