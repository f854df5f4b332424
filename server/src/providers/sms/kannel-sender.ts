import { ProviderError, type ProviderErrorKind } from '../provider-error.js'
import { sendProviderRequest } from '../provider-request.js'
import { encodeSms } from './sms-encoding.js'
import type { SmsSender } from './sms-sender.js'

export interface KannelConfig {
  /** The origin of smsbox's `sendsms-port`. */
  baseUrl: string
  username: string
  password: string
  senderId: string
  timeoutMs: number
}

const CODINGS = { gsm7: '0', ucs2: '2' }

export function createKannelSender(config: KannelConfig): SmsSender {
  return {
    async sendSms(message) {
      // Kannel reads a space in `to` as a separator between recipients.
      if (!/^\+\d{7,15}$/.test(message.to)) {
        throw new ProviderError(
          'rejected',
          'to must be one phone number in E.164 format',
        )
      }
      const { text, encoding } = encodeSms(message.text)
      const query = new URLSearchParams({
        username: config.username,
        password: config.password,
        from: config.senderId,
        to: message.to,
        text,
        coding: CODINGS[encoding],
        charset: 'UTF-8',
      })
      const response = await sendProviderRequest({
        operation: 'Kannel sendsms',
        url: `${config.baseUrl}/cgi-bin/sendsms?${query}`,
        timeoutMs: config.timeoutMs,
      })
      // The response body is left out of the message, since a proxy's error page can quote the URL.
      if (response.status !== 202) {
        throw new ProviderError(
          getErrorKind(response.status),
          `Kannel sendsms returned HTTP ${response.status}`,
        )
      }
    },
  }
}

function getErrorKind(status: number): ProviderErrorKind {
  if ([400, 403, 404].includes(status)) return 'rejected'
  return [429, 500, 503].includes(status) ? 'unavailable' : 'unknown_outcome'
}
