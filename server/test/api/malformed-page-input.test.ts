import { afterAll, beforeAll, describe, expect, it } from 'vitest'
import { getDemoShop } from '../../dev/seed/demo-step.js'
import { TEST_PHONES } from '../../dev/test-logins.js'
import {
  OPERATOR_EMAIL,
  startTestServer,
  type TestServer,
} from '../support/test-server.js'
import {
  createSameOriginBrowser,
  signInToArea,
} from '../support/web-session.js'
import { MALFORMED_TEXTS } from './malformed-values.js'
import { getResourceIds } from './route-samples.js'

const PAGE_PATHS = [
  '/',
  '/:slug',
  '/:slug/p/:itemNumber',
  '/:slug/p/:itemNumber/restock',
  '/:slug/subscribe',
  '/:slug/cart',
  '/:slug/cart/:variantId',
  '/:slug/checkout',
  '/o/:orderToken',
  '/o/:orderToken/receipt.pdf',
  '/r/:riderToken',
  '/b/:billToken',
  '/b/:billToken/invoice.pdf',
  '/t/:linkToken',
  '/u/:unsubscribeToken',
  '/u/:unsubscribeToken/resubscribe',
  '/media/:imageId/:fileName',
  '/assets/:fileName',
  '/account/businesses/:businessId',
  '/account/purchases/:id',
  '/account/sign-in',
  '/account/sign-in/code',
  '/operator/shops',
  '/operator/shops/:businessId',
  '/operator/audit',
  '/operator/ids/:id',
  '/operator/ids/:id/front.jpg',
  '/operator/payments/:id',
  '/operator/refunds/:id',
  '/operator/payouts/:id',
  '/webhooks/card',
  '/webhooks/mobile-money/prompts/:callbackToken',
  '/webhooks/mobile-money/receipts/:callbackToken',
  '/webhooks/mobile-money/refunds/:refundToken',
  '/webhooks/mobile-money/payouts/:payoutToken',
]

const VALUE_QUERIES = {
  orderToken: "select token from orders where status = 'pending_payment'",
  riderToken: "select token from rider_links where status = 'open'",
  billToken: "select token from bills where status = 'sent'",
  linkToken: 'select token from tracking_links',
  unsubscribeToken: 'select unsubscribe_token from subscribers',
  imageId: 'select id from images',
  id: 'select id from id_submissions order by submitted_at desc',
  callbackToken: 'select callback_token from payments',
  refundToken: 'select submission_token from refunds',
  payoutToken: 'select result_token from payouts',
}

const VALID_FORM = {
  buyerName: 'Amina',
  buyerPhone: '0712345678',
  address: 'Gate 4',
  paymentMethod: 'mpesa',
  quantity: '1',
}

const FIELD_NAMES =
  `action address areaId buyerEmail buyerName buyerPhone cash code cursor discountCode email expectedTotal
  idempotencyKey identifier intent lang page paymentMethod phone plan q quantity reason receipt search size variantId`.split(
    /\s+/,
  )

const COOKIE_NAMES = [
  'cart',
  'discount',
  'language',
  'link_visit',
  'session',
  'sign_in_identifier',
]

let server: TestServer
let values: Record<string, string>

beforeAll(async () => {
  server = await startTestServer({ rateLimitMultiplier: 100_000 })
  await server.seedDemoData()
  const { id, slug } = getDemoShop(server.context, 'zuri-threads')
  const entries = Object.entries(VALUE_QUERIES).map(([name, query]) => [
    name,
    server.context.db.$client.prepare(query).pluck().get(),
  ])
  values = {
    ...getResourceIds(server, id),
    ...Object.fromEntries(entries),
    slug,
    itemNumber: '1',
    fileName: '160.webp',
  }
})

afterAll(() => server.close())

function openBrowser(path) {
  if (path.startsWith('/account'))
    return signInToArea(server, '/account', TEST_PHONES.owner)
  return path.startsWith('/operator')
    ? signInToArea(server, '/operator', OPERATOR_EMAIL)
    : createSameOriginBrowser(server)
}

function listRequests(browser, path) {
  const buildUrl = (overrides = {}) =>
    path.replace(/:(\w+)/g, (_match, name) =>
      encodeURIComponent(overrides[name] ?? values[name]),
    )
  const url = buildUrl()
  const texts = MALFORMED_TEXTS.map((text) => text.toWellFormed())
  const form = {
    ...VALID_FORM,
    variantId: values.variantId,
    areaId: values.areaId,
  }
  const forms = [
    // Every field at once, then each field of a valid checkout alone.
    ...texts.map((text) =>
      Object.fromEntries(FIELD_NAMES.map((name) => [name, text])),
    ),
    ...texts.flatMap((text) =>
      Object.keys(form).map((name) => ({ ...form, [name]: text })),
    ),
    ...['delivered', 'failed', 'mpesa', 'resend', 'apply-code'].map(
      (intent) => ({ intent, cash: '-1', phone: '\0', discountCode: '\0' }),
    ),
  ]
  const encodedForms = [
    ...forms.map((fields) =>
      String(new URLSearchParams(fields)).slice(0, 12_000),
    ),
    FIELD_NAMES.map((name) => `${name}=1&${name}=2&${name}[a]=3`).join('&'),
    '%E0%A4%A=%',
  ]
  return [
    ...Array.from(path.matchAll(/:(\w+)/g)).flatMap(([, name]) =>
      texts.map((text) => () => browser.get(buildUrl({ [name]: text }))),
    ),
    ...encodedForms.flatMap((encoded) => [
      () => browser.get(`${url}?${encoded}`),
      () => browser.post(url).send(encoded),
    ]),
    ...['j:{"a":1}', 's:forged', '%', '[[]]'].map(
      (text) => () =>
        server.http
          .get(url)
          .set(
            'Cookie',
            COOKIE_NAMES.map((name) => `${name}=${text}`).join('; '),
          ),
    ),
    ...['{', 'null', '{"Body":{"stkCallback":{}}}', '{"Result":[]}'].map(
      (body) => () => browser.post(url).type('json').send(body),
    ),
    () => browser.post(url),
    () =>
      browser
        .post(url)
        .type('multipart/form-data; boundary=x')
        .send('--broken'),
    () => browser.post(url).send('x'.repeat(300_000)),
  ]
}

describe('malformed input to pages and webhooks', () => {
  it.each(PAGE_PATHS)('never makes %s answer 5xx', async (path) => {
    const failures = []
    for (const sendRequest of listRequests(await openBrowser(path), path)) {
      const { status, request } = await sendRequest()
      if (status >= 500)
        failures.push(`${request.method} ${request.url.slice(0, 200)}`)
    }
    expect(failures).toEqual([])
  })
})
