import { randomUUID } from 'node:crypto'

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
