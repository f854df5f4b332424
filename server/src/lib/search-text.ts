import { normalizeTypedValue } from './typed-value.js'

/** Lowercase, without accents or apostrophes, so that `nganga` finds `Ng’ang’a`. Indic vowel signs stay, since they tell words apart. */
export function normalizeSearchText(text: string): string {
  return normalizeTypedValue(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u064b-\u065f'’‘ʼ`]/g, '')
    .toLowerCase()
}
