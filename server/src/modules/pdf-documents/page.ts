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

export function createPdf(options: PDFKit.PDFDocumentOptions): Pdf {
  // Without a bottom margin pdfkit adds no page by itself; `reserveHeight` decides.
  return new PDFDocument({
    size: [PAGE_WIDTH, PAGE_HEIGHT],
    margin: 0,
    bufferPages: true,
    ...options,
  })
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
