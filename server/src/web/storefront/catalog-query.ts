import { z } from 'zod'
import { setQueryParameters } from '../shared/query-string.js'

export const MAX_SEARCH_LENGTH = 80
const MAX_PAGE_NUMBER = 1_000

export interface CatalogQuery {
  /** Undefined while browsing; empty when search has been opened and nothing typed. */
  searchQuery: string | undefined
  size: string
  pageNumber: number
}

export const FIRST_PAGE_QUERY: CatalogQuery = {
  searchQuery: undefined,
  size: '',
  pageNumber: 1,
}

const textSchema = z
  .string()
  .transform((text) => text.trim().slice(0, MAX_SEARCH_LENGTH).toWellFormed())

// A mistyped link still opens the shop, so each bad parameter falls back to its default.
const querySchema = z.object({
  q: textSchema.optional().catch(undefined),
  size: textSchema.default('').catch(''),
  page: z.coerce.number().int().min(1).max(MAX_PAGE_NUMBER).default(1).catch(1),
})

export function parseCatalogQuery(query: unknown): CatalogQuery {
  const { q: searchQuery, size, page: pageNumber } = querySchema.parse(query)
  return { searchQuery, size, pageNumber }
}

export function getCatalogPath(
  slug: string,
  { searchQuery, size, pageNumber }: CatalogQuery,
): string {
  return setQueryParameters(`/${slug}`, {
    q: searchQuery || undefined,
    size: size || undefined,
    page: pageNumber > 1 ? pageNumber : undefined,
  })
}
