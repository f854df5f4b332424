/** Full-width forms, and the styled letters and digits of social media posts. */
const STYLED_CHARACTER = /[\uff01-\uff5e\u{1d400}-\u{1d7ff}]/gu
const ARABIC_INDIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g

/** A phone, amount, code or email in plain characters, without the invisible ones that come with a paste. */
export function normalizeTypedValue(text: string): string {
  return text
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(STYLED_CHARACTER, (character) => character.normalize('NFKC'))
    .replace(ARABIC_INDIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/\u066c/g, ',')
    .replace(/\s+/g, ' ')
    .trim()
}
