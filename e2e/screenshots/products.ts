import { randomUUID } from 'node:crypto'

import { addProduct } from '../../__tests__/support/test-products'
import { captureScreen, choosePhotos, signInDemoOwner, test } from '../support'
import { getButton, getDemoPhotoPath } from '../support/product-pages'

const BULK_PHOTO_PATHS = [
  'linen-shirt',
  'bucket-hat',
  'leather-tote',
  'white-sneakers',
  'denim-jacket',
].map(getDemoPhotoPath)

test('products list', async ({ page, openApp, server }) => {
  await openApp('/products', { seller: await signInDemoOwner(server) })
  await page.getByText('Kitenge wrap dress').waitFor()
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete),
  )
  await captureScreen(page, 'products-list')

  await getButton(page, /^Change the price of Kitenge/).click()
  await page.getByText(/^You receive/).waitFor()
  await captureScreen(page, 'products-price-sheet')

  await page.reload()
  await getButton(page, 'Share Kitenge wrap dress').click()
  await captureScreen(page, 'products-share')
  await getButton(page, 'Status image').click()
  await page.getByRole('img', { name: 'Preview of the status image' }).waitFor()
  await captureScreen(page, 'products-status-image')

  await page.reload()
  await getButton(page, 'More actions').click()
  await captureScreen(page, 'products-menu')
  await getButton(page, /^Select products/).click()
  await page.getByRole('checkbox', { name: 'Sisal kiondo bag' }).click()
  await page.getByRole('checkbox', { name: 'Beaded sandals' }).click()
  await captureScreen(page, 'products-selection')
  await getButton(page, 'Mark sold out').click()
  await captureScreen(page, 'products-selection-sold-out')
  await getButton(page, 'Cancel').click()
  await getButton(page, 'Stop selecting').click()
  await page.getByRole('tab', { name: 'Hidden' }).click()
  await page.getByText('Nothing is hidden').waitFor()
  await captureScreen(page, 'products-empty-filter')
  await getButton(page, 'See all products').click()

  await getButton(page, 'Search').click()
  await page.getByLabel('Name or item number').fill('kanzu')
  await page.getByText(/^No results/).waitFor()
  await captureScreen(page, 'products-no-results')
})

test('product editor', async ({ page, openApp, server }) => {
  await openApp('/products', { seller: await signInDemoOwner(server) })
  await getButton(page, 'Kitenge wrap dress').click()
  await page.getByText(/^You receive/).waitFor()
  await captureScreen(page, 'product-editor')
  await getButton(page, 'Edit sizes and colours').click()
  await captureScreen(page, 'product-editor-options')
  await page
    .getByLabel('Other sizes')
    .fill('One size that fits every adult and child')
  await captureScreen(page, 'product-editor-options-error')
  await page.getByLabel('Other sizes').clear()
  await getButton(page, 'Done').click()
  await getButton(page, 'Delete product').scrollIntoViewIfNeeded()
  await captureScreen(page, 'product-editor-end')
  await getButton(page, 'Delete product').click()
  await captureScreen(page, 'product-editor-delete')
})

test('restored product draft', async ({ page, openApp, seller }) => {
  await openApp('/product/new', { seller })
  await choosePhotos(
    getButton(page, 'Choose from library'),
    BULK_PHOTO_PATHS.slice(0, 2),
  )
  await getButton(page, 'Photo 2').waitFor()
  await page.getByLabel('Price', { exact: true }).fill('1500')
  await page.getByLabel('Name').fill('Linen shirt')
  await page.goto('/')
  await page.getByText(/^You receive/).waitFor()
  await captureScreen(page, 'product-draft-restored')
})

