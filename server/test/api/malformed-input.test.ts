import { afterAll, beforeAll, describe, expect, it } from 'vitest'
import { getDemoShop } from '../../dev/seed/demo-step.js'
import { API_ROUTES } from '../../src/api/routes.js'
import { createSession } from '../../src/modules/auth/sessions.js'
import { updateBusiness } from '../../src/modules/businesses/businesses.js'
import { startTestServer, type TestServer } from '../support/test-server.js'
import { MALFORMED_TEXTS, MALFORMED_VALUES } from './malformed-values.js'
import {
  buildPath,
  createSample,
  getResourceIds,
  listMutations,
  listPathParameters,
} from './route-samples.js'

const MALFORMED_BODIES = [
  '',
  '{',
  'null',
  '[]',
  '"text"',
  '{"__proto__":{"admin":true}}',
  '['.repeat(50_000),
]

let server: TestServer
let ownerId: string
let ids: Record<string, string>

beforeAll(async () => {
  server = await startTestServer({ rateLimitMultiplier: 100_000 })
  await server.seedDemoData()
  const business = updateBusiness(
    server.context,
    getDemoShop(server.context, 'zuri-threads').id,
    { plan: 'pro' },
  )
  ownerId = business.ownerId
  ids = getResourceIds(server, business.id)
})

afterAll(() => server.close())

function listRequests(route) {
  const query = createSample(route.query, ids) ?? {}
  const body = createSample(route.body, ids)
  const toUrl = (pathIds, fields) =>
    `${buildPath(route, pathIds)}?${new URLSearchParams(fields)}`
  const url = toUrl(ids, query)
  const json = JSON.stringify(body)
  return [
    ...listPathParameters(route).flatMap((name) =>
      MALFORMED_TEXTS.map((text) => ({
        url: toUrl({ ...ids, [name]: text.toWellFormed() }, query),
        body: json,
      })),
    ),
    ...Object.keys(route.query?.shape ?? {}).flatMap((name) => [
      ...MALFORMED_TEXTS.map((text) => ({
        url: toUrl(ids, { ...query, [name]: text }),
        body: json,
      })),
      { url: `${url}&${name}=1&${name}=2`, body: json },
    ]),
    ...MALFORMED_VALUES.flatMap((value) => listMutations(body, value)).map(
      (mutation) => ({ url, body: JSON.stringify(mutation) }),
    ),
    ...(route.method === 'get'
      ? []
      : MALFORMED_BODIES.map((text) => ({ url, body: text }))),
    { url: url.replace('?', '%E0%A4%A?'), body: json },
    { url, body: '--broken', contentType: 'multipart/form-data; boundary=x' },
    { url, body: json, contentType: 'application/json; charset=unknown' },
  ]
}

describe('malformed input', () => {
  it.each(API_ROUTES)('never makes $operationId answer 5xx', async (route) => {
    const token = createSession(server.context, ownerId, 'app')
    const failures = []
    for (const { url, body, contentType = 'application/json' } of listRequests(
      route,
    )) {
      const response = await fetch(server.url + url, {
        method: route.method.toUpperCase(),
        headers: {
          Authorization: `Bearer ${token}`,
          'Content-Type': contentType,
        },
        body: route.method === 'get' ? undefined : body,
      })
      await response.arrayBuffer()
      if (response.status >= 500)
        failures.push(`${url.slice(0, 200)} ${body?.slice(0, 300)}`)
    }
    expect(failures).toEqual([])
  })
})
