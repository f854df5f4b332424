import axios from 'axios'

import { addOrder, addVariant } from './test-orders'
import { createPhoneNumber, type TestSeller } from './test-seller'

export const OTIENO = { riderName: 'Otieno', riderPhone: '0700 000 012' }

/** A cash order for one unit, by default of a new KES 3,500 product. */
export async function addCashOrder(
  seller: TestSeller,
  { variantId, ...fields }: Record<string, string> = {},
) {
  const buyerPhone = createPhoneNumber()
  const { id, number } = await addOrder(seller, {
    buyerPhone,
    address: 'Mpaka Road, gate 4',
    variantId:
      variantId ??
      (await addVariant(seller, {
        name: 'Kitenge wrap dress',
        price: 3_500_00,
      })),
    ...fields,
  })
  return { id: id as string, number: number as number, buyerPhone }
}

/** Returns the rider's link. */
export async function dispatchOrder(
  seller: TestSeller,
  orderId: string,
  rider = OTIENO,
) {
  await seller.api.post(`/orders/${orderId}/dispatch`, rider)
  return (await seller.api.get(`/orders/${orderId}/delivery`)).link
    .url as string
}

export async function postRiderForm(
  riderUrl: string,
  fields: Record<string, string>,
) {
  await axios.post(riderUrl, new URLSearchParams(fields).toString(), {
    // The redirect ends on 410 if the form closed the link.
    validateStatus: (status) => status === 200 || status === 410,
  })
}

export async function deliverCashOrder(
  seller: TestSeller,
  { cash = '3500', rider = OTIENO, buyerName = 'Amina Wanjiru' } = {},
) {
  const order = await addCashOrder(seller, { buyerName })
  await postRiderForm(await dispatchOrder(seller, order.id, rider), {
    intent: 'delivered',
    cash,
  })
  return order
}
