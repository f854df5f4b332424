import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native'
import { BackHandler } from 'react-native'

import { getDateFromToday } from '@/utils/dates'

import { submitNewProduct } from '../platform/edit-queue-support'
import {
  addStaffMember,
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

  it('shows the Orders role only its own destinations', async () => {
    const owner = await createSeller(server, { plan: 'business' })
    await renderApp('/more', { seller: await addStaffMember(owner, 'orders') })
    await screen.findByText('Bills')
    expect(
      screen.queryByText(
        /^(Products|Payouts|Site designer|Discounts|Staff|Plan)$/,
      ),
    ).toBeNull()
  })

  it('does not open an owner route for a manager', async () => {
    const owner = await createSeller(server, { plan: 'business' })
    const { getPathname } = await renderApp('/staff', {
      seller: await addStaffMember(owner, 'manager'),
    })
    await screen.findByRole('tab', { name: 'More' })
    expect(getPathname()).not.toBe('/staff')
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

describe('Staff', () => {
  it('leads from the plan lock to the Plan screen', async () => {
    await renderApp('/staff', { seller: await createSeller(server) })
    await pressButton('See plans')
    expect(await screen.findByText('Has what you need')).toBeOnTheScreen()
  })

  it('invites after the number is confirmed', async () => {
    const seller = await createSeller(server, { plan: 'business' })
    await renderApp('/staff', { seller })
    await pressButton('Invite staff')
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Achieng')
    fireEvent.changeText(
      screen.getByLabelText('Phone number'),
      '+254 0722-000111',
    )
    await pressButton('Continue')
    await screen.findByText('0722 000 111')
    await pressButton('Send invitation')
    await screen.findByText('Invitation sent')
    expect((await seller.api.get('/staff')).invitations).toMatchObject([
      { name: 'Achieng', phone: '+254722000111', role: 'orders' },
    ])
  })

  it('changes a role', async () => {
    const seller = await createSeller(server, { plan: 'business' })
    await addStaffMember(seller, 'orders')
    await renderApp('/staff', { seller })
    await pressButton(/Brian/)
    await userEvent.press(await screen.findByRole('radio', { name: /Manager/ }))
    await pressButton('Save role')
    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Brian' })).toHaveTextContent(
        /Manager/,
      ),
    )
  })

  it('removes a member after confirmation', async () => {
    const seller = await createSeller(server, { plan: 'business' })
    await addStaffMember(seller, 'orders')
    await renderApp('/staff', { seller })
    await pressButton(/Brian/)
    await pressButton('Remove from staff')
    await pressButton('Remove')
    expect(await screen.findByText('Add your first helper')).toBeOnTheScreen()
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

  it('names what prevents deletion', async () => {
    const seller = await createSeller(server)
    await seller.api.post('/bills', {
      customerName: 'Amina',
      customerPhone: '0712345678',
      dueDate: getDateFromToday(7),
      lines: [{ description: 'Tailoring', quantity: 1, unitPrice: 800_00 }],
    })
    await renderApp('/delete-account', { seller })
    expect(
      await screen.findByText('Collect or void the unpaid bills'),
    ).toBeOnTheScreen()
  })

  it('signs out everywhere', async () => {
    const seller = await createSeller(server)
    const otherPhone = await signInUser(server, seller.identifier)
    await renderApp('/settings', { seller })
    await pressButton(/Sign out everywhere/)
    await screen.findByText('Sign out everywhere?')
    await pressButton('Sign out everywhere')
    await screen.findByText('Send code')
    await expect(otherPhone.userApi.get('/me')).rejects.toThrow(/401/)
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
