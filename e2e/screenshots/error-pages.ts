import { randomUUID } from 'node:crypto'

import { createSeller, signInDemoOwner, test } from '../support'
import { signInOperator } from '../support/operator-console'
import { LONG_SHOP_NAME } from '../support/shop-pages'
import { captureBothLanguages } from '../support/web-pages'

test('error pages', async ({ page, server }) => {
  for (const status of [400, 403, 404, 410, 413, 429, 500]) {
    await page.goto(`${server.url}/dev/error-pages/${status}`)
    await captureBothLanguages(page, `error-${status}`)
  }
})

test('an unknown item of a shop', async ({ page, server }) => {
  await page.goto(`${server.url}/zuri-threads/p/999`)
  await captureBothLanguages(page, 'error-404-in-shop')
})

test('a deleted product', async ({ page, server }) => {
  const { api } = await signInDemoOwner(server)
  const product = await api.post('/products', {
    id: randomUUID(),
    price: 100_00,
  })
  await api.delete(`/products/${product.id}`)
  await page.goto(product.url)
  await captureBothLanguages(page, 'product-gone')
})

test('a suspended shop', async ({ page, isolatedServer: server }) => {
  const { business } = await createSeller(server, { name: LONG_SHOP_NAME })
  await signInOperator(page, server)
  await page.goto(`${server.url}/operator/shops/${business.id}`)
  await page.getByLabel('Reason').fill('Buyers report that nothing arrives')
  await page.getByRole('button', { name: /^Suspend/ }).click()
  await page.getByRole('heading', { name: 'History' }).waitFor()
  await captureBothLanguages(page, 'operator-shop-suspended')
  await page.goto(business.siteUrl)
  await captureBothLanguages(page, 'shop-suspended')
})
