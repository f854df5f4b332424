import {
  addStaffMember,
  createPhoneNumber,
  createSeller,
  expect,
  expectAccessible,
  readOneTimeCode,
  signInDemoOwner,
  test,
} from './support'

test('a new seller signs in, creates a shop and lands on Home', async ({
  page,
  openApp,
  server,
}) => {
  const phone = createPhoneNumber()
  await openApp('/')
  await page.getByLabel('Phone number').fill(phone)
  await page.getByRole('button', { name: 'Send code' }).click()
  await page
    .getByLabel('6-digit code')
    .fill(await readOneTimeCode(server, phone))
  await page.getByLabel('Business name').fill(`Duka ${phone.slice(-6)}`)
  await page.getByRole('button', { name: 'Create business' }).click()

  await expect(
    page.getByRole('tab', { name: 'Home', selected: true }),
  ).toBeVisible()
})

test("removing a member closes the shop in the member's open app", async ({
  page,
  openApp,
  server,
}) => {
  const owner = await createSeller(server, { plan: 'business' })
  const member = await addStaffMember(owner, 'orders')
  await openApp('/more', { seller: member })
  await page.getByText('Customers').waitFor()

  await owner.api.delete(`/staff/${member.user.id}`)

  await expect(page.getByText('Set up your shop')).toBeVisible()
})

test("a lower plan closes the shop in a member's open app", async ({
  page,
  openApp,
  server,
}) => {
  const owner = await createSeller(server, { plan: 'business' })
  await openApp('/more', { seller: await addStaffMember(owner, 'orders') })
  await page.getByText('Customers').waitFor()

  await server.api.post(`/dev/businesses/${owner.business.id}`, {
    plan: 'free',
  })

  await expect(
    page.getByText('Your access to Amani Styles is paused'),
  ).toBeVisible()
})

test('a role change closes a screen that the new role may not open', async ({
  page,
  openApp,
  server,
}) => {
  const owner = await createSeller(server, { plan: 'business' })
  const member = await addStaffMember(owner, 'manager')
  await openApp('/business-settings', { seller: member })
  await page.getByLabel('WhatsApp number').fill('0722')

  await owner.api.patch(`/staff/${member.user.id}`, { role: 'orders' })

  await expect(
    page.getByRole('tab', { name: 'Home', selected: true }),
  ).toBeVisible()
})

test('leaving an edited form asks first', async ({ page, openApp, seller }) => {
  await openApp('/businesses', { seller })
  await page.getByRole('button', { name: 'Add a business' }).click()
  await page.getByLabel('Business name').fill('Second Shop')
  await page.getByRole('button', { name: 'Back' }).click()
  await page.getByRole('button', { name: 'Keep editing' }).click()
  await expect(page.getByLabel('Business name')).toHaveValue('Second Shop')

  await page.getByRole('button', { name: 'Back' }).click()
  await page.getByRole('button', { name: 'Discard changes' }).click()
  await expect(page.getByText('Sales this month')).toBeVisible()
})

test('a sheet stays open while the previous one finishes closing', async ({
  page,
  openApp,
  seller,
}) => {
  await openApp('/settings', { seller })
  await page.getByRole('button', { name: /Appearance/ }).click()
  await page.getByRole('radio', { name: 'Dark' }).click()
  await page.getByRole('button', { name: 'Sign out', exact: true }).click()
  await page
    .getByRole('radio', { name: 'Dark', includeHidden: true })
    .waitFor({ state: 'detached' })
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click()

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible()
})

for (const colorScheme of ['light', 'dark'] as const) {
  test(`More has no accessibility violation in ${colorScheme} mode`, async ({
    page,
    openApp,
    server,
  }) => {
    await page.emulateMedia({ colorScheme })
    await openApp('/more', { seller: await signInDemoOwner(server) })
    await page.getByText('Site designer').waitFor()
    await expectAccessible(page)
  })
}
