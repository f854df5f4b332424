import { randomUUID } from 'node:crypto'

import { screen, waitFor } from '@testing-library/react-native'

import {
  createSeller,
  fillField,
  pressButton,
  renderApp,
  setNetworkConnected,
  setUpApp,
} from '../support'
import { waitForEmptyQueue } from '../support/edit-queue'

const server = setUpApp()

async function openAreas() {
  const seller = await createSeller(server)
  await renderApp('/delivery-areas', { seller })
  await screen.findByText('Where do you deliver?')
  return seller
}

async function submitArea(name: string, fee: string) {
  await fillField('Area name', name)
  await fillField('Delivery fee', fee)
  await pressButton('Save area')
  await waitFor(() =>
    expect(
      screen.queryByText('Save area', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen(),
  )
}

it('adds and edits an area offline, then syncs it', async () => {
  const seller = await openAreas()
  setNetworkConnected(false)
  await pressButton('Add area')
  await submitArea('Westlands', '300')
  await pressButton(/^Westlands/)
  await submitArea('Westlands', '0')
  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen()

  setNetworkConnected(true)
  await waitFor(() =>
    expect(screen.queryByText('Waiting to sync')).not.toBeOnTheScreen(),
  )
  expect((await seller.api.get('/delivery-areas')).items).toMatchObject([
    { name: 'Westlands', fee: 0 },
  ])
})

it('shows a repeated name beside its field', async () => {
  await openAreas()
  await pressButton('Add area')
  await submitArea('Karen', '450')
  await pressButton('Add area')
  await fillField('Area name', 'karen')
  await fillField('Delivery fee', '500')
  await pressButton('Save area')
  expect(
    await screen.findByRole('alert', { name: /already/ }),
  ).toBeOnTheScreen()
})

it('fixes an offline area that the server refused', async () => {
  const seller = await openAreas()
  setNetworkConnected(false)
  await pressButton('Add area')
  await submitArea('Karen', '450')
  await seller.api.post('/delivery-areas', {
    id: randomUUID(),
    name: 'Karen',
    fee: 0,
  })
  setNetworkConnected(true)

  await pressButton(/1 change was not saved/)
  await pressButton('Fix')
  await fillField('Area name', 'Karen Hardy')
  await pressButton('Save area')
  await waitFor(() =>
    expect(screen.queryByText('1 change was not saved')).not.toBeOnTheScreen(),
  )
  await waitForEmptyQueue()
  expect((await seller.api.get('/delivery-areas')).items).toMatchObject([
    { name: 'Karen' },
    { name: 'Karen Hardy', fee: 450_00 },
  ])
})

it('deletes an area after a confirmation', async () => {
  await openAreas()
  await pressButton('Add area')
  await submitArea('Karen', '450')
  await pressButton(/^Karen/)
  await pressButton('Delete area')
  await screen.findByText('Delete Karen?')
  await pressButton('Delete area')
  expect(await screen.findByText('Where do you deliver?')).toBeOnTheScreen()
})
