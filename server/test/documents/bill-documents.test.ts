import { expect, it } from 'vitest'
import {
  setUpBill,
  setUpDisputedBill,
  setUpPaidBill,
} from '../support/bills.js'
import { readPdfPages } from '../support/pdf.js'

it('gives the customer an invoice with a masked phone', async () => {
  const { server, path } = await setUpBill()
  const { body } = await server.http.get(`${path}/invoice.pdf`).expect(200)
  const [text] = await readPdfPages(body)
  for (const expected of [
    'Invoice',
    'INV-0001',
    'Kikoi scarf',
    'KES 2,000',
    '17 Mar 2027',
    '0712 ••• 678',
  ])
    expect(text).toContain(expected)
})

it('has no receipt before payment', async () => {
  const { server, path } = await setUpBill()
  expect((await server.http.get(`${path}/receipt.pdf`)).status).toBe(404)
})

it('gives the seller a receipt with the M-Pesa code and without fees', async () => {
  const { seller, bill, receipt } = await setUpPaidBill()
  const { body } = await seller.api
    .get(`/bills/${bill.id}/document?type=receipt`)
    .expect(200)
  const [text] = await readPdfPages(body)
  expect(text).toContain(receipt)
  expect(text).not.toContain('1,930')
})

it('marks the receipt as reversed after a lost dispute', async () => {
  const { server, path } = await setUpDisputedBill()
  const { body } = await server.http.get(`${path}/receipt.pdf`).expect(200)
  const [text] = await readPdfPages(body)
  expect(text).toContain('Payment reversed')
  expect(text).not.toContain('Amount paid')
})
