import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import PDFDocument from 'pdfkit'

export type Pdf = PDFKit.PDFDocument

// A4, in points.
export const PAGE_WIDTH = 595.28
const PAGE_HEIGHT = 841.89
export const MARGIN = 48
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
export const CONTENT_BOTTOM = PAGE_HEIGHT - 72

export const COLORS = {
  text: '#0a0a0a',
  muted: '#4b5563',
  line: '#e5e7eb',
  fill: '#f3f4f6',
}

const require = createRequire(import.meta.url)

// The built-in fonts and the web subsets lack letters such as ĩ, ũ and ɛ.
const FONTS = {
  regular: readFileSync(
    require.resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'),
  ),
  bold: readFileSync(
    require.resolve('@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf'),
  ),
}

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

export function createPdf(options: PDFKit.PDFDocumentOptions): Pdf {
  // Without a bottom margin pdfkit adds no page by itself; `reserveHeight` decides.
  return new PDFDocument({
    size: [PAGE_WIDTH, PAGE_HEIGHT],
    margin: 0,
    bufferPages: true,
    ...options,
  })
    .registerFont('regular', FONTS.regular)
    .registerFont('bold', FONTS.bold)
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

/** Decoding the font's positioning table takes most of a document's time, and only a combining accent needs it. */
function getFontOptions(text: string): PDFKit.Mixins.TextOptions {
  return /\p{M}/u.test(toPrintableText(text))
    ? {}
    : { features: { ...NO_POSITIONING } }
}

function applyStyle(pdf: Pdf, { size = 10.5, isBold }: TextStyle): Pdf {
  return pdf.font(isBold ? 'bold' : 'regular').fontSize(size)
}

export function measureHeight(
  pdf: Pdf,
  text: string,
  width: number,
  style: TextStyle = {},
): number {
  return applyStyle(pdf, style).heightOfString(toPrintableText(text), {
    ...getFontOptions(text),
    width,
  })
}

export function measureWidth(
  pdf: Pdf,
  text: string,
  style: TextStyle = {},
): number {
  return Math.ceil(
    applyStyle(pdf, style).widthOfString(
      toPrintableText(text),
      getFontOptions(text),
    ),
  )
}

/** Wraps `text` inside `box`, and returns the y below it. */
export function drawText(
  pdf: Pdf,
  text: string,
  { x, y, width }: TextBox,
  style: TextStyle = {},
): number {
  const { color = COLORS.text, align, link } = style
  applyStyle(pdf, style)
    .fillColor(color)
    .text(toPrintableText(text), x, y, {
      ...getFontOptions(text),
      width,
      align,
      link,
    })
  return pdf.y
}

export function drawRule(pdf: Pdf, y: number, x = MARGIN): void {
  pdf.rect(x, y, PAGE_WIDTH - MARGIN - x, 0.75).fill(COLORS.line)
}

/** Returns `y` when `height` fits below it, and otherwise the top of a new page. */
export function reserveHeight(pdf: Pdf, y: number, height: number): number {
  if (y + height <= CONTENT_BOTTOM) return y
  pdf.addPage()
  return MARGIN
}
