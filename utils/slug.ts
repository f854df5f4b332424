import { normalizeSearchText } from './text'

export const MIN_SLUG_LENGTH = 3
export const MAX_SLUG_LENGTH = 30

/** Derives a slug from a business name: `Wanjirũ's Kicks` becomes `wanjirus-kicks`. */
export function suggestSlug(name: string): string {
  return normalizeSearchText(name)
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/^-/, '')
    .slice(0, MAX_SLUG_LENGTH)
    .replace(/-$/, '')
}
