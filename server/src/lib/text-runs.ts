import { createRequire } from 'node:module'
import type { Bidi } from 'bidi-js'
import type { FontFamily } from './fonts.js'

const require = createRequire(import.meta.url)
// The package's types describe an ES module, but Node loads its CommonJS build.
const bidi = (require('bidi-js') as () => Bidi)()

export interface TextRun {
  family: FontFamily
  /** In the order that fontkit takes: it shapes an Arabic run, then reverses it. */
  text: string
}

const ARABIC_CHARACTER = /\p{scx=Arabic}/u

/** The characters that the Latin family lacks. Han includes kana, CJK punctuation and full-width forms. */
const SCRIPT_PATTERNS: [FontFamily, RegExp][] = [
  ['arabic', ARABIC_CHARACTER],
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
  const displayedLine = ARABIC_CHARACTER.test(line)
    ? bidi.getReorderedString(line, bidi.getEmbeddingLevels(line))
    : line
  const runs: TextRun[] = []
  for (const character of displayedLine) {
    const family = getFontFamily(character)
    const run = runs.at(-1)
    if (run?.family !== family) runs.push({ family, text: character })
    else if (family === 'arabic') run.text = character + run.text
    else run.text += character
  }
  return runs
}
