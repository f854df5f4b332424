import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { OrderQuote } from '@/api/generated'
import { ChipField, TextField } from '@/components/form'
import { Card, Divider, Notice } from '@/components/ui'
import { useHasFeature } from '@/hooks/use-active-business'
import { useMoney } from '@/hooks/use-money'
import {
  MAX_DISCOUNT_CODE_LENGTH,
  type OrderForm,
} from '@/schemas/order.schema'

import { PriceLines } from '../price-lines'

export function PaymentCard({
  form,
  quote,
}: {
  form: OrderForm
  quote: OrderQuote
}): ReactElement {
  const { t } = useTranslation('orders')
  const { formatMoney } = useMoney()
  const hasDiscounts = useHasFeature('discounts')
  const isCash = useWatch({ control: form.control, name: 'method' }) === 'cod'

  return (
    <Card title={t('new.payment')}>
      <ChipField
        control={form.control}
        name="method"
        label={t('new.method')}
        hint={t(isCash ? 'new.cashHint' : 'new.onlineHint')}
        options={quote.methods.map((value) => ({
          value,
          label: t(`method.${value}`),
        }))}
      />
      {isCash && quote.exceededCashLimit !== null && (
        <Notice
          tone="danger"
          message={t('new.cashLimit', {
            limit: formatMoney(quote.exceededCashLimit),
          })}
        />
      )}
      {hasDiscounts && (
        <TextField
          control={form.control}
          name="discountCode"
          label={t('new.discountCode')}
          isOptional
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={MAX_DISCOUNT_CODE_LENGTH}
          error={
            quote.discountRefusal
              ? t(`new.discountRefusal.${quote.discountRefusal}`)
              : undefined
          }
        />
      )}
      {quote.lines.length > 0 && (
        <>
          <Divider />
          <PriceLines
            totals={quote}
            hasSubtotal
            totalLabel={t('money.total')}
          />
        </>
      )}
    </Card>
  )
}
