import type { Locator } from '@playwright/test'

import { addOrder, addVariant } from '../__tests__/support/test-orders'
import { expect, test, type TestSeller } from './support'

/** The order at index N belongs to "Buyer N Otieno". */
async function addOrders(seller: TestSeller) {
  const variantId = await addVariant(seller)
  const orders = []
  for (let index = 0; index < 20; index++)
    orders.push(
      await addOrder(seller, { variantId, buyerName: `Buyer ${index} Otieno` }),
    )
  return orders
}

/** The height of the scrolled content that holds `row`. */
function getContentHeight(row: Locator) {
  return row.evaluate((element) => {
    let ancestor = element
    while (ancestor.scrollTop === 0) ancestor = ancestor.parentElement!
    return ancestor.scrollHeight
  })
}

test('shows a new order at the top of the inbox', async ({
  page,
  openApp,
  seller,
}) => {
  await addOrders(seller)
  await openApp('/orders', { seller })
  await page.getByText('Buyer 19 Otieno').waitFor()

  await addOrder(seller, { buyerName: 'Newest buyer' })

  await expect(page.getByText('Newest buyer')).toBeInViewport({ ratio: 1 })
})

test('keeps the position of a scrolled inbox when an order arrives', async ({
  page,
  openApp,
  seller,
}) => {
  await addOrders(seller)
  await openApp('/orders', { seller })
  await page.getByText('Buyer 19 Otieno').hover()
  await page.mouse.wheel(0, 700)
  const row = page.getByText('Buyer 12 Otieno')
  await expect(page.getByText('Buyer 19 Otieno')).not.toBeInViewport()
  await row.hover()
  const expectedBox = await row.boundingBox()
  const contentHeight = await getContentHeight(row)

  await addOrder(seller)

  await expect.poll(() => getContentHeight(row)).toBeGreaterThan(contentHeight)
  await expect
    .poll(async () => (await row.boundingBox())?.y)
    .toBeCloseTo(expectedBox!.y, -1)
})

test('keeps the position of a scrolled inbox when an order changes', async ({
  page,
  openApp,
  seller,
}) => {
  const orders = await addOrders(seller)
  await openApp('/orders?tab=all', { seller })
  await page.getByText('Buyer 19 Otieno').hover()
  await page.mouse.wheel(0, 900)
  const row = page.getByText('Buyer 12 Otieno')
  await expect(row).toBeInViewport()
  await row.hover()
  const expectedBox = await row.boundingBox()

  await seller.api.post(`/orders/${orders[11].id}/cancel`)

  await expect(page.getByText('Buyer 11 Otieno')).not.toBeInViewport()
  expect(await row.boundingBox()).toEqual(expectedBox)
})
