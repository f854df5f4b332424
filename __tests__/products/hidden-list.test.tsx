import { screen } from '@testing-library/react-native'

import {
  addProduct,
  createSeller,
  pressTab,
  renderApp,
  setNetworkConnected,
  setUpApp,
} from '../support'
import { submitProductChange, waitForEmptyQueue } from '../support/edit-queue'
import { recordReads, waitForFreshQueries } from '../support/request-log'
import { addOrder } from '../support/test-orders'

const server = setUpApp()

async function renderHiddenList() {
  const seller = await createSeller(server)
  const product = await addProduct(seller, { name: 'Kiondo' })
  await renderApp('/products', { seller })
  await screen.findByText('Kiondo')
  await waitForFreshQueries()
  await pressTab(/^Orders/)
  await screen.findByText('No orders yet')
  return { seller, product }
}

describe('the product list behind another tab', () => {
  it('is not refetched for a socket event', async () => {
    const { seller } = await renderHiddenList()
    const urls = recordReads()
    await addOrder(seller)
    await screen.findByText('Amina Wanjiru')
    await waitForFreshQueries()

    expect(urls.filter((url) => url.includes('/products?'))).toEqual([])
  })

  it('shows the missed changes when its tab is opened', async () => {
    const { seller } = await renderHiddenList()
    await addOrder(seller)
    await screen.findByText('Amina Wanjiru')
    await pressTab(/^Products/)

    expect(await screen.findByText('Kikoi scarf')).toBeOnTheScreen()
  })

  it('keeps a synced edit for offline use', async () => {
    const { seller, product } = await renderHiddenList()
    await submitProductChange(seller, product.id, { price: 700_00 })
    await waitForEmptyQueue()
    setNetworkConnected(false)
    await pressTab(/^Products/)

    expect(await screen.findByText('KES 700')).toBeOnTheScreen()
  })
})
