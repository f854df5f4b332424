import { randomUUID } from 'node:crypto'
import { readdirSync } from 'node:fs'

import { screen, userEvent, waitFor } from '@testing-library/react-native'

import { getApiFailure } from '@/api/api-failure'
import { getEdits } from '@/lib/edit-queue/queue-storage'
import {
  deleteBusinessData,
  expireSession,
  signIn,
  signOut,
} from '@/lib/session'

import {
  createSeller,
  listProducts,
  restartApp,
  selectBusiness,
  setNetworkConnected,
  setUpApp,
  signInUser,
  waitUntil,
} from '../support'
import {
  renderQueue,
  PENDING_EDITS_ROUTE,
  submitNewProduct,
  submitProductChange,
  waitForEmptyQueue,
} from '../support/edit-queue'
import { failNextResponse, holdNextRequest } from '../support/network-faults'

const server = setUpApp()

describe('online', () => {
  it("resolves with the server's response", async () => {
    const { seller } = await renderQueue(server)
    expect(await submitNewProduct(seller)).toMatchObject({
      status: 'synced',
      data: { price: 150000 },
    })
  })

  it('throws a refusal to the form and does not keep the edit', async () => {
    const { seller } = await renderQueue(server)
    const failure = await submitNewProduct(seller, { price: 0 }).catch(
      getApiFailure,
    )

    expect(failure).toMatchObject({
      details: { fields: { price: expect.any(String) } },
    })
    expect(getEdits()).toEqual([])
  })

  it.each([undefined, 500])(
    'creates one product when the response has status %s after the commit',
    async (status) => {
      const { seller } = await renderQueue(server)
      failNextResponse(status)
      await submitNewProduct(seller)
      await waitForEmptyQueue()

      expect(await listProducts(seller)).toHaveLength(1)
    },
  )

  it('replays a stock edit whose response was lost without a conflict', async () => {
    const { seller } = await renderQueue(server)
    const { id, variants } = await seller.api.post('/products', {
      id: randomUUID(),
      price: 100,
    })
    failNextResponse()
    await submitProductChange(seller, id, {
      variants: [{ id: variants[0].id, stock: 5, expectedStock: 1 }],
    })
    await waitForEmptyQueue()

    expect(await listProducts(seller)).toMatchObject([
      { variants: [{ stock: 5 }] },
    ])
  })

  it('uploads a bulk add of 40 photos', async () => {
    const { seller } = await renderQueue(server)
    await server.api.post(`/dev/businesses/${seller.business.id}`, {
      plan: 'starter',
    })
    for (let index = 0; index < 40; index++) {
      await submitNewProduct(seller, { photoCount: 1, isBackground: true })
    }
    await waitForEmptyQueue(150_000)

    expect((await seller.api.get('/products')).counts.all).toBe(40)
  })
})

