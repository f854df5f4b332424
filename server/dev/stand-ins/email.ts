import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import type { Readable } from 'node:stream'
import { setTimeout as delay } from 'node:timers/promises'
import { SMTPServer } from 'smtp-server'
import type { EmailSender } from '../../src/providers/email/email-sender.js'
import { createSmtpSender } from '../../src/providers/email/smtp-sender.js'
import { ADAPTER_TIMEOUT_MS, LOOPBACK_HOST } from './http.js'
import {
  createModeControls,
  SLOW_MODE_DELAY_MS,
  type ModeControls,
} from './mode.js'
import type { LogStamp, StandIn } from './stand-in.js'

interface ParsedEmail {
  from: string
  fromName: string
  replyTo: string | null
  subject: string
  text: string
  html: string | null
  unsubscribeUrl: string | null
  /** Unfolded raw values by lower-case name. */
  headers: Record<string, string>
}

export interface RecordedEmail extends ParsedEmail, LogStamp {
  to: string
}

export interface EmailStandIn extends ModeControls {
  readonly messages: RecordedEmail[]
  readonly port: number
  /** The sink answers 550 for this recipient. */
  rejectRecipient(address: string): void
}

export async function startEmailStandIn(
  createLogStamp: () => LogStamp,
): Promise<StandIn<EmailSender, EmailStandIn>> {
  const modeControls = createModeControls()
  const messages: RecordedEmail[] = []
  const rejectedRecipients = new Set<string>()

  function closeConnections(): void {
    for (const connection of server.connections) connection.close()
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      if (modeControls.getMode() === 'down')
        callback(createSmtpError(451, 'Try again later'))
      else if (rejectedRecipients.has(address))
        callback(createSmtpError(550, 'No such mailbox'))
      else callback()
    },
    onData(stream, session, callback) {
      const mode = modeControls.getMode()
      parseEmail(stream).then(async (email) => {
        for (const { address } of session.envelope.rcptTo) {
          messages.push({ to: address, ...email, ...createLogStamp() })
        }
        if (mode === 'slow') await delay(SLOW_MODE_DELAY_MS)
        if (mode === 'slow' || mode === 'garbage') closeConnections()
        else callback()
      }, callback)
    },
  })
  // A client that disconnects in mid-session is reported as an error, which the sender sees too.
  server.on('error', () => {})
  await once(server.listen(0, LOOPBACK_HOST), 'listening')
  const { port } = server.server.address() as AddressInfo

  const sender = createSmtpSender({
    host: LOOPBACK_HOST,
    port,
    security: 'none',
    fromAddress: 'hello@rafu.test',
    timeoutMs: ADAPTER_TIMEOUT_MS,
  })

  return {
    provider: sender,
    controls: {
      ...modeControls,
      messages,
      port,
      rejectRecipient: (address) => rejectedRecipients.add(address),
    },
    reset() {
      messages.splice(0)
      rejectedRecipients.clear()
    },
    async close() {
      sender.close()
      closeConnections()
      await new Promise<void>((resolve) => server.close(resolve))
    },
  }
}

function createSmtpError(responseCode: number, message: string): Error {
  return Object.assign(new Error(message), { responseCode })
}

async function parseEmail(stream: Readable): Promise<ParsedEmail> {
  // Imported on demand: it is slow to load, and most test files send no email.
  const { simpleParser } = await import('mailparser')
  const email = await simpleParser(stream, {
    skipHtmlToText: true,
    skipTextToHtml: true,
  })
  const headers = Object.fromEntries(
    email.headerLines.map(({ key, line }) => [
      key,
      line
        .slice(key.length + 1)
        .replace(/\r?\n/g, '')
        .trim(),
    ]),
  )
  return {
    from: email.from?.value[0]?.address ?? '',
    fromName: email.from?.value[0]?.name ?? '',
    replyTo: email.replyTo?.value[0]?.address ?? null,
    subject: email.subject ?? '',
    text: email.text?.trimEnd() ?? '',
    html: email.html || null,
    unsubscribeUrl: headers['list-unsubscribe']?.match(/<(.+?)>/)?.[1] ?? null,
    headers,
  }
}
