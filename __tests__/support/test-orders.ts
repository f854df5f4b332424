import { randomUUID } from 'node:crypto'

import { addProduct } from './test-products'
import type { TestSeller } from './test-seller'

/** A KES 2,000 product with one variant. Returns the variant's id. */
export async function addVariant(
  seller: TestSeller,
  {
    stock = 100,
    ...fields
  }: { stock?: number; name?: string; price?: number } = {},
) {
  const variantId = randomUUID()
  await addProduct(seller, {
    name: 'Kikoi scarf',
    price: 2_000_00,
    variants: [{ id: variantId, size: null, color: null, stock }],
    ...fields,
  })
  return variantId
}

/** A cash order from a chat for one unit, of a new product unless `variantId` is given. */
export async function addOrder(
  seller: TestSeller,
  { variantId, ...fields }: Record<string, string> = {},
) {
  return seller.api.post('/orders', {
    buyerName: 'Amina Wanjiru',
    buyerPhone: '0712 345 678',
    method: 'cod',
    lines: [
      { variantId: variantId ?? (await addVariant(seller)), quantity: 1 },
    ],
    ...fields,
  })
}
