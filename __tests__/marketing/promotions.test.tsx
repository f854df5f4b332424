import { randomUUID } from 'node:crypto'

import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native'
import axios from 'axios'
import { setStringAsync } from 'expo-clipboard'
import { router } from 'expo-router'

import {
  createSeller,
  pressButton,
  renderApp,
  setNetworkConnected,
  setUpApp,
} from '../support'
import { createDiscount } from '../support/test-marketing'

const server = setUpApp()

async function openDiscounts() {
  const seller = await createSeller(server, { plan: 'starter' })
  await createDiscount(seller)
  const app = await renderApp('/discounts', { seller })
  await screen.findByText('SAVE10')
  return { seller, ...app }
}

async function submitNewCode(code: string, percent: string) {
  await pressButton('New code')
  fireEvent.changeText(await screen.findByLabelText('Code'), code)
  fireEvent.changeText(screen.getByLabelText('Percent off'), percent)
  await pressButton('Create code')
}

describe('discounts', () => {
  it('shows the plan lock on Free', async () => {
    await renderApp('/discounts', { seller: await createSeller(server) })
    expect(await screen.findByText('Starter plan and above')).toBeOnTheScreen()
    expect(screen.queryByText('New code')).toBeNull()
  })

  it('saves a fixed discount as people type it', async () => {
    const { seller } = await openDiscounts()
    await pressButton('New code')
    fireEvent.changeText(await screen.findByLabelText('Code'), ' karibu 1 ')
    await userEvent.press(screen.getByRole('radio', { name: 'Fixed amount' }))
    fireEvent.changeText(screen.getByLabelText('Amount off'), 'Ksh 1,500')
    fireEvent.changeText(screen.getByLabelText('Use limit'), '20')
    await pressButton('Create code')

    expect(await screen.findByText('KES 1,500 off')).toBeOnTheScreen()
    expect((await seller.api.get('/discounts')).items[0]).toMatchObject({
      code: 'KARIBU1',
      value: 1_500_00,
      maxUses: 20,
    })
  })

  it('keeps a duplicate code in the form, with the reason', async () => {
    await openDiscounts()
    await submitNewCode('save10', '5%')
    expect(
      await screen.findByText('You already have this code. Choose another.'),
    ).toBeOnTheScreen()
    expect(screen.getByDisplayValue('save10')).toBeOnTheScreen()
  })

  it('clears the value when the type changes', async () => {
    await openDiscounts()
    await userEvent.press(screen.getByText('SAVE10'))
    await userEvent.press(
      await screen.findByRole('radio', { name: 'Fixed amount' }),
    )
    expect(screen.getByLabelText('Amount off')).toHaveDisplayValue('')
  })

  it('copies the link with the code', async () => {
    const { seller } = await openDiscounts()
    await pressButton('Copy link with code')
    expect(setStringAsync).toHaveBeenCalledWith(
      `${seller.business.siteUrl}?code=SAVE10`,
    )
  })

  it('shares the link with the code', async () => {
    const { seller, device } = await openDiscounts()
    await pressButton('Share SAVE10')
    await pressButton('Share link')
    expect(device.shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringContaining(`${seller.business.siteUrl}?code=SAVE10`),
    )
  })

  it('lists a code created offline as waiting, and sends it on reconnection', async () => {
    const { seller } = await openDiscounts()
    await setNetworkConnected(false)
    await submitNewCode('LATER', '15')
    expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen()

    await setNetworkConnected(true)
    await waitFor(() => expect(screen.getAllByText('Active')).toHaveLength(2))
    expect((await seller.api.get('/discounts')).items).toHaveLength(2)
  })

  it('reopens a code that was rejected after an offline save', async () => {
    const { seller } = await openDiscounts()
    await setNetworkConnected(false)
    await submitNewCode('SAVE10', '15')
    await screen.findByText('Waiting to sync')
    await setNetworkConnected(true)
    act(() => router.push('/pending-edits'))
    await pressButton('Fix')
    fireEvent.changeText(await screen.findByDisplayValue('SAVE10'), 'SAVE15')
    await pressButton('Create code')
    await screen.findByText('Code saved')
    expect((await seller.api.get('/discounts')).items[0]).toMatchObject({
      code: 'SAVE15',
      value: 15,
    })
  })

  it('deletes a code after confirmation', async () => {
    const { seller } = await openDiscounts()
    await userEvent.press(screen.getByText('SAVE10'))
    await pressButton('Delete code')
    await screen.findByText('Delete SAVE10?')
    await pressButton('Delete code')
    expect(
      await screen.findByText('Give buyers a reason to order'),
    ).toBeOnTheScreen()
    expect((await seller.api.get('/discounts')).items).toEqual([])
  })
})

describe('tracking links', () => {
  async function openLinks() {
    const seller = await createSeller(server)
    const link = await seller.api.post('/tracking-links', {
      label: 'Status Friday',
    })
    await axios.get(link.url)
    await renderApp('/tracking-links', { seller })
    await screen.findByText('Status Friday')
  }

  it('shows the clicks, orders and sales of a link', async () => {
    await openLinks()
    for (const label of ['Clicks: 1', 'Orders: 0', 'Sales: KES 0'])
      expect(screen.getByLabelText(label)).toBeOnTheScreen()
  })

  it('creates a link to a product and shares it', async () => {
    const seller = await createSeller(server)
    await seller.api.post('/products', {
      id: randomUUID(),
      name: 'Denim jacket',
      price: 2_500_00,
    })
    const { device } = await renderApp('/tracking-links', { seller })
    await pressButton('New link')
    await pressButton('TikTok')
    await pressButton('Opens, Whole shop')
    await userEvent.press(await screen.findByText('Denim jacket'))
    await pressButton('Create link')
    await pressButton('Share link')

    const [link] = (await seller.api.get('/tracking-links')).items
    expect(link).toMatchObject({
      label: 'TikTok',
      targetProduct: { name: 'Denim jacket' },
    })
    expect(device.shareSheet.shareText).toHaveBeenCalledWith(
      `Denim jacket: ${link.url}`,
    )
  })

  it('renames a link', async () => {
    await openLinks()
    await pressButton('More actions for Status Friday')
    await pressButton('Rename')
    fireEvent.changeText(
      await screen.findByDisplayValue('Status Friday'),
      'Status Monday',
    )
    await pressButton('Save')
    expect(await screen.findByText('Status Monday')).toBeOnTheScreen()
  })

  it('deletes a link after confirmation', async () => {
    await openLinks()
    await pressButton('More actions for Status Friday')
    await pressButton('Delete link')
    await screen.findByText('Delete “Status Friday”?')
    await pressButton('Delete link')
    expect(
      await screen.findByText('See which posts bring sales'),
    ).toBeOnTheScreen()
  })
})
