import type { Page } from '@playwright/test'
import dayjs from 'dayjs'

import { captureScreen, createSeller, signInDemoOwner, test } from '../support'
import { PROBLEM_FACTORIES } from '../support/order-problems'
import { addOrder, addVariant } from '../../__tests__/support/test-orders'

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last().click()
}

async function openOrder(page: Page, buyerName: string) {
  await page.getByText(buyerName).first().click()
  await page.getByRole('button', { name: 'WhatsApp' }).waitFor()
}

async function scrollToEnd(page: Page) {
  await page.mouse.move(200, 400)
  await page.mouse.wheel(0, 3000)
}

test('inbox', async ({ page, openApp, server, context }) => {
  await openApp('/orders', { seller: await signInDemoOwner(server) })
  await page.getByText('Amina Wanjiru').waitFor()
  await captureScreen(page, 'orders-needs-action')

  await page.getByRole('tab', { name: /^Paid/ }).click()
  await page
    .getByText(/^You receive/)
    .first()
    .waitFor()
  await captureScreen(page, 'orders-paid')

  await page.getByRole('tab', { name: /^Out/ }).click()
  await page.getByText('Dennis Kiprop').waitFor()
  await captureScreen(page, 'orders-out')

  await page.getByRole('tab', { name: /^Done/ }).click()
  await page.getByText('Naomi Chebet').first().waitFor()
  await captureScreen(page, 'orders-done')

  await page.getByPlaceholder('Buyer, phone or order number').fill('zzz')
  await page.getByText(/No results/).waitFor()
  await captureScreen(page, 'orders-no-results')

  await page.getByRole('tab', { name: /^Needs action/ }).click()
  await page.getByText('Amina Wanjiru').waitFor()
  await context.setOffline(true)
  await page.getByText(/You're offline/).waitFor()
  await captureScreen(page, 'orders-offline')
})

test('paid order', async ({ page, openApp, server }) => {
  await openApp('/orders?tab=paid', { seller: await signInDemoOwner(server) })
  await openOrder(page, 'Grace Kamau')
  await captureScreen(page, 'order-paid')

  await pressButton(page, 'More actions')
  await captureScreen(page, 'order-menu')
  await pressButton(page, 'Cancel order')
  await page.getByText('Restock 1 item').waitFor()
  await captureScreen(page, 'order-cancel')
})

const PROBLEM_ORDERS = [
  {
    buyerName: 'Brian Odhiambo',
    name: 'wrong-amount',
    action: 'Send pay link',
  },
  {
    buyerName: 'Halima Yusuf',
    name: 'unconfirmed',
    action: 'Enter M-Pesa code',
  },
  {
    buyerName: "Kevin Ng'ang'a",
    name: 'not-delivered',
    action: 'Items returned',
  },
  { buyerName: 'Joy Nekesa', name: 'refund-failed', action: 'Retry refund' },
]

for (const { buyerName, name, action } of PROBLEM_ORDERS) {
  test(`order: ${name}`, async ({ page, openApp, server }) => {
    const seller = await signInDemoOwner(server)
    const { items } = await seller.api.get('/orders?tab=needs_action')
    const { id } = items.find(
      (order: { buyerName: string }) => order.buyerName === buyerName,
    )
    await openApp(`/order/${id}`, { seller })
    await page.getByRole('button', { name: 'WhatsApp' }).waitFor()
    await captureScreen(page, `order-${name}`)

    await pressButton(page, action)
    await page.getByRole('dialog').waitFor()
    await captureScreen(page, `order-${name}-sheet`)
  })
}

for (const reason of ['stock_conflict', 'short_cash', 'extra_cash'] as const) {
  test(`order: ${reason}`, async ({ page, context, openApp, seller }) => {
    await PROBLEM_FACTORIES[reason](seller, await context.newPage())
    await openApp('/orders', { seller })
    await pressButton(page, 'Review, order 1001')
    await page.getByRole('alert').waitFor()
    await captureScreen(page, `order-${reason.replace('_', '-')}`)
  })
}

test('delivered order', async ({ page, openApp, server }) => {
  await openApp('/orders?tab=done', { seller: await signInDemoOwner(server) })
  await openOrder(page, 'Naomi Chebet')
  await page
    .getByText(/^Rider/)
    .first()
    .waitFor()
  await captureScreen(page, 'order-delivered')
  await scrollToEnd(page)
  await captureScreen(page, 'order-timeline')
})

test('add order', async ({ page, openApp, server }) => {
  await openApp('/order/new', { seller: await signInDemoOwner(server) })
  await page.getByText('Delivery area').waitFor()
  await captureScreen(page, 'order-new-empty')

  await pressButton(page, 'Choose a product')
  await page.getByText('Sold out').waitFor()
  await captureScreen(page, 'order-new-products')
  await pressButton(page, /Kitenge wrap dress/)
  await captureScreen(page, 'order-new-variants')
  await pressButton(page, /^M\b/)
  await pressButton(page, 'Earlier buyer')
  await page.getByText('Grace Kamau').waitFor()
  await captureScreen(page, 'order-new-buyers')
  await pressButton(page, /Grace Kamau/)
  await page.getByRole('dialog').waitFor({ state: 'detached' })
  await captureScreen(page, 'order-new')

  await page.getByLabel('Discount code').fill('save10')
  await page.getByText('Discount SAVE10').waitFor()
  await scrollToEnd(page)
  await captureScreen(page, 'order-new-payment')
})

test('add order with refused input', async ({ page, openApp, seller }) => {
  await addVariant(seller, { stock: 1, price: 6_000_00 })
  await openApp('/order/new', { seller })
  await pressButton(page, 'Choose a product')
  await pressButton(page, /Kikoi scarf/)
  await pressButton(page, /^Increase/)
  await page.getByText('Only 1 in stock').waitFor()
  await pressButton(page, /^Add order/)
  await captureScreen(page, 'order-new-errors')

  await page.getByRole('radio', { name: 'Cash on delivery' }).click()
  await scrollToEnd(page)
  await captureScreen(page, 'order-new-cash-limit')
})

test('an unpaid order', async ({ page, openApp, seller }) => {
  await PROBLEM_FACTORIES.unpaid(seller)
  await openApp('/orders', { seller })
  await openOrder(page, 'Amina Wanjiru')
  await captureScreen(page, 'order-unpaid')

  await pressButton(page, 'More actions')
  await pressButton(page, 'Cancel order')
  await page.getByText('Nothing to refund').waitFor()
  await captureScreen(page, 'order-cancel-unpaid')
  await pressButton(page, 'Cancel order')
  await page.getByText('Order cancelled').waitFor()
  await captureScreen(page, 'order-cancelled')

  await pressButton(page, 'Back')
  await page.getByText("You're all caught up").waitFor()
  await captureScreen(page, 'orders-caught-up')
})

test('customers', async ({ page, openApp, server }) => {
  await openApp('/customers', { seller: await signInDemoOwner(server) })
  await page.getByText('Grace Kamau').waitFor()
  await captureScreen(page, 'customers')

  await page.getByText('Grace Kamau').click()
  await page.getByText('Paid', { exact: true }).waitFor()
  await captureScreen(page, 'customer')
  await pressButton(page, 'Block number')
  await captureScreen(page, 'customer-block')
  await pressButton(page, 'Block number')
  await page.getByText("This number can't order").waitFor()
  await captureScreen(page, 'customer-blocked')
})

test('failed texts', async ({ page, openApp, seller, server }) => {
  await server.api.post('/dev/providers/sms', { mode: 'down' })
  await seller.api.post('/bills', {
    customerName: 'Mercy Achieng',
    customerPhone: '0722 000 111',
    dueDate: dayjs().add(7, 'day').format('YYYY-MM-DD'),
    lines: [{ description: 'Tailoring', quantity: 1, unitPrice: 1_500_00 }],
  })
  await PROBLEM_FACTORIES.message_failed(seller)

  await openApp('/orders', { seller })
  await page.getByText(/^Bill INV/).waitFor()
  await page.getByText('Text not sent').waitFor()
  await captureScreen(page, 'orders-failed-texts')
  await pressButton(page, /^Resend, order/)
  await page.getByText("Don't send it").waitFor()
  await captureScreen(page, 'order-resend')
})

test('no orders yet', async ({ page, openApp, seller }) => {
  await openApp('/customers', { seller })
  await page.getByRole('button', { name: 'Add order' }).waitFor()
  await captureScreen(page, 'customers-empty')

  await openApp('/orders', { seller })
  await page.getByText('No orders yet').waitFor()
  await captureScreen(page, 'orders-empty')
})

test('a Ugandan shop', async ({ page, openApp, server }) => {
  const seller = await signInDemoOwner(server, 'kampala-crafts')
  await openApp('/orders?tab=all', { seller })
  await page.getByText(/^UGX/).first().waitFor()
  await captureScreen(page, 'orders-uganda')
  await openApp('/order/new', { seller })
  await page.getByText('How will the buyer pay?').waitFor()
  await scrollToEnd(page)
  await captureScreen(page, 'order-new-uganda')
})

test('orders in Swahili at 320 dp', async ({ page, openApp, server }) => {
  await page.setViewportSize({ width: 320, height: 640 })
  const seller = await createSeller(server)
  const variantId = await addVariant(seller, {
    price: 1_250_000_00,
    name: 'Handwoven Maasai beaded wedding collar, large',
  })
  await addOrder(seller, {
    variantId,
    method: 'card',
    buyerName: "Wanjirũ Ng'ang'a Mwakio-Odhiambo Chebet",
  })
  await addOrder(seller)
  await openApp('/orders?tab=all', { seller, language: 'sw' })
  await page.getByText(/^Wanjirũ/).waitFor()
  await captureScreen(page, 'orders-narrow')
  await openOrder(page, 'Wanjirũ')
  await captureScreen(page, 'order-narrow')
})
