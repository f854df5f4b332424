import { randomUUID } from 'node:crypto'

import { screen } from '@testing-library/react-native'
import axios from 'axios'

import { createSeller, renderApp, setUpApp, type TestSeller } from '../support'
import { addVariant } from '../support/test-orders'

const server = setUpApp()

/** Orders the KES 2,000 variant on the site, and returns the browser's cookie. */
async function submitCheckout(
  seller: TestSeller,
  fields: { variantId: string; paymentMethod: string },
  cookie = '',
) {
  const form = new URLSearchParams({
    buyerName: 'Amina Wanjiru',
    buyerPhone: '0712 345 678',
    address: 'Mpaka Road',
    expectedTotal: String(2_000_00),
    idempotencyKey: randomUUID(),
    ...fields,
  })
  const { headers } = await axios.post(
    `${seller.business.siteUrl}/checkout`,
    form.toString(),
    {
      headers: { Cookie: cookie },
      maxRedirects: 0,
      validateStatus: (status) => status === 303,
    },
  )
  return headers['set-cookie']!.map((text) => text.split(';')[0]).join('; ')
}

it('says in the timeline that the buyer replaced an order', async () => {
  const seller = await createSeller(server)
  const variantId = await addVariant(seller)
  const cookie = await submitCheckout(seller, {
    variantId,
    paymentMethod: 'mpesa',
  })
  await submitCheckout(seller, { variantId, paymentMethod: 'cod' }, cookie)
  const [replacedOrder] = (await seller.api.get('/orders?tab=done')).items

  await renderApp(`/order/${replacedOrder.id}`, { seller })

  expect(
    await screen.findByText('The buyer replaced this order with a new one'),
  ).toBeOnTheScreen()
})
