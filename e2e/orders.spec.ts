import { addOrder, addVariant } from '../__tests__/support/test-orders'

import { expect, test } from './support'

test('the inbox keeps its scroll position when an order changes', async ({
  page,
  openApp,
  seller,
}) => {
  const variantId = await addVariant(seller)
  const orders = []
  for (let index = 0; index < 15; index++)
    orders.push(
      await addOrder(seller, { variantId, buyerName: `Buyer ${index}.` }),
    )
  await openApp('/orders?tab=all', { seller })
  await page.getByText('Buyer 14.').hover()
  await page.mouse.wheel(0, 900)
  const row = page.getByText('Buyer 7.')
  await expect(row).toBeInViewport()
  await row.hover()
  const expectedBox = await row.boundingBox()

  await seller.api.post(`/orders/${orders[6].id}/cancel`)

  await expect(page.getByText('Buyer 6.')).not.toBeInViewport()
  expect(await row.boundingBox()).toEqual(expectedBox)
})
