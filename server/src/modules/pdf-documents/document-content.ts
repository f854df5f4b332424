import type { Language } from '../../lib/languages.js'

export type DocumentTone = 'success' | 'warning' | 'danger' | 'neutral'

export interface DocumentLine {
  description: string
  detail?: string
  quantity: number
  unitPrice: number
}

export interface DocumentTotal {
  label: string
  amount: number
  isEmphasized?: boolean
}

/** Every text is already in `language`. Amounts are minor units of `currency`. */
export interface DocumentContent {
  language: Language
  currency: string
  title: string
  number: string
  status: { label: string; tone: DocumentTone }
  /** The first line is the name. */
  recipient: { label: string; lines: string[] }
  facts: { label: string; value: string }[]
  lines: DocumentLine[]
  totals: DocumentTotal[]
  notes: string[]
  /** Printed with a QR code. */
  link?: { label: string; url: string }
}

export interface PdfFile {
  content: Buffer
  fileName: string
}
