import { screen, userEvent, waitFor } from '@testing-library/react-native'
import { setStringAsync } from 'expo-clipboard'

import { waitForFreshQueries } from '../support/request-log'
import {
  addProduct,
  createSeller,
  fillField,
  listProducts,
  pressButton,
  renderApp,
  setNetworkConnected,
  setUpApp,
} from '../support'

const server = setUpApp()

async function openList() {
  const seller = await createSeller(server)
  for (const name of ['Kikoi', 'Kiondo', 'Sandals'])
    await addProduct(seller, { name })
  const app = await renderApp('/products', { seller })
  await screen.findByText('Sandals')
  return { seller, ...app }
}

async function selectTwoProducts() {
  await userEvent.longPress(screen.getByRole('button', { name: 'Kikoi' }))
  await userEvent.press(screen.getByRole('checkbox', { name: 'Kiondo' }))
}

describe('products list', () => {
  it('searches the cached list while offline', async () => {
    await openList()
    setNetworkConnected(false)
    await pressButton('Search')
    await fillField('Name or item number', 'KIONDO')
    await waitFor(() =>
      expect(screen.queryByText('Sandals')).not.toBeOnTheScreen(),
    )
    expect(screen.getByText('Kiondo')).toBeOnTheScreen()
  })

  it('shows a price that another phone changed', async () => {
    const { seller } = await openList()
    // An arrived event shows that the socket is connected and its refetch is over.
    const { id } = await addProduct(seller, { name: 'Bucket hat' })
    await screen.findByText('Bucket hat')
    await waitForFreshQueries()

    await seller.api.patch(`/products/${id}`, { price: 900_00 })

    expect(await screen.findByText('KES 900')).toBeOnTheScreen()
  })

  it('changes a price in a sheet', async () => {
    const { seller } = await openList()
    await pressButton(/^Change the price of Sandals/)
    await fillField('Price', '1200/=')
    await pressButton('Save price')
    await screen.findByText('Saved')
    expect(screen.getByText('KES 1,200')).toBeOnTheScreen()
    expect((await listProducts(seller))[0]).toMatchObject({ price: 1_200_00 })
  })

  it('marks the selected products sold out', async () => {
    const { seller } = await openList()
    await selectTwoProducts()
    await pressButton('Mark sold out')
    await pressButton('Set stock to 0')
    await screen.findByText('Saved')
    expect((await listProducts(seller)).map(({ soldOut }) => soldOut)).toEqual([
      false,
      true,
      true,
    ])
  })

  it('counts products that were hidden offline at once', async () => {
    await openList()
    setNetworkConnected(false)
    await selectTwoProducts()
    await pressButton('Hide')
    await userEvent.press(await screen.findByRole('tab', { name: 'Hidden 2' }))
    expect(screen.getAllByText('Waiting to sync')).toHaveLength(2)
    expect(screen.queryByText('Sandals')).toBeNull()
  })

  it("copies the site's link", async () => {
    const { seller } = await openList()
    await pressButton('More actions')
    await pressButton('Share your site')
    await pressButton('Copy link')
    expect(setStringAsync).toHaveBeenLastCalledWith(seller.business.siteUrl)
  })
})
