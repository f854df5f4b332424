import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native'

import {
  addStaffMember,
  createSeller,
  renderApp,
  restartApp,
  selectBusiness,
  setUpApp,
  type TestSeller,
} from '../support'
import { addCashOrder, deliverCashOrder } from '../support/test-deliveries'

const server = setUpApp()

async function createSellerWithSale() {
  const seller = await createSeller(server)
  return { seller, order: await deliverCashOrder(seller) }
}

async function addSecondBusiness(seller: TestSeller) {
  const { id } = await seller.userApi.post('/businesses', {
    name: 'Second Shop',
    slug: `${seller.business.slug}-2`,
    country: 'KE',
    whatsappNumber: seller.identifier,
  })
  return selectBusiness(seller, id)
}

describe('Home', () => {
  it('is a setup checklist for a new shop', async () => {
    const { getPathname } = await renderApp('/', {
      seller: await createSeller(server),
    })

    expect(await screen.findByText('0 of 5 done')).toBeOnTheScreen()
    expect(screen.queryByText('This month')).toBeNull()
    await userEvent.press(screen.getByText('Set delivery areas'))
    expect(getPathname()).toBe('/delivery-areas')
  })

  it('shows a sale without a refresh', async () => {
    const seller = await createSeller(server)
    await renderApp('/', { seller })
    await screen.findByText('Get your first order')

    await deliverCashOrder(seller)

    expect(
      await screen.findByText('1 order, 1 more than yesterday'),
    ).toBeOnTheScreen()
    expect(
      await screen.findByRole('button', { name: 'Cash with riders' }),
    ).toHaveTextContent(/KES 3,500/)
  })

  it('opens the inbox at the pressed count', async () => {
    const seller = await createSeller(server)
    await addCashOrder(seller)
    const { getPathname, getSearchParams } = await renderApp('/', { seller })

    await userEvent.press(await screen.findByText('Out for delivery'))

    expect([getPathname(), getSearchParams().tab]).toEqual(['/orders', 'out'])
  })

  it('shows the latest orders in place of figures to the Orders role', async () => {
    const owner = await createSeller(server, { plan: 'business' })
    await addCashOrder(owner)
    await renderApp('/', { seller: await addStaffMember(owner, 'orders') })

    expect(await screen.findByText('Amina Wanjiru')).toBeOnTheScreen()
    expect(screen.queryByText('This month')).toBeNull()
  })

  it('lets a screen reader step through the chart', async () => {
    await renderApp('/', await createSellerWithSale())
    const chart = await screen.findByRole('slider')
    expect(chart).toHaveAccessibilityValue({ text: /KES 3,500$/ })

    fireEvent(chart, 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    })

    await waitFor(() =>
      expect(chart).toHaveAccessibilityValue({ text: /KES 0$/ }),
    )
  })

  it("shows a tapped bar's figure", async () => {
    await renderApp('/', await createSellerWithSale())
    const chart = await screen.findByRole('slider')
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } })

    fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 298 } })

    expect(await screen.findByText(/ · 1 order$/)).toBeOnTheScreen()
  })

  it.each([
    ['pending', "We're checking your ID"],
    ['rejected', "We couldn't approve your ID"],
  ])(
    'has a banner while ID verification is %s',
    async (verified, expectedTitle) => {
      await renderApp('/', { seller: await createSeller(server, { verified }) })

      expect(await screen.findByText(expectedTitle)).toBeOnTheScreen()
    },
  )
})

describe('notifications', () => {
  it('clears the badge once the list was opened', async () => {
    await renderApp('/', await createSellerWithSale())

    await userEvent.press(await screen.findByLabelText('Notifications, 1'))
    expect(
      await screen.findByText('Otieno collected KES 3,500 from Amina Wanjiru.'),
    ).toBeOnTheScreen()
    expect(screen.getByLabelText('New')).toBeOnTheScreen()
    await userEvent.press(screen.getByLabelText('Back'))

    expect(await screen.findByLabelText('Notifications')).toBeOnTheScreen()
  })

  it('asks for permission at the list, not at the start, and only once', async () => {
    const { device } = await renderApp('/', {
      seller: await createSeller(server),
    })
    await screen.findByText('Get your first order')
    expect(device.notifications.requestPermission).not.toHaveBeenCalled()

    await userEvent.press(screen.getByLabelText('Notifications'))
    await screen.findByText('Nothing yet')
    await restartApp('/notifications')
    await screen.findByText('Nothing yet')

    expect(device.notifications.requestPermission).toHaveBeenCalledTimes(1)
  })

  it('raises the badge when permission is denied', async () => {
    const seller = await createSeller(server)
    const { device } = await renderApp('/', { seller })
    device.notifications.requestPermission.mockResolvedValue(false)
    await screen.findByText('Get your first order')

    await deliverCashOrder(seller)

    expect(await screen.findByLabelText('Notifications, 1')).toBeOnTheScreen()
  })

  it("opens a pressed notification's order in its own business", async () => {
    const seller = await createSeller(server)
    const otherShop = await addSecondBusiness(seller)
    const { device, getPathname } = await renderApp('/', { seller })
    const { showNotification, addPressListener } = device.notifications
    await screen.findByText('Get your first order')
    const order = await deliverCashOrder(otherShop, {
      buyerName: 'Grace Kamau',
    })
    await waitFor(() => expect(showNotification).toHaveBeenCalled())

    act(() =>
      addPressListener.mock.lastCall[0](showNotification.mock.lastCall[0].data),
    )

    expect(await screen.findByText('Grace Kamau')).toBeOnTheScreen()
    expect(getPathname()).toBe(`/order/${order.id}`)
    await waitFor(async () =>
      expect((await otherShop.api.get('/home')).unreadNotificationCount).toBe(
        0,
      ),
    )
  })
})
