import { screen, userEvent } from '@testing-library/react-native'

import {
  createSeller,
  fillField,
  mockPickedPhotos,
  pressButton,
  renderApp,
  setUpApp,
} from '../support'

const server = setUpApp()

async function addPhoto(side: string) {
  mockPickedPhotos(1)
  await pressButton(`Add photo: ${side}`)
  await pressButton('Choose from library')
  await screen.findByRole('button', { name: `Change photo: ${side}` })
}

it('uploads both sides and shows the pending state', async () => {
  await renderApp('/id-verification', { seller: await createSeller(server) })
  await fillField(/^Full name/, "Wanjirũ Ng'ang'a")
  await addPhoto('Front')
  await addPhoto('Back')
  await pressButton('Send for approval')
  expect(await screen.findByText("We're checking your ID")).toBeOnTheScreen()
})

it('asks for each missing photo', async () => {
  await renderApp('/id-verification', { seller: await createSeller(server) })
  await pressButton('Send for approval')
  expect(await screen.findAllByText('Add this photo.')).toHaveLength(2)
})

it('needs one photo for a passport', async () => {
  await renderApp('/id-verification', { seller: await createSeller(server) })
  await userEvent.press(await screen.findByRole('radio', { name: 'Passport' }))
  await fillField(/^Full name/, 'Amani Wekesa')
  await addPhoto('Photo page')
  await pressButton('Send for approval')
  expect(await screen.findByText(/^Passport · sent/)).toBeOnTheScreen()
})
