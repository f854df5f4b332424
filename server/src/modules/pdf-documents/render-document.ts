import { buffer } from 'node:stream/consumers'
import { create as createQrCode } from 'qrcode'
import type { Context } from '../../context.js'
import type { Business } from '../../db/schema/businesses.js'
import { getTranslator } from '../../i18n/index.js'
import { toPrintableText } from '../../lib/printable-text.js'
import { getSiteUrl } from '../../lib/urls.js'
import { readImage } from '../media/images.js'
import type { DocumentContent } from './document-content.js'
import { drawHeader } from './document-header.js'
import { drawLines, drawTotals } from './document-table.js'
import {
  COLORS,
  CONTENT_BOTTOM,
  CONTENT_WIDTH,
  createPdf,
  drawRule,
  MARGIN,
  PAGE_WIDTH,
  reserveHeight,
  type Pdf,
} from './page.js'
import { drawText, measureHeight } from './text.js'

const COLOR_BAR_HEIGHT = 10
const QR_CODE_SIZE = 76

/** An A4 document in the shop's logo and colours, over as many pages as its lines need. */
export async function renderDocument(
  context: Context,
  business: Business,
  content: DocumentContent,
): Promise<Buffer> {
  const logo = business.logoImageId
    ? await readImage(context, business.logoImageId, 320)
    : null
  const pdf = createPdf({
    lang: content.language,
    displayTitle: true,
    info: {
      Title: `${content.title} ${content.number}`,
      Author: toPrintableText(business.name),
      Creator: 'Rafu',
      CreationDate: new Date(context.clock.now()),
    },
  })
  let y = drawHeader(
    pdf,
    { business, logo, siteUrl: getSiteUrl(context.config, business.slug) },
    content,
  )
  y = drawLines(pdf, content, y)
  y = drawTotals(pdf, content, y)
  y = drawNotes(pdf, content.notes, y + 24)
  if (content.link) drawLink(pdf, content.link, y + 10)
  drawPageFrames(pdf, business, content)
  pdf.end()
  return buffer(pdf)
}

function drawNotes(pdf: Pdf, notes: string[], top: number): number {
  let y = top
  for (const paragraph of notes.flatMap((note) => note.split(/\n+/))) {
    y = reserveHeight(pdf, y, measureHeight(pdf, paragraph, CONTENT_WIDTH))
    y = drawText(pdf, paragraph, { x: MARGIN, y, width: CONTENT_WIDTH }) + 6
  }
  return y
}

/** As vector squares: encoding and embedding a PNG takes a third of a document's time. */
function drawQrCode(pdf: Pdf, url: string, top: number): void {
  const { size, data } = createQrCode(url).modules
  pdf
    .save()
    .translate(MARGIN, top)
    .scale(QR_CODE_SIZE / size)
  data.forEach((isDark, index) => {
    if (isDark) pdf.rect(index % size, Math.floor(index / size), 1, 1)
  })
  pdf.fill(COLORS.text).restore()
}

function drawLink(
  pdf: Pdf,
  { label, url }: NonNullable<DocumentContent['link']>,
  top: number,
): void {
  const y = reserveHeight(pdf, top, QR_CODE_SIZE)
  drawQrCode(pdf, url, y)
  pdf.link(MARGIN, y, CONTENT_WIDTH, QR_CODE_SIZE, url)
  const column = {
    x: MARGIN + QR_CODE_SIZE + 16,
    width: CONTENT_WIDTH - QR_CODE_SIZE - 16,
  }
  const urlY = drawText(pdf, label, { ...column, y: y + 22 }, { isBold: true })
  drawText(
    pdf,
    url,
    { ...column, y: urlY + 2 },
    { size: 9.5, color: COLORS.muted },
  )
}

/** The colour bar and the footer, which needs the final page count. */
function drawPageFrames(
  pdf: Pdf,
  { colors }: Business,
  { language, title, number }: DocumentContent,
): void {
  const t = getTranslator(language, 'documents')
  const pageCount = pdf.bufferedPageRange().count
  const box = { x: MARGIN, y: CONTENT_BOTTOM + 26, width: CONTENT_WIDTH }
  const style = { size: 8.5, color: COLORS.muted }
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    pdf.switchToPage(pageIndex)
    pdf.rect(0, 0, PAGE_WIDTH, COLOR_BAR_HEIGHT).fill(colors.primary)
    pdf
      .rect(PAGE_WIDTH * 0.8, 0, PAGE_WIDTH * 0.2, COLOR_BAR_HEIGHT)
      .fill(colors.accent)
    drawRule(pdf, CONTENT_BOTTOM + 16)
    drawText(pdf, `${title} ${number} · ${t('poweredBy')}`, box, style)
    drawText(pdf, t('page', { page: pageIndex + 1, pageCount }), box, {
      ...style,
      align: 'right',
    })
  }
}
