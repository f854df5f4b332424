import { expect, it } from 'vitest'
import {
  insertDeliveryArea,
  insertDiscount,
  insertProduct,
} from '../support/shop-data.js'
import { listStoredOrders, setUpShop } from '../support/storefront.js'

it('totals KES 1,200 for a KES 1,000 subtotal with SAVE10 and delivery to Westlands', async () => {
  const { server, shop, buyer } = await setUpShop({ plan: 'starter' })
  const { variantId } = insertProduct(server, shop, { price: 1_000_00 })
  const westlands = insertDeliveryArea(server, shop, 'Westlands', 300_00)
  insertDeliveryArea(server, shop, 'Karen', 450_00)
  insertDiscount(server, shop, { code: 'SAVE10', kind: 'percent', value: 10 })

  const checkout = await buyer.buyNow(shop, variantId, {
    areaId: westlands.id,
    discountCode: 'SAVE10',
    intent: 'apply-code',
  })
  expect(checkout.getTexts('.amount-total dd')).toEqual(['KES 1,200'])
  await buyer.submitCheckout(checkout)

  expect(listStoredOrders(server)).toMatchObject([
    {
      subtotal: 1_000_00,
      discountAmount: 100_00,
      deliveryFee: 300_00,
      total: 1_200_00,
    },
  ])
  expect(server.mpesa.prompts).toMatchObject([{ amount: 1_200 }])
})
