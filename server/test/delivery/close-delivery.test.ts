import { describe, expect, it } from 'vitest'
import { createPhoto } from '../support/catalog.js'
import {
  DELIVERED_FORM,
  dispatchOrder,
  placeConfirmedOrder,
  postRiderForm,
  setUpDelivery,
} from '../support/deliveries.js'
import { setUpSeller } from '../support/sellers.js'
import { insertProduct } from '../support/shop-data.js'

const FAILURE_FORM = '.rider-failure form'

describe('Delivered', () => {
  it('records the prefilled cash and counts it as a sale without fees', async () => {
    const { seller, rider, page, getOrder } = await setUpDelivery()

    await rider.submitForm(page, DELIVERED_FORM)

    expect(getOrder()).toMatchObject({
      status: 'delivered',
      cashCollected: 2_000_00,
      actionReason: null,
    })
    expect((await seller.api.get('/home')).body.sales.today.netAmount).toBe(
      2_000_00,
    )
  })

  it("ends on a closed page with the shop's name and no buyer data", async () => {
    const { rider, page, order } = await setUpDelivery({ note: 'Blue door' })

    const closedPage = await rider.submitForm(page, DELIVERED_FORM)

    expect(closedPage).toMatchObject({
      status: 410,
      heading: 'Delivered. Thank you!',
    })
    expect(closedPage.text).toContain('Zuri Threads')
    expect(closedPage.html).not.toMatch(
      new RegExp(`Amina|Mpaka|Blue door|Kitenge|${order.buyerPhone.slice(-9)}`),
    )
  })

  it.each(['2000', '2,000', '2 000', 'Ksh 2,000', '2000/=', '2000.00'])(
    'reads the cash %s',
    async (cash) => {
      const { rider, page, getOrder } = await setUpDelivery()

      await rider.submitForm(page, DELIVERED_FORM, { cash })

      expect(getOrder().cashCollected).toBe(2_000_00)
    },
  )

  it.each([
    ['', 'Please fill this in.'],
    ['two thousand', 'Enter an amount, like 1,500.'],
    ['2.000', 'Check the commas and dots. Write it like 1,500.'],
    [
      '20000',
      'The order is only KES 2,000. Enter what you kept after giving change.',
    ],
  ])(
    'explains the cash "%s" beside the field and keeps it',
    async (cash, message) => {
      const { rider, page, getOrder } = await setUpDelivery()

      const refusal = await rider.submitForm(page, DELIVERED_FORM, { cash })

      expect([
        refusal.getFieldError('cash'),
        refusal.getValue('cash') ?? '',
      ]).toEqual([message, cash])
      expect(getOrder().status).toBe('out_for_delivery')
    },
  )

  it.each(['1500', '0'])(
    'puts short cash of %s in Needs action',
    async (cash) => {
      const { rider, page, getOrder } = await setUpDelivery()

      await rider.submitForm(page, DELIVERED_FORM, { cash })

      expect(getOrder()).toMatchObject({
        status: 'delivered',
        cashCollected: Number(cash) * 100,
        actionReason: 'short_cash',
      })
    },
  )

  it('closes a prepaid order without cash', async () => {
    const { rider, page, getOrder } = await setUpDelivery({ method: 'card' })

    await rider.submitForm(page, DELIVERED_FORM)

    expect(getOrder()).toMatchObject({
      status: 'delivered',
      cashCollected: null,
      actionReason: null,
    })
  })

  it('closes an order with a zero total', async () => {
    const { server, seller } = await setUpSeller()
    const { variantId } = insertProduct(server, seller.business, { price: 0 })
    const path = await dispatchOrder(
      seller,
      await placeConfirmedOrder(server, seller, { variantId }),
    )

    expect((await server.http.get(path)).text).toContain('Nothing to pay')
    await postRiderForm(server, path, { intent: 'delivered' }).expect(303)
  })

  it('notifies the seller', async () => {
    const { server, rider, page, order } = await setUpDelivery()

    await rider.submitForm(page, DELIVERED_FORM)
    await server.drainOutbox()

    expect(server.push.notifications.at(-1)).toMatchObject({
      body: 'Otieno collected KES 2,000 from Amina Wanjiru.',
      path: `/order/${order.id}`,
    })
  })

  it('applies only one of several concurrent submissions', async () => {
    const { server, seller, path } = await setUpDelivery()
    const photo = await createPhoto()

    const responses = await Promise.all(
      [1, 2, 3].map(() =>
        server.http
          .post(path)
          .field({ intent: 'delivered', cash: '2000' })
          .attach('photo', photo, 'door.jpg'),
      ),
    )

    expect(responses.map(({ status }) => status).sort()).toEqual([
      303, 410, 410,
    ])
    expect((await seller.api.get('/rider-cash')).body.totalAmount).toBe(
      2_000_00,
    )
  })

  it('cannot be followed by Failed', async () => {
    const { rider, page, getOrder } = await setUpDelivery()
    await rider.submitForm(page, DELIVERED_FORM)

    const secondPage = await rider.submitForm(page, FAILURE_FORM, {
      reason: 'refused',
    })

    expect([secondPage.status, getOrder().status]).toEqual([410, 'delivered'])
  })
})

describe('Failed', () => {
  it('records the reason, enters Needs action and closes the link', async () => {
    const { rider, page, getOrder } = await setUpDelivery()

    const closedPage = await rider.submitForm(page, FAILURE_FORM, {
      reason: 'unreachable',
      details: 'Waited 20 minutes',
    })

    expect(closedPage).toMatchObject({
      status: 410,
      heading: 'Reported as not delivered',
    })
    expect(getOrder()).toMatchObject({
      status: 'failed',
      actionReason: 'delivery_failed',
      deliveryFailureReason: "Couldn't reach the buyer. Waited 20 minutes",
    })
  })

  it('needs a reason', async () => {
    const { rider, page, getOrder } = await setUpDelivery()

    const refusal = await rider.submitForm(page, FAILURE_FORM)

    expect(refusal.getTexts('.rider-failure[open] .field-error')).toEqual([
      'Please fill this in.',
    ])
    expect(getOrder().status).toBe('out_for_delivery')
  })

  it('needs details for another reason', async () => {
    const { rider, page } = await setUpDelivery()

    const refusal = await rider.submitForm(page, FAILURE_FORM, {
      reason: 'other',
    })

    expect(refusal.getFieldError('details')).toBe('Please fill this in.')
  })
})
