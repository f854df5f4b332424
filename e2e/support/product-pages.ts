import path from 'node:path'

import type { Page } from '@playwright/test'

export function getDemoPhotoPath(name: string) {
  return path.join(__dirname, `../../server/dev/seed/images/${name}.jpg`)
}

/** Earlier screens of the stack stay in the document, hidden. */
export function getButton(page: Page, name: string | RegExp) {
  return page
    .getByRole('button', { name, exact: true })
    .filter({ visible: true })
    .last()
}
