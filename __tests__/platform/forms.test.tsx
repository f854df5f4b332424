import { onlineManager } from '@tanstack/react-query'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { BackHandler, TextInput } from 'react-native'

import {
  createSeller,
  fillField,
  pressButton,
  renderApp,
  setUpApp,
  waitUntil,
} from '../support'
import { failNextResponse } from '../support/network-faults'

const server = setUpApp()

it('sends one bill when the seller retries after a lost response', async () => {
  const seller = await createSeller(server)
  await renderApp('/bills/new', { seller })
  await fillField('Name', 'Amina Wanjiru')
  await fillField('Phone number', '0712 345 678')
  await fillField('Item 1', 'Kikoi scarf')
  await fillField('Price each', '1500')
  failNextResponse()
  await pressButton(/^Send bill/)
  await screen.findByText(/^No connection/)
  await waitUntil(() => onlineManager.isOnline())
  await pressButton(/^Send bill/)

  expect(await screen.findByText('INV-0001')).toBeOnTheScreen()
  expect((await seller.api.get('/bills')).items).toHaveLength(1)
})

it('focuses the next field synchronously on the Next key', async () => {
  await renderApp('/bills/new', { seller: await createSeller(server) })
  const nameInput = await screen.findByLabelText('Name')
  const focusInput = jest.mocked(TextInput.prototype.focus).mockClear()

  fireEvent(nameInput, 'submitEditing')

  expect(focusInput.mock.contexts).toMatchObject([
    { props: { 'aria-label': 'Phone number' } },
  ])
})

describe('Android back in a sheet with typed text', () => {
  async function openEditedSheet() {
    const addListener = jest.spyOn(BackHandler, 'addEventListener')
    await renderApp('/delivery-areas', { seller: await createSeller(server) })
    await pressButton('Add area')
    await fillField('Area name', 'Kileleshwa')
    await screen.findByRole('button', { name: 'Close' })
    return () => act(() => void addListener.mock.lastCall?.[1]())
  }

  it('warns and keeps the text on the first press', async () => {
    const pressBack = await openEditedSheet()
    pressBack()
    expect(
      await screen.findByText(/^Press back again/, {
        includeHiddenElements: true,
      }),
    ).toBeOnTheScreen()
    expect(screen.getByDisplayValue('Kileleshwa')).toBeOnTheScreen()
  })

  it('closes the sheet on the second press', async () => {
    const pressBack = await openEditedSheet()
    pressBack()
    pressBack()
    await waitFor(() =>
      expect(screen.queryByDisplayValue('Kileleshwa')).not.toBeOnTheScreen(),
    )
  })
})
