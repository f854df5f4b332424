import { screen, waitFor } from '@testing-library/react-native'

import { queryClient } from '@/lib/query-client'

import {
  addProduct,
  addStaffMember,
  createSeller,
  renderApp,
  setNetworkConnected,
  setUpApp,
} from '../support'
import { addOrder, addVariant } from '../support/test-orders'
import { submitNewProduct, waitForEmptyQueue } from '../support/edit-queue'
import { recordReads, waitForFreshQueries } from '../support/request-log'

const server = setUpApp()

/** Resolves once an event has arrived, which shows that the socket is connected. */
async function renderConnectedInbox(seller, viewer = seller) {
  const app = await renderApp('/orders', { seller: viewer })
  await screen.findByText('No orders yet')
  await addOrder(seller, { buyerName: 'First buyer' })
  await screen.findByText('First buyer')
  await waitForFreshQueries()
  return app
}

it('shares refetches between the events of a burst', async () => {
  const seller = await createSeller(server)
  await renderConnectedInbox(seller)
  const variantId = await addVariant(seller)
  const urls = recordReads()
  await Promise.all(
    Array.from({ length: 20 }, () => addOrder(seller, { variantId })),
  )
  await screen.findByRole('tab', { name: 'Needs action 21' })
  await waitForFreshQueries()

  expect(
    urls.filter((url) => url.includes('/orders?')).length,
  ).toBeLessThanOrEqual(3)
})

it('refetches the products once for a bulk add', async () => {
  const seller = await createSeller(server, { plan: 'starter' })
  // This screen reads the product list without rendering 40 rows on each change.
  await renderApp('/product/bulk', { seller })
  await screen.findByRole('button', { name: 'Back' })
  await waitForFreshQueries()
  setNetworkConnected(false)
  for (let index = 0; index < 40; index++)
    await submitNewProduct(seller, { photoCount: 1, isBackground: true })
  const urls = recordReads()
  setNetworkConnected(true)
  await waitForEmptyQueue(150_000)

  // The reconnection adds up to two.
  expect([1, 2, 3]).toContain(
    urls.filter((url) => url.includes('/products?')).length,
  )
})

it('shows a change that it missed while offline', async () => {
  const seller = await createSeller(server)
  await renderApp('/products', { seller })
  await screen.findByText('Add your first product')
  await waitForFreshQueries()
  setNetworkConnected(false)
  await addProduct(seller, { name: 'Kiondo' })
  setNetworkConnected(true)

  expect(await screen.findByText('Kiondo')).toBeOnTheScreen()
})

it("deletes a business's cache as soon as the user is removed from it", async () => {
  const owner = await createSeller(server, { plan: 'business' })
  const member = await addStaffMember(owner, 'orders')
  const { getPathname } = await renderConnectedInbox(owner, member)
  await owner.api.delete(`/staff/${member.user.id}`)

  await waitFor(() => expect(getPathname()).toMatch(/^\/businesses/))
  expect(JSON.stringify(queryClient.getQueriesData({}))).not.toContain(
    'First buyer',
  )
})
