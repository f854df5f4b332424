import { randomUUID } from 'node:crypto'

import axios from 'axios'

import type { TestSeller } from './test-seller'

const DRAFT = {
  subject: 'New baskets are in',
  bodyHtml:
    '<h2>Fresh from the weavers</h2><p>Use the code <b>KARIBU</b> for 15% off.</p><ul><li>Hand-woven sisal</li><li>Same-day delivery in Nairobi</li></ul>',
}

export function createDraft(seller: TestSeller) {
  return seller.api.put(`/campaigns/${randomUUID()}`, DRAFT)
}

/** SAVE10, for 10%, by default. */
export function createDiscount(seller: TestSeller, overrides = {}) {
  return seller.api.put(`/discounts/${randomUUID()}`, {
    code: 'SAVE10',
    kind: 'percent',
    value: 10,
    expiresOn: null,
    maxUses: null,
    ...overrides,
  })
}

export async function joinEmailList(seller: TestSeller, email: string) {
  await axios.post(
    `${seller.business.siteUrl}/subscribe`,
    `email=${encodeURIComponent(email)}`,
  )
}
