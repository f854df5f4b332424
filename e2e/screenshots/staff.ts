import {
  addStaffMember,
  captureScreen,
  createSeller,
  signInDemoOwner,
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
