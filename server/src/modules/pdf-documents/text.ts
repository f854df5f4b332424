import { loadFont } from '../../lib/fonts.js'
import { splitGraphemes, toPrintableText } from '../../lib/printable-text.js'
import { splitTextRuns, type TextRun } from '../../lib/text-runs.js'
import { COLORS, type Pdf } from './page.js'

// pdfkit has neither font fallback nor bidirectional text, so lines are broken and aligned here.

const DEFAULT_SIZE = 10.5
/** Noto Sans's metrics, as multiples of the font size. Every script shares its baseline. */
const ASCENT = 1.069
const LINE_HEIGHT = 1.362
const ALIGNMENT_FACTORS = { left: 0, center: 0.5, right: 1 }

export interface TextStyle {
  size?: number
  isBold?: boolean
  color?: string
  align?: 'left' | 'center' | 'right'
  link?: string
}

export interface TextBox {
  x: number
  y: number
  width: number
}

function selectFont(
  pdf: Pdf,
  { family }: TextRun,
  { size = DEFAULT_SIZE, isBold }: TextStyle,
): Pdf {
  const font = loadFont(family, isBold ? 'bold' : 'regular')
  // pdfkit also takes a parsed font, which its type definitions omit.
  return pdf.font(font as unknown as Buffer, size)
}

function measureLine(pdf: Pdf, line: string, style: TextStyle): number {
  return splitTextRuns(line).reduce(
    (width, run) => width + selectFont(pdf, run, style).widthOfString(run.text),
    0,
  )
}

/** Breaks `text` at spaces, and inside a word only when the word is wider than `width`. */
function wrapLines(
  pdf: Pdf,
  text: string,
  width: number,
  style: TextStyle,
): string[] {
  const isTooWide = (line: string): boolean =>
    measureLine(pdf, line.trim(), style) > width
  const paragraph = toPrintableText(text)
  if (!isTooWide(paragraph)) return paragraph ? [paragraph] : []
  const segments = paragraph
    .split(/(?<= )/)
    .flatMap((word) => (isTooWide(word) ? splitGraphemes(word) : word))
  const lines: string[] = []
  let line = ''
  let lineWidth = 0
  for (const segment of segments) {
    if (line && lineWidth + measureLine(pdf, segment.trim(), style) > width) {
      lines.push(line.trim())
      line = ''
      lineWidth = 0
    }
    line += segment
    lineWidth += measureLine(pdf, segment, style)
  }
  return [...lines, line.trim()]
}

export function measureHeight(
  pdf: Pdf,
  text: string,
  width: number,
  style: TextStyle = {},
): number {
  const { size = DEFAULT_SIZE } = style
  return wrapLines(pdf, text, width, style).length * size * LINE_HEIGHT
}

export function measureWidth(
  pdf: Pdf,
  text: string,
  style: TextStyle = {},
): number {
  return Math.ceil(measureLine(pdf, toPrintableText(text), style))
}

function drawLine(
  pdf: Pdf,
  line: string,
  box: TextBox,
  style: TextStyle,
): void {
  const { size = DEFAULT_SIZE, align = 'left', link } = style
  const lineWidth = measureLine(pdf, line, style)
  let x = box.x + (box.width - lineWidth) * ALIGNMENT_FACTORS[align]
  if (link) pdf.link(x, box.y, lineWidth, size * LINE_HEIGHT, link)
  for (const run of splitTextRuns(line)) {
    selectFont(pdf, run, style).text(run.text, x, box.y + size * ASCENT, {
      baseline: 'alphabetic',
      lineBreak: false,
    })
    x += pdf.widthOfString(run.text)
  }
}

/** Wraps `text` inside `box`, and returns the y below it. */
export function drawText(
  pdf: Pdf,
  text: string,
  box: TextBox,
  style: TextStyle = {},
): number {
  const { size = DEFAULT_SIZE, color = COLORS.text } = style
  pdf.fillColor(color)
  let { y } = box
  for (const line of wrapLines(pdf, text, box.width, style)) {
    drawLine(pdf, line, { ...box, y }, style)
    y += size * LINE_HEIGHT
  }
  return y
}
