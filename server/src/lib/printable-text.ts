/** ©, ® and ™ are pictographic, but the font has them. Outside an emoji, ZWJ spells a word. */
const EMOJI_PATTERN =
  /(?![©®™])[\p{Extended_Pictographic}\p{Regional_Indicator}\p{Emoji_Modifier}]|[\u{E0020}-\u{E007F}]|\u200D(?=\p{Extended_Pictographic})|\uFE0F|\u20E3/gu

/** Includes the leading spaces, which would otherwise separate a word from its punctuation. */
const EMOJI_BEFORE_PUNCTUATION_PATTERN = new RegExp(
  `(?: ?(?:${EMOJI_PATTERN.source}))+(?=[.,:;!?)])`,
  'gu',
)

/** Styled letters such as 𝓩, common in Instagram names. Each has a plain equivalent. */
const STYLED_LETTER_PATTERN = /(?=\p{L})[\u2100-\u214F]|[\u{1D400}-\u{1D7FF}]/gu

/** One paragraph, without the emoji that the fonts cannot draw. */
export function toPrintableText(text: string): string {
  return text
    .normalize()
    .replace(EMOJI_BEFORE_PUNCTUATION_PATTERN, '')
    .replace(EMOJI_PATTERN, '')
    .replace(STYLED_LETTER_PATTERN, (letter) => letter.normalize('NFKC'))
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
}

const graphemeSegmenter = new Intl.Segmenter()

/** Splits `text` where no letter loses its accents or vowel signs. */
export function splitGraphemes(text: string): string[] {
  return Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment)
}
