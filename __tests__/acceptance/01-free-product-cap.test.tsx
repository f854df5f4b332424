import { screen, waitFor } from '@testing-library/react-native'

import {
  addProducts,
  createSeller,
  fillField,
  listProducts,
  mockPickedPhotos,
  pressButton,
  renderApp,
  setUpApp,
} from '../support'

const server = setUpApp()

it('opens Plan for the 11th product on Free, saves nothing and keeps the form', async () => {
  const seller = await createSeller(server)
  await addProducts(seller, 10)
  const { getPathname } = await renderApp('/products', { seller })
  mockPickedPhotos()

  await pressButton('Add new')
  await pressButton(/^Add product/)
  await pressButton('Choose from library')
  await screen.findByText('Cover')
  await fillField('Price', '1,500')
  await pressButton('Save product')

  await waitFor(() => expect(getPathname()).toBe('/plan'))
  expect(await listProducts(seller)).toHaveLength(10)
  await pressButton('Back')
  expect(await screen.findByDisplayValue('1,500')).toBeOnTheScreen()
})
