import { z } from 'zod'
import { decodeCursor } from './pagination.js'

export const NO_UPPER_BOUND = Number.MAX_SAFE_INTEGER

const sortKeySchema = z.int()

/** The exclusive upper bound of a page that descends by one integer. */
export function decodeUpperBound(cursor: string | undefined): number {
  return decodeCursor(cursor, sortKeySchema) ?? NO_UPPER_BOUND
}
