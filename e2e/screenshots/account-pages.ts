import {
  answerMpesaPrompt,
  createSeller,
  DAY_MS,
  signInDemoOwner,
  signInUser,
  test,
} from '../support'
import { signInToAccount } from '../support/billing'
import { LONG_SHOP_NAME } from '../support/shop-pages'
import { captureBothLanguages, capturePage } from '../support/web-pages'

test('sign-in', async ({ page, server }) => {
  await page.goto(`${server.url}/account`)
  await captureBothLanguages(page, 'account-sign-in')
})

test('account pages', async ({ page, server }) => {
  await signInToAccount(
    page,
    server,
    (await signInDemoOwner(server)).identifier,
  )
  await captureBothLanguages(page, 'account')
  await page.getByRole('link', { name: /Savanna Home/ }).click()
  await page.waitForURL(/businesses/)
  await captureBothLanguages(page, 'account-plans')
  await page.getByRole('button', { name: 'Get Starter' }).click()
  await page.waitForURL(/purchases/)
  await captureBothLanguages(page, 'account-purchase')
})

test('a completed plan purchase', async ({ page, server }) => {
  const { identifier } = await createSeller(server, { plan: 'starter' })
  await signInToAccount(page, server, identifier)
  await page.getByRole('link', { name: /Renew or change/ }).click()
  await page.getByRole('button', { name: 'Get Business' }).click()
  await page.getByRole('button', { name: /^Pay/ }).click()
  await page.getByText('Check your phone').waitFor()
  await capturePage(page, 'account-waiting')
  await page.getByRole('link', { name: 'All plans' }).click()
  await page.getByText("isn't confirmed yet").waitFor()
  await capturePage(page, 'account-pending')
  await page.getByRole('link', { name: 'See the payment' }).click()
  await answerMpesaPrompt(server, identifier)
  await page.getByText('Your Business plan is paid').waitFor()
  await captureBothLanguages(page, 'account-paid')
})

test('an account without businesses', async ({ page, server }) => {
  await signInToAccount(page, server, (await signInUser(server)).identifier)
  await captureBothLanguages(page, 'account-empty')
})

test('an expiring and an expired plan', async ({
  page,
  isolatedServer: server,
}) => {
  const { identifier } = await createSeller(server, {
    plan: 'business',
    name: LONG_SHOP_NAME,
  })
  await server.api.post('/dev/clock', { advanceMs: 28 * DAY_MS })
  await signInToAccount(page, server, identifier)
  await captureBothLanguages(page, 'account-expiring')
  await server.api.post('/dev/clock', { advanceMs: 3 * DAY_MS })
  await page.getByRole('link', { name: /Renew or change/ }).click()
  await page.waitForURL(/businesses/)
  await captureBothLanguages(page, 'account-expired')
})
