import {
  addStaffMember,
  captureScreen,
  createSeller,
  signInDemoOwner,
  signInUser,
  test,
} from '../support'

test('staff list', async ({ page, openApp, server }) => {
  await openApp('/staff', {
    seller: await signInDemoOwner(server, 'savanna-home'),
  })
  await page.getByText('Brian Otieno').waitFor()
  await captureScreen(page, 'staff')

  await page.getByText('Brian Otieno').click()
  await captureScreen(page, 'staff-member')
  await page.getByRole('button', { name: 'Remove from staff' }).click()
  await captureScreen(page, 'staff-remove')
})

test('staff invitation', async ({ page, openApp, server }) => {
  await openApp('/staff', {
    seller: await createSeller(server, { plan: 'business' }),
  })
  await page.getByText('Add your first helper').waitFor()
  await captureScreen(page, 'staff-empty')

  await page.getByRole('button', { name: 'Invite staff' }).click()
  await page.getByLabel('Name').fill('Achieng Odhiambo')
  await page.getByLabel('Phone number').fill('0722 000')
  await page.getByRole('button', { name: 'Continue' }).click()
  await captureScreen(page, 'staff-invite')

  await page.getByLabel('Phone number').fill('0722 000 111')
  await page.getByRole('button', { name: 'Continue' }).click()
  await captureScreen(page, 'staff-invite-confirm')
  await page.getByRole('button', { name: 'Send invitation' }).click()
  await page.getByText('Invitation sent').waitFor()
  await captureScreen(page, 'staff-invited')

  await page.getByRole('button', { name: /Achieng Odhiambo/ }).click()
  await captureScreen(page, 'staff-invitation-cancel')
})

test('staff locked by plan', async ({ page, openApp, seller }) => {
  await openApp('/staff', { seller })
  await page.getByText('Run the shop together').waitFor()
  await captureScreen(page, 'staff-locked')
})

test('staff paused by a lower plan', async ({ page, openApp, server }) => {
  const seller = await createSeller(server, { plan: 'business' })
  await addStaffMember(seller, 'manager')
  await server.api.post(`/dev/businesses/${seller.business.id}`, {
    plan: 'free',
  })
  await openApp('/staff', { seller })
  await page.getByText('Brian').waitFor()
  await captureScreen(page, 'staff-paused')
})

test('a paused member', async ({ page, openApp, server }) => {
  const owner = await createSeller(server, { plan: 'business' })
  const manager = await addStaffMember(owner, 'manager')
  await server.api.post(`/dev/businesses/${owner.business.id}`, {
    plan: 'free',
  })
  await openApp('/', { seller: manager })
  await page.getByText(/is paused/).waitFor()
  await captureScreen(page, 'staff-paused-member')
})

for (const role of ['manager', 'orders']) {
  test(`more for the ${role} role`, async ({ page, openApp, server }) => {
    const owner = await createSeller(server, { plan: 'business' })
    await openApp('/more', { seller: await addStaffMember(owner, role) })
    await page.getByText('Customers').waitFor()
    await captureScreen(page, `more-${role}-role`)
  })
}

test('invitation while on Create business', async ({
  page,
  openApp,
  server,
}) => {
  const owner = await createSeller(server, { plan: 'business' })
  const invitee = await signInUser(server)
  await openApp('/', { seller: invitee })
  await page.getByText(/Joining a shop as staff/).scrollIntoViewIfNeeded()
  await captureScreen(page, 'business-new-staff-hint')

  await owner.api.post('/invitations', {
    name: 'Brian',
    phone: invitee.identifier,
    role: 'orders',
  })
  // The app refetches when it returns to the foreground.
  for (const visibilityState of ['hidden', 'visible']) {
    await page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      })
      document.dispatchEvent(new Event('visibilitychange'))
    }, visibilityState)
  }
  await page.getByText('Open that shop').scrollIntoViewIfNeeded()
  await captureScreen(page, 'business-new-staff-access')
})
