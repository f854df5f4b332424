import { randomUUID } from 'node:crypto'

import axios from 'axios'

import type { TestSeller } from './test-seller'
import { waitUntil, type TestServer } from './test-server'

const DRAFT = {
  subject: 'New baskets are in',
  bodyHtml:
    '<h2>Fresh from the weavers</h2><p>Use the code <b>KARIBU</b> for 15% off.</p><ul><li>Hand-woven sisal</li><li>Same-day delivery in Nairobi</li></ul>',
}

export function createDraft(seller: TestSeller) {
  return seller.api.put(`/campaigns/${randomUUID()}`, DRAFT)
}

/** As another phone would. */
export function editDraft(
  seller: TestSeller,
  draft: { id: string; revision: number },
  subject: string,
) {
  return seller.api.put(`/campaigns/${draft.id}`, {
    ...DRAFT,
    subject,
    expectedRevision: draft.revision,
  })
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

/** Waits for the newest email whose text contains `textPart`. `pageUrl` serves its HTML. */
export async function findEmail(server: TestServer, textPart: string) {
  const { text, htmlUrl } = await waitUntil(async () => {
    const messages: { text: string; htmlUrl: string }[] =
      await server.api.get('/dev/messages')
    return messages.findLast(
      (message) => message.htmlUrl && message.text.includes(textPart),
    )
  })
  return { text, pageUrl: new URL(htmlUrl, server.url).href }
}
