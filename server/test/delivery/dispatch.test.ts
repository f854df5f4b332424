import { describe, expect, it } from 'vitest'
import { MINUTE_MS } from '../../src/lib/dates.js'
import { LANGUAGES } from '../../src/lib/languages.js'
import { en } from '../../src/i18n/en/index.js'
import { sw } from '../../src/i18n/sw/index.js'
import { encodeSms } from '../../src/providers/sms/sms-encoding.js'
import {
  dispatchOrder,
  MUSA,
  OTIENO,
  placeConfirmedOrder,
  setUpDelivery,
} from '../support/deliveries.js'
import { listTexts } from '../support/messages.js'
import { placeOrder, reloadOrder } from '../support/orders.js'
import { createMember, createSeller, setUpSeller } from '../support/sellers.js'
import { getStock, insertProduct } from '../support/shop-data.js'

describe('Dispatch', () => {
  it('tells the buyer the exact cash to pay', async () => {
    const { server, order } = await setUpDelivery()

    expect(await listTexts(server, order.buyerPhone)).toEqual([
      `Zuri Threads: order #${order.number} is on its way with Otieno, 0700000012. Please have KES 2,000 ready in cash.`,
    ])
  })

  it('tells the buyer of a prepaid order that it is already paid', async () => {
    const { server, order } = await setUpDelivery({ method: 'mpesa' })

    expect((await listTexts(server, order.buyerPhone)).at(-1)).toMatch(
      /0700000012\. It is already paid\.$/,
    )
  })

  it("writes to the buyer in the order's language", async () => {
    const { server, order } = await setUpDelivery({ language: 'sw' })

    expect((await listTexts(server, order.buyerPhone)).at(-1)).toContain(
      'Tafadhali andaa KES 2,000',
    )
  })

  it('texts the link to the rider', async () => {
    const { server, order, path } = await setUpDelivery()

    expect(await listTexts(server, '+254700000012')).toEqual([
      `Zuri Threads: please deliver order #${order.number}. Collect KES 2,000. Details: ${server.url}${path}`,
    ])
  })

  it.each(LANGUAGES)('has only GSM-7 text templates in %s', (language) => {
    const { buyerText, riderText } = { en, sw }[language].delivery
    const templates = JSON.stringify([buyerText, riderText])

    expect(encodeSms(templates)).toEqual({ text: templates, encoding: 'gsm7' })
  })

  it('previews exactly the text that the buyer then receives', async () => {
    const { server, seller } = await setUpSeller({ name: 'Mama’s 🌸 Shop' })
    const order = await placeConfirmedOrder(server, seller)

    const { body } = await seller.api
      .get(`/orders/${order.id}/dispatch-preview`)
      .query(OTIENO)
      .expect(200)
    await dispatchOrder(seller, order)

    expect(await listTexts(server, order.buyerPhone)).toEqual([body.text])
  })

  it('previews blanks while the rider is incomplete', async () => {
    const { server, seller } = await setUpSeller()
    const order = await placeConfirmedOrder(server, seller)

    const { body } = await seller.api
      .get(`/orders/${order.id}/dispatch-preview`)
      .query({ riderPhone: '0700' })

    expect(body.text).toContain('with ___, ___.')
  })

  it('leaves the order unchanged when the phone is invalid', async () => {
    const { server, seller } = await setUpSeller()
    const order = await placeConfirmedOrder(server, seller)

    const { body } = await seller.api
      .post(`/orders/${order.id}/dispatch`)
      .send({ ...OTIENO, riderPhone: '0700' })
      .expect(400)

    expect(body.details.fields).toEqual({ riderPhone: 'invalid_phone' })
    expect(reloadOrder(server, order).status).toBe('cod_confirmed')
  })

  it('refuses an unpaid order', async () => {
    const { server, seller } = await setUpSeller()
    const order = await placeOrder(server, seller.business)

    const { body } = await seller.api
      .post(`/orders/${order.id}/dispatch`)
      .send(OTIENO)
      .expect(409)

    expect(body.code).toBe('invalid_order_status')
  })

  it('refuses a second dispatch and keeps the first link', async () => {
    const { server, seller, order, path } = await setUpDelivery()

    await seller.api.post(`/orders/${order.id}/dispatch`).send(MUSA).expect(409)

    await server.http.get(path).expect(200)
  })

  it('lists each recent rider once, the latest first', async () => {
    const { server, seller } = await setUpSeller()
    for (const rider of [
      OTIENO,
      MUSA,
      { riderName: 'Otieno K.', riderPhone: '+254 700-000-012' },
    ]) {
      server.clock.advance(MINUTE_MS)
      await dispatchOrder(
        seller,
        await placeConfirmedOrder(server, seller),
        rider,
      )
    }

    const { body } = await seller.api.get('/riders').expect(200)

    expect(body.items).toEqual([
      { name: 'Otieno K.', phone: '+254700000012' },
      { name: 'Musa', phone: '+254700000013' },
    ])
  })

  it('is open to the Orders role', async () => {
    const { server, seller } = await setUpSeller({ plan: 'business' })
    const order = await placeConfirmedOrder(server, seller)

    await dispatchOrder(createMember(server, seller.business, 'orders'), order)

    expect(reloadOrder(server, order).status).toBe('out_for_delivery')
  })

  it.each([
    ['post', 'dispatch'],
    ['post', 'change-rider'],
    ['get', 'dispatch-preview'],
    ['get', 'delivery'],
    ['get', 'delivery-photo'],
    ['get', 'receipt'],
  ] as const)(
    "answers 404 to %s %s for another business's order",
    async (method, action) => {
      const { server, order } = await setUpDelivery()

      const response = await createSeller(server)
        .api[method](`/orders/${order.id}/${action}`)
        .send(MUSA)

      expect(response.status).toBe(404)
    },
  )
})

describe('Dispatch of an order with a stock conflict', () => {
  async function setUpStockConflict() {
    const { server, seller } = await setUpSeller()
    const { id: productId, variantId } = insertProduct(
      server,
      seller.business,
      { stock: 1 },
    )
    const order = await placeOrder(server, seller.business, { variantId })
    server.clock.advance(6 * MINUTE_MS)
    await placeConfirmedOrder(server, seller, { variantId })
    await server.mpesa.pay()
    return { server, seller, order, productId, variantId }
  }

  it('is refused while stock is short', async () => {
    const { server, seller, order } = await setUpStockConflict()

    const { body } = await seller.api
      .post(`/orders/${order.id}/dispatch`)
      .send(OTIENO)
      .expect(409)

    expect(body.code).toBe('out_of_stock')
    expect(reloadOrder(server, order).status).toBe('paid')
  })

  it('deducts the stock once the seller has added some', async () => {
    const { server, seller, order, productId, variantId } =
      await setUpStockConflict()
    await seller.api
      .patch(`/products/${productId}`)
      .send({ variants: [{ id: variantId, stock: 3, expectedStock: 0 }] })
      .expect(200)

    await dispatchOrder(seller, order)

    expect(reloadOrder(server, order)).toMatchObject({
      status: 'out_for_delivery',
      actionReason: null,
    })
    expect(getStock(server, variantId)).toBe(2)
  })
})
