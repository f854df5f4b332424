import { randomUUID } from 'node:crypto'

import { screen, userEvent } from '@testing-library/react-native'

import type { Product } from '@/api/generated'

import type { TestSeller } from './test-seller'

/** KES 1,500 with stock 1, unless `fields` says otherwise. */
export function addProduct(
  seller: TestSeller,
  fields: object = {},
): Promise<Product> {
  return seller.api.post('/products', {
    id: randomUUID(),
    price: 1_500_00,
    ...fields,
  })
}

export async function addProducts(seller: TestSeller, productCount: number) {
  for (let index = 0; index < productCount; index++) await addProduct(seller)
}

export async function listProducts(seller: TestSeller): Promise<Product[]> {
  return (await seller.api.get('/products')).items
}

/** Presses the last match, since a sheet renders after its screen. */
export async function pressButton(name: string | RegExp) {
  await userEvent.press(
    (await screen.findAllByRole('button', { name })).at(-1)!,
  )
}

export async function fillField(label: string, text: string) {
  const input = await screen.findByLabelText(label)
  await userEvent.clear(input)
  await userEvent.paste(input, text)
}
