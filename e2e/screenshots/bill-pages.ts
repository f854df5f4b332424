import { createSeller, signInDemoOwner, test } from '../support'
import { sendBill } from '../support/billing'
import {
  LONG_SHOP_NAME,
  publishDesign,
  SITE_THEMES,
} from '../support/shop-pages'
import { captureBothLanguages } from '../support/web-pages'

test('bill pages', async ({ page, server }) => {
  const { api } = await signInDemoOwner(server)
  for (const status of ['sent', 'overdue', 'paid', 'void']) {
    const { items } = await api.get(`/bills?status=${status}`)
    await page.goto((await api.get(`/bills/${items.at(-1).id}`)).url)
    await captureBothLanguages(page, `bill-${status}`)
  }
})

for (const theme of SITE_THEMES) {
  test(`a seven-digit bill in the ${theme} theme`, async ({ page, server }) => {
    const seller = await createSeller(server, { name: LONG_SHOP_NAME })
    await publishDesign(seller, { theme })
    const bill = await sendBill(seller, {
      customerName: 'Mwanaisha Abdulrahman Wanjirũ-Odhiambo Events Limited',
      lines: [
        {
          description: 'Staff uniforms with the company logo, all sizes',
          quantity: 1200,
          unitPrice: 2_450_00,
        },
      ],
    })
    await page.goto(bill.url)
    await captureBothLanguages(page, `${theme}-bill`)
    await page.getByRole('button', { name: /^Pay/ }).click()
    await page.getByRole('button', { name: 'Decline this card' }).waitFor()
    await page.getByRole('button', { name: /^Pay/ }).click()
    await page.getByRole('link', { name: /Receipt/ }).waitFor()
    await captureBothLanguages(page, `${theme}-bill-paid`)
  })
}
