import {
  captureScreen,
  createSeller,
  DAY_MS,
  signInDemoOwner,
  test,
} from '../support'

test('more', async ({ page, openApp, server, context }) => {
  await openApp('/more', { seller: await signInDemoOwner(server) })
  await page.getByText('Site designer').waitFor()
  await captureScreen(page, 'more')

  await page.getByRole('button', { name: 'Add new' }).click()
  await captureScreen(page, 'quick-add')
  await page
    .getByRole('button', { name: 'Dismiss' })
    .click({ position: { x: 20, y: 20 } })

  await context.setOffline(true)
  await page.getByText(/You're offline/).waitFor()
  await page.mouse.move(200, 400)
  await page.mouse.wheel(0, 2000)
  await captureScreen(page, 'more-offline')
})

test('more in Swahili at 320 dp', async ({ page, openApp, server }) => {
  await page.setViewportSize({ width: 320, height: 640 })
  const seller = await createSeller(server, {
    name: "Mama Ng'ang'a Mitumba Wholesale and Retail Clothing Gikomba",
  })
  await openApp('/more', { seller, language: 'sw' })
  await page.getByText('Buni tovuti').waitFor()
  await captureScreen(page, 'more-narrow')
})

test('tab bar at 320 dp', async ({ page, openApp, server }) => {
  await page.setViewportSize({ width: 320, height: 640 })
  await openApp('/products', { seller: await signInDemoOwner(server) })
  await page.getByRole('tab', { name: /need action/ }).waitFor()
  await captureScreen(page, 'tab-bar-narrow')
})

test('plan', async ({ page, openApp, server, seller }) => {
  await openApp('/plan?reason=product_limit', { seller })
  await page.getByText('Has what you need').waitFor()
  await captureScreen(page, 'plan-product-limit')

  await openApp('/plan', { seller: await signInDemoOwner(server) })
  await page.getByText('Your plan').waitFor()
  await captureScreen(page, 'plan')
  await page.getByText(/^On every plan/).scrollIntoViewIfNeeded()
  await captureScreen(page, 'plan-end')
})

test('loading and load error', async ({ page, openApp, server, seller }) => {
  await page.route(`${server.url}/plans`, () => undefined)
  await openApp('/plan', { seller })
  await page.getByText('All plans').waitFor()
  await captureScreen(page, 'plan-loading')

  await page.route(`${server.url}/plans`, (route) =>
    route.fulfill({
      status: 500,
      json: { code: 'internal_error' },
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  )
  await page.reload()
  await page.getByRole('button', { name: 'Try again' }).waitFor()
  await captureScreen(page, 'plan-error')
})

test('settings', async ({ page, openApp, seller }) => {
  await openApp('/settings', { seller })
  await page.getByRole('switch').waitFor()
  await captureScreen(page, 'settings')

  await page.getByRole('button', { name: /Appearance/ }).click()
  await captureScreen(page, 'settings-appearance')
  await page.getByRole('radio', { name: 'Same as phone' }).click()

  await page.getByRole('button', { name: /Language/ }).click()
  await captureScreen(page, 'settings-language')
  await page.getByRole('radio', { name: 'English' }).click()

  await page.getByRole('button', { name: /Sign out everywhere/ }).click()
  await captureScreen(page, 'settings-sign-out-everywhere')
  await page.getByRole('button', { name: 'Cancel' }).click()

  await page.getByRole('button', { name: 'Sign out', exact: true }).click()
  await captureScreen(page, 'settings-sign-out')
})

test('account deletion', async ({ page, openApp, server, seller }) => {
  await openApp('/delete-account', { seller })
  await page.getByText('These shops close for good').waitFor()
  await captureScreen(page, 'delete-account')
  await page.getByRole('button', { name: 'Delete my account' }).click()
  await captureScreen(page, 'delete-account-confirm')

  await openApp('/delete-account', { seller: await signInDemoOwner(server) })
  await page.getByText(/can't be deleted yet/).waitFor()
  await captureScreen(page, 'delete-account-blocked')
})

test('unknown route', async ({ page, openApp, seller }) => {
  await openApp('/no-such-screen', { seller })
  await page.getByRole('heading').waitFor()
  await captureScreen(page, 'not-found')
})

test('expired plan', async ({ page, openApp, server }) => {
  const seller = await createSeller(server, { plan: 'starter' })
  await page.clock.setSystemTime(seller.business.planExpiresAt + DAY_MS)
  await openApp('/plan', { seller })
  await page.getByText('Your plan').waitFor()
  await captureScreen(page, 'plan-expired')
})
