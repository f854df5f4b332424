import type { Page } from '@playwright/test'

import {
  createPhoneNumber,
  readOneTimeCode,
  type TestSeller,
} from '../../__tests__/support/test-seller'
import type { TestServer } from '../../__tests__/support/test-server'

const DAY_MS = 86_400_000

/** Sends a KES 2,000 bill to a new customer. */
export function sendBill(seller: TestSeller, overrides: object = {}) {
  return seller.api.post('/bills', {
    customerName: 'Amina Wanjiru',
    customerPhone: createPhoneNumber(),
    dueDate: new Date(Date.now() + 60 * DAY_MS).toISOString().slice(0, 10),
    lines: [
      { description: 'Kikoi scarf', quantity: 2, unitPrice: 850_00 },
      { description: 'Delivery to Ruaka', quantity: 1, unitPrice: 300_00 },
    ],
    ...overrides,
  })
}

export async function signInToAccount(
  page: Page,
  server: TestServer,
  phone: string,
) {
  await page.goto(`${server.url}/account`)
  await page.getByLabel('Phone number or email').fill(phone)
  await page.getByRole('button', { name: 'Send code' }).click()
  await page.waitForURL(/\/sign-in\/code/)
  await page.getByLabel('Code').fill(await readOneTimeCode(server, phone))
  await page.getByRole('button', { name: 'Sign in' }).click()
  await page.waitForURL(/\/account$/)
}
