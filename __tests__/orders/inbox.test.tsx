import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native'

import { client } from '@/api/generated/client.gen'
import * as orderLabels from '@/lib/order-labels'

import {
  createSeller,
  pressButton,
  renderApp,
  setNetworkConnected,
  setUpApp,
} from '../support'
import { addOrder, addVariant } from '../support/test-orders'

const server = setUpApp()

async function createSellerWithOrders(buyerNames: string[], method = 'cod') {
  const seller = await createSeller(server)
  const variantId = await addVariant(seller)
  const orders = []
  for (const buyerName of buyerNames)
    orders.push(await addOrder(seller, { variantId, buyerName, method }))
  return { seller, orders, variantId }
}

describe('the inbox', () => {
  it('opens the tab that the link names', async () => {
    const { seller, orders } = await createSellerWithOrders(['Amina', 'Brian'])
    await seller.api.post(`/orders/${orders[1].id}/cancel`)
    await renderApp('/orders?tab=done', { seller })
    expect(await screen.findByText('Brian')).toBeOnTheScreen()
    expect(screen.queryByText('Amina')).toBeNull()
  })

  it('searches beyond the open tab', async () => {
    const { seller } = await createSellerWithOrders(["Ng'ang'a"], 'mpesa')
    await renderApp('/orders', { seller })
    await screen.findByText("You're all caught up")
    fireEvent.changeText(
      screen.getByPlaceholderText('Buyer, phone or order number'),
      'nganga',
    )
    expect(await screen.findByText("Ng'ang'a")).toBeOnTheScreen()
  })

  it('re-renders only the changed row when rows move, and keeps the other rows mounted', async () => {
    const { seller, orders } = await createSellerWithOrders([
      'Amina',
      'Brian',
      'Faith',
    ])
    await renderApp('/orders?tab=all', { seller })
    const unchangedRow = await screen.findByText('Amina')
    // Each render of a row calls listRowBadges once.
    const rowRenders = jest.spyOn(orderLabels, 'listRowBadges')

    await seller.api.post(`/orders/${orders[2].id}/cancel`)

    await screen.findByText('Cancelled')
    expect(
      new Set(rowRenders.mock.calls.map(([order]) => order.buyerName)),
    ).toEqual(new Set(['Faith']))
    expect(screen.getByText('Amina') === unchangedRow).toBe(true)
  })

  it("shows an order's header from the list while offline, with its action disabled", async () => {
    const { seller } = await createSellerWithOrders(['Amina'])
    await renderApp('/orders', { seller })
    const row = await screen.findByText('Amina')
    setNetworkConnected(false)
    await userEvent.press(row)
    expect(await screen.findByText('Order #1001')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Dispatch' })).toBeDisabled()
  })
})

describe('an order', () => {
  it('states the result of cancelling, then cancels', async () => {
    const { seller, orders } = await createSellerWithOrders(['Amina'])
    await renderApp(`/order/${orders[0].id}`, { seller })
    await pressButton('More actions')
    await pressButton('Cancel order')
    expect(await screen.findByText('Restock 1 item')).toBeOnTheScreen()
    await pressButton('Cancel order')
    expect(await screen.findByText('Cancelled')).toBeOnTheScreen()
  })

  it('sends the pay link and shows the text in the timeline', async () => {
    const { seller, orders } = await createSellerWithOrders(['Amina'], 'mpesa')
    await renderApp(`/order/${orders[0].id}`, { seller })
    await pressButton('Send pay link')
    await pressButton('Send by text')
    expect(
      await screen.findByText('Text sent to 0712 345 678'),
    ).toBeOnTheScreen()
  })
})

describe('Add order', () => {
  it('names each missing field', async () => {
    await renderApp('/order/new', { seller: await createSeller(server) })
    await pressButton('Add order')
    expect(
      await screen.findByText('Choose at least one product.'),
    ).toBeOnTheScreen()
    expect(screen.getAllByText('Fill this in.')).toHaveLength(2)
  })

  it('cannot be submitted after its prices failed to load', async () => {
    const seller = await createSeller(server)
    await addVariant(seller)
    await renderApp('/order/new', { seller })
    client.instance.interceptors.request.use((request) => {
      request.url = request.url?.replace('/order-quote', '/missing')
      return request
    })

    await pressButton('Choose a product')
    await pressButton(/100 in stock/)

    await screen.findByText("Prices didn't load")
    expect(screen.getByRole('button', { name: 'Add order' })).toBeDisabled()
  })

  it("adds an earlier buyer's order and ends on Send pay link", async () => {
    const { seller } = await createSellerWithOrders(['Amina'])
    await renderApp('/order/new', { seller })
    await pressButton('Choose a product')
    await pressButton(/99 in stock/)
    await pressButton('Earlier buyer')
    await pressButton(/Amina/)
    await pressButton('Add order · KES 2,000')
    expect(
      await screen.findByText(/your order #1002 comes to KES 2,000/),
    ).toBeOnTheScreen()
  })
})

describe('a customer', () => {
  async function openCustomer({ isBlocked = false } = {}) {
    const { seller } = await createSellerWithOrders(['Amina'])
    await seller.api.patch('/customers/0712345678', { isBlocked })
    await renderApp('/customers', { seller })
    await userEvent.press(await screen.findByText('Amina'))
  }

  it('lists their orders by number', async () => {
    await openCustomer()
    expect(await screen.findByText('Order #1001')).toBeOnTheScreen()
  })

  it('can be blocked', async () => {
    await openCustomer()
    await pressButton('Block number')
    await pressButton('Block number')
    expect(
      await screen.findByText("This number can't order on your site."),
    ).toBeOnTheScreen()
  })

  it('can be unblocked', async () => {
    await openCustomer({ isBlocked: true })
    await pressButton('Unblock')
    await pressButton('Unblock')
    await waitFor(() =>
      expect(screen.queryByText('Blocked')).not.toBeOnTheScreen(),
    )
  })
})
