import path from 'node:path'

import AxeBuilder from '@axe-core/playwright'
import { expect, type Locator, type Page } from '@playwright/test'

export const PHOTO_PATH = path.join(
  __dirname,
  '../../__tests__/support/photo.jpg',
)
export const SCREENSHOT_DIRECTORY = path.join(__dirname, '../../screenshots')
const ANIMATION_DURATION_MS = 500
/** Chromium's PDF viewer fires no event when it has painted. */
const PDF_PAINT_DURATION_MS = 2_000

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze()
  expect(
    violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html}`),
    ),
  ).toEqual([])
}

/** Presses `trigger` and answers the file chooser that it opens. */
export async function choosePhotos(
  trigger: Locator,
  photoPaths = [PHOTO_PATH],
) {
  const [fileChooser] = await Promise.all([
    trigger.page().waitForEvent('filechooser'),
    trigger.click(),
  ])
  await fileChooser.setFiles(photoPaths)
}

/** What the app passed to the share sheet and the notification centre. */
export function readDeviceLog(page: Page): Promise<{
  sharedTexts: string[]
  sharedFiles: { uri: string; mimeType: string }[]
  notifications: { title: string; body: string }[]
}> {
  return page.evaluate(() => Reflect.get(window, 'deviceLog'))
}

/** Writes `screenshots/<name>-light.png` and `screenshots/<name>-dark.png`. */
export async function captureScreen(
  page: Page,
  name: string,
  { fullPage = false } = {},
) {
  if (await page.getByTitle('PDF', { exact: true }).isVisible())
    await page.waitForTimeout(PDF_PAINT_DURATION_MS)
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme })
    await page.waitForTimeout(ANIMATION_DURATION_MS)
    await page.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, `${name}-${colorScheme}.png`),
      fullPage,
    })
  }
  await page.emulateMedia({ colorScheme: 'light' })
}
