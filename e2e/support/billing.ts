import type { Page } from '@playwright/test'

import {
  createPhoneNumber,
  type TestSeller,
} from '../../__tests__/support/test-seller'
import { DAY_MS, type TestServer } from '../../__tests__/support/test-server'
import { signInToArea } from './web-pages'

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

export function signInToAccount(page: Page, server: TestServer, phone: string) {
  return signInToArea(page, server, '/account', phone)
}
