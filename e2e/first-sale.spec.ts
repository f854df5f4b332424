import type { Page } from '@playwright/test'

import {
  answerMpesaPrompt,
  choosePhotos,
  createPhoneNumber,
  expect,
  readDeviceLog,
  readOneTimeCode,
  test,
} from './support'
import { getButton, getDemoPhotoPath } from './support/product-pages'
import { fillCheckout, submitCheckout } from './support/shop-pages'

async function signIn(page: Page, server) {
  const phone = createPhoneNumber()
  await page.getByLabel('Phone number').fill(phone.replace('+254', '0'))
  await getButton(page, 'Send code').click()
  await page
    .getByLabel('6-digit code')
    .fill(await readOneTimeCode(server, phone))
}

async function createShop(page: Page) {
  await page.getByLabel('Business name').fill(`Kiondo Corner ${Date.now()}`)
  await page.getByText(/is available$/).waitFor()
  await getButton(page, 'Create business').click()
}

/** Returns the link that the share sheet received. */
async function addAndShareProduct(page: Page) {
  await page.getByRole('tab', { name: 'Products' }).click()
  await getButton(page, 'Add from photo').click()
  await choosePhotos(getButton(page, 'Choose from library'), [
    getDemoPhotoPath('sisal-kiondo-bag'),
  ])
  await page.getByLabel('Price', { exact: true }).fill('1,500')
  await getButton(page, 'Save product').click()
  await getButton(page, 'Share link').click()
  const { sharedTexts } = await readDeviceLog(page)
  return sharedTexts[0].match(/http\S+/)[0]
}

test('a new seller makes a first M-Pesa sale', async ({
  page,
  context,
  openApp,
  server,
}) => {
  await openApp('/')
  await signIn(page, server)
  await createShop(page)
  const productUrl = await addAndShareProduct(page)
  await openApp('/orders?tab=all')
  await page.getByText('No orders yet').waitFor()

  const buyerPage = await context.newPage()
  await buyerPage.goto(productUrl)
  await buyerPage.getByRole('button', { name: 'Buy now' }).click()
  const buyerPhone = await fillCheckout(buyerPage, 'M-Pesa')
  await submitCheckout(buyerPage)
  await expect(
    buyerPage.getByRole('heading', { name: 'Check your phone' }),
  ).toBeVisible()
  await answerMpesaPrompt(server, buyerPhone)

  await expect(page.getByText('Paid', { exact: true })).toBeVisible()
  await expect(page.getByText(/KES\s1,447\.50/)).toBeVisible()
  await buyerPage.goto(productUrl)
  await expect(buyerPage.getByText('Sold out').first()).toBeVisible()
})
