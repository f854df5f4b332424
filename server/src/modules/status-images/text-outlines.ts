import { createRequire } from 'node:module'
import { openSync, type Font } from 'fontkit'

// Text becomes SVG paths, so rendering needs neither system fonts nor fontconfig.

const require = createRequire(import.meta.url)

/** The brand typeface first. Noto Sans has the letters that it lacks, such as ɛ and ṣ. */
const FONT_FILES = {
  medium: [
    'be-vietnam-pro/500Medium/BeVietnamPro_500Medium.ttf',
    'noto-sans/500Medium/NotoSans_500Medium.ttf',
  ],
  bold: [
    'be-vietnam-pro/700Bold/BeVietnamPro_700Bold.ttf',
    'noto-sans/700Bold/NotoSans_700Bold.ttf',
  ],
} as const

export interface TextStyle {
  weight: keyof typeof FONT_FILES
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

const fontsByFile = new Map<string, Font>()

function loadFont(file: string): Font {
  let font = fontsByFile.get(file)
  if (!font) {
    font = openSync(require.resolve(`@expo-google-fonts/${file}`)) as Font
    fontsByFile.set(file, font)
  }
  return font
}

function hasGlyph(font: Font, character: string): boolean {
  return font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0)
}

/** Picks the font for `text`, and drops what it cannot draw, such as emoji. */
function prepareText(
  text: string,
  { weight }: TextStyle,
): { font: Font; drawableText: string } {
  const [brandFile, extendedFile] = FONT_FILES[weight]
  const letters = text.match(/\p{L}/gu) ?? []
  const font = loadFont(
    letters.every((letter) => hasGlyph(loadFont(brandFile), letter))
      ? brandFile
      : extendedFile,
  )
  const drawableText = [...text]
    .filter((character) => /\s/.test(character) || hasGlyph(font, character))
    .join('')
    .replace(/\s+/g, ' ')
    .trim()
  return { font, drawableText }
}

export function measureText(text: string, style: TextStyle): number {
  const { font, drawableText } = prepareText(text, style)
  return (font.layout(drawableText).advanceWidth * style.size) / font.unitsPerEm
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
  for (const word of prepareText(text, style).drawableText.split(' ')) {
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
    while (isTooWide(`${start}…`)) start = start.slice(0, -1).trimEnd()
    return `${start}…`
  })
}

/** One line as SVG. It holds only path data, so the text needs no escaping. */
export function drawText(
  text: string,
  style: TextStyle,
  { x, baseline, maxWidth, isCentered }: TextPosition,
): string {
  const { font, drawableText } = prepareText(text, style)
  const { glyphs, positions, advanceWidth } = font.layout(drawableText)
  const scale = Math.min(style.size / font.unitsPerEm, maxWidth / advanceWidth)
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
