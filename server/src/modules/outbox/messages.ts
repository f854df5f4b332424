import type { Context } from '../../context.js'
import type { Subject } from '../../db/schema/messaging.js'
import type { EmailMessage } from '../../providers/email/email-sender.js'
import type { PushNotification } from '../../providers/push/push-sender.js'
import type { SmsMessage } from '../../providers/sms/sms-sender.js'
import { enqueueTask, type OutboxTask } from './outbox.js'

export const smsTask: OutboxTask<SmsMessage> = { kind: 'sms', lane: 'sms' }

export const emailTask: OutboxTask<EmailMessage> = {
  kind: 'email',
  lane: 'email',
}

export const pushTask: OutboxTask<{
  userId: string
  notification: PushNotification
}> = { kind: 'push', lane: 'task' }

/** With a `subject`, a text that fails all retries appears in Needs action. */
export function queueSms(
  context: Context,
  message: SmsMessage,
  subject?: Subject,
): void {
  enqueueTask(context, smsTask, message, subject)
}

export function queueEmail(
  context: Context,
  message: EmailMessage,
  subject?: Subject,
): void {
  enqueueTask(context, emailTask, message, subject)
}
