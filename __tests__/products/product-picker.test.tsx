import { randomUUID } from 'node:crypto'

import { screen } from '@testing-library/react-native'

import { submitEdit } from '@/lib/edit-queue/edit-actions'
import { createProductEdit } from '@/lib/edits/product.edit'

import {
  addProduct,
  createSeller,
  pressButton,
  renderApp,
  setNetworkConnected,
  setUpApp,
} from '../support'

const server = setUpApp()

it('offers a product in Add order only after it has synced', async () => {
  const seller = await createSeller(server)
  await addProduct(seller, { name: 'Kikoi' })
  await renderApp('/order/new', { seller })
  await pressButton('Choose a product')
  await screen.findByText('Kikoi')
  setNetworkConnected(false)
  const id = randomUUID()

  await submitEdit(createProductEdit, {
    path: { businessId: seller.business.id },
    body: { id, name: 'Kiondo', price: 900_00 },
    resourceId: id,
    title: 'Kiondo',
  })

  await screen.findAllByText(/1 change is waiting/, {
    includeHiddenElements: true,
  })
  expect(screen.queryByText('Kiondo')).toBeNull()
  setNetworkConnected(true)
  expect(await screen.findByText('Kiondo')).toBeOnTheScreen()
})
