import { getItemName } from '../../lib/item-name.js'
import type { QuoteLine } from '../../modules/checkout/quote.js'

export function getLineName({ product, variant }: QuoteLine): string {
  return getItemName({ ...variant, name: product.name })
}
