import { writeFile } from 'node:fs/promises'

import type { Page } from '@playwright/test'

import { choosePhotos, createSeller, expect, test } from './support'
import { getButton } from './support/product-pages'

const PHOTO_COUNT = 40
const UPLOAD_TIMEOUT_MS = 240_000

/** A 12-megapixel JPEG. */
async function createCameraPhoto(page: Page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), {
      width: 3000,
      height: 4000,
    })
    const drawingContext = canvas.getContext('2d')!
    for (let index = 0; index < 120_000; index++) {
      drawingContext.fillStyle = `hsl(${(index * 37) % 60} 60% ${40 + ((index * 13) % 23)}%)`
      drawingContext.fillRect(
        (index % 300) * 10,
        Math.floor(index / 300) * 10,
        10,
        10,
      )
    }
    return canvas.toDataURL('image/jpeg', 0.92)
  })
  return Buffer.from(dataUrl.split(',')[1]!, 'base64')
}

test('40 camera photos reach the live site through a lost connection and a restart', async ({
  page,
  context,
  openApp,
  server,
}, testInfo) => {
  test.setTimeout(600_000)
  const seller = await createSeller(server, { plan: 'starter' })
  const prices = Array.from(
    { length: PHOTO_COUNT },
    (_, index) => 500 + index * 10,
  )
  const photoPath = testInfo.outputPath('camera.jpg')
  await writeFile(photoPath, await createCameraPhoto(page))

  await openApp('/product/bulk', { seller })
  await choosePhotos(
    getButton(page, 'Choose photos'),
    prices.map(() => photoPath),
  )
  await expect(page.getByLabel('Price of item 1', { exact: true })).toBeFocused(
    { timeout: UPLOAD_TIMEOUT_MS },
  )
  // Rows appear one by one, and a script types faster than photos are resized.
  await getButton(page, 'Discard all').waitFor({ timeout: UPLOAD_TIMEOUT_MS })
  for (const price of prices) {
    await page.keyboard.type(String(price))
    await page.keyboard.press('Enter')
  }

  // The server commits the fifth product, but its response and all later requests are lost.
  let creationCount = 0
  await page.route(`${server.url}/**`, async (route, request) => {
    if (creationCount >= 5) return route.abort()
    const isCreation =
      request.method() === 'POST' && request.url().endsWith('/products')
    if (!isCreation || ++creationCount < 5) return route.continue()
    await route.fetch()
    return route.abort()
  })
  await getButton(page, 'Add 40 products').click()
  await expect(
    page.getByText("The rest will upload when you're back online."),
  ).toBeVisible({ timeout: UPLOAD_TIMEOUT_MS })
  await page.reload()
  await expect(page.getByText('4 of 40 uploaded')).toBeVisible()

  await page.unrouteAll()
  await expect(page.getByText('Your new items are live')).toBeVisible({
    timeout: UPLOAD_TIMEOUT_MS,
  })
  expect((await seller.api.get('/products')).counts.all).toBe(PHOTO_COUNT)

  const buyerPage = await context.newPage()
  for (const [index, price] of prices.entries()) {
    await buyerPage.goto(`${seller.business.siteUrl}/p/${index + 1}`)
    await expect(buyerPage.getByText(`KES ${price}`).first()).toBeVisible()
    await expect(buyerPage.locator('main img').first()).not.toHaveJSProperty(
      'naturalWidth',
      0,
    )
  }
})
