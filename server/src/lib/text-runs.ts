import { createRequire } from 'node:module'
import type { Bidi } from 'bidi-js'

const require = createRequire(import.meta.url)
// The package's types describe an ES module, but Node loads its CommonJS build.
const bidi = (require('bidi-js') as () => Bidi)()

const FONT_FAMILIES = {
  brand: ['be-vietnam-pro', 'BeVietnamPro'],
  latin: ['noto-sans', 'NotoSans'],
  ethiopic: ['noto-sans-ethiopic', 'NotoSansEthiopic'],
  arabic: ['noto-sans-arabic', 'NotoSansArabic'],
} as const

const FONT_WEIGHTS = {
  regular: '400Regular',
  medium: '500Medium',
  bold: '700Bold',
} as const

export type FontFamily = keyof typeof FONT_FAMILIES
export type FontWeight = keyof typeof FONT_WEIGHTS

export interface TextRun {
  family: FontFamily
  /** In the order that fontkit takes: it shapes an Arabic run, then reverses it. */
  text: string
}

const ARABIC_CHARACTER = /\p{scx=Arabic}/u
const RUN_PATTERN =
  /(?<arabic>\p{scx=Arabic}+)|(?<ethiopic>\p{scx=Ethiopic}+)|[^\p{scx=Arabic}\p{scx=Ethiopic}]+/gu

export function getFontPath(family: FontFamily, weight: FontWeight): string {
  const [packageName, filePrefix] = FONT_FAMILIES[family]
  const weightName = FONT_WEIGHTS[weight]
  return require.resolve(
    `@expo-google-fonts/${packageName}/${weightName}/${filePrefix}_${weightName}.ttf`,
  )
}

/** Splits one line into runs of a single font family, in display order from the left. */
export function splitTextRuns(line: string): TextRun[] {
  const displayedLine = ARABIC_CHARACTER.test(line)
    ? bidi.getReorderedString(line, bidi.getEmbeddingLevels(line))
    : line
  return Array.from(displayedLine.matchAll(RUN_PATTERN), (match): TextRun => {
    const [text] = match
    if (match.groups?.arabic)
      return { family: 'arabic', text: [...text].reverse().join('') }
    return { family: match.groups?.ethiopic ? 'ethiopic' : 'latin', text }
  })
}
