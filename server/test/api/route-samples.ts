import { randomUUID } from 'node:crypto'
import { z } from 'zod'
import type { Route } from '../../src/api/framework/route.js'
import type { TestServer } from '../support/test-server.js'

/** The query that finds a real value of each path parameter in one business. */
const PARAMETER_QUERIES = {
  orderId:
    "select id from orders where business_id = ? order by status = 'cod_confirmed' desc",
  productId: 'select id from products where business_id = ?',
  areaId: 'select id from delivery_areas where business_id = ?',
  discountId: 'select id from discounts where business_id = ?',
  linkId: 'select id from tracking_links where business_id = ?',
  subscriberId: 'select id from subscribers where business_id = ?',
  campaignId: 'select id from campaigns where business_id = ?',
  invitationId: 'select id from invitations where business_id = ?',
  itemId: 'select id from action_items where business_id = ?',
  billId: 'select id from bills where business_id = ?',
  phone: 'select phone from customers where business_id = ?',
  userId:
    "select user_id from members where business_id = ? and role <> 'owner'",
  variantId:
    'select variants.id from variants join products on products.id = product_id where business_id = ? and stock > 1',
}

/** Real ids of `businessId` by parameter name, where it has such a row. */
export function getResourceIds(
  server: TestServer,
  businessId: string,
): Record<string, string> {
  const entries = Object.entries(PARAMETER_QUERIES).map(([name, query]) => [
    name,
    server.context.db.$client.prepare(query).pluck().get(businessId),
  ])
  return { businessId, ...Object.fromEntries(entries.filter(([, id]) => id)) }
}

export function listPathParameters(route: Route) {
  return Array.from(route.path.matchAll(/:(\w+)/g), ([, name]) => name)
}

export function buildPath(route: Route, ids: Record<string, string>) {
  return route.path.replace(/:(\w+)/g, (_match, name) =>
    encodeURIComponent(ids[name] ?? randomUUID()),
  )
}

/** A value that `schema` is likely to accept, with every optional field present. */
export function createSample(
  schema: z.ZodType | undefined,
  ids: Record<string, string>,
) {
  return (
    schema &&
    createSampleValue(
      z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }),
      '',
      ids,
    )
  )
}

function createSampleValue(schema, name, ids, root = schema) {
  const createChild = (child, childName = name) =>
    createSampleValue(child, childName, ids, root)
  if (schema.$ref) return createChild(root.$defs[schema.$ref.split('/').at(-1)])
  const choices = schema.anyOf ?? schema.oneOf
  if (choices) return createChild(choices[0])
  if (schema.enum || 'const' in schema) return schema.enum?.[0] ?? schema.const
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {})
          .filter(([key]) => key !== 'cursor')
          .map(([key, child]) => [key, createChild(child, key)]),
      )
    case 'array':
      return /imageIds/i.test(name)
        ? []
        : [createChild(schema.items, name.replace(/s$/, ''))]
    case 'integer':
    case 'number':
      return /price|fee|amount/i.test(name)
        ? 100_00
        : Math.max(schema.minimum ?? 1, 1)
    case 'boolean':
      return true
    default:
      return createSampleText(schema, name, ids)
  }
}

function createSampleText(schema, name, ids) {
  if (/phone|whatsapp|identifier/i.test(name)) return '0712 345 678'
  if (ids[name]) return ids[name]
  if (/email/i.test(name)) return 'amina@example.com'
  if (/primary|accent/.test(name)) return '#0f4c4f'
  if (schema.format === 'date') return '2027-03-20'
  return schema.format === 'uuid' ? randomUUID() : 'Sample'
}

/** Copies of `sample` in which one field, at any depth, is `replacement`. */
export function listMutations(sample, replacement) {
  if (typeof sample !== 'object' || sample === null) return []
  return Object.entries(sample).flatMap(([key, child]) =>
    [replacement, ...listMutations(child, replacement)].map((value) =>
      Object.assign(Array.isArray(sample) ? [...sample] : { ...sample }, {
        [key]: value,
      }),
    ),
  )
}
