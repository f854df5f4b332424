import type { ComponentChildren, VNode } from 'preact'
import { renderToString } from 'preact-render-to-string'
import { getReadableTextColor } from './colors.js'
import type { Language } from './languages.js'

export interface EmailLink {
  label: string
  url: string
}

interface EmailBrand {
  name: string
  url?: string
  logoUrl?: string | null
  colors: { primary: string; accent: string }
}

export interface EmailContent {
  language: Language
  subject: string
  body: ComponentChildren
  bodyText: string
  button?: EmailLink
  /** Why the recipient gets this email. */
  reason: string
  footerLinks: EmailLink[]
}

export interface RenderedEmail {
  subject: string
  html: string
  text: string
}

/** Mail clients show this much of the text beside the subject. */
const PREHEADER_LENGTH = 140
const FONT =
  'font-family:-apple-system,Segoe UI,Roboto,Helvetica,Arial,sans-serif'

// Layout is tables with inline styles, for Outlook. A client that drops this sheet uses its own spacing.
const BODY_STYLES = [
  '.body p,.body ul,.body ol{margin:0 0 14px}',
  '.body ul,.body ol{padding-left:22px}',
  '.body li p,.body>p:last-child{margin:0}',
  '.body h2{margin:0 0 12px;font-size:24px;line-height:1.25}',
  '.body a{color:#111827}',
].join('')

function EmailDocument({
  brand,
  content,
}: {
  brand: EmailBrand
  content: EmailContent
}): VNode {
  const {
    name,
    url,
    logoUrl,
    colors: { primary, accent },
  } = brand
  const { button } = content
  const onPrimary = getReadableTextColor(primary)
  return (
    <html lang={content.language}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{content.subject}</title>
        <style>{BODY_STYLES}</style>
      </head>
      <body style="margin:0;padding:16px 12px;background:#f3f4f6">
        <div style="display:none">
          {content.bodyText.slice(0, PREHEADER_LENGTH).toWellFormed()}
        </div>
        <table
          role="presentation"
          cellPadding="0"
          cellSpacing="0"
          style={`width:100%;max-width:560px;margin:0 auto;table-layout:fixed;overflow-wrap:break-word;${FONT}`}
        >
          <tbody>
            <tr>
              <td
                style={`padding:24px;border-radius:16px 16px 0 0;border-bottom:4px solid ${accent};background:${primary};text-align:center`}
              >
                {logoUrl && (
                  <img
                    src={logoUrl}
                    alt=""
                    height={56}
                    style="display:block;margin:0 auto 10px;max-width:100%;border-radius:12px"
                  />
                )}
                <a
                  href={url}
                  style={`color:${onPrimary};font-size:20px;font-weight:700;text-decoration:none`}
                >
                  {name}
                </a>
              </td>
            </tr>
            <tr>
              <td style="padding:28px 24px;border-radius:0 0 16px 16px;background:#ffffff;color:#111827;font-size:16px;line-height:1.55">
                <div class="body">{content.body}</div>
                {button && (
                  <a
                    href={button.url}
                    style={`display:block;margin-top:22px;padding:14px;border:1px solid #d1d5db;border-radius:999px;background:${primary};color:${onPrimary};font-weight:700;text-align:center;text-decoration:none`}
                  >
                    {button.label}
                  </a>
                )}
              </td>
            </tr>
            <tr>
              <td style="padding:20px 16px;color:#4b5563;font-size:13px;line-height:1.5;text-align:center">
                <div>{content.reason}</div>
                {content.footerLinks.map((link) => (
                  <a
                    key={link.label}
                    href={link.url}
                    style="display:inline-block;padding:10px 8px;color:#4b5563"
                  >
                    {link.label}
                  </a>
                ))}
              </td>
            </tr>
          </tbody>
        </table>
      </body>
    </html>
  )
}

export function renderEmail(
  brand: EmailBrand,
  content: EmailContent,
): RenderedEmail {
  const { subject, bodyText, button, reason, footerLinks } = content
  return {
    subject,
    html: `<!doctype html>${renderToString(<EmailDocument brand={brand} content={content} />)}`,
    text: [
      bodyText,
      ...(button ? [formatLink(button)] : []),
      [reason, ...footerLinks.map(formatLink)].join('\n'),
    ].join('\n\n'),
  }
}

function formatLink({ label, url }: EmailLink): string {
  return `${label}: ${url}`
}
