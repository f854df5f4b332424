import type { Config } from '../config.js'

export function getSiteUrl(config: Config, slug: string): string {
  return `${config.publicBaseUrl}/${slug}`
}

export function getProductUrl(
  config: Config,
  slug: string,
  itemNumber: number,
): string {
  return `${getSiteUrl(config, slug)}/p/${itemNumber}`
}

/** The order's status page, which is also its pay link. */
export function getOrderUrl(config: Config, token: string): string {
  return `${config.publicBaseUrl}/o/${token}`
}

/** Daraja forbids words such as "mpesa" and "query" in callback URLs. */
export const MPESA_WEBHOOK_PATH = '/webhooks/mobile-money'

export function getMpesaCallbackUrl(
  config: Config,
  kind: string,
  token: string,
): string {
  return `${config.publicBaseUrl}${MPESA_WEBHOOK_PATH}/${kind}/${token}`
}

/** A queue timeout leaves the outcome unknown, so every request shares one URL that changes nothing. */
export function getMpesaResultUrls(
  config: Config,
  kind: 'receipts' | 'refunds' | 'payouts',
  token: string,
): { resultUrl: string; timeoutUrl: string } {
  return {
    resultUrl: getMpesaCallbackUrl(config, kind, token),
    timeoutUrl: getMpesaCallbackUrl(config, 'timeouts', token),
  }
}

export function getWhatsAppUrl(phone: string, message?: string): string {
  const chatUrl = `https://wa.me/${phone.replace('+', '')}`
  return message
    ? `${chatUrl}?text=${encodeURIComponent(message.toWellFormed())}`
    : chatUrl
}
