import { z } from 'zod'
import { ACTION_ITEM_REASONS, SUBJECT_TYPES } from '../db/schema/messaging.js'
import {
  ITEM_ACTIONS,
  listActionItems,
  resolveActionItem,
} from '../modules/inbox/action-item-rows.js'
import { defineBusinessRoute } from './framework/route.js'

const actionItemSchema = z
  .object({
    id: z.string(),
    subjectType: z.enum(SUBJECT_TYPES),
    subjectLabel: z.string(),
    billId: z.string().nullable(),
    reason: z.enum(ACTION_ITEM_REASONS),
    actions: z.array(z.enum(ITEM_ACTIONS)),
    createdAt: z.int(),
  })
  .meta({ id: 'ActionItem' })

export const actionItemRoutes = [
  defineBusinessRoute({
    operationId: 'listActionItems',
    summary: 'List the Needs action rows that belong to no order',
    method: 'get',
    path: '/action-items',
    permission: 'manage_orders',
    response: z.object({ items: z.array(actionItemSchema) }),
    handle: ({ context, business, role }) => ({
      items: listActionItems(context, { business, role }),
    }),
  }),

  defineBusinessRoute({
    operationId: 'resolveActionItem',
    summary: 'Clear a row with one of its allowed actions',
    method: 'post',
    path: '/action-items/:itemId/resolve',
    permission: 'manage_orders',
    params: z.object({ itemId: z.string().max(64) }),
    body: z.object({ action: z.enum(ITEM_ACTIONS) }),
    handle: ({ context, business, role, params, body }) =>
      resolveActionItem(
        context,
        { business, role },
        params.itemId,
        body.action,
      ),
  }),
]
