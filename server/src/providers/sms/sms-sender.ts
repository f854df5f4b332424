export interface SmsMessage {
  /** E.164. */
  to: string
  text: string
}

export interface SmsSender {
  /** Throws ProviderError. */
  sendSms(message: SmsMessage): Promise<void>
}
