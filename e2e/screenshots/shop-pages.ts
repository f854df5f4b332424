import type { Page } from '@playwright/test'

import {
  answerMpesaPrompt,
  createSeller,
  signInDemoOwner,
  test,
} from '../support'
import {
  buyDemoItem,
  fillCheckout,
  publishDesign,
  SITE_THEMES,
  submitCheckout,
} from '../support/shop-pages'

const VIEWPORTS = [
  { width: 360, height: 780 },
  { width: 1280, height: 860 },
]

/** Shop pages follow their theme, not the colour scheme, so each is captured by width. */
async function capturePage(page: Page, name: string) {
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

for (const theme of SITE_THEMES) {
  test(`${theme} theme`, async ({ page, server }) => {
    const seller = await signInDemoOwner(server)
    const { siteUrl } = seller.business
    await publishDesign(seller, { theme })

    await page.goto(siteUrl)
    await capturePage(page, `${theme}-storefront`)
    await page.goto(`${siteUrl}/p/12?code=SAVE10`)
    await page.goto(`${siteUrl}/p/12`)
    await page.getByRole('radio', { name: 'M', exact: true }).check()
    await capturePage(page, `${theme}-product`)
    await page.getByRole('button', { name: 'Add to cart' }).click()
    await page.getByRole('heading', { name: 'Your cart' }).waitFor()
    await capturePage(page, `${theme}-cart`)
    await page.getByRole('link', { name: 'Check out' }).click()
    const phone = await fillCheckout(page)
    await capturePage(page, `${theme}-checkout`)
    await submitCheckout(page)
    await page.getByText('Check your phone').waitFor()
    await capturePage(page, `${theme}-waiting`)
    await answerMpesaPrompt(server, phone)
    await page.getByText('Paid. Thank you!').waitFor()
    await capturePage(page, `${theme}-paid`)
    await publishDesign(seller)
  })

  test(`${theme} theme for a new shop with a long name`, async ({
    page,
    server,
  }) => {
    const seller = await createSeller(server, {
      name: "Mama Wanjirũ's Second-Hand Clothes, Shoes and Handbags Nairobi".slice(
        0,
        60,
      ),
    })
    await publishDesign(seller, { theme })
    await page.goto(seller.business.siteUrl)
    await capturePage(page, `${theme}-new-shop`)
  })
}

test('catalogue states', async ({ page, server }) => {
  const paths = {
    introduction: '/',
    'not-found': '/no-such-shop',
    search: '/zuri-threads?q=beaded',
    'no-results': '/zuri-threads?q=boots',
    'link-code': '/zuri-threads?code=SAVE10',
    'sold-out': '/zuri-threads/p/10',
    restock: '/savanna-home/p/2',
    'without-banner': '/savanna-home',
    uganda: '/kampala-crafts',
    'empty-cart': '/zuri-threads/cart',
    swahili: '/zuri-threads/p/9?lang=sw',
  }
  for (const [name, path] of Object.entries(paths)) {
    await page.goto(server.url + path)
    await capturePage(page, name)
  }
})

test('checkout states', async ({ page, server }) => {
  await page.goto(`${server.url}/zuri-threads/p/1`)
  await page.getByRole('button', { name: 'Buy now' }).click()
  await fillCheckout(page)
  await page.getByLabel('Phone', { exact: true }).fill('0712 345')
  await page.getByText('Have a discount code?').click()
  await page.getByLabel('Discount code').fill('SAVE99')
  await submitCheckout(page)
  await page.getByRole('alert').waitFor()
  await capturePage(page, 'checkout-errors')

  await page.goto(`${server.url}/kampala-crafts/p/1`)
  await page.getByRole('button', { name: 'Buy now' }).click()
  await page.getByLabel('Your name').waitFor()
  await capturePage(page, 'checkout-whatsapp')
})

test('order states', async ({ page, server }) => {
  const seller = await signInDemoOwner(server)
  const { siteUrl } = seller.business
  async function captureState(heading: string, name: string) {
    await page.reload()
    await page.getByRole('heading', { name: heading }).waitFor()
    await capturePage(page, `order-${name}`)
  }

  await answerMpesaPrompt(
    server,
    await buyDemoItem(page, siteUrl, 'M-Pesa'),
    'cancel',
  )
  await captureState("didn't go through", 'failed')

  const phone = await buyDemoItem(page, siteUrl, 'M-Pesa')
  await server.api.post('/dev/clock', { advanceMs: 100_000 })
  await captureState('Still checking', 'still-checking')
  await answerMpesaPrompt(server, phone, 'lose-callback')
  await server.api.post('/dev/clock', { advanceMs: 180_000 })
  await captureState("Don't pay again", 'unconfirmed')

  await buyDemoItem(page, siteUrl, 'Cash')
  await captureState('Order confirmed', 'cash-confirmed')
})
