import type { VNode } from 'preact'
import type { Business } from '../../db/schema/businesses.js'
import type { PaymentMethod } from '../../db/schema/orders.js'
import { isInKenya } from '../../lib/countries.js'
import type { AppError } from '../../lib/errors.js'
import { formatMoney } from '../../lib/money.js'
import type { OrderReview } from '../../modules/storefront/order-review.js'
import { Button } from '../shared/components/button.js'
import { Form, getErrorMessage } from '../shared/components/form.js'
import { Icon } from '../shared/components/icon.js'
import { Notice } from '../shared/components/status.js'
import type { FormState } from '../shared/form-state.js'
import { ShopBrandLink, ShopLayout } from '../shared/layouts/shop-layout.js'
import { useTranslator } from '../shared/use-translator.js'
import { CheckoutFields, isFreeOrder } from './components/checkout-fields.js'
import { CheckoutItems, CheckoutTotals } from './components/checkout-summary.js'
import {
  InvalidQuantityNotice,
  StockNotices,
} from './components/stock-notices.js'

interface CheckoutPageProps {
  shop: Business
  review: OrderReview
  methods: PaymentMethod[]
  form: FormState
  /** A field without a value is left out. */
  hiddenFields: FormState['values']
  notice?: VNode
}

function RefusalNotice({
  error,
  shop,
  review,
  methods,
}: CheckoutPageProps & { error: AppError }): VNode | null {
  const t = useTranslator('checkout')
  const tWeb = useTranslator('web')
  if (error.details.fields?.quantity) return <InvalidQuantityNotice />
  switch (error.code) {
    case 'out_of_stock':
    case 'stock_reserved':
      // StockNotices names the item.
      return null
    case 'total_changed':
      return (
        <Notice tone="info">
          {t('totalChanged', {
            amount: formatMoney(review.quote.total, shop.currency),
          })}
        </Notice>
      )
    case 'discount_unavailable':
      return <Notice tone="danger">{t('discount.refused')}</Notice>
    case 'cash_limit_exceeded':
      return (
        <Notice tone="danger">
          {t('cashLimit.message', {
            amount: formatMoney(Number(error.details.limit), shop.currency),
          })}{' '}
          {methods.includes('mpesa')
            ? t('cashLimit.useMpesa')
            : t('cashLimit.useOther')}
        </Notice>
      )
    default:
      return <Notice tone="danger">{getErrorMessage(tWeb, error)}</Notice>
  }
}

/** CSS picks the verb that matches the chosen method. */
function SubmitButton({
  shop,
  review: { quote },
  methods,
}: CheckoutPageProps): VNode {
  const t = useTranslator('checkout')
  const total = (
    <span class="button-amount" data-area-text="totalText">
      {formatMoney(quote.total, shop.currency)}
    </span>
  )
  if (!isInKenya(shop)) {
    return (
      <Button icon="message-circle">
        <span class="button-lines">
          {t('submit.whatsapp')} {total}
        </span>
      </Button>
    )
  }
  const offersOnlinePayment = methods.length > 1 && !isFreeOrder(quote)
  return (
    <Button icon="lock">
      <span>
        {offersOnlinePayment && (
          <span class="online-only">{t('submit.online')} </span>
        )}
        <span class={offersOnlinePayment ? 'cash-only' : undefined}>
          {t('submit.order')} ·{' '}
        </span>
        {total}
      </span>
    </Button>
  )
}

export function CheckoutPage(props: CheckoutPageProps): VNode {
  const t = useTranslator('checkout')
  const { shop, review, methods, form, hiddenFields, notice } = props
  const { quote } = review
  const [firstLine, ...otherLines] = quote.lines
  const backPath =
    firstLine && otherLines.length === 0
      ? `/${shop.slug}/p/${firstLine.product.itemNumber}`
      : `/${shop.slug}/cart`
  const header = (
    <header class="container site-header checkout-header">
      <a class="icon-button" href={backPath} aria-label={t('back')}>
        <Icon name="chevron-left" size={24} />
      </a>
      <ShopBrandLink shop={shop} />
    </header>
  )
  return (
    <ShopLayout
      shop={shop}
      title={t('title')}
      width="full"
      header={header}
      stylesheets={['checkout']}
      scripts={['checkout']}
    >
      <Form
        class="container checkout"
        action={`/${shop.slug}/checkout`}
        state={form}
        errorMessage={null}
      >
        {/* Enter presses a form's first button, which would otherwise be the discount's Apply. */}
        <button class="visually-hidden" tabindex={-1} aria-hidden="true" />
        <div class="stack stack-tight checkout-heading">
          <h1>{t('title')}</h1>
          {notice}
          {form.error && <RefusalNotice {...props} error={form.error} />}
          <StockNotices review={review} />
        </div>
        <CheckoutItems shop={shop} quote={quote} />
        <CheckoutFields shop={shop} quote={quote} methods={methods} />
        <CheckoutTotals shop={shop} quote={quote} />
        <div class="action-bar">
          <SubmitButton {...props} />
        </div>
        <p class="hint checkout-privacy">
          {t('privacy', { shopName: shop.name })}
        </p>
        <input type="hidden" name="expectedTotal" value={quote.total} />
        {Object.entries(hiddenFields).map(
          ([name, value]) =>
            value && <input type="hidden" name={name} value={value} />,
        )}
      </Form>
    </ShopLayout>
  )
}
