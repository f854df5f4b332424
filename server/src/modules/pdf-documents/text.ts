import {
  getFontPath,
  splitTextRuns,
  type TextRun,
} from '../../lib/text-runs.js'
import { COLORS, type Pdf } from './page.js'

// pdfkit has neither font fallback nor bidirectional text, so lines are broken and aligned here.

const DEFAULT_SIZE = 10.5
/** Noto Sans's metrics, as multiples of the font size. Every script shares its baseline. */
const ASCENT = 1.069
const LINE_HEIGHT = 1.362
const ALIGNMENT_FACTORS = { left: 0, center: 0.5, right: 1 }

/** ©, ® and ™ are pictographic, but the font has them. */
const EMOJI_PATTERN =
  /(?![©®™])[\p{Extended_Pictographic}\p{Regional_Indicator}\p{Emoji_Modifier}]|[\u{E0020}-\u{E007F}]|\u200D|\uFE0F|\u20E3/gu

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

/** One paragraph, without the emoji that the font cannot draw. */
export function toPrintableText(text: string): string {
  return text
    .normalize()
    .replace(EMOJI_PATTERN, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
}

// pdfkit also takes features as an object, which its type definitions omit.
const NO_POSITIONING = {
  kern: false,
  mark: false,
  mkmk: false,
} as unknown as PDFKit.Mixins.OpenTypeFeatures[]

const graphemeSegmenter = new Intl.Segmenter()

/** Sets the run's font, which pdfkit reads at its first use, and returns the run's text options. */
function selectFont(
  pdf: Pdf,
  { family, text }: TextRun,
  { size = DEFAULT_SIZE, isBold }: TextStyle,
): PDFKit.Mixins.TextOptions {
  const weight = isBold ? 'bold' : 'regular'
  pdf.font(getFontPath(family, weight), size)
  // Decoding the positioning table takes most of a document's time, and Latin text needs it only for a combining accent.
  return family === 'latin' && !/\p{M}/u.test(text)
    ? { features: { ...NO_POSITIONING } }
    : {}
}

/** Wrapping measures each word many times, and shaping it is slow. */
const wordWidthsByPdf = new WeakMap<Pdf, Map<string, number>>()

function measureWord(pdf: Pdf, word: string, style: TextStyle): number {
  const wordWidths = wordWidthsByPdf.get(pdf) ?? new Map<string, number>()
  wordWidthsByPdf.set(pdf, wordWidths)
  const key = `${style.size} ${style.isBold} ${word}`
  const wordWidth =
    wordWidths.get(key) ??
    splitTextRuns(word).reduce(
      (width, run) =>
        width + pdf.widthOfString(run.text, selectFont(pdf, run, style)),
      0,
    )
  wordWidths.set(key, wordWidth)
  return wordWidth
}

function measureLine(pdf: Pdf, line: string, style: TextStyle): number {
  return line
    .split(/( )/)
    .reduce((width, word) => width + measureWord(pdf, word, style), 0)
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
    .flatMap((word) =>
      isTooWide(word)
        ? Array.from(graphemeSegmenter.segment(word), ({ segment }) => segment)
        : word,
    )
  const lines: string[] = []
  let line = ''
  for (const segment of segments) {
    if (line && isTooWide(line + segment)) {
      lines.push(line.trim())
      line = ''
    }
    line += segment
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
    pdf.text(run.text, x, box.y + size * ASCENT, {
      ...selectFont(pdf, run, style),
      baseline: 'alphabetic',
      lineBreak: false,
    })
    x += measureLine(pdf, run.text, style)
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
