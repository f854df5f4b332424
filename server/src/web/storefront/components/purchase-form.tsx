import type { VNode } from 'preact'
import type { ProductDetails } from '../../../modules/storefront/product-details.js'
import { Button } from '../../shared/components/button.js'
import { SelectField } from '../../shared/components/fields.js'
import { Form } from '../../shared/components/form.js'
import { useTranslator } from '../../shared/use-translator.js'
import { VariantPicker } from './variant-picker.js'

const FORM_ID = 'purchase'
/** The cart accepts larger quantities. */
const MAX_SELECTABLE_QUANTITY = 10

export function PurchaseForm({
  slug,
  product,
}: {
  slug: string
  product: ProductDetails
}): VNode {
  const t = useTranslator('storefront')
  const largestStock = product.unlimited
    ? Infinity
    : Math.max(...product.variants.map((variant) => variant.stock))
  const quantities = Array.from(
    { length: Math.min(largestStock, MAX_SELECTABLE_QUANTITY) },
    (_, index) => String(index + 1),
  )
  return (
    <Form id={FORM_ID} class="stack purchase-form" action={`/${slug}/cart`}>
      <VariantPicker product={product} />
      {quantities.length > 1 && (
        <div class="quantity-field">
          <SelectField
            name="quantity"
            label={t('product.quantity')}
            options={quantities.map((quantity) => ({
              value: quantity,
              label: quantity,
            }))}
          />
        </div>
      )}
    </Form>
  )
}

/** Outside the form element, so that it stays pinned while the description scrolls. */
export function PurchaseActions({ slug }: { slug: string }): VNode {
  const t = useTranslator('storefront')
  return (
    <div class="action-bar product-actions">
      <Button variant="secondary" form={FORM_ID}>
        {t('product.addToCart')}
      </Button>
      <Button form={FORM_ID} formaction={`/${slug}/checkout`} formmethod="get">
        {t('product.buyNow')}
      </Button>
    </div>
  )
}
