import { findEmail, joinEmailList } from '../__tests__/support/test-marketing'
import { createSeller, expect, expectAccessible, test } from './support'

test('a formatted campaign reaches a buyer, who unsubscribes', async ({
  page,
  openApp,
  server,
  context,
}) => {
  const seller = await createSeller(server, { plan: 'business' })
  await joinEmailList(seller, 'reader@example.com')
  await openApp('/email-marketing', { seller })
  await page.getByRole('button', { name: 'New campaign' }).click()
  await page.getByLabel('Subject').fill('Weekend sale')
  await page.locator('[contenteditable]').click()
  await page.keyboard.type('Everything is ')
  await page.getByRole('checkbox', { name: 'Bold' }).click()
  await expect(page.locator('[contenteditable]')).toBeFocused()
  await page.keyboard.type('half price ')
  await page.getByRole('button', { name: 'Add a link' }).click()
  await page.getByLabel('Text to show').fill('here')
  await page.getByRole('button', { name: 'Add link' }).click()
  await page.getByRole('button', { name: 'Preview' }).click()
  await page.getByRole('button', { name: 'Send to 1 subscriber' }).click()
  await page.getByRole('button', { name: 'Send now' }).click()

  const email = await findEmail(server, 'half price')
  const buyerPage = await context.newPage()
  await buyerPage.goto(email.pageUrl)
  await expect(buyerPage.locator('b').first()).toContainText('half price')
  await expect(buyerPage.getByRole('link', { name: 'here' })).toHaveAttribute(
    'href',
    seller.business.siteUrl,
  )

  await buyerPage.goto(email.text.match(/\S+\/u\/\S+/)![0])
  await expectAccessible(buyerPage)
  await buyerPage.getByRole('button', { name: 'Unsubscribe' }).click()
  await expect(
    buyerPage.getByRole('heading', { name: "You're unsubscribed" }),
  ).toBeVisible()
  expect(await seller.api.get('/subscribers/count')).toEqual({
    subscriberCount: 0,
  })
})
