export interface EmailMessage {
  to: string
  subject: string
  text: string
  html?: string
  /** The display name. The sender address is always the platform's. */
  fromName?: string
  replyTo?: string
  /** Adds the one-click List-Unsubscribe headers. */
  unsubscribeUrl?: string
}

export interface EmailSender {
  /** Throws ProviderError. */
  sendEmail(message: EmailMessage): Promise<void>
}
