import type { Page, Route } from '@playwright/test'

import { createDraft } from '../../__tests__/support/test-marketing'
import {
  captureScreen,
  expect,
  signInDemoOwner,
  test,
  type TestSeller,
} from '../support'

interface AppRoute {
  name: string
  path: string | ((seller: TestSeller) => Promise<string>)
  /** The demo shop; zuri-threads by default. */
  slug?: string
  isSignedOut?: true
  /** False if the screen needs no response, so it has no loading or error state. */
  hasQuery?: false
}

/** The path of the first item of `listUrl`. */
function createItemPath(listUrl: string, pathTemplate: string, key = 'id') {
  return async ({ api }: TestSeller) =>
    pathTemplate.replace(
      '*',
      encodeURIComponent((await api.get(listUrl)).items[0][key]),
    )
}

async function getInvoicePath({ api, business }: TestSeller) {
  const [bill] = (await api.get('/bills')).items
  const url = `/businesses/${business.id}/bills/${bill.id}/document?type=invoice`
  return `/document?${new URLSearchParams({ url })}`
}

// One line per route keeps the table readable.
// prettier-ignore
const ROUTES: AppRoute[] = [
  { name: 'sign-in', path: '/sign-in', isSignedOut: true, hasQuery: false },
  { name: 'verify-code', path: '/verify-code?identifier=%2B254712345678', isSignedOut: true, hasQuery: false },
  { name: 'businesses', path: '/businesses' },
  { name: 'business-new', path: '/businesses/new' },
  { name: 'settings', path: '/settings', hasQuery: false },
  { name: 'delete-account', path: '/delete-account' },
  { name: 'not-found', path: '/missing', hasQuery: false },
  { name: 'home', path: '/' },
  { name: 'more', path: '/more', hasQuery: false },
  { name: 'notifications', path: '/notifications' },
  { name: 'plan', path: '/plan' },
  { name: 'staff', path: '/staff', slug: 'savanna-home' },
  { name: 'pending-edits', path: '/pending-edits', hasQuery: false },
  { name: 'orders', path: '/orders' },
  { name: 'order', path: createItemPath('/orders?tab=paid', '/order/*') },
  { name: 'order-new', path: '/order/new' },
  { name: 'customers', path: '/customers' },
  { name: 'customer', path: createItemPath('/customers', '/customers/*', 'phone') },
  { name: 'rider-cash', path: '/rider-cash' },
  { name: 'export', path: '/export', hasQuery: false },
  { name: 'document', path: getInvoicePath },
  { name: 'products', path: '/products' },
  { name: 'product', path: createItemPath('/products', '/product/*') },
  { name: 'product-new', path: '/product/new', hasQuery: false },
  { name: 'product-bulk', path: '/product/bulk', hasQuery: false },
  { name: 'bills', path: '/bills' },
  { name: 'bill', path: createItemPath('/bills', '/bills/*') },
  { name: 'bill-new', path: '/bills/new', hasQuery: false },
  { name: 'payouts', path: '/payouts' },
  { name: 'payout-destination', path: '/payouts/destination' },
  { name: 'statement', path: '/payouts/statement' },
  { name: 'id-verification', path: '/id-verification' },
  { name: 'site-designer', path: '/site-designer', hasQuery: false },
  { name: 'business-settings', path: '/business-settings', hasQuery: false },
  { name: 'delivery-areas', path: '/delivery-areas' },
  { name: 'discounts', path: '/discounts' },
  { name: 'discount', path: createItemPath('/discounts', '/discounts/*') },
  { name: 'discount-new', path: '/discounts/new', hasQuery: false },
  { name: 'tracking-links', path: '/tracking-links' },
  { name: 'email-marketing', path: '/email-marketing', slug: 'savanna-home' },
  { name: 'campaign', path: createItemPath('/campaigns', '/campaigns/*'), slug: 'savanna-home' },
  { name: 'campaign-new', path: '/campaigns/new', slug: 'savanna-home', hasQuery: false },
  { name: 'campaign-preview', path: async (seller) => `/campaigns/${(await createDraft(seller)).id}/preview`, slug: 'savanna-home' },
]

function getPath({ path }: AppRoute, seller: TestSeller) {
  return typeof path === 'string' ? path : path(seller)
}

async function waitForContent(page: Page) {
  await page.getByRole('button').first().waitFor()
  await expect(page.getByLabel(/^(Loading|Inapakia)$/)).toHaveCount(0)
}

function failRequest(route: Route) {
  return route.fulfill({
    status: 500,
    json: { code: 'internal_error', message: 'Simulated server error' },
  })
}

/** Leaves API requests pending. Returns the function that fails them, and all later ones. */
async function delayRequests(page: Page, { server, business }: TestSeller) {
  // Every screen of a business needs the business itself.
  const passedPaths = [`/businesses/${business.id}`, '/health']
  const isDelayed = ({ origin, pathname }: URL) =>
    origin === server.url &&
    !passedPaths.includes(pathname) &&
    !pathname.startsWith('/media/')
  // A socket connection would refetch the failed queries.
  await page.routeWebSocket(/socket\.io/, () => undefined)
  const pendingRoutes: Route[] = []
  let isFailing = false
  await page.route(isDelayed, (route) =>
    isFailing ? failRequest(route) : pendingRoutes.push(route),
  )
  return async () => {
    isFailing = true
    await Promise.all(pendingRoutes.map(failRequest))
  }
}

test.describe.configure({ mode: 'parallel' })

for (const route of ROUTES) {
  const { name, slug, isSignedOut, hasQuery = true } = route

  test(`${name} at 320 dp in Swahili, online and offline`, async ({
    page,
    context,
    openApp,
    server,
  }) => {
    const seller = await signInDemoOwner(server, slug)
    await page.setViewportSize({ width: 320, height: 640 })
    await openApp(await getPath(route, seller), {
      seller: isSignedOut ? undefined : seller,
      language: 'sw',
    })
    await waitForContent(page)
    await captureScreen(page, `state-${name}-narrow`)
    await context.setOffline(true)
    await captureScreen(page, `state-${name}-narrow-offline`)
  })

  if (!hasQuery) continue

  test(`${name} without cached data`, async ({
    page,
    context,
    openApp,
    server,
  }) => {
    const seller = await signInDemoOwner(server, slug)
    const failRequests = await delayRequests(page, seller)
    await openApp(await getPath(route, seller), { seller })
    await page.getByRole('progressbar').first().waitFor()
    await captureScreen(page, `state-${name}-loading`)

    await failRequests()
    const retryButton = page.getByRole('button', { name: 'Try again' }).first()
    await retryButton.waitFor()
    await captureScreen(page, `state-${name}-error`)

    await context.setOffline(true)
    await retryButton.click()
    await page
      .getByText(/Not on this phone yet|load when you're back online/)
      .first()
      .waitFor()
    await captureScreen(page, `state-${name}-offline`)
  })
}
