import { sql } from 'drizzle-orm'
import { normalizeSearchText } from '../../lib/search-text.js'

// The app repeats this search offline. Its product-filters test runs the same queries through both.
const ITEM_NUMBER_QUERY = /^(?:#|no\.?|na\.?|item)?\s*(\d{1,9})$/

export const hasItemNumber = sql`item_number = ${sql.placeholder('itemNumber')}`
export const hasEveryWord = sql`not exists (select 1 from json_each(${sql.placeholder('words')}) where instr(products.search_text, value) = 0)`

/** The placeholder values of `hasItemNumber` and `hasEveryWord`. An empty query matches every product. */
export function getSearchParameters(searchQuery: string): {
  words: string
  itemNumber: number
} {
  const searchText = normalizeSearchText(searchQuery)
  return {
    words: JSON.stringify(searchText.split(' ').filter(Boolean)),
    itemNumber: Number(ITEM_NUMBER_QUERY.exec(searchText)?.[1] ?? 0),
  }
}
