import type { VNode } from 'preact'
import type { PaymentMethod } from '../../../db/schema/orders.js'
import type { IconName } from '../components/icon.js'
import { RadioCards } from '../components/radio-cards.js'
import { useTranslator } from '../use-translator.js'

interface PaymentMethodCardsProps {
  methods: PaymentMethod[]
  defaultMethod?: PaymentMethod
  /** Replaces the standard hint of a method. */
  hints?: Partial<Record<PaymentMethod, string>>
}

export const METHOD_ICONS: Record<PaymentMethod, IconName> = {
  mpesa: 'smartphone',
  card: 'credit-card',
  cod: 'truck',
}

export function PaymentMethodCards({
  methods,
  defaultMethod,
  hints = {},
}: PaymentMethodCardsProps): VNode {
  const t = useTranslator('web')
  return (
    <RadioCards
      name="paymentMethod"
      label={t('payment.method')}
      defaultValue={
        methods.find((method) => method === defaultMethod) ?? methods[0]
      }
      options={methods.map((method) => ({
        value: method,
        label: t(`payment.methods.${method}`),
        hint: hints[method] ?? t(`payment.methodHints.${method}`),
        icon: METHOD_ICONS[method],
      }))}
    />
  )
}
