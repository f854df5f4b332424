import AsyncStorage from '@react-native-async-storage/async-storage'
import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native'

import { client } from '@/api/generated/client.gen'

import {
  createSeller,
  renderApp,
  restartApp,
  setNetworkConnected,
  setUpApp,
  waitUntil,
} from '../support'
import { addOrder, addVariant } from '../support/test-orders'

const server = setUpApp()

async function createSellerWithOrders() {
  const seller = await createSeller(server)
  const variantId = await addVariant(seller)
  const order = await addOrder(seller, {
    variantId,
    buyerName: "Amina Ng'ang'a",
    address: 'Mpaka Road',
  })
  await addOrder(seller, {
    variantId,
    buyerName: 'Brian',
    buyerPhone: '0722 000 111',
  })
  return { seller, order }
}

function waitForStoredText(text: string) {
  return waitUntil(async () =>
    (await AsyncStorage.getItem('rafu.query-cache'))?.includes(text),
  )
}

/** No later request is sent or answered, although the phone stays online. */
function blockRequests() {
  jest
    .spyOn(client, 'get')
    .mockReturnValue(new Promise(() => undefined) as never)
}

afterEach(() => jest.mocked(client.get).mockRestore?.())

describe('before the server answers', () => {
  it("shows an order's header from its row", async () => {
    const { seller, order } = await createSellerWithOrders()
    await seller.api.post(`/orders/${order.id}/cancel`)
    await renderApp('/orders?tab=done', { seller })
    const row = await screen.findByText("Amina Ng'ang'a")
    blockRequests()

    await userEvent.press(row)

    expect(await screen.findByText('Order #1001')).toBeOnTheScreen()
    expect(
      screen.getByRole('heading', { name: "Amina Ng'ang'a" }),
    ).toBeOnTheScreen()
    expect(screen.queryByText('Mpaka Road')).toBeNull()
  })

  it('shows the inbox without a skeleton after a restart', async () => {
    await renderApp('/orders', await createSellerWithOrders())
    await waitForStoredText('Brian')
    blockRequests()

    await restartApp('/orders')

    expect(await screen.findByText('Brian')).toBeOnTheScreen()
    expect(screen.queryByRole('progressbar')).toBeNull()
  })
})

describe('offline', () => {
  it('opens the address of an unfinished order that was only listed', async () => {
    await renderApp('/orders', await createSellerWithOrders())
    await waitForStoredText('Mpaka Road')
    setNetworkConnected(false)

    await userEvent.press(screen.getByText("Amina Ng'ang'a"))

    expect(await screen.findByText('Mpaka Road')).toBeOnTheScreen()
  })

  it.each([
    ['/orders', 'Buyer, phone or order number', 'nganga'],
    ['/orders', 'Buyer, phone or order number', '#1001'],
    ['/customers', 'Name or phone number', '0712 345'],
  ])(
    'searches the cached rows of %s (%s: %s)',
    async (route, placeholder, search) => {
      await renderApp(route, await createSellerWithOrders())
      await screen.findByText('Brian')
      setNetworkConnected(false)

      fireEvent.changeText(screen.getByPlaceholderText(placeholder), search)

      await waitFor(() =>
        expect(screen.queryByText('Brian')).not.toBeOnTheScreen(),
      )
      expect(await screen.findByText("Amina Ng'ang'a")).toBeOnTheScreen()
    },
  )
})
