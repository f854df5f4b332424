import type { Page } from '@playwright/test'

import {
  createPhoneNumber,
  type TestSeller,
} from '../../__tests__/support/test-seller'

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

const VIEWPORTS = [
  { width: 360, height: 780 },
  { width: 1280, height: 860 },
]

/** Shop pages follow their theme, not the colour scheme, so each is captured by width. */
export async function capturePage(page: Page, name: string) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport)
    await page.waitForFunction(() =>
      [...document.images].every((image) => {
        image.loading = 'eager'
        return image.complete
      }),
    )
    await page.screenshot({
      path: `screenshots/shop-${name}-${viewport.width}.png`,
      fullPage: true,
      animations: 'disabled',
    })
  }
}
