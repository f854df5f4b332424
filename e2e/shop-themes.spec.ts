import { randomUUID } from 'node:crypto'

import type { Page } from '@playwright/test'

import {
  answerMpesaPrompt,
  expect,
  expectAccessible,
  signInDemoOwner,
  test as baseTest,
  type TestSeller,
} from './support'
import {
  fillCheckout,
  publishDesign,
  SITE_THEMES,
  submitCheckout,
} from './support/shop-pages'
import { expectNoOverflow } from './support/web-pages'

const SELLER_COLORS = { white: '#ffffff', black: '#000000', yellow: '#ffff00' }

const test = baseTest.extend<{ demoOwner: TestSeller }>({
  demoOwner: async ({ server }, provide) => {
    const demoOwner = await signInDemoOwner(server)
    await provide(demoOwner)
    await publishDesign(demoOwner)
  },
})

async function expectUsable(page: Page) {
  await expectAccessible(page)
  await expectNoOverflow(page)
}

for (const theme of SITE_THEMES) {
  test(`${theme} is accessible from storefront to payment at 320 px, in Swahili too`, async ({
    page,
    server,
    demoOwner,
  }) => {
    const { siteUrl } = demoOwner.business
    await publishDesign(demoOwner, { theme })
    await page.setViewportSize({ width: 320, height: 640 })

    await page.goto(siteUrl)
    await expectUsable(page)
    await page.goto(`${siteUrl}/p/1`)
    await page.getByRole('button', { name: 'Add to cart' }).click()
    await page.getByRole('heading', { name: 'Your cart' }).waitFor()
    await expectUsable(page)
    await page.getByRole('link', { name: 'Check out' }).click()
    const phone = await fillCheckout(page)
    await submitCheckout(page)
    await answerMpesaPrompt(server, phone, 'cancel')
    await page.getByText("didn't go through").waitFor()
    await expectUsable(page)

    for (const path of ['?lang=sw', '/p/12']) {
      await page.goto(siteUrl + path)
      await expectUsable(page)
    }
  })

  for (const [colorName, color] of Object.entries(SELLER_COLORS)) {
    test(`${theme} is accessible in ${colorName}`, async ({
      page,
      demoOwner,
    }) => {
      const { siteUrl } = demoOwner.business
      await publishDesign(demoOwner, {
        theme,
        colors: { primary: color, accent: color },
        logoImageId: null,
        bannerImageId: null,
      })
      await page.setViewportSize({ width: 1280, height: 860 })

      await page.goto(`${siteUrl}?code=SAVE10`)
      await expectUsable(page)
      await page.goto(`${siteUrl}/p/12`)
      await page.getByRole('radio', { name: 'M', exact: true }).check()
      await expectUsable(page)
      await page.goto(`${siteUrl}/p/1`)
      await page.getByRole('button', { name: 'Buy now' }).click()
      await fillCheckout(page)
      await expectUsable(page)
      await submitCheckout(page)
      await page.getByText('Check your phone').waitFor()
      await expectUsable(page)
    })
  }
}

test('the introduction and error pages are accessible', async ({
  page,
  server,
}) => {
  for (const path of ['/', '/no-such-shop', '/savanna-home/p/2']) {
    await page.goto(server.url + path)
    await expectUsable(page)
  }
})

test('a gallery thumbnail shows its photo', async ({ page, demoOwner }) => {
  const { logoImageId, bannerImageId } = demoOwner.business
  const product = await demoOwner.api.post('/products', {
    id: randomUUID(),
    price: 100_00,
    imageIds: [logoImageId, bannerImageId],
  })
  await page.goto(product.url)
  await demoOwner.api.delete(`/products/${product.id}`)
  await expectUsable(page)

  await page
    .locator('.gallery-thumbnails')
    .getByRole('link', { name: 'Photo 2' })
    .click()

  await expect(page.locator('#photo-2')).toBeInViewport({ ratio: 0.9 })
})
