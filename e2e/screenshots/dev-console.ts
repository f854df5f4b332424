import { test } from '../support'
import { buyDemoItem } from '../support/shop-pages'
import { capturePage } from '../support/web-pages'

test('dev console and card form', async ({ page, server }) => {
  const siteUrl = `${server.url}/zuri-threads`
  await buyDemoItem(page, siteUrl, 'M-Pesa')
  await buyDemoItem(page, siteUrl, 'Card')
  await capturePage(page, 'dev-card-form')
  await page.goto(`${server.url}/dev`)
  await capturePage(page, 'dev-console')
})
