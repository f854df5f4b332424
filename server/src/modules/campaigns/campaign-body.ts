import { compile } from 'html-to-text'
import sanitizeHtml from 'sanitize-html'
import type { Campaign } from '../../db/schema/email-marketing.js'

const EXCERPT_LENGTH = 160

/** What the app's editor produces, without images, styles or scripts. */
const SANITIZE_OPTIONS: sanitizeHtml.IOptions = {
  allowedTags: ['p', 'br', 'b', 'i', 'u', 's', 'h2', 'ul', 'ol', 'li', 'a'],
  allowedAttributes: { a: ['href'] },
  allowedSchemes: ['https', 'http', 'mailto', 'tel'],
  allowProtocolRelative: false,
  transformTags: { strong: 'b', em: 'i', h1: 'h2', h3: 'h2', blockquote: 'p' },
  // html-to-text walks the tree recursively.
  nestingLimit: 20,
}

const convertToText = compile({
  wordwrap: false,
  selectors: [
    { selector: 'ul', options: { itemPrefix: '• ' } },
    { selector: 'h2', options: { uppercase: false } },
    {
      selector: 'a',
      options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] },
    },
  ],
})

/** The editor stores an empty line as a `br` between blocks. An email spaces its blocks by itself. */
export function removeBlankLines(bodyHtml: string): string {
  return bodyHtml.replace(/(?<=^|<\/(?:p|h2|ul|ol)>)(?:\s*<br \/>)+/g, '')
}

/** The start of `bodyText`, on one line. */
export function getExcerpt(bodyText: string): string {
  return bodyText
    .slice(0, EXCERPT_LENGTH)
    .replace(/(?<=[.!?:])\s*\n[\s•]*/g, ' ')
    .replace(/\s*\n[\s•]*/g, ' · ')
    .toWellFormed()
}

export function parseCampaignBody(
  editorHtml: string,
): Pick<Campaign, 'bodyHtml' | 'bodyText'> {
  const bodyHtml = sanitizeHtml(editorHtml, SANITIZE_OPTIONS).trim()
  return {
    bodyHtml,
    bodyText: convertToText(removeBlankLines(bodyHtml)).trim(),
  }
}
