import type { StatementEntry } from '@/api/generated'

/** Newest first, like the entries. */
export type StatementGroup = [StatementEntry, ...StatementEntry[]]

/** Joins each sale with its fees, which precede it in a newest-first list. */
export function groupStatementEntries(
  entries: StatementEntry[],
): StatementGroup[] {
  const groups: StatementGroup[] = []
  let openGroup: StatementGroup | undefined
  for (const entry of entries) {
    const group: StatementGroup = openGroup ?? [entry]
    if (openGroup) group.push(entry)
    else groups.push(group)
    const isFee =
      entry.type === 'processor_fee' || entry.type === 'platform_fee'
    openGroup = isFee ? group : undefined
  }
  return groups
}
