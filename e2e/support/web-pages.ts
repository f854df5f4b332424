import path from 'node:path'

import { expect, type Page } from '@playwright/test'

import { readOneTimeCode } from '../../__tests__/support/test-seller'
import type { TestServer } from '../../__tests__/support/test-server'
import { SCREENSHOT_DIRECTORY } from './page-helpers'

const VIEWPORT_HEIGHT = 800

export async function expectNoOverflow(page: Page) {
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(
    page.viewportSize()?.width,
  )
}

/** Writes `screenshots/web-<name>-<width>.png`. Web pages follow their theme, not the colour scheme. */
export async function capturePage(
  page: Page,
  name: string,
  widths = [360, 1280],
) {
  for (const width of widths) {
    await page.setViewportSize({ width, height: VIEWPORT_HEIGHT })
    await page.waitForFunction(() =>
      [...document.images].every((image) => {
        image.loading = 'eager'
        return image.complete
      }),
    )
    // The sticky action bar would otherwise cover the middle of the full page.
    await page.evaluate(() =>
      document
        .querySelector('.action-bar')
        ?.parentElement?.scrollIntoView(false),
    )
    await page.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, `web-${name}-${width}.png`),
      fullPage: true,
      animations: 'disabled',
      scale: 'css',
    })
    await expectNoOverflow(page)
  }
}

/** Captures the page in English, then reloads it in Swahili at 320 px. */
export async function captureBothLanguages(page: Page, name: string) {
  await capturePage(page, name)
  await page.getByRole('link', { name: 'Kiswahili' }).click()
  await page.locator('html[lang=sw]').waitFor()
  await capturePage(page, `${name}-swahili`, [320])
  await page.getByRole('link', { name: 'English' }).click()
  await page.locator('html[lang=en]').waitFor()
}

export async function requestSignInCode(
  page: Page,
  areaUrl: string,
  identifier: string,
) {
  await page.goto(areaUrl)
  await page.getByLabel(/email/i).fill(identifier)
  await page.getByRole('button', { name: 'Send code' }).click()
  await page.waitForURL(/\/sign-in\/code/)
}

export async function signInToArea(
  page: Page,
  server: TestServer,
  areaPath: string,
  identifier: string,
) {
  await requestSignInCode(page, server.url + areaPath, identifier)
  await page.getByLabel('Code').fill(await readOneTimeCode(server, identifier))
  await page.getByRole('button', { name: 'Sign in' }).click()
  await page.getByRole('button', { name: 'Sign out' }).waitFor()
}
