import type { VNode } from 'preact'
import type { Variant } from '../../../db/schema/catalog.js'
import {
  isInStock,
  type ProductDetails,
} from '../../../modules/storefront/product-details.js'
import { useTranslator } from '../../shared/use-translator.js'

interface PillGroup {
  label: string
  variants: Variant[]
  getPillLabel: (variant: Variant) => string | null
}

/**
 * Every pill is one variant, so availability is exact without a script. A product with
 * both sizes and colours gets a row of sizes for each colour.
 */
export function VariantPicker({ product }: { product: ProductDetails }): VNode {
  const t = useTranslator('storefront')
  const { variants } = product
  const hasSizes = variants.some((variant) => variant.size)
  const colors = [...new Set(variants.map((variant) => variant.color))]
  if (variants.length === 1 && !hasSizes && !colors[0]) {
    return <input type="hidden" name="variantId" value={variants[0]?.id} />
  }
  const groups: PillGroup[] = hasSizes
    ? colors.map((color) => ({
        label: color ? `${t('product.size')} · ${color}` : t('product.size'),
        variants: variants.filter((variant) => variant.color === color),
        getPillLabel: (variant) => variant.size,
      }))
    : [
        {
          label: t('product.color'),
          variants,
          getPillLabel: (variant) => variant.color,
        },
      ]
  // With a real choice nothing is preselected, so that nobody buys the wrong size by default.
  const isOnlyChoice =
    variants.filter((variant) => isInStock(product, variant)).length === 1
  return (
    <>
      {groups.map((group) => (
        <fieldset>
          <legend class="label">{group.label}</legend>
          <div class="row">
            {group.variants.map((variant) => (
              <label class="pill">
                <input
                  type="radio"
                  name="variantId"
                  value={variant.id}
                  required
                  disabled={!isInStock(product, variant)}
                  checked={isOnlyChoice && isInStock(product, variant)}
                />
                <span class="chip">
                  {group.getPillLabel(variant) ?? t('product.standard')}
                </span>
              </label>
            ))}
          </div>
        </fieldset>
      ))}
    </>
  )
}
