import { randomUUID } from 'node:crypto'
import { createReadStream } from 'node:fs'

import type { Page } from '@playwright/test'

import type { TestServer } from '../../__tests__/support/test-server'
import {
  answerMpesaPrompt,
  createSeller,
  signInDemoOwner,
  test,
  type TestSeller,
} from '../support'
import { getDemoPhotoPath } from '../support/product-pages'
import {
  fillCheckout,
  LONG_SHOP_NAME,
  publishDesign,
  SITE_THEMES,
  submitCheckout,
} from '../support/shop-pages'
import { captureBothLanguages, capturePage } from '../support/web-pages'

function uploadDemoPhotos(
  page: Page,
  server: TestServer,
  { business, token }: TestSeller,
  names: string[],
) {
  return Promise.all(
    names.map(async (name) => {
      const response = await page.request.post(
        `${server.url}/businesses/${business.id}/images`,
        {
          headers: { Authorization: `Bearer ${token}` },
          multipart: { file: createReadStream(getDemoPhotoPath(name)) },
        },
      )
      return (await response.json()).id
    }),
  )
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
    await captureBothLanguages(page, `${theme}-cart`)
    await page.getByRole('link', { name: 'Check out' }).click()
    await page.getByLabel('Your name').waitFor()
    await captureBothLanguages(page, `${theme}-blank-checkout`)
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
    const seller = await createSeller(server, { name: LONG_SHOP_NAME })
    await publishDesign(seller, { theme })
    await page.goto(seller.business.siteUrl)
    await captureBothLanguages(page, `${theme}-new-shop`)
  })
}

test('catalogue states', async ({ page, server }) => {
  const paths = {
    introduction: '/',
    search: '/zuri-threads?q=beaded',
    'no-results': '/zuri-threads?q=boots',
    'link-code': '/zuri-threads?code=SAVE10',
    'sold-out': '/zuri-threads/p/10',
    restock: '/savanna-home/p/2',
    'without-banner': '/savanna-home',
    uganda: '/kampala-crafts',
    'empty-cart': '/zuri-threads/cart',
    subscribed: '/savanna-home?subscribed',
  }
  for (const [name, path] of Object.entries(paths)) {
    await page.goto(server.url + path)
    await captureBothLanguages(page, name)
  }
})

test('the second catalogue page', async ({ page, server }) => {
  const seller = await createSeller(server, { plan: 'starter' })
  const imageIds = await uploadDemoPhotos(page, server, seller, [
    'denim-jacket',
    'linen-shirt',
    'leather-tote',
  ])
  // Every fourth product has no photo.
  for (let index = 0; index < 28; index++)
    await seller.api.post('/products', {
      id: randomUUID(),
      price: 1_500_00,
      imageIds: imageIds.slice(index % 4),
    })
  await page.goto(seller.business.siteUrl)
  await page.getByRole('link', { name: 'Next' }).click()
  await page.getByText('Page 2').waitFor()
  await captureBothLanguages(page, 'second-page')
})

test('a cart with several lines', async ({ page, server }) => {
  for (const itemNumber of [1, 1, 11, 6]) {
    await page.goto(`${server.url}/zuri-threads/p/${itemNumber}`)
    await page.getByRole('button', { name: 'Add to cart' }).click()
    await page.getByRole('heading', { name: 'Your cart' }).waitFor()
  }
  await captureBothLanguages(page, 'cart-several-lines')
  await page.goto(`${server.url}/zuri-threads/checkout?code=SAVE10`)
  await captureBothLanguages(page, 'checkout-several-lines')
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

  await page.goto(`${server.url}/zuri-threads/p/11`)
  await page.getByRole('button', { name: 'Buy now' }).click()
  const phone = await fillCheckout(page)
  const checkoutUrl = page.url()
  await submitCheckout(page)
  await page.getByText('Check your phone').waitFor()
  await page.getByRole('link', { name: 'Change details or pay cash' }).click()
  await page.getByText('This takes the place of').waitFor()
  await captureBothLanguages(page, 'checkout-changed-order')
  await page.context().clearCookies()
  await page.goto(checkoutUrl)
  await captureBothLanguages(page, 'checkout-reserved')
  await answerMpesaPrompt(server, phone, 'cancel')

  await page.goto(`${server.url}/kampala-crafts/p/1`)
  await page.getByRole('button', { name: 'Buy now' }).click()
  await page.getByLabel('Your name').waitFor()
  await capturePage(page, 'checkout-whatsapp')
})

test('long text, a large price, many variants and several photos', async ({
  page,
  server,
}) => {
  const seller = await createSeller(server)
  const { siteUrl } = seller.business
  const imageIds = await uploadDemoPhotos(page, server, seller, [
    'denim-jacket',
    'shop-banner',
    'linen-shirt',
  ])
  await seller.api.post('/products', {
    id: randomUUID(),
    name: 'Hand-embroidered stonewashed denim jacket with kitenge lining',
    price: 1_250_000_00,
    imageIds,
    variants: ['Indigo', 'Washed black'].flatMap((color, colorIndex) =>
      ['S', 'M', 'L', 'XL'].map((size, sizeIndex) => ({
        id: randomUUID(),
        color,
        size,
        stock: (sizeIndex + colorIndex) % 3,
      })),
    ),
  })

  const colorsByTheme = {
    classic: '#ffff00',
    boutique: '#ffffff',
    bold: '#000000',
    market: '#ffff00',
  }
  for (const [theme, color] of Object.entries(colorsByTheme)) {
    await publishDesign(seller, {
      theme,
      colors: { primary: color, accent: color },
    })
    await page.goto(siteUrl)
    await capturePage(page, `${theme}-one-product`)
    await page.goto(`${siteUrl}/p/1`)
    await page.getByRole('radio', { name: 'M', exact: true }).first().check()
    await captureBothLanguages(page, `${theme}-long-product`)
  }
})
