import {
  createDraft,
  findEmail,
  joinEmailList,
} from '../../__tests__/support/test-marketing'
import {
  addStaffMember,
  createPhoneNumber,
  createSeller,
  selectBusiness,
  signInDemoOwner,
  signInUser,
  test,
} from '../support'
import { capturePage } from '../support/web-pages'

test('a campaign, unsubscribing and joining again', async ({
  page,
  server,
}) => {
  const seller = await createSeller(server, {
    name: 'Kiondo Corner',
    plan: 'business',
  })
  await joinEmailList(seller, 'amina@example.com')
  await seller.api.post(`/campaigns/${(await createDraft(seller)).id}/send`)
  await page.goto((await findEmail(server, 'list of Kiondo Corner')).pageUrl)
  await capturePage(page, 'email-campaign')

  await page.getByRole('link', { name: 'Unsubscribe' }).click()
  await page.getByRole('heading', { name: 'Stop these emails?' }).waitFor()
  await capturePage(page, 'unsubscribe')
  await page.getByRole('button', { name: 'Unsubscribe' }).click()
  await page.getByRole('heading', { name: "You're unsubscribed" }).waitFor()
  await capturePage(page, 'unsubscribe-done')

  await joinEmailList(seller, 'amina@example.com')
  await page.goto((await findEmail(server, '/resubscribe')).pageUrl)
  await capturePage(page, 'email-resubscribe')
  await page.getByRole('link', { name: 'Join again' }).click()
  await page.getByRole('button', { name: 'Join again' }).waitFor()
  await capturePage(page, 'unsubscribe-undo')
  await page.getByRole('button', { name: 'Join again' }).click()
  await page.getByRole('heading', { name: "You're on the list" }).waitFor()
  await capturePage(page, 'unsubscribe-undone')
})

test('restock email', async ({ page, server }) => {
  const seller = await signInDemoOwner(server, 'savanna-home')
  const [product] = (await seller.api.get('/products?filter=sold_out')).items
  await seller.api.patch(`/products/${product.id}`, {
    variants: [{ id: product.variants[0].id, stock: 3, expectedStock: 0 }],
  })
  const email = await findEmail(server, 'Order now')
  await page.goto(email.pageUrl)
  await capturePage(page, 'email-restock')
})

test('an email with a logo', async ({ page, server }) => {
  const seller = await signInDemoOwner(server)
  await server.api.post('/dev/businesses/zuri-threads', { plan: 'business' })
  const { id } = await createDraft(seller)
  await seller.api.post(`/campaigns/${id}/test`, { email: 'owner@example.com' })
  await seller.api.delete(`/campaigns/${id}`)
  await server.api.post('/dev/businesses/zuri-threads', { plan: 'starter' })
  await page.goto((await findEmail(server, 'list of Zuri Threads')).pageUrl)
  await capturePage(page, 'email-campaign-with-logo')
})

test('the code and an alert of an owner without a phone', async ({
  page,
  server,
}) => {
  const owner = await signInUser(server, 'halima@example.com')
  await page.goto((await findEmail(server, 'sign-in code')).pageUrl)
  await capturePage(page, 'email-code')

  const { id } = await owner.userApi.post('/businesses', {
    name: 'Halima Henna',
    slug: 'halima-henna',
    country: 'KE',
    whatsappNumber: createPhoneNumber(),
  })
  await server.api.post(`/dev/businesses/${id}`, { plan: 'business' })
  await addStaffMember(await selectBusiness(owner, id), 'manager')
  await page.goto((await findEmail(server, 'because you own')).pageUrl)
  await capturePage(page, 'email-alert')
})
