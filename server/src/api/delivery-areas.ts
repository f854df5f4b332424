import { z } from 'zod'
import { amountSchema } from '../lib/money.js'
import { createTextSchema } from '../lib/validation.js'
import {
  createDeliveryArea,
  deleteDeliveryArea,
  listDeliveryAreas,
  updateDeliveryArea,
} from '../modules/delivery-areas/delivery-areas.js'
import { defineBusinessRoute } from './framework/route.js'

const areaSchema = z
  .object({ id: z.string(), name: z.string(), fee: z.int() })
  .meta({ id: 'DeliveryArea' })

const areaFieldsSchema = z.object({
  name: createTextSchema(60).min(1),
  fee: amountSchema,
})

const areaParamsSchema = z.object({ areaId: z.uuid() })

export const deliveryAreaRoutes = [
  defineBusinessRoute({
    operationId: 'listDeliveryAreas',
    summary: 'List delivery areas by name',
    method: 'get',
    path: '/delivery-areas',
    permission: 'view_business',
    response: z.object({ items: z.array(areaSchema) }),
    handle: ({ context, business }) => ({
      items: listDeliveryAreas(context, business.id),
    }),
  }),

  defineBusinessRoute({
    operationId: 'createDeliveryArea',
    summary: 'Create a delivery area',
    method: 'post',
    path: '/delivery-areas',
    permission: 'manage_site',
    body: areaFieldsSchema.extend({ id: z.uuid() }),
    response: areaSchema,
    handle: ({ context, business, body }) =>
      createDeliveryArea(context, business, body),
  }),

  defineBusinessRoute({
    operationId: 'updateDeliveryArea',
    summary: "Change a delivery area's name or fee",
    method: 'patch',
    path: '/delivery-areas/:areaId',
    permission: 'manage_site',
    params: areaParamsSchema,
    body: areaFieldsSchema.partial(),
    response: areaSchema,
    handle: ({ context, business, params, body }) =>
      updateDeliveryArea(context, business, params.areaId, body),
  }),

  defineBusinessRoute({
    operationId: 'deleteDeliveryArea',
    summary: 'Delete a delivery area',
    method: 'delete',
    path: '/delivery-areas/:areaId',
    permission: 'manage_site',
    params: areaParamsSchema,
    handle: ({ context, business, params }) =>
      deleteDeliveryArea(context, business.id, params.areaId),
  }),
]
