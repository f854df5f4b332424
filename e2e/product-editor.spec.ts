import { randomUUID } from 'node:crypto'

import { expect, test } from './support'
import { getButton } from './support/product-pages'

test.beforeEach(async ({ page, context, openApp, seller }) => {
  await seller.api.post('/products', { id: randomUUID(), price: 1_500_00 })
  await openApp('/products', { seller })
  await page.getByText('Item 1').waitFor()
  await context.setOffline(true)
  await getButton(page, 'Item 1').click()
  await page.getByLabel('Price', { exact: true }).fill('900')
})

test('an offline save leaves the editor without a question', async ({
  page,
}) => {
  await getButton(page, 'Save changes').click()
  await expect(page).toHaveURL(/\/products$/)
  await expect(
    getButton(page, 'Change the price of Item 1, KES 900'),
  ).toBeVisible()
})

test('an offline deletion leaves a changed form without a question', async ({
  page,
}) => {
  await getButton(page, 'Delete product').click()
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete product' })
    .click()
  await expect(page.getByText('Add your first product')).toBeVisible()
})
