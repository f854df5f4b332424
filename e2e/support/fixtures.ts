import { test as baseTest } from '@playwright/test'

import {
  createSeller,
  createStoredState,
  type StartOptions,
  type TestSeller,
} from '../../__tests__/support/test-seller'
import {
  startTestServer,
  type TestServer,
} from '../../__tests__/support/test-server'

interface TestFixtures {
  /** A new user with an empty shop on the Free plan. */
  seller: TestSeller
  /** An empty server for one test, which may advance its clock or change its providers. */
  isolatedServer: TestServer
  /** Loads the preview at `route`, against this worker's server. */
  openApp: (route: string, options?: StartOptions) => Promise<void>
}

interface WorkerFixtures {
  /** An in-memory server with the demo data, shared by a worker's tests. */
  server: TestServer
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const server = await startTestServer({ isSeeded: true })
      await provide(server)
      await server.stop()
    },
    { scope: 'worker', timeout: 150_000 },
  ],

  seller: async ({ server }, provide) => provide(await createSeller(server)),

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  isolatedServer: async ({}, provide) => {
    const server = await startTestServer()
    await provide(server)
    await server.stop()
  },

  openApp: async ({ page, server }, provide) => {
    // Metro's sockets would reload the page whenever a source file changes.
    await page.routeWebSocket(/\/(hot|message)\b/, () => undefined)

    await provide(async (route, options = {}) => {
      const { secureItems, storeItems } = createStoredState(options)
      // A static file gives access to the origin's storage without starting the app.
      await page.goto('/blank.txt')
      await page.evaluate(
        ({ items, apiUrl }) => {
          Object.assign(localStorage, items)
          sessionStorage.setItem('rafu.preview.api-url', apiUrl)
        },
        { items: { ...secureItems, ...storeItems }, apiUrl: server.url },
      )
      await page.goto(route, { timeout: 100_000 })
    })
  },
})
