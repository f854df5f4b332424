import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen, userEvent, waitFor } from '@testing-library/react-native'

import { getEdits } from '@/lib/edit-queue/queue-storage'

import {
  addProduct,
  addStaffMember,
  createSeller,
  fillField,
  listProducts,
  pressButton,
  pressTab,
  renderApp,
  restartApp,
  setNetworkConnected,
  setUpApp,
  waitUntil,
} from '../support'
import { addOrder } from '../support/test-orders'
import { submitNewProduct } from '../support/edit-queue'

const server = setUpApp()

describe('a cold start with no network', () => {
  async function visitTabsAndRestart() {
    const seller = await createSeller(server)
    await addOrder(seller)
    await renderApp('/', { seller })
    await pressTab(/^Orders/)
    await screen.findByText('Amina Wanjiru')
    await pressTab(/^Products/)
    await waitUntil(async () =>
      (await AsyncStorage.getItem('rafu.query-cache'))?.includes(
        'listProducts',
      ),
    )
    setNetworkConnected(false)
    await restartApp('/')
    await screen.findByText(/You're offline/)
  }

  it("opens Home with the day's figures", async () => {
    await visitTabsAndRestart()
    expect(await screen.findByText('Today, after fees')).toBeOnTheScreen()
  })

  it('opens the orders', async () => {
    await visitTabsAndRestart()
    await pressTab(/^Orders/)
    expect(await screen.findByText('Amina Wanjiru')).toBeOnTheScreen()
  })

  it('opens the products', async () => {
    await visitTabsAndRestart()
    await pressTab(/^Products/)
    expect(await screen.findByText('Kikoi scarf')).toBeOnTheScreen()
  })
})

describe('the offline banner', () => {
  it.each([
    ['/delivery-areas', 'Changes are saved on this phone.'],
    ['/product/bulk', 'Changes are saved on this phone.'],
    ['/bills/new', 'Some actions need a connection.'],
  ])('on %s says "%s"', async (route, message) => {
    await renderApp(route, { seller: await createSeller(server) })
    await screen.findByRole('button', { name: 'Back' })
    setNetworkConnected(false)
    expect(
      await screen.findByText(`You're offline. ${message}`),
    ).toBeOnTheScreen()
  })
})

describe('a stock edit made offline while the last unit is sold', () => {
  async function renderRejectedStockEdit() {
    const seller = await createSeller(server)
    const { variants } = await addProduct(seller, { name: 'Kiondo' })
    await renderApp('/products', { seller })
    await screen.findByText('Kiondo')
    setNetworkConnected(false)
    await pressButton('Kiondo')
    await pressButton('Increase In stock')
    await pressButton('Save changes')
    await screen.findByText('Waiting to sync')
    await addOrder(seller, { variantId: variants[0]!.id })
    setNetworkConnected(true)
    await screen.findByText('1 change was not saved')
    return seller
  }

  it('leaves the product sold out', async () => {
    const seller = await renderRejectedStockEdit()
    expect(await listProducts(seller)).toMatchObject([{ soldOut: true }])
  })

  it('is not counted as waiting in the offline banner', async () => {
    await renderRejectedStockEdit()
    setNetworkConnected(false)
    expect(
      await screen.findByText(
        "You're offline. Changes are saved on this phone.",
      ),
    ).toBeOnTheScreen()
  })

  it('offers no retry, which would be refused again', async () => {
    await renderRejectedStockEdit()
    await pressButton('1 change was not saved')
    await screen.findByRole('button', { name: 'Fix' })
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull()
  })

  it('opens in the editor on Fix', async () => {
    await renderRejectedStockEdit()
    await pressButton('1 change was not saved')
    await pressButton('Fix')
    expect(await screen.findByText('Edit product')).toBeOnTheScreen()
  })
})

it('offers no Fix for a form that the role cannot open', async () => {
  const owner = await createSeller(server, { plan: 'business' })
  const member = await addStaffMember(owner, 'orders')
  await renderApp('/pending-edits', { seller: member })
  await screen.findByText('Everything is synced')

  await submitNewProduct(member, { isBackground: true })

  await screen.findByRole('button', { name: 'Try again' })
  expect(screen.queryByRole('button', { name: 'Fix' })).toBeNull()
})

it('keeps a synced product through a restart that precedes the refetch', async () => {
  const seller = await createSeller(server)
  await renderApp('/products', { seller })
  await screen.findByText('Add your first product')
  await waitUntil(async () =>
    (await AsyncStorage.getItem('rafu.query-cache'))?.includes('listProducts'),
  )
  await submitNewProduct(seller)
  setNetworkConnected(false)
  await restartApp('/products')

  expect(await screen.findByText('KES 1,500')).toBeOnTheScreen()
})

it('leaves a form after an offline save without asking to discard', async () => {
  const { getPathname } = await renderApp('/discounts/new', {
    seller: await createSeller(server, { plan: 'starter' }),
  })
  await fillField('Code', 'KARIBU')
  await fillField('Percent off', '10')
  setNetworkConnected(false)
  await pressButton('Create code')

  await waitFor(() => expect(getPathname()).toBe('/'))
  expect(screen.queryByText('Discard your changes?')).toBeNull()
  expect(getEdits()).toHaveLength(1)
})

it('sends a language that was chosen offline after a restart', async () => {
  const seller = await createSeller(server)
  await renderApp('/settings', { seller })
  setNetworkConnected(false)
  await pressButton(/Language/)
  await userEvent.press(await screen.findByRole('radio', { name: 'Kiswahili' }))
  await restartApp('/settings')
  setNetworkConnected(true)

  await waitFor(async () =>
    expect((await seller.userApi.get('/me')).language).toBe('sw'),
  )
})
