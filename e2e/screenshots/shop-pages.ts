import { randomUUID } from 'node:crypto'
import { createReadStream } from 'node:fs'

import {
  answerMpesaPrompt,
  createSeller,
  signInDemoOwner,
  test,
} from '../support'
import {
  fillCheckout,
  LONG_SHOP_NAME,
  publishDesign,
  SITE_THEMES,
  submitCheckout,
} from '../support/shop-pages'
import { captureBothLanguages, capturePage } from '../support/web-pages'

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
  const { id: businessId, siteUrl } = seller.business
  const imageIds = []
  for (const name of ['denim-jacket', 'shop-banner', 'linen-shirt']) {
    const response = await page.request.post(
      `${server.url}/businesses/${businessId}/images`,
      {
        headers: { Authorization: `Bearer ${seller.token}` },
        multipart: {
          file: createReadStream(`server/dev/seed/images/${name}.jpg`),
        },
      },
    )
    imageIds.push((await response.json()).id)
  }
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
