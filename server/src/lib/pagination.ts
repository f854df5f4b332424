import { z } from 'zod'
import { createFieldError } from './errors.js'

export const PAGE_SIZE = 25

export interface Page<Item> {
  items: Item[]
  nextCursor: string | null
}

export const cursorSchema = z.string().max(200).optional()

/** Builds a page from a query that was limited to PAGE_SIZE + 1 rows. */
export function createPage<Row>(
  rows: Row[],
  getSortKey: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE)
  const lastItem = items.at(-1)
  const hasNextPage = rows.length > PAGE_SIZE && lastItem !== undefined
  return {
    items,
    nextCursor: hasNextPage
      ? Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url')
      : null,
  }
}

/** Returns the sort key of the previous page's last row, or undefined for the first page. */
export function decodeCursor<SortKey>(
  cursor: string | undefined,
  sortKeySchema: z.ZodType<SortKey>,
): SortKey | undefined {
  if (!cursor) return undefined
  try {
    return sortKeySchema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    )
  } catch {
    throw createFieldError({ cursor: 'invalid' })
  }
}