test('first product', async ({ page, openApp, seller, context }) => {
  await openApp('/products', { seller })
  await page.getByText('Add your first product').waitFor()
  await captureScreen(page, 'products-empty')
  await getButton(page, 'Add from photo').click()
  await captureScreen(page, 'product-new')
  await choosePhotos(
    getButton(page, 'Choose from library'),
    BULK_PHOTO_PATHS.slice(0, 2),
  )
  await getButton(page, 'Photo 2').click()
  await captureScreen(page, 'product-photo-actions')
  await getButton(page, 'Make it the cover').click()
  await page.getByLabel('Price', { exact: true }).fill('1.500')
  await getButton(page, 'Save product').click()
  await captureScreen(page, 'product-new-error')
  await page.getByLabel('Price', { exact: true }).fill('1500')
  await getButton(page, 'Save product').click()
  await page.getByText("It's on your site").waitFor()
  await captureScreen(page, 'product-published')

  await page.goto('/products')
  await getButton(page, 'Item 1').click()
  await getButton(page, 'Increase In stock').click()
  const { items } = await seller.api.get('/products')
  await seller.api.post('/product-actions', {
    action: 'mark_sold_out',
    productIds: [items[0].id],
  })
  await getButton(page, 'Save changes').click()
  await page.getByText('The stock has changed').waitFor()
  await captureScreen(page, 'product-stock-conflict')

  await context.setOffline(true)
  await getButton(page, 'Use what I entered').click()
  await page
    .getByText('Waiting to sync', { exact: true })
    .filter({ visible: true })
    .waitFor()
  await captureScreen(page, 'products-offline')
})

test('a product that another phone deletes', async ({
  page,
  openApp,
  seller,
}) => {
  const { id } = await addProduct(seller)
  await openApp(`/product/${id}`, { seller })
  await page.getByText(/^You receive/).waitFor()
  await seller.api.delete(`/products/${id}`)
  await page.getByText('This product was deleted').waitFor()
  await captureScreen(page, 'product-deleted')
})

test('bulk add', async ({ page, openApp, seller, context }) => {
  await openApp('/product/bulk', { seller })
  await page.getByText(/^10 more products fit/).waitFor()
  await captureScreen(page, 'bulk-add-start')
  await choosePhotos(getButton(page, 'Choose photos'), BULK_PHOTO_PATHS)
  await page.getByLabel('Size of item 1').fill('M')
  await page.getByLabel('Price of item 1').fill('1200')
  await page.getByLabel('Price of item 2').fill('450')
  await captureScreen(page, 'bulk-add-prices')
  await getButton(page, 'Add 5 products').click()
  await captureScreen(page, 'bulk-add-errors')
  await getButton(page, 'Discard all').click()
  await captureScreen(page, 'bulk-add-discard')
  await page.goto('/products')
  await page.getByText('Add your first product').waitFor()
  await captureScreen(page, 'bulk-add-draft')
  await getButton(page, 'Finish adding').click()
  for (const number of [3, 4, 5])
    await page.getByLabel(`Price of item ${number}`).fill('2500')

  await context.setOffline(true)
  await getButton(page, 'Add 5 products').click()
  await page.getByText('0 of 5 uploaded').waitFor()
  await captureScreen(page, 'bulk-add-progress')
  await context.setOffline(false)
  await getButton(page, 'Share them to your status').waitFor()
  await captureScreen(page, 'bulk-add-done')
  await getButton(page, 'Share them to your status').click()
  await getButton(page, 'Next item').click()
  await page.getByRole('img', { name: 'Preview of the status image' }).waitFor()
  await captureScreen(page, 'bulk-add-status-images')
})

test('a full Free plan, in Swahili at 320 dp', async ({
  page,
  openApp,
  seller,
}) => {
  const name =
    "Gauni la kitenge la Wanjirũ Ng'ang'a lenye mifuko na mkanda mrefu"
  for (let index = 0; index < 10; index++) {
    const variants = ['XL', 'XXL'].map((size) => ({
      id: randomUUID(),
      size,
      color: 'Kijani kibichi',
      stock: index * 150,
    }))
    await seller.api.post('/products', {
      id: randomUUID(),
      name: index % 2 ? name : '',
      price: 1_250_000_00,
      variants,
    })
  }
  await page.setViewportSize({ width: 320, height: 640 })
  await openApp('/products', { seller, language: 'sw' })
  await page.getByText(name).first().waitFor()
  await captureScreen(page, 'products-list-swahili')
  await getButton(page, 'Shiriki Item 9').click()
  await captureScreen(page, 'products-share-swahili')
  await page.reload()
  await getButton(page, 'Item 9').click()
  await page.getByText(/^Unapokea/).waitFor()
  await page.getByRole('switch').first().scrollIntoViewIfNeeded()
  await captureScreen(page, 'product-editor-swahili')
  await page.goto('/product/bulk')
  await page.getByText('Kifurushi chako cha Free kimejaa').waitFor()
  await captureScreen(page, 'bulk-add-full-swahili')
  await page.goto('/product/new')
  await choosePhotos(getButton(page, 'Chagua kwenye simu'))
  await page.getByText('Picha kuu').waitFor()
  await captureScreen(page, 'product-new-full-swahili')
})
