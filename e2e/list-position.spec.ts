import { addOrder, addVariant } from '../__tests__/support/test-orders'
import { expect, test, type TestSeller } from './support'

async function addOrders(seller: TestSeller) {
  const variantId = await addVariant(seller)
  for (let index = 0; index < 20; index++)
    await addOrder(seller, { variantId, buyerName: `Buyer ${index} Otieno` })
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

  await addOrder(seller)
  await page.getByRole('tab', { name: 'Needs action 21' }).waitFor()
  // The list and its counts are separate requests.
  await page.waitForTimeout(1000)

  expect((await row.boundingBox())?.y).toBeCloseTo(expectedBox!.y, -1)
})
