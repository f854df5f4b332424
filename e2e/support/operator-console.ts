import type { Page } from '@playwright/test'

import { readOneTimeCode } from '../../__tests__/support/test-seller'
import type { TestServer } from '../../__tests__/support/test-server'
import { choosePhotos } from './page-helpers'

const OPERATOR_EMAIL = 'operator@rafu.test'

export async function requestOperatorCode(page: Page, server: TestServer) {
  await page.goto(`${server.url}/operator`)
  await page.getByLabel('Email').fill(OPERATOR_EMAIL)
  await page.getByRole('button', { name: 'Send code' }).click()
  await page.getByLabel('Code').waitFor()
}

export async function signInOperator(page: Page, server: TestServer) {
  await requestOperatorCode(page, server)
  await page
    .getByLabel('Code')
    .fill(await readOneTimeCode(server, OPERATOR_EMAIL))
  await page.getByRole('button', { name: 'Sign in' }).click()
  await page.getByRole('heading', { name: 'IDs to review' }).waitFor()
}

/** Fills the app's ID form with the demo's specimen card. */
export async function fillIdForm(page: Page, fullName: string) {
  await page.getByLabel(/^Full name/).fill(fullName)
  for (const side of ['Front', 'Back']) {
    await page.getByRole('button', { name: `Add photo: ${side}` }).click()
    await choosePhotos(
      page.getByRole('button', { name: 'Choose from library' }),
      [
        `${__dirname}/../../server/dev/seed/images/id-${side.toLowerCase()}.jpg`,
      ],
    )
    await page.getByRole('button', { name: `Change photo: ${side}` }).waitFor()
    await page.getByRole('dialog').waitFor({ state: 'hidden' })
  }
}
