import type { ReactElement, ReactNode } from 'react'
import type {
  FieldPath,
  FieldPathByValue,
  FieldPathValue,
  FieldValues,
  UseFormReturn,
} from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { Customer } from '@/api/generated'
import { PhoneField, TextField } from '@/components/form'
import { CustomerPicker } from '@/components/orders/new/customer-picker'
import { Card } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { formatPhone } from '@/utils/phone'

interface ContactFieldsCardProps<Values extends FieldValues, Output> {
  title: string
  form: UseFormReturn<Values, unknown, Output>
  nameField: FieldPathByValue<Values, string>
  phoneField: FieldPathByValue<Values, string>
  phoneHint?: string
  /** Fills the fields in `children` from a picked customer. */
  onPick?: (customer: Customer) => void
  children: ReactNode
}

/** A name and a phone number, typed or picked from earlier buyers. */
export function ContactFieldsCard<Values extends FieldValues, Output>({
  title,
  form,
  nameField,
  phoneField,
  phoneHint,
  onPick,
  children,
}: ContactFieldsCardProps<Values, Output>): ReactElement {
  const { t } = useTranslation('orders')
  const { country } = useActiveBusiness()
  const { control } = form

  function fillField(field: FieldPath<Values>, text: string): void {
    // TypeScript cannot resolve a path's value type while `Values` is generic.
    form.setValue(field, text as FieldPathValue<Values, typeof field>, {
      shouldDirty: true,
      shouldValidate: true,
    })
  }

  function fillFromCustomer(customer: Customer): void {
    fillField(nameField, customer.name)
    fillField(phoneField, formatPhone(customer.phone, country))
    onPick?.(customer)
  }

  return (
    <Card title={title} action={<CustomerPicker onPick={fillFromCustomer} />}>
      <TextField
        control={control}
        name={nameField}
        label={t('new.name')}
        autoCapitalize="words"
        autoComplete="off"
        nextFieldName={phoneField}
      />
      <PhoneField
        control={control}
        name={phoneField}
        label={t('new.phone')}
        hint={phoneHint}
      />
      {children}
    </Card>
  )
}
