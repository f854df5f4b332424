import type { Business } from '../../db/schema/businesses.js'
import { getTranslator } from '../../i18n/index.js'
import { formatPhone } from '../../lib/phone.js'
import type { DocumentContent, DocumentTone } from './document-content.js'
import {
  COLORS,
  CONTENT_WIDTH,
  drawRule,
  MARGIN,
  PAGE_WIDTH,
  type Pdf,
} from './page.js'
import { drawText, measureWidth } from './text.js'

const LOGO_SIZE = 52
const TITLE_WIDTH = 190
const FACTS_WIDTH = 250
const FACT_LABEL_WIDTH = 105
const BADGE_HEIGHT = 22

const TONE_COLORS: Record<DocumentTone, { text: string; fill: string }> = {
  success: { text: '#166534', fill: '#dcfce7' },
  warning: { text: '#92400e', fill: '#fef3c7' },
  danger: { text: '#b91c1c', fill: '#fee2e2' },
  neutral: { text: '#374151', fill: '#f3f4f6' },
}

export interface Brand {
  business: Business
  siteUrl: string
  /** A JPEG. */
  logo: Buffer | null
}

/** Draws the shop, the title, the recipient and the facts. Returns the y below them. */
export function drawHeader(
  pdf: Pdf,
  brand: Brand,
  content: DocumentContent,
): number {
  const ruleY =
    Math.max(drawShop(pdf, brand, content), drawTitle(pdf, content)) + 20
  drawRule(pdf, ruleY)
  return (
    Math.max(
      drawRecipient(pdf, content, ruleY + 20),
      drawFacts(pdf, content, ruleY + 20),
    ) + 24
  )
}

function drawShop(
  pdf: Pdf,
  { business, siteUrl, logo }: Brand,
  { language }: DocumentContent,
): number {
  if (logo) {
    pdf
      .save()
      .roundedRect(MARGIN, MARGIN, LOGO_SIZE, LOGO_SIZE, LOGO_SIZE / 2)
      .clip()
    pdf
      .image(logo, MARGIN, MARGIN, {
        cover: [LOGO_SIZE, LOGO_SIZE],
        align: 'center',
        valign: 'center',
      })
      .restore()
  }
  const logoWidth = logo ? LOGO_SIZE + 14 : 0
  const column = {
    x: MARGIN + logoWidth,
    width: CONTENT_WIDTH - logoWidth - TITLE_WIDTH - 12,
  }
  const contactStyle = { size: 9.5, color: COLORS.muted }
  let y = drawText(
    pdf,
    business.name,
    { ...column, y: MARGIN },
    { size: 17, isBold: true },
  )
  y = drawText(
    pdf,
    siteUrl.replace(/^https?:\/\//, ''),
    { ...column, y: y + 1 },
    { ...contactStyle, link: siteUrl },
  )
  if (business.whatsappNumber) {
    const contact = getTranslator(language, 'documents')('whatsapp', {
      phone: formatPhone(business.whatsappNumber),
    })
    y = drawText(pdf, contact, { ...column, y }, contactStyle)
  }
  return Math.max(y, MARGIN + LOGO_SIZE)
}

function drawTitle(
  pdf: Pdf,
  { title, number, status }: DocumentContent,
): number {
  const column = { x: PAGE_WIDTH - MARGIN - TITLE_WIDTH, width: TITLE_WIDTH }
  let y = drawText(
    pdf,
    title,
    { ...column, y: MARGIN - 2 },
    { size: 20, isBold: true, align: 'right' },
  )
  y =
    drawText(
      pdf,
      number,
      { ...column, y },
      { size: 12, color: COLORS.muted, align: 'right' },
    ) + 8

  const colors = TONE_COLORS[status.tone]
  const style = { size: 10, isBold: true, color: colors.text }
  const width = measureWidth(pdf, status.label, style) + 24
  const x = PAGE_WIDTH - MARGIN - width
  pdf.roundedRect(x, y, width, BADGE_HEIGHT, BADGE_HEIGHT / 2).fill(colors.fill)
  drawText(
    pdf,
    status.label,
    { x, y: y + 4, width },
    { ...style, align: 'center' },
  )
  return y + BADGE_HEIGHT
}

function drawRecipient(
  pdf: Pdf,
  { recipient }: DocumentContent,
  top: number,
): number {
  const column = { x: MARGIN, width: CONTENT_WIDTH - FACTS_WIDTH - 24 }
  let y =
    drawText(
      pdf,
      recipient.label,
      { ...column, y: top },
      { color: COLORS.muted },
    ) + 2
  recipient.lines.forEach((line, index) => {
    y =
      drawText(
        pdf,
        line,
        { ...column, y },
        index === 0 ? { size: 13, isBold: true } : {},
      ) + 2
  })
  return y
}

function drawFacts(pdf: Pdf, { facts }: DocumentContent, top: number): number {
  const x = PAGE_WIDTH - MARGIN - FACTS_WIDTH
  let y = top
  for (const { label, value } of facts) {
    const valueBox = {
      x: x + FACT_LABEL_WIDTH,
      y,
      width: FACTS_WIDTH - FACT_LABEL_WIDTH,
    }
    y =
      Math.max(
        drawText(
          pdf,
          label,
          { x, y, width: FACT_LABEL_WIDTH },
          { color: COLORS.muted },
        ),
        drawText(pdf, value, valueBox, { align: 'right' }),
      ) + 4
  }
  return y
}
