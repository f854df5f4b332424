import type { VNode } from 'preact'
import type { Business } from '../../../db/schema/businesses.js'
import { formatMoney } from '../../../lib/money.js'
import type { Quote } from '../../../modules/checkout/quote.js'
import { hasFeature } from '../../../modules/plans/plans.js'
import { AmountList, AmountRow } from '../../shared/components/amount-list.js'
import { Button } from '../../shared/components/button.js'
import { TextField } from '../../shared/components/fields.js'
import { useField } from '../../shared/components/form.js'
import { ItemList, PricedItemRow } from '../../shared/components/item-list.js'
import { Badge } from '../../shared/components/status.js'
import { formatDeliveryFee } from '../../shared/delivery-fee.js'
import { useTranslator } from '../../shared/use-translator.js'
import { getLineName } from '../line-name.js'

interface SummaryProps {
  shop: Business
  quote: Quote
}

export function CheckoutItems({ shop, quote }: SummaryProps): VNode {
  const t = useTranslator('checkout')
  return (
    <section class="stack stack-tight checkout-items" aria-label={t('summary')}>
      <ItemList>
        {quote.lines.map((line) => (
          <PricedItemRow
            imageId={line.product.photos[0] ?? null}
            title={getLineName(line)}
            quantity={line.quantity}
            unitPrice={line.product.price}
            currency={shop.currency}
          >
            {quote.discount && quote.lines.length === 1 && (
              <Badge tone="success">
                {quote.discount.code} · −
                {formatMoney(quote.discountAmount, shop.currency)}
              </Badge>
            )}
            <input type="hidden" name="variantId" value={line.variant.id} />
            <input type="hidden" name="quantity" value={line.quantity} />
          </PricedItemRow>
        ))}
      </ItemList>
    </section>
  )
}

function DiscountField({
  shop,
  quote: { discount, discountRefusal },
}: SummaryProps): VNode | null {
  const t = useTranslator('checkout')
  const refusalText = useTranslator('storefront')(
    `discount.refusals.${discountRefusal ?? 'unknown'}`,
  )
  const typedCode = useField('discountCode').value
  if (!hasFeature(shop, 'discounts') && !typedCode)
    return <input type="hidden" name="discountCode" value="" />
  return (
    <details
      class="disclosure"
      id="discount"
      open={Boolean(typedCode) && !discount}
    >
      <summary class="link">
        {discount
          ? t('discount.applied', { code: discount.code })
          : t('discount.open')}
      </summary>
      <TextField
        name="discountCode"
        label={t('fields.discountCode')}
        autocomplete="off"
        autocapitalize="characters"
        required={false}
        errorMessage={
          discountRefusal
            ? `${refusalText} ${t('discount.fixOrClear')}`
            : undefined
        }
        button={
          <Button
            variant="secondary"
            name="intent"
            value="apply-code"
            formnovalidate
            formaction={`/${shop.slug}/checkout#discount`}
          >
            {t('discount.apply')}
          </Button>
        }
      />
    </details>
  )
}

export function CheckoutTotals({ shop, quote }: SummaryProps): VNode {
  const t = useTranslator('web')
  const areaPendingText = useTranslator('checkout')('areaPending')
  const formatShopMoney = (amount: number): string =>
    formatMoney(amount, shop.currency)
  const feeText = formatDeliveryFee(t, quote.deliveryFee, shop.currency)
  return (
    <div class="stack checkout-totals">
      <DiscountField shop={shop} quote={quote} />
      <AmountList>
        <AmountRow label={t('amounts.subtotal')}>
          {formatShopMoney(quote.subtotal)}
        </AmountRow>
        {quote.discount && (
          <AmountRow
            label={`${t('amounts.discount')} · ${quote.discount.code}`}
          >
            −{formatShopMoney(quote.discountAmount)}
          </AmountRow>
        )}
        {quote.areas.length > 0 && (
          <AmountRow label={t('amounts.delivery')}>
            <span data-area-text="feeText">
              {quote.area ? feeText : areaPendingText}
            </span>
          </AmountRow>
        )}
        <AmountRow label={t('amounts.total')} isTotal>
          <span data-area-text="totalText">{formatShopMoney(quote.total)}</span>
        </AmountRow>
      </AmountList>
    </div>
  )
}
