import { z } from 'zod'
import { requireFound } from '../lib/errors.js'
import { cursorSchema } from '../lib/pagination.js'
import { parsePhone } from '../lib/phone.js'
import { createTextSchema } from '../lib/validation.js'
import {
  buildBuyerText,
  buildRiderText,
} from '../modules/delivery/dispatch-texts.js'
import { changeRider, dispatchOrder } from '../modules/delivery/dispatch.js'
import {
  getHeldCash,
  getTotalHeldCash,
  listRidersHoldingCash,
  MAX_LISTED_CASH_ORDERS,
  receiveRiderCash,
} from '../modules/delivery/rider-cash.js'
import {
  findOpenRiderLink,
  getRiderLinkUrl,
} from '../modules/delivery/rider-links.js'
import { listRecentRiders } from '../modules/delivery/riders.js'
import { readImage } from '../modules/media/images.js'
import { getOrder } from '../modules/orders/order-store.js'
import { encodeSms } from '../providers/sms/sms-encoding.js'
import { defineBusinessRoute } from './framework/route.js'
import { createPageSchema, typedPhoneSchema } from './framework/schemas.js'
import { orderParamsSchema } from './order-schemas.js'

const MAX_RIDER_NAME_LENGTH = 40
/** Stands in the preview for a value that the seller has not typed yet. */
const PREVIEW_PLACEHOLDER = '___'

const riderNameSchema = createTextSchema(MAX_RIDER_NAME_LENGTH)
const riderInputSchema = z
  .object({ riderName: riderNameSchema.min(1), riderPhone: typedPhoneSchema })
  .meta({ id: 'RiderInput' })
const riderSchema = z
  .object({ name: z.string(), phone: z.string() })
  .meta({ id: 'Rider' })

const deliverySchema = z
  .object({
    rider: z.union([riderSchema, z.null()]),
    link: z
      .union([z.object({ url: z.string(), message: z.string() }), z.null()])
      .describe('Set while the order is out for delivery'),
    failureReason: z.string().nullable(),
    hasPhoto: z.boolean(),
    heldCash: z.int().describe('Cash that the rider has not handed over'),
    cashReceivedAt: z.int().nullable(),
  })
  .meta({ id: 'Delivery' })

const riderCashSchema = z
  .object({
    ...riderSchema.shape,
    cashAmount: z.int(),
    cashOrderCount: z.int(),
    orders: z
      .array(
        z.object({
          orderId: z.string(),
          number: z.int(),
          buyerName: z.string(),
          amount: z.int(),
          collectedAt: z.int(),
        }),
      )
      .describe(`The oldest ${MAX_LISTED_CASH_ORDERS}`),
  })
  .meta({ id: 'RiderCash' })

export const deliveryRoutes = [
  defineBusinessRoute({
    operationId: 'listRecentRiders',
    summary: 'List the riders of the latest dispatches',
    method: 'get',
    path: '/riders',
    permission: 'manage_orders',
    response: z.object({ items: z.array(riderSchema) }),
    handle: ({ context, business }) => ({
      items: listRecentRiders(context, business.id),
    }),
  }),

  defineBusinessRoute({
    operationId: 'getDispatchPreview',
    summary: 'Get the text that the buyer would receive for this rider',
    method: 'get',
    path: '/orders/:orderId/dispatch-preview',
    permission: 'manage_orders',
    params: orderParamsSchema,
    query: z.object({
      riderName: riderNameSchema.optional(),
      riderPhone: typedPhoneSchema.optional(),
    }),
    response: z.object({ buyerName: z.string(), text: z.string() }),
    handle: ({ context, business, params, query }) => {
      const order = getOrder(context, business.id, params.orderId)
      const text = buildBuyerText(business, order, {
        name: query.riderName || PREVIEW_PLACEHOLDER,
        phone:
          parsePhone(query.riderPhone ?? '', business.country) ??
          PREVIEW_PLACEHOLDER,
      })
      return { buyerName: order.buyerName, text: encodeSms(text).text }
    },
  }),

  defineBusinessRoute({
    operationId: 'dispatchOrder',
    summary: 'Dispatch an order, or send it again after a failed delivery',
    method: 'post',
    path: '/orders/:orderId/dispatch',
    permission: 'manage_orders',
    params: orderParamsSchema,
    body: riderInputSchema,
    handle: ({ context, business, params, body, actor }) => {
      dispatchOrder(
        context,
        getOrder(context, business.id, params.orderId).id,
        body,
        actor,
      )
    },
  }),

  defineBusinessRoute({
    operationId: 'changeRider',
    summary: 'Give an order to another rider and revoke the old link',
    method: 'post',
    path: '/orders/:orderId/change-rider',
    permission: 'manage_orders',
    params: orderParamsSchema,
    body: riderInputSchema,
    handle: ({ context, business, params, body, actor }) => {
      changeRider(
        context,
        getOrder(context, business.id, params.orderId).id,
        body,
        actor,
      )
    },
  }),

  defineBusinessRoute({
    operationId: 'getDelivery',
    summary: "Get an order's rider, open link and cash",
    method: 'get',
    path: '/orders/:orderId/delivery',
    permission: 'manage_orders',
    params: orderParamsSchema,
    response: deliverySchema,
    handle: ({ context, business, params }) => {
      const order = getOrder(context, business.id, params.orderId)
      const { riderName: name, riderPhone: phone } = order
      const link = findOpenRiderLink(context, order.id)
      const url = link && getRiderLinkUrl(context, link.token)
      return {
        rider: name === null || phone === null ? null : { name, phone },
        link: url
          ? { url, message: buildRiderText(context, business, order, url) }
          : null,
        failureReason: order.deliveryFailureReason,
        hasPhoto: order.proofImageId !== null,
        heldCash: getHeldCash(context, order.id),
        cashReceivedAt: order.cashReceivedAt,
      }
    },
  }),

  defineBusinessRoute({
    operationId: 'getDeliveryPhoto',
    summary: "Get the rider's private photo",
    method: 'get',
    path: '/orders/:orderId/delivery-photo',
    permission: 'manage_orders',
    params: orderParamsSchema,
    response: { contentType: 'image/jpeg' },
    handle: async ({ context, business, params }) => {
      const { id, proofImageId } = getOrder(
        context,
        business.id,
        params.orderId,
      )
      return {
        content: await readImage(
          context,
          requireFound(proofImageId, `A delivery photo of order ${id}`),
        ),
      }
    },
  }),

  defineBusinessRoute({
    operationId: 'listRiderCash',
    summary: 'List the cash that each rider has not handed over',
    method: 'get',
    path: '/rider-cash',
    permission: 'view_sales',
    query: z.object({ cursor: cursorSchema }),
    response: createPageSchema(riderCashSchema).extend({
      totalAmount: z.int(),
    }),
    handle: ({ context, business, query }) => ({
      ...listRidersHoldingCash(context, business.id, query.cursor),
      totalAmount: getTotalHeldCash(context, business.id),
    }),
  }),

  defineBusinessRoute({
    operationId: 'receiveRiderCash',
    summary: "Mark the rider's cash for these orders as received",
    method: 'post',
    path: '/rider-cash/receive',
    permission: 'manage_orders',
    body: z.object({
      orderIds: z.array(z.string()).min(1).max(MAX_LISTED_CASH_ORDERS),
    }),
    response: z.object({
      amount: z.int().describe('Excludes cash that was received earlier'),
    }),
    handle: ({ context, business, body, actor }) => ({
      amount: receiveRiderCash(context, business.id, body.orderIds, actor),
    }),
  }),
]
