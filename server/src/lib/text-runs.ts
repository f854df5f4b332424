import { createRequire } from 'node:module'
import type { Bidi } from 'bidi-js'
import type { FontFamily } from './fonts.js'

const require = createRequire(import.meta.url)
// The package's types describe an ES module, but Node loads its CommonJS build.
const bidi = (require('bidi-js') as () => Bidi)()

export interface TextRun {
  family: FontFamily
  /** In the order that fontkit takes: it shapes a right-to-left run, then reverses it. */
  text: string
}

const RIGHT_TO_LEFT_CHARACTER = /[\p{scx=Arabic}\p{sc=Hebrew}]/u
/** ZWNJ and ZWJ select the form of the letters around them, so they stay in their run. */
const JOINER = /\p{Join_Control}/u

/** Every other character is Latin. Han includes kana, CJK punctuation and full-width forms. */
const SCRIPT_PATTERNS: [FontFamily, RegExp][] = [
  ['arabic', /\p{scx=Arabic}/u],
  ['hebrew', /\p{sc=Hebrew}/u],
  ['bengali', /\p{sc=Bengali}/u],
  ['devanagari', /\p{sc=Devanagari}/u],
  ['gujarati', /\p{sc=Gujarati}/u],
  ['gurmukhi', /\p{sc=Gurmukhi}/u],
  ['kannada', /\p{sc=Kannada}/u],
  ['malayalam', /\p{sc=Malayalam}/u],
  ['sinhala', /\p{sc=Sinhala}/u],
  ['tamil', /\p{sc=Tamil}/u],
  ['telugu', /\p{sc=Telugu}/u],
  ['thai', /\p{sc=Thai}/u],
  ['ethiopic', /\p{sc=Ethiopic}/u],
  ['hangul', /\p{sc=Hangul}/u],
  ['han', /[\p{sc=Han}\u3000-\u30ff\uff00-\uffef]/u],
  // Only the Han font has arrows and symbols such as ≥ and ✓. It has no emoji.
  ['han', /(?!\p{Extended_Pictographic})[\u2190-\u21ff\u2213-\u27bf]/u],
]

function getFontFamily(character: string): FontFamily {
  return (
    SCRIPT_PATTERNS.find(([, pattern]) => pattern.test(character))?.[0] ??
    'latin'
  )
}

/** Splits one line into runs of a single font family, in display order from the left. */
export function splitTextRuns(line: string): TextRun[] {
  const displayedLine = RIGHT_TO_LEFT_CHARACTER.test(line)
    ? bidi.getReorderedString(line, bidi.getEmbeddingLevels(line))
    : line
  const runs: TextRun[] = []
  for (const character of displayedLine) {
    const run = runs.at(-1)
    const family =
      run && JOINER.test(character) ? run.family : getFontFamily(character)
    if (run?.family !== family) runs.push({ family, text: character })
    else if (RIGHT_TO_LEFT_CHARACTER.test(run.text))
      run.text = character + run.text
    else run.text += character
  }
  return runs
}
