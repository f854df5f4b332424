import { randomUUID } from 'node:crypto'

import { screen } from '@testing-library/react-native'

import * as productStatus from '@/components/products/product-status'
import * as stepper from '@/components/ui/stepper'

import {
  addProduct,
  createSeller,
  pressButton,
  renderApp,
  setNetworkConnected,
  setUpApp,
} from '../support'
import { submitProductChange } from '../support/edit-queue'
import { waitForFreshQueries } from '../support/request-log'

// React compares components by identity, so these wrap them before the first render.
const stepperRenders = jest.spyOn(stepper, 'Stepper')
const statusRenders = jest.spyOn(productStatus, 'ProductStatus')

const server = setUpApp()

function listRenderedSteppers() {
  return [...new Set(stepperRenders.mock.calls.map(([{ label }]) => label))]
}

it('re-renders only the variant whose stock changed', async () => {
  const seller = await createSeller(server)
  const { id } = await addProduct(seller, {
    variants: ['S', 'M', 'L'].map((size) => ({
      id: randomUUID(),
      size,
      stock: 1,
    })),
  })
  await renderApp(`/product/${id}`, { seller })
  await screen.findByText(/^You receive/)
  await waitForFreshQueries()
  stepperRenders.mockClear()
  await pressButton('Increase M')

  expect(listRenderedSteppers()).toEqual(['M'])
})

it('re-renders only the order line whose quantity changed', async () => {
  const seller = await createSeller(server)
  for (const name of ['Kikoi', 'Kiondo'])
    await addProduct(seller, { name, unlimited: true })
  await renderApp('/order/new', { seller })
  await pressButton('Choose a product')
  await pressButton(/^Kikoi/)
  await pressButton(/^Add another/)
  await pressButton(/^Kiondo/)
  await screen.findByRole('button', { name: /KES 3,000$/ })
  stepperRenders.mockClear()
  await pressButton('Increase Kikoi')
  await screen.findByRole('button', { name: /KES 4,500$/ })

  expect(listRenderedSteppers()).toEqual(['Kikoi'])
})

it('does not re-render a product with a pending edit when another edit is queued', async () => {
  const seller = await createSeller(server)
  const kikoi = await addProduct(seller, { name: 'Kikoi' })
  const kiondo = await addProduct(seller, { name: 'Kiondo' })
  await renderApp('/products', { seller })
  await screen.findByText('Kikoi')
  setNetworkConnected(false)
  await submitProductChange(seller, kikoi.id, { price: 700_00 })
  await screen.findByText('KES 700')
  statusRenders.mockClear()
  await submitProductChange(seller, kiondo.id, { price: 800_00 })
  await screen.findByText('KES 800')

  expect(
    new Set(statusRenders.mock.calls.map(([{ product }]) => product.name)),
  ).toEqual(new Set(['Kiondo']))
})
