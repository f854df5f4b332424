import { getTranslator } from '../../i18n/index.js'
import { RAFU_COLORS } from '../../lib/brand.js'
import { renderEmail, type RenderedEmail } from '../../lib/email-layout.js'
import type { Language } from '../../lib/languages.js'

const RAFU_BRAND = { name: 'Rafu', colors: RAFU_COLORS }

/** `text` is the sentence that an SMS would carry. */
export function createCodeEmail(
  language: Language,
  code: string,
  text: string,
): RenderedEmail {
  const t = getTranslator(language, 'messages')
  return renderEmail(RAFU_BRAND, {
    language,
    subject: t('code.subject', { code }),
    body: (
      <>
        <div style="margin-bottom:18px;padding:18px;border-radius:12px;background:#f3f4f6;font-size:34px;font-weight:700;letter-spacing:6px;text-align:center">
          {code}
        </div>
        <p>{text}</p>
      </>
    ),
    bodyText: text,
    reason: t('code.reason'),
    footerLinks: [],
  })
}

export function createAlertEmail(
  language: Language,
  shopName: string,
  { title, body }: { title: string; body: string },
): RenderedEmail {
  return renderEmail(RAFU_BRAND, {
    language,
    subject: `${shopName}: ${title}`,
    body: (
      <>
        <div style="color:#4b5563;font-size:14px">{shopName}</div>
        <h2>{title}</h2>
        <p>{body}</p>
      </>
    ),
    bodyText: body,
    reason: getTranslator(language, 'messages')('alertReason', { shopName }),
    footerLinks: [],
  })
}
