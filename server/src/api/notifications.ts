import { z } from 'zod'
import { cursorSchema } from '../lib/pagination.js'
import {
  listNotifications,
  markNotificationsRead,
} from '../modules/notifications/notification-list.js'
import { defineBusinessRoute } from './framework/route.js'
import { createPageSchema } from './framework/schemas.js'

const notificationSchema = z
  .object({
    id: z.int(),
    title: z.string(),
    body: z.string(),
    path: z.string().describe('The app route that it opens'),
    readAt: z.int().nullable(),
    createdAt: z.int(),
  })
  .meta({ id: 'BusinessNotification' })

export const notificationRoutes = [
  defineBusinessRoute({
    operationId: 'listNotifications',
    summary: "List the user's notifications for a business, newest first",
    method: 'get',
    path: '/notifications',
    permission: 'view_business',
    query: z.object({ cursor: cursorSchema }),
    response: createPageSchema(notificationSchema),
    handle: ({ context, business, user, query }) =>
      listNotifications(
        context,
        { businessId: business.id, userId: user.id },
        query.cursor,
      ),
  }),

  defineBusinessRoute({
    operationId: 'markNotificationsRead',
    summary: 'Mark a notification, and optionally all older ones, as read',
    method: 'post',
    path: '/notifications/read',
    permission: 'view_business',
    body: z.object({ id: z.int(), includesOlder: z.boolean() }),
    handle: ({ context, business, user, body }) =>
      markNotificationsRead(
        context,
        { businessId: business.id, userId: user.id },
        body,
      ),
  }),
]
