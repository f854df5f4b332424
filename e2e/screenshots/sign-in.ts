import {
  captureScreen,
  createPhoneNumber,
  readOneTimeCode,
  signInDemoOwner,
  signInUser,
  test,
} from '../support'

const MAX_WRONG_CODES = 5

test('sign-in', async ({ page, openApp, server }) => {
  await openApp('/sign-in')
  await page.getByText('Your shop, one link away').waitFor()
  await captureScreen(page, 'sign-in')

  await page.getByRole('button', { name: 'Use email instead' }).click()
  await captureScreen(page, 'sign-in-email')
  await page.getByRole('button', { name: 'Use phone instead' }).click()

  await page.getByLabel('Phone number').fill('0712 34')
  await page.getByRole('button', { name: 'Send code' }).click()
  await captureScreen(page, 'sign-in-error')

  const phone = createPhoneNumber()
  await page.getByLabel('Phone number').fill(phone)
  await page.getByRole('button', { name: 'Send code' }).click()
  const codeInput = page.getByLabel('6-digit code')
  await codeInput.fill('482')
  await captureScreen(page, 'sign-in-code')

  const wrongCode =
    (await readOneTimeCode(server, phone)) === '000000' ? '111111' : '000000'
  for (
    let remainingAttempts = MAX_WRONG_CODES - 1;
    remainingAttempts > 0;
    remainingAttempts--
  ) {
    await codeInput.fill(wrongCode)
    await page
      .getByText(new RegExp(`${remainingAttempts} tr(y|ies) left`))
      .waitFor()
  }
  await captureScreen(page, 'sign-in-code-wrong')
  await codeInput.fill(wrongCode)
  await page.getByText('Too many wrong codes').waitFor()
  await captureScreen(page, 'sign-in-code-locked')
})

test('create business', async ({ page, openApp, server }) => {
  await openApp('/', { seller: await signInUser(server) })
  await page.getByLabel('Business name').fill("Wanjirũ's Closet")
  await page.getByText(/is available/).waitFor()
  await captureScreen(page, 'business-new')

  await page.getByLabel('Shop link').fill('zuri-threads')
  await page.getByText(/is taken/).waitFor()
  await page.getByRole('button', { name: /^Country/ }).click()
  await captureScreen(page, 'business-new-country')
  await page.getByRole('radio', { name: 'Uganda' }).click()
  await captureScreen(page, 'business-new-taken')
})

test('business picker', async ({ page, openApp, server }) => {
  await openApp('/businesses', { seller: await signInDemoOwner(server) })
  await page.getByText('Kampala Crafts').waitFor()
  await captureScreen(page, 'business-picker')
})

test('sign-in in Swahili at 320 dp', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 320, height: 640 })
  await openApp('/sign-in', { language: 'sw' })
  await page.getByText('Tuma msimbo').waitFor()
  await captureScreen(page, 'sign-in-narrow')
})

test('sign-in on a short screen', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 360, height: 720 })
  await openApp('/sign-in')
  await page.getByText('Send code').waitFor()
  await captureScreen(page, 'sign-in-short')
})
