import type { Page } from '@playwright/test'

import type { TestServer } from '../../__tests__/support/test-server'
import { choosePhotos } from './page-helpers'
import { requestSignInCode, signInToArea } from './web-pages'

const OPERATOR_EMAIL = 'operator@rafu.test'

export function requestOperatorCode(page: Page, server: TestServer) {
  return requestSignInCode(page, `${server.url}/operator`, OPERATOR_EMAIL)
}

export function signInOperator(page: Page, server: TestServer) {
  return signInToArea(page, server, '/operator', OPERATOR_EMAIL)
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
