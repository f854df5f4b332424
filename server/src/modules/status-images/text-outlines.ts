import type { Font, GlyphRun } from 'fontkit'
import { loadFont, type FontWeight } from '../../lib/fonts.js'
import { splitGraphemes, toPrintableText } from '../../lib/printable-text.js'
import { splitTextRuns, type TextRun } from '../../lib/text-runs.js'

// Text becomes SVG paths, so rendering needs neither system fonts nor fontconfig.

/** Of every bundled font. */
const UNITS_PER_EM = 1000

export interface TextStyle {
  weight: FontWeight
  size: number
  color: string
}

interface TextPosition {
  x: number
  baseline: number
  /** Wider text is scaled down. */
  maxWidth: number
  isCentered?: boolean
}

function hasGlyph(font: Font, character: string): boolean {
  return font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0)
}

/** Latin text takes the brand typeface, unless that lacks one of its letters, such as ɛ or ṣ. */
function selectFont({ family, text }: TextRun, { weight }: TextStyle): Font {
  const brandFont = loadFont('brand', weight)
  const isCovered = [...text].every((character) =>
    hasGlyph(brandFont, character),
  )
  return isCovered ? brandFont : loadFont(family, weight)
}

/** Drops what no bundled font can draw. */
function toDrawableText(text: string, style: TextStyle): string {
  const isDrawable = (character: string): boolean =>
    splitTextRuns(character).every((run) =>
      hasGlyph(selectFont(run, style), character),
    )
  return [...toPrintableText(text)]
    .filter(isDrawable)
    .join('')
    .replace(/ +/g, ' ')
    .trim()
}

function shapeText(text: string, style: TextStyle): GlyphRun[] {
  return splitTextRuns(toDrawableText(text, style)).map((run) =>
    selectFont(run, style).layout(run.text),
  )
}

function sumAdvanceWidths(runs: GlyphRun[]): number {
  return runs.reduce((width, run) => width + run.advanceWidth, 0)
}

export function measureText(text: string, style: TextStyle): number {
  return (sumAdvanceWidths(shapeText(text, style)) * style.size) / UNITS_PER_EM
}

/** Breaks `text` at spaces. The last line ends in an ellipsis when the rest does not fit. */
export function wrapText(
  text: string,
  style: TextStyle,
  maxWidth: number,
  maxLineCount: number,
): string[] {
  const isTooWide = (line: string): boolean =>
    measureText(line, style) > maxWidth
  const lines: string[] = []
  for (const word of toDrawableText(text, style).split(' ')) {
    const lastLine = lines.pop()
    if (lastLine === undefined) lines.push(word)
    else if (
      lines.length + 1 < maxLineCount &&
      isTooWide(`${lastLine} ${word}`)
    )
      lines.push(lastLine, word)
    else lines.push(`${lastLine} ${word}`)
  }
  return lines.map((line) => {
    if (!isTooWide(line)) return line
    let start = line
    while (isTooWide(`${start}…`))
      start = splitGraphemes(start).slice(0, -1).join('').trimEnd()
    return `${start}…`
  })
}

/** One line as SVG. It holds only path data, so the text needs no escaping. */
export function drawText(
  text: string,
  style: TextStyle,
  { x, baseline, maxWidth, isCentered }: TextPosition,
): string {
  const runs = shapeText(text, style)
  const glyphs = runs.flatMap((run) => run.glyphs)
  const positions = runs.flatMap((run) => run.positions)
  const advanceWidth = sumAdvanceWidths(runs)
  const scale = Math.min(style.size / UNITS_PER_EM, maxWidth / advanceWidth)
  const left = isCentered ? x - (advanceWidth * scale) / 2 : x

  let penX = 0
  const outlines = glyphs.map((glyph, index) => {
    const { xAdvance = 0, xOffset = 0, yOffset = 0 } = positions[index] ?? {}
    const outline = `<path transform="translate(${penX + xOffset} ${yOffset})" d="${glyph.path.toSVG()}"/>`
    penX += xAdvance
    return outline
  })
  return `<g fill="${style.color}" transform="translate(${left} ${baseline}) scale(${scale} ${-scale})">${outlines.join('')}</g>`
}
