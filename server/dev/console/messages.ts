import { eq } from 'drizzle-orm'
import { users } from '../../src/db/schema/users.js'
import type { ConsoleContext } from './console-context.js'

export interface DevMessage {
  channel: 'sms' | 'email' | 'push'
  to: string
  /** An email's subject or a push's title. */
  subject: string | null
  text: string
  htmlUrl: string | null
  sentAt: number
  sequence: number
}

/** Every text, email and push, oldest first. */
export function listMessages({
  context,
  standIns,
}: ConsoleContext): DevMessage[] {
  function getUserAddress(userId: string): string {
    const user = context.db
      .select()
      .from(users)
      .where(eq(users.id, userId))
      .get()
    return user?.phone ?? user?.email ?? userId
  }

  const texts = standIns.sms.messages.map(
    ({ to, text, sentAt, sequence }): DevMessage => ({
      channel: 'sms',
      to,
      subject: null,
      text,
      htmlUrl: null,
      sentAt,
      sequence,
    }),
  )
  const emails = standIns.email.messages.map(
    ({ to, subject, text, html, sentAt, sequence }): DevMessage => {
      const htmlUrl = html && `/dev/emails/${sequence}`
      return { channel: 'email', to, subject, text, htmlUrl, sentAt, sequence }
    },
  )
  const pushes = standIns.push.notifications.map(
    ({ userId, title, body, sentAt, sequence }): DevMessage => ({
      channel: 'push',
      to: getUserAddress(userId),
      subject: title,
      text: body,
      htmlUrl: null,
      sentAt,
      sequence,
    }),
  )
  return [...texts, ...emails, ...pushes].sort(
    (first, second) => first.sequence - second.sequence,
  )
}
