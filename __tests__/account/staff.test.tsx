import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native'

import { queryClient } from '@/lib/query-client'

import {
  addStaffMember,
  createSeller,
  pressButton,
  renderApp,
  setUpApp,
  signInUser,
} from '../support'

const server = setUpApp()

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

describe('a staff member', () => {
  it('with the Orders role sees only its own rows in More', async () => {
    const owner = await createSeller(server, { plan: 'business' })
    await renderApp('/more', { seller: await addStaffMember(owner, 'orders') })
    await screen.findByText('Bills')
    expect(
      screen.queryByText(
        /^(Products|Payouts|Site designer|Discounts|Staff|Plan)$/,
      ),
    ).toBeNull()
  })

  it('with the Manager role cannot open an owner route', async () => {
    const owner = await createSeller(server, { plan: 'business' })
    const { getPathname } = await renderApp('/staff', {
      seller: await addStaffMember(owner, 'manager'),
    })
    await screen.findByRole('tab', { name: 'More' })
    expect(getPathname()).not.toBe('/staff')
  })

  it('is not offered the text for each new order', async () => {
    const owner = await createSeller(server, { plan: 'business' })
    await renderApp('/businesses', {
      seller: await addStaffMember(owner, 'manager'),
    })
    await screen.findByText('Sales this month')
    await pressButton('Account settings')
    await screen.findByText('Signed in as')
    expect(screen.queryByRole('switch')).not.toBeOnTheScreen()
  })

  it("is told why once the owner's plan has lapsed", async () => {
    const owner = await createSeller(server, { plan: 'business' })
    const manager = await addStaffMember(owner, 'manager')
    await server.api.post(`/dev/businesses/${owner.business.id}`, {
      plan: 'free',
    })
    await renderApp('/', { seller: manager })
    expect(
      await screen.findByText(
        `Your access to ${owner.business.name} is paused`,
      ),
    ).toBeOnTheScreen()
  })

  it('opens the shop from Create business after an invitation', async () => {
    const owner = await createSeller(server, { plan: 'business' })
    const invitee = await signInUser(server)
    await renderApp('/', { seller: invitee })
    await screen.findByText(/Joining a shop as staff/)
    await owner.api.post('/invitations', {
      name: 'Brian',
      phone: invitee.identifier,
      role: 'orders',
    })
    await act(() => queryClient.refetchQueries({ type: 'active' }))
    await pressButton(/Open that shop/)
    expect(await screen.findByRole('tab', { name: 'More' })).toBeOnTheScreen()
  })
})
