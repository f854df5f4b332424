import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen, waitFor } from '@testing-library/react-native'

import { queryClient } from '@/lib/query-client'
import { signOut } from '@/lib/session'
import { useActiveBusinessStore } from '@/stores/active-business.store'

import {
  createSeller,
  renderApp,
  restartApp,
  setNetworkConnected,
  setUpApp,
  waitUntil,
} from '../support'
import { PENDING_EDITS_ROUTE } from '../support/edit-queue'

const server = setUpApp()
const LOADED_TEXT = 'Everything is synced'

async function readStoredCache() {
  return (await AsyncStorage.getItem('rafu.query-cache')) ?? ''
}

async function renderCachedApp() {
  const seller = await createSeller(server)
  const app = await renderApp(PENDING_EDITS_ROUTE, { seller })
  await waitUntil(async () =>
    (await readStoredCache()).includes(seller.business.slug),
  )
  return { seller, ...app }
}

it('opens from the cache under a banner after a cold start with no network', async () => {
  await renderCachedApp()
  setNetworkConnected(false)
  await restartApp(PENDING_EDITS_ROUTE)

  expect(await screen.findByText(LOADED_TEXT)).toBeOnTheScreen()
  expect(screen.getByText(/You're offline/i)).toBeOnTheScreen()
})

it('removes the banner when the API answers again', async () => {
  await renderCachedApp()
  setNetworkConnected(false)
  await screen.findByText(/You're offline/i)
  setNetworkConnected(true)

  await waitFor(() =>
    expect(screen.queryByText(/You're offline/i)).not.toBeOnTheScreen(),
  )
})

it('returns to Sign in after a 401', async () => {
  const { seller, getPathname } = await renderCachedApp()
  await seller.userApi.post('/auth/sign-out')
  void queryClient.invalidateQueries()

  await waitFor(() => expect(getPathname()).toBe('/sign-in'))
})

it('deletes the cache and the token on sign-out', async () => {
  const { seller, device } = await renderCachedApp()
  await signOut()

  expect(await readStoredCache()).not.toContain(seller.business.slug)
  expect(device.secureItems.size).toBe(0)
})

it('revokes the token on sign-out', async () => {
  const { seller } = await renderCachedApp()
  await signOut()

  await expect(seller.userApi.get('/me')).rejects.toThrow('401')
})

it("does not restore another user's cache", async () => {
  const { seller, device } = await renderCachedApp()
  const { token, user } = await createSeller(server)
  device.secureItems.set('rafu.session', JSON.stringify({ token, user }))
  setNetworkConnected(false)
  await restartApp(PENDING_EDITS_ROUTE)

  expect(JSON.stringify(queryClient.getQueriesData({}))).not.toContain(
    seller.business.slug,
  )
})

it('deselects a business that the user is not a member of', async () => {
  const { business } = await createSeller(server)
  await renderApp(PENDING_EDITS_ROUTE, {
    seller: { ...(await createSeller(server)), business },
  })

  expect(await screen.findByText('Your businesses')).toBeOnTheScreen()
  expect(useActiveBusinessStore.getState().businessId).not.toBe(business.id)
})

it('shows the app in the preferred language', async () => {
  await renderApp(PENDING_EDITS_ROUTE, {
    seller: await createSeller(server),
    language: 'sw',
  })
  expect(await screen.findByText('Kila kitu kimetumwa')).toBeOnTheScreen()
})
