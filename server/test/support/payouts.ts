import sharp from 'sharp'
import type { PayoutDestination } from '../../src/db/schema/payouts.js'
import {
  appendLedgerEntry,
  getBalance,
} from '../../src/modules/ledger/ledger.js'
import { createToken } from '../../src/lib/tokens.js'
import { createSeller, type Seller } from './sellers.js'
import {
  createTestServer,
  OPERATOR_EMAIL,
  type TestServer,
} from './test-server.js'
import { readOneTimeCode, signInToArea } from './web-session.js'

export const MPESA_DESTINATION = {
  type: 'mpesa',
  phone: '+254722000111',
} as const

export const BANK_DESTINATION = {
  type: 'bank',
  bankName: 'Equity Bank',
  accountName: 'Zuri Threads',
  accountNumber: '0123456789012',
} as const

/** Books a sale, or a refund when `amount` is negative. */
export function addToBalance(
  { context }: TestServer,
  { business }: Seller,
  amount: number,
) {
  appendLedgerEntry(context, {
    businessId: business.id,
    type: amount > 0 ? 'sale' : 'refund',
    sourceId: createToken(),
    amount,
  })
}

export async function setDestination(
  server: TestServer,
  seller: Seller,
  destination: PayoutDestination,
) {
  await seller.api
    .post('/payouts/destination/code')
    .send(destination)
    .expect(200)
  const code = readOneTimeCode(server, seller.user.phone ?? '')
  await seller.api
    .put('/payouts/destination')
    .send({ destination, code })
    .expect(204)
}

/** An approved Kenyan shop with KES 5,000 and an M-Pesa destination, unless the options say otherwise. */
export async function setUpPayouts({
  balance = 5_000_00,
  destination = MPESA_DESTINATION,
  ...overrides
}: Parameters<typeof createSeller>[1] & {
  balance?: number
  destination?: PayoutDestination | null
} = {}) {
  const server = await createTestServer()
  const seller = createSeller(server, { verified: 'approved', ...overrides })
  addToBalance(server, seller, balance)
  if (destination) await setDestination(server, seller, destination)
  await server.drainOutbox()
  return {
    server,
    seller,
    api: seller.api,
    readBalance: () => getBalance(server.context, seller.business.id),
    listPayouts: async () => (await seller.api.get('/payouts')).body.items,
    listOwnerTexts: async (pattern: RegExp) => {
      await server.drainOutbox()
      return server.sms.messages.filter(
        ({ to, text }) => to === seller.user.phone && pattern.test(text),
      )
    },
    payOut: async () => {
      await seller.api.post('/payouts').expect(200)
      await server.drainOutbox()
    },
  }
}

export async function uploadIdImage({ api }: Seller) {
  const image = await sharp({
    create: { width: 40, height: 25, channels: 3, background: 'teal' },
  })
    .jpeg()
    .toBuffer()
  const { body } = await api
    .post('/id-verification/images')
    .attach('file', image, 'id.jpg')
    .expect(200)
  return body.id as string
}

export async function submitNationalId(seller: Seller) {
  const document = {
    documentType: 'national_id',
    fullName: "Wanjirũ Ng'ang'a",
    frontImageId: await uploadIdImage(seller),
    backImageId: await uploadIdImage(seller),
  }
  await seller.api.post('/id-verification').send(document).expect(204)
  return document
}

export async function signInOperator(server: TestServer) {
  const browser = await signInToArea(server, '/operator', OPERATOR_EMAIL)

  /** The paths of the records that a section's page links to. */
  async function listRecordPaths(section: string) {
    const { text } = await browser.get(`/operator/${section}`).expect(200)
    return text.match(new RegExp(`/operator/${section}/[\\w-]+`, 'g')) ?? []
  }

  /** Submits an action's form on the section's first record. */
  async function submitAction(section: string, form: Record<string, string>) {
    const [path = ''] = await listRecordPaths(section)
    return browser.post(path).send(form)
  }
  return { browser, listRecordPaths, submitAction }
}
