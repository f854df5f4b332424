import type { TFunction } from 'i18next'
import type { Context } from '../../context.js'
import type { Business } from '../../db/schema/businesses.js'
import type { Language } from '../../lib/languages.js'
import type { Tone } from '../shared/components/status.js'

/** How the console shows one ID submission, payment, refund, dispute, payout or shop. */
export interface RecordView {
  /** The amount or name that identifies it in a list. */
  title: string
  createdAt: number
  status: { tone: Tone; label: string }
  /** What the operator should check before acting. */
  guidance: string
  /** Label and value. A fact without a value is left out. */
  facts: [string, string | null | undefined][]
  images?: { label: string; url: string }[]
}

export interface ViewScope {
  context: Context
  business: Business
  language: Language
  t: TFunction<'operator'>
}
