import { randomUUID } from 'node:crypto'
import { sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import type { Business } from '../../db/schema/businesses.js'
import { notifications, type Subject } from '../../db/schema/messaging.js'
import type { User } from '../../db/schema/users.js'
import type { Language } from '../../lib/languages.js'
import { getUser } from '../auth/users.js'
import { listActiveMembers } from '../members/members.js'
import { hasPermission, type Permission } from '../members/permissions.js'
import { pushTask, queueEmail, queueSms } from '../outbox/messages.js'
import { enqueueTask } from '../outbox/outbox.js'
import { createAlertEmail } from './account-emails.js'

export interface NotificationContent {
  /** The app route that the notification opens. */
  path: string
  buildText: (language: Language) => { title: string; body: string }
}

/** Notifies each member who has `permission`, in their own language. Returns them. */
export function notifyMembers(
  context: Context,
  business: Business,
  permission: Permission,
  content: NotificationContent,
): User[] {
  const recipients = listActiveMembers(context, business)
    .filter(({ role }) => hasPermission(role, permission))
    .map(({ user }) => user)
  for (const user of recipients) notifyUser(context, business, user, content)
  return recipients
}

/**
 * A push reaches only a running app, so an alert also goes by text or email.
 * If that fails all retries, it appears in the owner's Needs action.
 */
export function alertOwner(
  context: Context,
  business: Business,
  content: NotificationContent,
): void {
  const owner = getUser(context, business.ownerId)
  notifyUser(context, business, owner, content)
  sendByTextOrEmail(context, business, owner, content, {
    businessId: business.id,
    type: 'owner_alert',
    id: randomUUID(),
    label: content.buildText(owner.language).title,
  })
}

export function sendByTextOrEmail(
  context: Context,
  business: Business,
  user: User,
  content: NotificationContent,
  subject?: Subject,
): void {
  const text = content.buildText(user.language)
  if (user.phone) {
    queueSms(
      context,
      {
        to: user.phone,
        text: `${business.name}: ${text.title}. ${text.body}`,
      },
      subject,
    )
  } else if (user.email) {
    queueEmail(
      context,
      {
        ...createAlertEmail(user.language, business.name, text),
        to: user.email,
      },
      subject,
    )
  }
}

const getInsertQuery = definePreparedQuery((db) =>
  db
    .insert(notifications)
    .values({
      businessId: sql.placeholder('businessId'),
      userId: sql.placeholder('userId'),
      title: sql.placeholder('title'),
      body: sql.placeholder('body'),
      path: sql.placeholder('path'),
      createdAt: sql.placeholder('createdAt'),
    })
    .prepare(),
)

export function notifyUser(
  context: Context,
  business: Business,
  user: User,
  { path, buildText }: NotificationContent,
): void {
  const fields = { businessId: business.id, path, ...buildText(user.language) }
  const { lastInsertRowid } = getInsertQuery(context).run({
    ...fields,
    userId: user.id,
    createdAt: context.clock.now(),
  })
  enqueueTask(context, pushTask, {
    userId: user.id,
    notification: { id: String(lastInsertRowid), ...fields },
  })
}
