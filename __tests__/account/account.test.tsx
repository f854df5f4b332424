import { act, screen, userEvent, waitFor } from '@testing-library/react-native'
import { BackHandler, Linking } from 'react-native'

import { saveBulkDraft } from '@/lib/products/bulk-draft'
import { getDateFromToday } from '@/utils/dates'

import { submitNewProduct } from '../support/edit-queue'
import {
  createSeller,
  pressButton,
  renderApp,
  setNetworkConnected,
  setUpApp,
  signInUser,
} from '../support'

const server = setUpApp()

describe('More', () => {
  it('switches the active business', async () => {
    const seller = await createSeller(server)
    await seller.userApi.post('/businesses', {
      name: 'Second Shop',
      slug: 'second-shop',
      country: 'UG',
      whatsappNumber: seller.identifier,
    })
    await renderApp('/more', { seller })
    await pressButton('Amani Styles, Switch business')
    await pressButton(/Second Shop/)
    await userEvent.press(await screen.findByRole('tab', { name: 'More' }))
    expect(await screen.findByText('UGX 0')).toBeOnTheScreen()
  })

  it('disables online-only quick actions while offline', async () => {
    await renderApp('/more', { seller: await createSeller(server) })
    await pressButton('Add new')
    setNetworkConnected(false)
    expect(
      await screen.findByRole('button', { name: 'Add order', disabled: true }),
    ).toHaveTextContent(/Needs an internet connection/)
  })
})

describe('Plan', () => {
  it('describes the four plans', async () => {
    await renderApp('/plan', { seller: await createSeller(server) })
    expect(
      await screen.findAllByRole('heading', {
        name: /^(Free|Starter|Business|Pro)$/,
      }),
    ).toHaveLength(4)
  })

  it('explains the product limit when opened for it', async () => {
    await renderApp('/plan?reason=product_limit', {
      seller: await createSeller(server),
    })
    expect(
      await screen.findByText("You've reached 10 active products"),
    ).toBeOnTheScreen()
  })
})

describe('Account settings', () => {
  it('saves the language for notifications', async () => {
    const seller = await createSeller(server)
    await renderApp('/settings', { seller })
    await pressButton(/Language/)
    await userEvent.press(
      await screen.findByRole('radio', { name: 'Kiswahili' }),
    )
    await waitFor(async () =>
      expect((await seller.userApi.get('/me')).language).toBe('sw'),
    )
  })

  it('turns on the text for each new order', async () => {
    const seller = await createSeller(server)
    await renderApp('/settings', { seller })
    await userEvent.press(await screen.findByRole('switch'))
    await waitFor(async () =>
      expect((await seller.userApi.get('/me')).receivesOrderTexts).toBe(true),
    )
  })

  it('opens the privacy policy', async () => {
    await renderApp('/settings', { seller: await createSeller(server) })
    await pressButton(/Privacy policy/)
    expect(Linking.openURL).toHaveBeenLastCalledWith(`${server.url}/privacy`)
  })

  it('signs out while offline', async () => {
    await renderApp('/settings', { seller: await createSeller(server) })
    await pressButton(/Sign out$/)
    await screen.findByText('Sign out of Rafu?')
    setNetworkConnected(false)
    await pressButton(/Sign out$/)
    expect(await screen.findByText('Send code')).toBeOnTheScreen()
  })

  it('warns about unsynced edits before signing out', async () => {
    const seller = await createSeller(server)
    await renderApp('/settings', { seller })
    await screen.findByText('Signed in as')
    setNetworkConnected(false)
    await submitNewProduct(seller)
    await pressButton(/Sign out$/)
    expect(
      await screen.findByText(/1 change hasn't synced yet/),
    ).toBeOnTheScreen()
  })

  it('warns about an unsubmitted bulk add before signing out', async () => {
    const seller = await createSeller(server)
    await renderApp('/settings', { seller })
    await screen.findByText('Signed in as')
    act(() =>
      saveBulkDraft(seller.business.id, [
        { productId: 'product', photoId: 'photo', price: '500', size: '' },
      ]),
    )
    await pressButton(/Sign out$/)
    expect(
      await screen.findByText(/1 product you were adding isn't saved/),
    ).toBeOnTheScreen()
  })

  it('closes a sheet on Android back', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener')
    await renderApp('/settings', { seller: await createSeller(server) })
    await pressButton(/Appearance/)
    await screen.findByText('Dark')
    act(() => void addListener.mock.lastCall?.[1]())
    await waitFor(() =>
      expect(screen.queryByText('Dark')).not.toBeOnTheScreen(),
    )
  })

  async function openBlockedDeletion() {
    const seller = await createSeller(server)
    await seller.api.post('/bills', {
      customerName: 'Amina',
      customerPhone: '0712345678',
      dueDate: getDateFromToday(7),
      lines: [{ description: 'Tailoring', quantity: 1, unitPrice: 800_00 }],
    })
    await renderApp('/delete-account', { seller })
  }

  it('names what prevents deletion', async () => {
    await openBlockedDeletion()
    expect(
      await screen.findByText('Collect or void the unpaid bills'),
    ).toBeOnTheScreen()
  })

  it('opens the business that prevents deletion', async () => {
    await openBlockedDeletion()
    await pressButton(/Open this shop/)
    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen()
  })

  it('signs out everywhere', async () => {
    const seller = await createSeller(server)
    const otherSession = await signInUser(server, seller.identifier)
    await renderApp('/settings', { seller })
    await pressButton(/Sign out everywhere/)
    await screen.findByText('Sign out everywhere?')
    await pressButton('Sign out everywhere')
    await screen.findByText('Send code')
    await expect(otherSession.userApi.get('/me')).rejects.toThrow(/401/)
  })

  it('deletes the account after two confirmations', async () => {
    await renderApp('/delete-account', { seller: await createSeller(server) })
    await pressButton('Delete my account')
    await pressButton('Yes, delete it')
    expect(
      await screen.findByText('Your account was deleted'),
    ).toBeOnTheScreen()
  })
})
