import { createPhoneNumber, type TestSeller } from './test-seller'
import type { TestServer } from './test-server'

/** A KES 2,000 bill to a new phone number. */
export function addBill(seller: TestSeller) {
  return seller.api.post('/bills', {
    customerName: 'Amina Wanjiru',
    customerPhone: createPhoneNumber(),
    dueDate: `${new Date().getFullYear() + 1}-01-15`,
    lines: [{ description: 'Kikoi scarf', quantity: 2, unitPrice: 1_000_00 }],
  })
}

/** Submits the payment form of a bill's or an order's page. */
export function startMpesaPayment(server: TestServer, pageUrl: string) {
  return server.api.post(
    new URL(pageUrl).pathname,
    new URLSearchParams({ paymentMethod: 'mpesa' }),
  )
}
