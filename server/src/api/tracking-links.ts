import { z } from 'zod'
import type { Context } from '../context.js'
import { cursorSchema } from '../lib/pagination.js'
import { createTextSchema } from '../lib/validation.js'
import { getThumbnailUrl } from '../modules/media/image-urls.js'
import {
  archiveTrackingLink,
  createTrackingLink,
  getTrackingUrl,
  listTrackingLinks,
  renameTrackingLink,
  type TrackingLinkDetails,
} from '../modules/tracking-links/tracking-links.js'
import { defineBusinessRoute } from './framework/route.js'
import { createPageSchema } from './framework/schemas.js'

const MAX_LABEL_LENGTH = 60

const labelSchema = createTextSchema(MAX_LABEL_LENGTH).min(1)

const trackingLinkSchema = z
  .object({
    id: z.string(),
    label: z.string(),
    url: z.string(),
    targetProduct: z
      .object({
        id: z.string(),
        name: z.string(),
        thumbnailUrl: z.string().nullable(),
      })
      .nullable()
      .describe('Null for a link to the whole shop'),
    clicks: z.int(),
    orderCount: z.int(),
    salesAmount: z.int(),
    createdAt: z.int(),
  })
  .meta({ id: 'TrackingLink' })

const paramsSchema = z.object({ linkId: z.string() })

function toLinkResponse(
  { config }: Context,
  link: TrackingLinkDetails,
): z.input<typeof trackingLinkSchema> {
  return {
    ...link,
    url: getTrackingUrl(config, link),
    targetProduct: link.targetProduct && {
      ...link.targetProduct,
      thumbnailUrl: getThumbnailUrl(config, link.targetProduct.photos[0]),
    },
  }
}

export const trackingLinkRoutes = [
  defineBusinessRoute({
    operationId: 'listTrackingLinks',
    summary: 'List the tracking links with their clicks, orders and sales',
    method: 'get',
    path: '/tracking-links',
    permission: 'manage_marketing',
    query: z.object({ cursor: cursorSchema }),
    response: createPageSchema(trackingLinkSchema),
    handle: ({ context, business, query }) => {
      const { items, nextCursor } = listTrackingLinks(
        context,
        business.id,
        query.cursor,
      )
      return {
        items: items.map((link) => toLinkResponse(context, link)),
        nextCursor,
      }
    },
  }),

  defineBusinessRoute({
    operationId: 'createTrackingLink',
    summary: 'Create a tracking link to the shop or to one product',
    method: 'post',
    path: '/tracking-links',
    permission: 'manage_marketing',
    body: z.object({
      label: labelSchema,
      targetProductId: z.uuid().nullable().default(null),
    }),
    response: trackingLinkSchema,
    handle: ({ context, business, body }) =>
      toLinkResponse(context, createTrackingLink(context, business.id, body)),
  }),

  defineBusinessRoute({
    operationId: 'renameTrackingLink',
    summary: "Change a tracking link's label",
    method: 'patch',
    path: '/tracking-links/:linkId',
    permission: 'manage_marketing',
    params: paramsSchema,
    body: z.object({ label: labelSchema }),
    handle: ({ context, business, params, body }) =>
      renameTrackingLink(context, business.id, params.linkId, body.label),
  }),

  defineBusinessRoute({
    operationId: 'deleteTrackingLink',
    summary: 'Stop counting a link, which still opens its target',
    method: 'delete',
    path: '/tracking-links/:linkId',
    permission: 'manage_marketing',
    params: paramsSchema,
    handle: ({ context, business, params }) =>
      archiveTrackingLink(context, business.id, params.linkId),
  }),
]
