import type { Page } from '@playwright/test'

import { test } from '../support'
import {
  requestOperatorCode,
  signInOperator,
} from '../support/operator-console'

async function captureBothWidths(page: Page, name: string) {
  for (const [device, width] of [
    ['phone', 390],
    ['desktop', 1280],
  ] as const) {
    await page.setViewportSize({ width, height: 800 })
    await page.screenshot({
      path: `${__dirname}/../../screenshots/operator-${name}-${device}.png`,
      fullPage: true,
    })
  }
}

test('operator sign-in', async ({ page, server }) => {
  await page.goto(`${server.url}/operator`)
  await captureBothWidths(page, 'sign-in')
  await requestOperatorCode(page, server)
  await page.getByLabel('Code').fill('1')
  await page.getByRole('button', { name: 'Sign in' }).click()
  await page.getByRole('alert').waitFor()
  await captureBothWidths(page, 'wrong-code')
})

test('operator console', async ({ page, server }) => {
  await signInOperator(page, server)
  for (const section of ['ids', 'payments', 'refunds', 'payouts', 'shops']) {
    await page.goto(`${server.url}/operator/${section}`)
    await captureBothWidths(page, section)
    await page.locator('a.console-row').first().click()
    await page.waitForURL(`**/${section}/*`)
    await captureBothWidths(page, `${section}-record`)
  }

  await page.goto(`${server.url}/operator/payouts`)
  await page.getByRole('link', { name: 'Ready to send' }).click()
  await page.getByRole('button', { name: 'Start transfer' }).click()
  await page.getByLabel('Transaction reference').fill('FT2701100123')
  await captureBothWidths(page, 'payouts-started')
  await page.getByRole('button', { name: 'Mark as sent' }).click()
  await page.getByText('The payout is marked as sent').waitFor()
  await captureBothWidths(page, 'payouts-done')

  await page.goto(`${server.url}/operator/shops?search=nothing`)
  await captureBothWidths(page, 'shops-no-results')
  await page.goto(`${server.url}/operator/audit?lang=sw`)
  await captureBothWidths(page, 'audit-swahili')
})
