import { addProduct } from '../../__tests__/support/test-products'
import { captureScreen, test } from '../support'

test('sharing a hidden product', async ({ page, openApp, seller }) => {
  await addProduct(seller, { name: 'Kikoi', active: false })
  await openApp('/products', { seller })
  await page.getByText('Kikoi').click()
  await page.getByRole('button', { name: 'Share', exact: true }).click()
  await page.getByText(/^This product is hidden/).waitFor()
  await captureScreen(page, 'share-hidden-product')
})

test('a status image that fails to load', async ({ page, openApp, seller }) => {
  await addProduct(seller, { name: 'Kikoi' })
  await page.route(/status-image/, (route) => route.fulfill({ status: 500 }))
  await openApp('/products', { seller })
  await page.getByRole('button', { name: 'Share Kikoi' }).click()
  await page.getByRole('button', { name: 'Status image' }).click()
  await captureScreen(page, 'status-image-loading')
  await page.getByRole('button', { name: 'Try again' }).waitFor()
  await captureScreen(page, 'status-image-error')
})
