import { createTransport } from 'nodemailer'
import { z } from 'zod'
import { ProviderError, type ProviderErrorKind } from '../provider-error.js'
import type { EmailSender } from './email-sender.js'

export interface SmtpConfig {
  host: string
  port: number
  security: 'tls' | 'starttls' | 'none'
  credentials?: { user: string; pass: string }
  fromAddress: string
  timeoutMs: number
}

export interface SmtpSender extends EmailSender {
  /** Closes the pooled connections. */
  close(): void
}

const DEFAULT_FROM_NAME = 'Rafu'
/** These occur before the message is transmitted. */
const CONNECT_ERROR_CODES = new Set(['EDNS', 'ETLS', 'EAUTH'])

const smtpErrorSchema = z
  .object({ code: z.string(), responseCode: z.number(), syscall: z.string() })
  .partial()
  .catch({})

export function createSmtpSender(config: SmtpConfig): SmtpSender {
  const transport = createTransport({
    pool: true,
    // The outbox owns retries; the pool would otherwise resend after a dropped connection.
    maxRequeues: 0,
    host: config.host,
    port: config.port,
    secure: config.security === 'tls',
    requireTLS: config.security === 'starttls',
    ignoreTLS: config.security === 'none',
    auth: config.credentials,
    dnsTimeout: config.timeoutMs,
    connectionTimeout: config.timeoutMs,
    greetingTimeout: config.timeoutMs,
    socketTimeout: config.timeoutMs,
    disableFileAccess: true,
    disableUrlAccess: true,
  })

  return {
    async sendEmail(message) {
      try {
        await transport.sendMail({
          from: {
            name: message.fromName ?? DEFAULT_FROM_NAME,
            address: config.fromAddress,
          },
          // An address object is one recipient, whereas a string is parsed as a list.
          to: { name: '', address: message.to },
          replyTo: message.replyTo && { name: '', address: message.replyTo },
          subject: message.subject,
          text: message.text,
          html: message.html,
          ...(message.unsubscribeUrl && {
            list: { unsubscribe: message.unsubscribeUrl },
            headers: { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
          }),
        })
      } catch (error) {
        // The server's reply is left out of the message, since it can quote addresses and credentials.
        const smtpError = smtpErrorSchema.parse(error)
        const detail = [
          smtpError.code ?? 'no error code',
          smtpError.responseCode,
        ]
          .join(' ')
          .trim()
        throw new ProviderError(
          getErrorKind(smtpError),
          `SMTP delivery failed (${detail})`,
        )
      }
    },
    close: () => transport.close(),
  }
}

function getErrorKind({
  code = '',
  responseCode,
  syscall,
}: z.infer<typeof smtpErrorSchema>): ProviderErrorKind {
  if (CONNECT_ERROR_CODES.has(code) || syscall === 'connect')
    return 'unavailable'
  if (responseCode) return responseCode >= 500 ? 'rejected' : 'unavailable'
  return code === 'EENVELOPE' ? 'rejected' : 'unknown_outcome'
}
