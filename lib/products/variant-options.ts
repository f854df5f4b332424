import { randomUUID } from 'expo-crypto'

import { normalizeSearchText } from '@/utils/text'

export interface VariantDraft {
  id: string
  size: string | null
  color: string | null
  stock: number
  /** The stock before the seller's change. Null for a variant that is not saved yet. */
  expectedStock: number | null
}

type Options = Pick<VariantDraft, 'size' | 'color'>

export function createVariantDraft(
  options: Options = { size: null, color: null },
): VariantDraft {
  return { id: randomUUID(), ...options, stock: 1, expectedStock: null }
}

/** `S · Teal`, or an empty string for a product's only, plain variant. */
export function getVariantLabel({ size, color }: Options): string {
  return [size, color].filter(Boolean).join(' · ')
}

/** Drops blanks, and repeats in any letter case. */
export function listUniqueOptions(options: (string | null)[]): string[] {
  const optionsByKey = new Map<string, string>()
  for (const option of options) {
    const key = normalizeSearchText(option ?? '')
    if (option && key && !optionsByKey.has(key)) optionsByKey.set(key, option)
  }
  return [...optionsByKey.values()]
}

export function splitOptions(text: string): string[] {
  return listUniqueOptions(
    text.split(/[,;\t\n]/).map((option) => option.replace(/\s+/g, ' ').trim()),
  )
}

function isSameOption(first: string | null, second: string | null): boolean {
  return normalizeSearchText(first ?? '') === normalizeSearchText(second ?? '')
}

/**
 * Returns a variant for every size and colour. An existing variant keeps its id
 * and stock, also when it only gains or loses an option: `S` becomes `S · Teal`.
 */
export function combineVariants(
  variants: VariantDraft[],
  sizes: string[],
  colors: string[],
): VariantDraft[] {
  const combinations = (sizes.length > 0 ? sizes : [null]).flatMap((size) =>
    (colors.length > 0 ? colors : [null]).map((color) => ({ size, color })),
  )
  const unusedVariants = new Set(variants)

  function takeVariant(
    options: Options,
    isMatch: typeof isSameOption,
  ): VariantDraft | undefined {
    const variant = [...unusedVariants].find(
      ({ size, color }) =>
        isMatch(size, options.size) && isMatch(color, options.color),
    )
    if (variant) unusedVariants.delete(variant)
    return variant && { ...variant, ...options }
  }

  const exactMatches = combinations.map((options) =>
    takeVariant(options, isSameOption),
  )
  return combinations.map(
    (options, index) =>
      exactMatches[index] ??
      takeVariant(
        options,
        (first, second) => !first || !second || isSameOption(first, second),
      ) ??
      createVariantDraft(options),
  )
}
