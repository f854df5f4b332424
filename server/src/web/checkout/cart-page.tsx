import type { VNode } from 'preact'
import type { Business } from '../../db/schema/businesses.js'
import type { FieldErrors } from '../../lib/errors.js'
import { formatMoney } from '../../lib/money.js'
import {
  MAX_LINE_QUANTITY,
  type QuoteLine,
} from '../../modules/checkout/quote.js'
import type { OrderReview } from '../../modules/storefront/order-review.js'
import { AmountList, AmountRow } from '../shared/components/amount-list.js'
import { ButtonLink } from '../shared/components/button.js'
import { Form } from '../shared/components/form.js'
import { Icon, type IconName } from '../shared/components/icon.js'
import { ItemList, Thumbnail } from '../shared/components/item-list.js'
import { Notice } from '../shared/components/status.js'
import { useTranslator } from '../shared/use-translator.js'
import { countItems } from '../storefront/cart-cookie.js'
import { StoreLayout } from '../storefront/components/store-layout.js'
import {
  InvalidQuantityNotice,
  StockNotices,
} from './components/stock-notices.js'
import { EmptyOrderPage } from './empty-order-page.js'
import { getLineName } from './line-name.js'

interface CartPageProps {
  shop: Business
  review: OrderReview
  notice?: VNode
}

interface QuantityButtonProps {
  quantity: number
  icon: IconName
  label: string
  isDisabled?: boolean
}

/** Sends the new quantity, not a difference, so a repeated request changes nothing more. */
function QuantityButton({
  quantity,
  icon,
  label,
  isDisabled,
}: QuantityButtonProps): VNode {
  return (
    <button
      class="icon-button"
      name="quantity"
      value={quantity}
      aria-label={label}
      disabled={isDisabled}
    >
      <Icon name={icon} size={18} />
    </button>
  )
}

function CartLine({ shop, line }: { shop: Business; line: QuoteLine }): VNode {
  const t = useTranslator('checkout')
  const { product, variant, quantity } = line
  const name = getLineName(line)
  return (
    <li class="item-row cart-line">
      <Thumbnail imageId={product.photos[0] ?? null} />
      <div class="item-body">
        <div class="item-text">
          <a class="item-title" href={`/${shop.slug}/p/${product.itemNumber}`}>
            {name}
          </a>
          {quantity > 1 && (
            <span class="hint">
              {quantity} × {formatMoney(product.price, shop.currency)}
            </span>
          )}
        </div>
        <span class="item-amount">
          {formatMoney(line.amount, shop.currency)}
        </span>
        <Form class="cart-controls" action={`/${shop.slug}/cart/${variant.id}`}>
          <div class="stepper">
            <QuantityButton
              quantity={quantity - 1}
              icon="minus"
              label={t('cart.decrease', { name })}
              isDisabled={quantity === 1}
            />
            <span>{quantity}</span>
            <QuantityButton
              quantity={quantity + 1}
              icon="plus"
              label={t('cart.increase', { name })}
              isDisabled={
                quantity >=
                (product.unlimited ? MAX_LINE_QUANTITY : variant.stock)
              }
            />
          </div>
          <QuantityButton
            quantity={0}
            icon="trash-2"
            label={t('cart.remove', { name })}
          />
        </Form>
      </div>
    </li>
  )
}

/** Why an item was not added. */
export function CartRefusalNotice({
  fields = {},
}: {
  fields?: FieldErrors
}): VNode {
  const t = useTranslator('checkout')
  if (fields.quantity) return <InvalidQuantityNotice />
  return (
    <Notice tone="warning">
      {t(fields.variantId === 'too_many' ? 'cart.full' : 'cart.noChoice')}
    </Notice>
  )
}

export function CartPage({ shop, review, notice }: CartPageProps): VNode {
  const t = useTranslator('checkout')
  const subtotalLabel = useTranslator('web')('amounts.subtotal')
  const { quote, lines } = review
  if (lines.length === 0)
    return (
      <EmptyOrderPage
        shop={shop}
        review={review}
        cartItemCount={0}
        notice={notice}
      />
    )
  return (
    <StoreLayout
      shop={shop}
      cartItemCount={countItems(lines)}
      title={t('cart.title')}
      width="full"
      stylesheets={['cart']}
    >
      <div class="container cart">
        <h1>{t('cart.title')}</h1>
        <div class="stack">
          {notice}
          <StockNotices review={review} />
          <ItemList>
            {quote.lines.map((line) => (
              <CartLine shop={shop} line={line} />
            ))}
          </ItemList>
        </div>
        <div class="stack cart-summary">
          <div>
            <AmountList>
              <AmountRow label={subtotalLabel} isTotal>
                {formatMoney(quote.subtotal, shop.currency)}
              </AmountRow>
            </AmountList>
            <p class="hint">{t('cart.deliveryLater')}</p>
          </div>
          <ButtonLink href={`/${shop.slug}/checkout`}>
            {t('cart.checkout')}
          </ButtonLink>
          <ButtonLink variant="text" href={`/${shop.slug}`}>
            {t('cart.continue')}
          </ButtonLink>
        </div>
      </div>
    </StoreLayout>
  )
}
