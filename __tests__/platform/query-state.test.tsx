import { randomUUID } from 'node:crypto'

import { screen } from '@testing-library/react-native'

import { createSeller, renderApp, setUpApp } from '../support'

const server = setUpApp()

it('offers no retry for a record that does not exist', async () => {
  await renderApp(`/bills/${randomUUID()}`, {
    seller: await createSeller(server),
  })
  await screen.findByText('It may have been removed.')

  expect(screen.queryByText('Try again')).not.toBeOnTheScreen()
})
