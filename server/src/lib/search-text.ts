/** Lowercase, without accents or apostrophes, so that `nganga` finds `Ng’ang’a`. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\p{M}'’‘ʼ`]/gu, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim()
}
