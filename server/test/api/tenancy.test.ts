import { afterAll, beforeAll, describe, expect, it } from 'vitest'
import { getDemoShop } from '../../dev/seed/demo-step.js'
import { API_ROUTES } from '../../src/api/routes.js'
import { createSeller } from '../support/sellers.js'
import { startTestServer, type TestServer } from '../support/test-server.js'
import {
  buildPath,
  createSample,
  getResourceIds,
  listPathParameters,
} from './route-samples.js'

const RESOURCE_ROUTES = API_ROUTES.filter(
  (route) => listPathParameters(route).length > 1,
)

let server: TestServer
let otherBusinessIds: Record<string, string>

beforeAll(async () => {
  server = await startTestServer()
  await server.seedDemoData()
  const getShopIds = (slug) =>
    getResourceIds(server, getDemoShop(server.context, slug).id)
  otherBusinessIds = {
    ...getShopIds('savanna-home'),
    ...getShopIds('zuri-threads'),
  }
})

afterAll(() => server.close())

/** Every row that belongs to a business other than `businessId`. */
function readOtherBusinesses(businessId) {
  const database = server.context.db.$client
  const tables = database
    .prepare(
      "select m.name from sqlite_master m, pragma_table_info(m.name) c where m.type = 'table' and c.name = 'business_id'",
    )
    .pluck()
    .all()
  return JSON.stringify(
    tables.map((table) =>
      database
        .prepare(`select * from ${table} where business_id <> ?`)
        .all(businessId),
    ),
  )
}

describe("another business's resource id under one's own business", () => {
  it.each(RESOURCE_ROUTES)(
    'gives $operationId nothing to read or change',
    async (route) => {
      const { business, userApi } = createSeller(server, {
        plan: 'pro',
        verified: 'approved',
      })
      const ids = { ...otherBusinessIds, businessId: business.id }
      const rowsBefore = readOtherBusinesses(business.id)

      const response = await userApi[route.method](buildPath(route, ids))
        .query(createSample(route.query, ids) ?? {})
        .send(createSample(route.body, ids))

      const hasContent =
        response.status === 200 && response.body.items?.length !== 0
      expect(hasContent).toBe(false)
      expect(readOtherBusinesses(business.id) === rowsBefore).toBe(true)
    },
  )
})
