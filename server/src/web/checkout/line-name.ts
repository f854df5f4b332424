import type { QuoteLine } from '../../modules/checkout/quote.js'

export function getItemName({
  name,
  size,
  color,
}: {
  name: string
  size: string | null
  color: string | null
}): string {
  return [name, size, color].filter(Boolean).join(', ')
}

export function getLineName({ product, variant }: QuoteLine): string {
  return getItemName({ ...variant, name: product.name })
}
