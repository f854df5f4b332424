import { getTranslator } from '../../i18n/index.js'
import { formatAmount, formatMoney } from '../../lib/money.js'
import { toPrintableText } from '../../lib/printable-text.js'
import type { DocumentContent, DocumentLine } from './document-content.js'
import {
  COLORS,
  CONTENT_WIDTH,
  drawRule,
  MARGIN,
  PAGE_WIDTH,
  reserveHeight,
  type Pdf,
} from './page.js'
import {
  drawText,
  measureHeight,
  measureWidth,
  type TextStyle,
} from './text.js'

const PADDING = 10
const HEADING_HEIGHT = 26
const MIN_FIGURE_WIDTH = 62
const TOTALS_WIDTH = 290
const RIGHT_EDGE = PAGE_WIDTH - MARGIN - PADDING
const DETAIL_STYLE: TextStyle = { size: 9.5, color: COLORS.muted }

/** Draws the lines, with the headings again on each page. Returns the y below them. */
export function drawLines(
  pdf: Pdf,
  content: DocumentContent,
  top: number,
): number {
  const t = getTranslator(content.language, 'documents')
  const headings = [
    t('columns.quantity'),
    t('columns.price'),
    t('columns.amount'),
  ]
  const rows = content.lines.map((line) => ({
    // A description may consist of emoji alone.
    description: toPrintableText(line.description) || t('columns.item'),
    detail: line.detail ?? '',
    figures: getFigures(line, content.currency),
  }))
  const figureWidths = headings.map((_heading, index) =>
    Math.max(
      MIN_FIGURE_WIDTH,
      ...rows.map(
        ({ figures }) => measureWidth(pdf, figures[index] ?? '') + 20,
      ),
    ),
  )
  const width = figureWidths.reduce(
    (remaining, figureWidth) => remaining - figureWidth,
    CONTENT_WIDTH - 2 * PADDING,
  )

  function drawCells(
    description: string,
    figures: string[],
    y: number,
    style?: TextStyle,
  ): number {
    // Drawn from the left, which is the order of copied and spoken text.
    const bottom = drawText(
      pdf,
      description,
      { x: MARGIN + PADDING, y, width },
      style,
    )
    let x = MARGIN + PADDING + width
    figureWidths.forEach((figureWidth, index) => {
      drawText(
        pdf,
        figures[index] ?? '',
        { x, y, width: figureWidth },
        { ...style, align: 'right' },
      )
      x += figureWidth
    })
    return bottom
  }

  function drawHeadings(y: number): number {
    pdf
      .roundedRect(MARGIN, y, CONTENT_WIDTH, HEADING_HEIGHT, 6)
      .fill(COLORS.fill)
    drawCells(t('columns.item'), headings, y + 6.5, {
      ...DETAIL_STYLE,
      isBold: true,
    })
    return y + HEADING_HEIGHT
  }

  let y = drawHeadings(top)
  for (const { description, detail, figures } of rows) {
    const height =
      measureHeight(pdf, description, width) +
      measureHeight(pdf, detail, width, DETAIL_STYLE) +
      2 * PADDING
    if (reserveHeight(pdf, y, height) !== y) y = drawHeadings(MARGIN)
    const detailY = drawCells(description, figures, y + PADDING)
    drawText(
      pdf,
      detail,
      { x: MARGIN + PADDING, y: detailY, width },
      DETAIL_STYLE,
    )
    y += height
    drawRule(pdf, y)
  }
  return y
}

function getFigures(
  { quantity, unitPrice }: DocumentLine,
  currency: string,
): string[] {
  return [
    String(quantity),
    formatAmount(unitPrice, currency),
    formatAmount(quantity * unitPrice, currency),
  ]
}

/** The totals stay together on one page. Returns the y below them. */
export function drawTotals(
  pdf: Pdf,
  { totals, currency }: DocumentContent,
  top: number,
): number {
  const x = RIGHT_EDGE - TOTALS_WIDTH
  const rows = totals.map(({ label, amount, isEmphasized }) => {
    const style: TextStyle = isEmphasized ? { size: 13, isBold: true } : {}
    const figure = `${amount < 0 ? '−' : ''}${(isEmphasized ? formatMoney : formatAmount)(Math.abs(amount), currency)}`
    const labelWidth = TOTALS_WIDTH - measureWidth(pdf, figure, style) - 12
    const padding = isEmphasized ? 7 : 3
    return {
      label,
      figure,
      style,
      labelWidth,
      padding,
      height: measureHeight(pdf, label, labelWidth, style) + 2 * padding,
    }
  })
  let y = reserveHeight(
    pdf,
    top + 12,
    rows.reduce((total, row) => total + row.height, 0),
  )
  for (const { label, figure, style, labelWidth, padding, height } of rows) {
    const labelStyle = style.isBold ? style : { color: COLORS.muted }
    drawText(pdf, label, { x, y: y + padding, width: labelWidth }, labelStyle)
    drawText(
      pdf,
      figure,
      { x, y: y + padding, width: TOTALS_WIDTH },
      { ...style, align: 'right' },
    )
    y += height
  }
  return y
}
