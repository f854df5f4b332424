import { execSync } from 'node:child_process'

import { defineConfig } from '@playwright/test'

const PREVIEW_PORT = 8095
// PREVIEW_URL names a running preview, which saves the export.
const PREVIEW_URL = process.env.PREVIEW_URL

function getChromiumPath(): string {
  return execSync(
    'command -v chromium || command -v chromium-browser || command -v google-chrome',
  )
    .toString()
    .trim()
}

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL ?? `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-KE',
    timezoneId: 'Africa/Nairobi',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? getChromiumPath(),
    },
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'e2e',
      testMatch: '*.spec.ts',
      testIgnore: 'e2e/screenshots/**',
    },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.ts',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: `npm run export:preview && serve dev/dist --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${PREVIEW_PORT}`,
        port: PREVIEW_PORT,
        timeout: 600_000,
        env: { NO_UPDATE_CHECK: '1' },
      },
})
