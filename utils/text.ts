/** The first letters of the first two words that contain a letter. */
export function getInitials(name: string): string {
  return name
    .split(/\s+/)
    .flatMap((word) => /\p{L}/u.exec(word)?.[0] ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase()
}

/** Removes case and accents, so that `wanjiru` matches `Wanjirũ`. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
}

/** True when every word of `search` occurs in `text`, ignoring case, accents and apostrophes. */
export function containsWords(text: string, search: string): boolean {
  const normalizeWords = (value: string): string =>
    normalizeSearchText(value).replace(/['’]/g, '')
  const normalizedText = normalizeWords(text)
  return normalizeWords(search)
    .split(' ')
    .every((word) => normalizedText.includes(word))
}
