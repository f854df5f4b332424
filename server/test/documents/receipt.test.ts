import { expect, it } from 'vitest'
import { cancelOrder } from '../../src/modules/orders/cancel-order.js'
import { deliverForCash, placeConfirmedOrder } from '../support/deliveries.js'
import { setUpCardOrder } from '../support/disputes.js'
import { placeOrder, placePaidOrder } from '../support/orders.js'
import { readPdfPages } from '../support/pdf.js'
import { setUpSeller } from '../support/sellers.js'
import {
  insertDeliveryArea,
  insertDiscount,
  insertProduct,
} from '../support/shop-data.js'
import type { TestServer } from '../support/test-server.js'

async function readReceiptPages(
  server: TestServer,
  order: { token: string },
  language = 'en',
) {
  const { body } = await server.http
    .get(`/o/${order.token}/receipt.pdf`)
    .set('Accept-Language', language)
    .expect('Content-Type', 'application/pdf')
  return readPdfPages(body)
}

async function readReceipt(...parameters: Parameters<typeof readReceiptPages>) {
  return (await readReceiptPages(...parameters)).join(' ')
}

it('lists the items, discount, delivery, total and M-Pesa code of a paid order', async () => {
  const { server, seller } = await setUpSeller({ plan: 'starter' })
  insertDiscount(server, seller.business)
  const order = await placeOrder(server, seller.business, {
    quantity: 2,
    discountCode: 'SAVE10',
    areaId: insertDeliveryArea(server, seller.business).id,
  })
  const receipt = await server.mpesa.pay()

  const text = await readReceipt(server, order)

  for (const part of [
    `Receipt #${order.number} Paid`,
    '2 2,000 4,000',
    'Discount SAVE10 −400',
    'Delivery to Westlands 300',
    'Total KES 3,900',
    receipt,
  ])
    expect(text).toContain(part)
})

it("masks the phone and omits the email, address, note and fees, also in the seller's copy", async () => {
  const { server, seller } = await setUpSeller()
  const order = await placePaidOrder(server, seller.business, {
    buyerPhone: '+254712345678',
    buyerEmail: 'amina@example.com',
    note: 'Blue door',
  })

  const sellerCopy = await seller.api
    .get(`/orders/${order.id}/receipt`)
    .expect(200)

  for (const text of [
    await readReceipt(server, order),
    (await readPdfPages(sellerCopy.body)).join(' '),
  ]) {
    expect(text).toContain('0712 ••• 678')
    expect(text).not.toMatch(/345 678|example\.com|Mpaka|Blue door|1,930/)
  }
})

it('keeps accents and drops emoji', async () => {
  const { server, seller } = await setUpSeller({ name: 'Ɔdɔ 👩🏾‍🎤 Wear™' })
  const order = await placePaidOrder(server, seller.business, {
    buyerName: "Wanjirũ 🇰🇪 Ng'ang'a Kĩmani ❤️",
  })

  const text = await readReceipt(server, order)

  expect(text).toContain('Ɔdɔ Wear™')
  expect(text).toContain("Wanjirũ Ng'ang'a Kĩmani 07")
})

it('leaves no space before punctuation that follows a dropped emoji', async () => {
  const { server, seller } = await setUpSeller({ name: 'Zuri Closet 👗 ❤️' })
  const order = await placePaidOrder(server, seller.business)

  expect(await readReceipt(server, order)).toContain('with Zuri Closet.')
})

it.each([
  ['Amharic', 'አበበ ቢቂላ'],
  ['Arabic', 'محمد'],
  ['Chinese', '王小明'],
  ['Gujarati', 'પટેલ'],
  ['Japanese', '田中さくら'],
  ['Korean', '김민수'],
  ['Amharic beside Latin', 'Wanjirũ አበበ'],
])('prints a name in %s', async (_script, buyerName) => {
  const { server, seller } = await setUpSeller()
  const order = await placePaidOrder(server, seller.business, { buyerName })

  expect(await readReceipt(server, order)).toContain(buyerName)
})

it.each([
  ['symbols as typed', 'Size 38 → 42 ✓', 'Size 38 → 42 ✓'],
  ['emoji alone as "Item"', '👗👠', 'Amount Item 1'],
])('prints a product name of %s', async (_kind, name, expectedText) => {
  const { server, seller } = await setUpSeller()
  const { variantId } = insertProduct(server, seller.business, { name })
  const order = await placePaidOrder(server, seller.business, {
    lines: [{ variantId, quantity: 1 }],
  })

  expect(await readReceipt(server, order)).toContain(expectedText)
})

