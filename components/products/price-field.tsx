import type { ComponentProps, ReactElement } from 'react'
import { useWatch, type FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { MoneyField } from '@/components/form'
import { useNetAmountHint } from '@/hooks/use-net-amount-hint'

/** A price, with what the seller receives from it. */
export function PriceField<Values extends FieldValues, Output>(
  props: Omit<
    ComponentProps<typeof MoneyField<Values, Output>>,
    'label' | 'hint'
  >,
): ReactElement {
  const { t } = useTranslation('products')
  const hint = useNetAmountHint(
    useWatch({ control: props.control, name: props.name }),
  )
  return <MoneyField {...props} label={t('price.label')} hint={hint} />
}
