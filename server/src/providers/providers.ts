import type { CardProvider } from './card/card-provider.js'
import type { EmailSender } from './email/email-sender.js'
import type { FileStorage } from './file-storage/file-storage.js'
import type { MpesaProvider } from './mpesa/mpesa-provider.js'
import type { PushSender } from './push/push-sender.js'
import type { SmsSender } from './sms/sms-sender.js'

/** A payment provider is null when it is not configured, and its method is not offered. */
export interface Providers {
  mpesa: MpesaProvider | null
  card: CardProvider | null
  sms: SmsSender
  email: EmailSender
  push: PushSender
  files: FileStorage
}
