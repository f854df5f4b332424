import type { VNode } from 'preact'
import type { Business } from '../../../db/schema/businesses.js'
import type { PaymentMethod } from '../../../db/schema/orders.js'
import { isInKenya } from '../../../lib/countries.js'
import { formatMoney } from '../../../lib/money.js'
import { getCashLimit } from '../../../modules/businesses/businesses.js'
import type { Quote } from '../../../modules/checkout/quote.js'
import {
  CheckboxField,
  EmailField,
  SelectField,
  TextAreaField,
  TextField,
} from '../../shared/components/fields.js'
import { Notice } from '../../shared/components/status.js'
import { formatDeliveryFee } from '../../shared/delivery-fee.js'
import { PaymentMethodCards } from '../../shared/payment/payment-method-cards.js'
import { useTranslator } from '../../shared/use-translator.js'

interface CheckoutFieldsProps {
  shop: Business
  quote: Quote
  methods: PaymentMethod[]
}

/** Each option carries the amounts that checkout.js shows when it is chosen. */
function AreaField({
  shop,
  quote,
}: Omit<CheckoutFieldsProps, 'methods'>): VNode {
  const t = useTranslator('checkout')
  const tWeb = useTranslator('web')
  const options = quote.areas.map(({ id, name, fee }) => {
    const total = quote.total - quote.deliveryFee + fee
    const feeText = formatDeliveryFee(tWeb, fee, shop.currency)
    return {
      value: id,
      label: `${name} · ${feeText}`,
      data: {
        total,
        'fee-text': feeText,
        'total-text': formatMoney(total, shop.currency),
      },
    }
  })
  return (
    <SelectField
      name="areaId"
      label={t('fields.areaId')}
      placeholder={t('fields.chooseArea')}
      options={options}
    />
  )
}

/** Whichever area the buyer picks. */
export function isFreeOrder({ total, areas }: Quote): boolean {
  return total === 0 && areas.every((area) => area.fee === 0)
}

function PaymentMethodField({
  shop,
  quote,
  methods,
}: CheckoutFieldsProps): VNode {
  const t = useTranslator('checkout')
  if (!isInKenya(shop))
    return (
      <Notice tone="neutral">
        {t('whatsappHint', { shopName: shop.name })}
      </Notice>
    )
  if (isFreeOrder(quote))
    return <input type="hidden" name="paymentMethod" value="cod" />
  const cashLimit = getCashLimit(shop)
  const hints =
    cashLimit !== null && quote.total > cashLimit
      ? {
          cod: t('cashLimitHint', {
            amount: formatMoney(cashLimit, shop.currency),
          }),
        }
      : {}
  return <PaymentMethodCards methods={methods} hints={hints} />
}

export function CheckoutFields({
  shop,
  quote,
  methods,
}: CheckoutFieldsProps): VNode {
  const t = useTranslator('checkout')
  const offersPickup = quote.areas.some((area) => area.fee === 0)
  return (
    <div class="stack checkout-fields">
      <section class="stack checkout-contact">
        <h2>{t('sections.contact')}</h2>
        <TextField
          name="buyerName"
          label={t('fields.buyerName')}
          autocomplete="name"
          autocapitalize="words"
        />
        <TextField
          name="buyerPhone"
          label={t('fields.buyerPhone')}
          type="tel"
          autocomplete="tel"
        />
      </section>
      <section class="stack">
        <h2>{t('sections.delivery')}</h2>
        {quote.areas.length > 0 && <AreaField shop={shop} quote={quote} />}
        <TextField
          name="address"
          label={t('fields.address')}
          autocomplete="address-line1"
          required={offersPickup ? false : undefined}
        />
      </section>
      <PaymentMethodField shop={shop} quote={quote} methods={methods} />
      <section class="stack">
        <h2>{t('sections.extras')}</h2>
        <TextAreaField name="note" label={t('fields.note')} isOptional />
        <EmailField
          name="buyerEmail"
          label={t('fields.buyerEmail')}
          isOptional
        />
        <CheckboxField
          name="emailOptIn"
          label={t('fields.emailOptIn', { shopName: shop.name })}
        />
      </section>
    </div>
  )
}
