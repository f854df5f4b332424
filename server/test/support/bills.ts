import { addToDate, getLocalDate } from '../../src/lib/dates.js'
import { createBuyer } from './buyer.js'
import { createSeller, type Seller } from './sellers.js'
import { createTestServer, type TestServer } from './test-server.js'

export const CUSTOMER_PHONE = '+254712345678'

/** Posts a KES 2,000 bill that is due in `dueInDays`. */
export function postBill(
  server: TestServer,
  seller: Seller,
  {
    dueInDays = 7,
    ...overrides
  }: { dueInDays?: number; [field: string]: unknown } = {},
) {
  const today = getLocalDate(server.clock.now(), seller.business.timeZone)
  return seller.api
    .post('/bills')
    .set('Idempotency-Key', crypto.randomUUID())
    .send({
      customerName: 'Amina Wanjiru',
      customerPhone: CUSTOMER_PHONE,
      dueDate: addToDate(today, dueInDays, 'day'),
      lines: [
        { description: 'Kikoi scarf', quantity: 2, unitPrice: 850_00 },
        { description: 'Delivery', quantity: 1, unitPrice: 300_00 },
      ],
      ...overrides,
    })
}

export async function setUpBill({
  shop,
  startTime,
  ...overrides
}: {
  shop?: Parameters<typeof createSeller>[1]
  startTime?: string
  dueInDays?: number
  [field: string]: unknown
} = {}) {
  const server = await createTestServer()
  if (startTime) server.clock.set(Date.parse(startTime))
  const seller = createSeller(server, shop)
  const { body: bill } = await postBill(server, seller, overrides).expect(200)
  await server.drainOutbox()
  const buyer = createBuyer(server)
  const path = new URL(bill.url).pathname
  const openPage = () => buyer.openPage(path)
  return {
    server,
    seller,
    bill,
    path,
    openPage,
    startPayment: async (values: Record<string, string> = {}) =>
      buyer.submitForm(await openPage(), '[name=paymentMethod]', values),
    reloadBill: async () => (await seller.api.get(`/bills/${bill.id}`)).body,
    postAction: (action: string, body = {}) =>
      seller.api
        .post(`/bills/${bill.id}/${action}`)
        .set('Idempotency-Key', crypto.randomUUID())
        .send(body),
    listActionReasons: async () =>
      (await seller.api.get('/action-items').expect(200)).body.items.map(
        ({ reason }: { reason: string }) => reason,
      ),
    listReminders: () =>
      server.sms.messages.filter(({ text }) => text.includes('reminder')),
  }
}

export async function setUpPaidBill() {
  const setup = await setUpBill()
  await setup.startPayment()
  return { ...setup, receipt: await setup.server.mpesa.pay() }
}

export async function setUpDisputedBill(amount?: number) {
  const setup = await setUpBill()
  await setup.startPayment({ paymentMethod: 'card' })
  await setup.server.card.pay()
  await setup.server.card.loseDispute(undefined, { amount })
  return setup
}
