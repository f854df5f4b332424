const LETTER_SIZES = [
  'XXS',
  'XS',
  'S',
  'SMALL',
  'M',
  'MEDIUM',
  'L',
  'LARGE',
  'XL',
  'XXL',
  '2XL',
  'XXXL',
  '3XL',
  '4XL',
  '5XL',
]

const numericCollator = new Intl.Collator('en', { numeric: true })

function getSizeRank(size: string): number {
  const index = LETTER_SIZES.indexOf(size.toUpperCase())
  return index === -1 ? LETTER_SIZES.length : index
}

/** Without duplicates in any letter case: letter sizes from small to large, then the others in numeric order. */
export function sortSizes(sizes: (string | null)[]): string[] {
  const sizesByKey = new Map<string, string>()
  for (const size of sizes) if (size) sizesByKey.set(size.toUpperCase(), size)
  return [...sizesByKey.values()].sort(
    (first, second) =>
      getSizeRank(first) - getSizeRank(second) ||
      numericCollator.compare(first, second),
  )
}