it('prints styled letters as plain ones', async () => {
  const { server, seller } = await setUpSeller({ name: '𝓩𝓾𝓻𝓲 ℬ𝓮𝓪𝓭𝓼' })
  const order = await placePaidOrder(server, seller.business)

  expect(await readReceipt(server, order)).toContain('Zuri Beads')
})

it('keeps a letter that an earlier document used only under an accent', async () => {
  const { server, seller } = await setUpSeller()
  const readBuyerReceipt = async (buyerName: string) =>
    readReceipt(
      server,
      await placePaidOrder(server, seller.business, { buyerName }),
    )
  await readBuyerReceipt('Ẍena')

  expect(await readBuyerReceipt('Xena')).toContain('Xena')
})

it('continues 50 long lines over pages that repeat the headings', async () => {
  const { server, seller } = await setUpSeller({
    name: 'Mama Wanjirũ Kitenge, Ankara and Beadwork Emporium Nairobi KE',
  })
  const lines = Array.from({ length: 50 }, (_line, index) => ({
    quantity: 1,
    variantId: insertProduct(server, seller.business, {
      name: `Line${index}. Hand-dyed kitenge wrap dress with matching headscarf and belt`,
      size: 'XL',
      price: 1_234_500_00,
    }).variantId,
  }))
  const order = await placePaidOrder(server, seller.business, {
    lines,
    method: 'card',
  })

  const pages = await readReceiptPages(server, order)

  expect(pages.join(' ').match(/Line\d+\./g)).toHaveLength(50)
  expect(pages[1]).toContain('Qty Price Amount')
  expect(pages.at(-1)).toContain(`Page ${pages.length} of ${pages.length}`)
})

it('does not call an unpaid order a receipt', async () => {
  const { server, seller } = await setUpSeller()

  const text = await readReceipt(
    server,
    await placeOrder(server, seller.business),
  )

  expect(text).toMatch(
    /Order summary #\d+ Not paid.*Still to pay KES 2,000.*not proof of payment/,
  )
})

it('shows the cash that is still due', async () => {
  const { server, seller } = await setUpSeller()

  const text = await readReceipt(
    server,
    await placeConfirmedOrder(server, seller),
  )

  expect(text).toMatch(
    /Pay on delivery.*Still to pay KES 2,000.*not proof of payment/,
  )
})

it.each([
  ['2000', /Receipt #\d+ Paid.*Amount paid 2,000 Thank you/],
  ['1500', /Part paid.*Amount paid 1,500 Still to pay KES 500/],
  ['0', /Not paid.*Still to pay KES 2,000/],
])('shows %s collected by the rider', async (cash, expectedText) => {
  const { server, seller } = await setUpSeller()

  expect(
    await readReceipt(server, await deliverForCash(server, seller, { cash })),
  ).toMatch(expectedText)
})

it('calls an order refunded only once the refund has arrived', async () => {
  const { server, seller } = await setUpSeller()
  const order = await placePaidOrder(server, seller.business)
  cancelOrder(server.context, order.id, seller.actor)
  await server.drainOutbox()
  expect(await readReceipt(server, order)).toContain('Refund on its way −2,000')

  await server.mpesa.completeTransfer()

  expect(await readReceipt(server, order)).toContain('Refunded −2,000')
})

it('shows that nothing is due on a cancelled cash order', async () => {
  const { server, seller } = await setUpSeller()
  const order = await placeConfirmedOrder(server, seller)
  cancelOrder(server.context, order.id, seller.actor)

  expect(await readReceipt(server, order)).toContain(
    'Nothing was paid and nothing is due',
  )
})

it('shows a lost card dispute', async () => {
  const { server, seller } = await setUpSeller()
  const order = await placePaidOrder(server, seller.business, {
    method: 'card',
  })
  await server.card.loseDispute()

  expect(await readReceipt(server, order)).toContain('Payment reversed')
})

it('lists a partial dispute and the refund of the rest separately', async () => {
  const { server, card, order, cancel } = await setUpCardOrder()
  await card.loseDispute(undefined, { amount: 500_00 })
  cancel()

  expect(await readReceipt(server, order)).toMatch(
    /Returned by the bank\D+500\D+Refund on its way\D+1,500/,
  )
})

it("uses the visitor's language", async () => {
  const { server, seller } = await setUpSeller()

  expect(
    await readReceipt(server, await placeConfirmedOrder(server, seller), 'sw'),
  ).toContain('Muhtasari wa oda')
})

it('answers 404 for an unknown token', async () => {
  const { server } = await setUpSeller()

  expect((await server.http.get('/o/unknown/receipt.pdf')).status).toBe(404)
})
