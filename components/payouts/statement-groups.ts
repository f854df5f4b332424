import type { StatementEntry } from '@/api/generated'

export interface StatementGroup {
  entry: StatementEntry
  /** Oldest first. Only a sale has any. */
  fees: StatementEntry[]
}

/**
 * Joins each sale with its fees, which precede it in a newest-first list.
 * Fees whose sale is on a page that has not loaded are omitted.
 */
export function groupStatementEntries(
  entries: StatementEntry[],
): StatementGroup[] {
  const groups: StatementGroup[] = []
  let fees: StatementEntry[] = []
  for (const entry of entries) {
    if (entry.type === 'processor_fee' || entry.type === 'platform_fee') {
      fees = [entry, ...fees]
    } else {
      groups.push({ entry, fees })
      fees = []
    }
  }
  return groups
}
