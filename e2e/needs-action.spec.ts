import type { Page } from '@playwright/test'

import { addOrder } from '../__tests__/support/test-orders'

import { expect, test } from './support'
import { PROBLEM_FACTORIES } from './support/order-problems'
import { getButton } from './support/product-pages'

async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await getButton(page, name).click()
}

async function dispatchToMusa(page: Page) {
  await page.getByLabel("Rider's name").fill(' musa ')
  await page.getByLabel("Rider's phone").fill('+254 0700-000-013')
  await pressButtons(page, 'Dispatch order')
}

async function expectNoOrderToNeedAction(page: Page) {
  await expect(page.getByText("You're all caught up")).toBeVisible()
}

test('a cash order is cleared by Dispatch', async ({
  page,
  openApp,
  seller,
}) => {
  await addOrder(seller)
  await openApp('/orders', { seller })
  await pressButtons(page, 'Dispatch, order 1001')
  await dispatchToMusa(page)
  await expectNoOrderToNeedAction(page)
})

test('a typed rider survives a tap outside the Dispatch sheet', async ({
  page,
  openApp,
  seller,
}) => {
  await addOrder(seller)
  await openApp('/orders', { seller })
  await pressButtons(page, 'Dispatch, order 1001')
  await page.getByLabel("Rider's name").fill('Musa')

  await page.mouse.click(200, 20)

  await page.getByLabel("Rider's phone").fill('0700 000 013')
  await expect(page.getByText(/with Musa, 0700000013/)).toBeVisible()
})

test('a failed delivery is cleared by Send again', async ({
  page,
  openApp,
  seller,
}) => {
  await PROBLEM_FACTORIES.delivery_failed(seller)
  await openApp('/orders', { seller })
  await pressButtons(page, 'Send again, order 1001', 'Send again')
  await expectNoOrderToNeedAction(page)
})

test('an unpaid order is cleared by Cancel', async ({
  page,
  openApp,
  seller,
}) => {
  await PROBLEM_FACTORIES.unpaid(seller)
  await openApp('/orders', { seller })
  await pressButtons(page, /^Amina Wanjiru/, 'More actions', 'Cancel order')
  await page.getByText('Nothing to refund').waitFor()
  await pressButtons(page, 'Cancel order', 'Back')
  await expectNoOrderToNeedAction(page)
})

for (const reason of ['wrong_amount', 'short_cash'] as const) {
  test(`${reason} is cleared by Dismiss`, async ({
    page,
    context,
    openApp,
    seller,
  }) => {
    await PROBLEM_FACTORIES[reason](seller, await context.newPage())
    await openApp('/orders', { seller })
    await pressButtons(page, 'Review, order 1001', 'Dismiss', 'Back')
    await expectNoOrderToNeedAction(page)
  })
}

test('cash paid on top of M-Pesa is cleared by giving it back', async ({
  page,
  context,
  openApp,
  seller,
}) => {
  await PROBLEM_FACTORIES.extra_cash(seller, await context.newPage())
  await openApp('/orders', { seller })
  await pressButtons(page, 'Review, order 1001', 'I gave it back', 'Back')
  await expectNoOrderToNeedAction(page)
})

test('a missing confirmation is cleared by the pasted M-Pesa message', async ({
  page,
  context,
  openApp,
  seller,
}) => {
  const receipt = await PROBLEM_FACTORIES.missing_confirmation(
    seller,
    await context.newPage(),
  )
  await openApp('/orders', { seller })
  await pressButtons(page, 'Enter M-Pesa code, order 1001')
  await page
    .getByRole('textbox', { name: 'M-Pesa code' })
    .fill(`${receipt.toLowerCase()} Confirmed. Ksh2,000.00 sent to RAFU`)
  await pressButtons(page, 'Check with M-Pesa', 'Done')
  await expectNoOrderToNeedAction(page)
})

test('a stock conflict is cleared by adding stock and dispatching', async ({
  page,
  context,
  openApp,
  seller,
}) => {
  await PROBLEM_FACTORIES.stock_conflict(seller, await context.newPage())
  await openApp('/orders', { seller })
  await pressButtons(
    page,
    'Review, order 1001',
    'Add stock',
    'Increase In stock',
    'Save changes',
    'Dispatch',
  )
  await dispatchToMusa(page)
  await pressButtons(page, 'Back')
  await expectNoOrderToNeedAction(page)
})

test('a failed refund is cleared by Retry refund', async ({
  page,
  context,
  openApp,
  seller,
}) => {
  await PROBLEM_FACTORIES.refund_failed(seller, await context.newPage())
  await openApp('/orders', { seller })
  await pressButtons(page, 'Retry refund, order 1001', /KES\s2,000$/)
  await expectNoOrderToNeedAction(page)
})

test('a failed text is cleared by Resend', async ({
  page,
  openApp,
  seller,
}) => {
  await PROBLEM_FACTORIES.message_failed(seller)
  await openApp('/orders', { seller })
  await pressButtons(page, 'Resend, order 1001', 'Resend')
  await expectNoOrderToNeedAction(page)
})