describe('offline', () => {
  async function renderOfflineEdit(options = {}) {
    const app = await renderQueue(server)
    setNetworkConnected(false)
    await submitNewProduct(app.seller, options)
    return app
  }

  it('lists the edit as waiting', async () => {
    await renderOfflineEdit()
    expect(await screen.findByText('New kiondo')).toBeOnTheScreen()
    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen()
  })

  it('replays a creation and its later changes in order', async () => {
    const id = randomUUID()
    const { seller } = await renderOfflineEdit({ id })
    await submitProductChange(seller, id, { name: 'First name' })
    await submitProductChange(seller, id, { name: 'Last name' })
    setNetworkConnected(true)
    await waitForEmptyQueue()

    expect(await listProducts(seller)).toMatchObject([
      { id, name: 'Last name' },
    ])
  })

  it('keeps the edit and its photos through a restart', async () => {
    const { seller } = await renderOfflineEdit({ photoCount: 2 })
    await restartApp(PENDING_EDITS_ROUTE)
    setNetworkConnected(true)
    await waitForEmptyQueue()

    expect(await listProducts(seller)).toMatchObject([{ photos: [{}, {}] }])
  })

  it('deletes the photo files after the edit syncs', async () => {
    const { device } = await renderOfflineEdit({ photoCount: 2 })
    expect(readdirSync(device.durableDirectory)).toHaveLength(2)
    setNetworkConnected(true)

    await waitFor(() =>
      expect(readdirSync(device.durableDirectory)).toEqual([]),
    )
  })

  async function renderExpiredSession() {
    const { seller, getPathname } = await renderOfflineEdit()
    await seller.userApi.post('/auth/sign-out')
    setNetworkConnected(true)
    await waitFor(() => expect(getPathname()).toBe('/sign-in'))
    return seller
  }

  it('keeps the edit through a 401 and applies it after sign-in', async () => {
    const seller = await renderExpiredSession()
    await server.api.post('/dev/clock', { advanceMs: 60_000 })
    const user = await signInUser(server, seller.identifier)
    await signIn(user)
    await waitForEmptyQueue()

    expect(
      (await user.userApi.get(`/businesses/${seller.business.id}/products`))
        .items,
    ).toHaveLength(1)
  })

  it('sends the edit again if its 401 arrives after the next sign-in', async () => {
    const { seller } = await renderOfflineEdit()
    const request = holdNextRequest()
    setNetworkConnected(true)
    await request.waitUntilHeld()
    await expireSession()
    await seller.userApi.post('/auth/sign-out')
    await server.api.post('/dev/clock', { advanceMs: 60_000 })
    const user = await signInUser(server, seller.identifier)
    await signIn(user)
    request.release()
    await waitForEmptyQueue()

    expect(
      await listProducts(await selectBusiness(user, seller.business.id)),
    ).toHaveLength(1)
  })

  it("neither shows nor sends another user's edit", async () => {
    await renderExpiredSession()
    const otherSeller = await createSeller(server)
    await signIn(otherSeller)
    await submitNewProduct(otherSeller)
    await restartApp(PENDING_EDITS_ROUTE, { seller: otherSeller })

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen()
    expect(getEdits()).toMatchObject([{ status: 'waiting' }])
  })

  it('deletes the edit and its photos on sign-out', async () => {
    const { device } = await renderOfflineEdit({ photoCount: 1 })
    await signOut()

    expect(getEdits()).toEqual([])
    expect(readdirSync(device.durableDirectory)).toEqual([])
  })

  it('deletes the edit when access to its business is revoked', async () => {
    const { seller } = await renderOfflineEdit()
    await deleteBusinessData(seller.business.id)
    expect(getEdits()).toEqual([])
  })

  it('discards an edit after confirmation', async () => {
    await renderOfflineEdit()
    await userEvent.press(await screen.findByLabelText('Discard New kiondo'))
    await userEvent.press(await screen.findByText('Discard'))

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen()
  })
})

describe('rejected edits', () => {
  /** The last unit is sold while the phone is offline and queues `stockChanges`. */
  async function renderStaleStockEdits(stockChanges) {
    const { seller } = await renderQueue(server)
    const { id, variants } = await seller.api.post('/products', {
      id: randomUUID(),
      price: 100,
    })
    const createBody = (change) => ({
      variants: [{ id: variants[0].id, ...change }],
    })
    setNetworkConnected(false)
    for (const change of stockChanges)
      await submitProductChange(seller, id, createBody(change))
    await seller.api.patch(
      `/products/${id}`,
      createBody({ expectedStock: 1, stock: 0 }),
    )
    setNetworkConnected(true)
    await waitUntil(() =>
      getEdits().every(({ status }) => status === 'rejected'),
    )
    return seller
  }

  it('keeps a stale stock edit with its reason, and the item sold out', async () => {
    const seller = await renderStaleStockEdits([{ expectedStock: 1, stock: 2 }])

    expect(await screen.findByText(/The stock changed/)).toBeOnTheScreen()
    expect(await listProducts(seller)).toMatchObject([
      { variants: [{ stock: 0 }] },
    ])
  })

  it('holds back an edit that was made on top of a rejected one', async () => {
    const seller = await renderStaleStockEdits([
      { expectedStock: 1, stock: 3 },
      { expectedStock: 0, stock: 1 },
    ])

    expect(await screen.findByText(/An earlier change/)).toBeOnTheScreen()
    expect(await listProducts(seller)).toMatchObject([
      { variants: [{ stock: 0 }] },
    ])
  })

  it('applies an edit on Try again once its cause is gone', async () => {
    const { seller } = await renderQueue(server)
    for (let index = 0; index < 10; index++) {
      await seller.api.post('/products', { id: randomUUID(), price: 100 })
    }
    await submitNewProduct(seller, { photoCount: 1, isBackground: true })
    await screen.findByText(/product limit/)
    await server.api.post(`/dev/businesses/${seller.business.id}`, {
      plan: 'starter',
    })
    await userEvent.press(screen.getByText('Try again'))
    await waitForEmptyQueue()

    expect(await listProducts(seller)).toHaveLength(11)
  })
})
