import type { Page } from '@playwright/test'

import {
  createPhoneNumber,
  type TestSeller,
} from '../../__tests__/support/test-seller'

/** The longest business name: 60 characters. */
export const LONG_SHOP_NAME =
  "Mama Wanjirũ Kĩmani's Second-Hand Clothes and Shoes, Nairobi"

export const SITE_THEMES = ['classic', 'boutique', 'bold', 'market']

/** Publishes the seller's original design with `changes`. Without them, it restores that design. */
export function publishDesign(seller: TestSeller, changes: object = {}) {
  return seller.api.put('/site', { ...seller.business, ...changes })
}

/** Fills the checkout form for a new buyer, and returns the buyer's phone. */
export async function fillCheckout(page: Page, method?: string) {
  const phone = createPhoneNumber()
  await page.getByLabel('Your name').fill('Amina Wanjiru')
  await page.getByLabel('Phone', { exact: true }).fill(phone)
  const area = page.locator('option', { hasText: 'Westlands' })
  if (await area.count())
    await page
      .getByLabel('Deliver to')
      .selectOption(await area.getAttribute('value'))
  await page
    .getByLabel('Street, building or landmark')
    .fill('Mpaka Road, gate 4')
  if (method)
    await page.getByRole('radio', { name: new RegExp(`^${method}`) }).check()
  return phone
}

export function submitCheckout(page: Page) {
  return page
    .getByRole('button', { name: /^(Pay|Place order|Order on)/ })
    .click()
}

/** Buys the demo shop's item 1, which has ample stock, and returns the buyer's phone. */
export async function buyDemoItem(page: Page, siteUrl: string, method: string) {
  await page.goto(`${siteUrl}/p/1`)
  await page.getByRole('button', { name: 'Buy now' }).click()
  const phone = await fillCheckout(page, method)
  await submitCheckout(page)
  await page.waitForURL((url) => !url.pathname.endsWith('/checkout'))
  return phone
}
