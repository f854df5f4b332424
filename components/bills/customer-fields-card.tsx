import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Customer } from '@/api/generated'
import { ChipField, PhoneField, TextField } from '@/components/form'
import { CustomerPicker } from '@/components/orders/new/customer-picker'
import { Card } from '@/components/ui'
import { LANGUAGE_NAMES } from '@/constants/language.constant'
import { useActiveBusiness } from '@/hooks/use-active-business'
import type { BillForm } from '@/schemas/bill.schema'
import { formatPhone } from '@/utils/phone'

const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(
  ([value, label]) => ({ value, label }),
)

export function CustomerFieldsCard({ form }: { form: BillForm }): ReactElement {
  const { t } = useTranslation('bills')
  const { country } = useActiveBusiness()
  const { control } = form

  function fillFromCustomer({ name, phone }: Customer): void {
    const options = { shouldDirty: true, shouldValidate: true }
    form.setValue('customerName', name, options)
    form.setValue('customerPhone', formatPhone(phone, country), options)
  }

  return (
    <Card
      title={t('new.customer')}
      action={<CustomerPicker onPick={fillFromCustomer} />}
    >
      <TextField
        control={control}
        name="customerName"
        label={t('new.name')}
        autoCapitalize="words"
        autoComplete="off"
        nextFieldName="customerPhone"
      />
      <PhoneField
        control={control}
        name="customerPhone"
        label={t('new.phone')}
        hint={t('new.phoneHint')}
      />
      <ChipField
        control={control}
        name="language"
        label={t('new.language')}
        options={LANGUAGE_OPTIONS}
      />
    </Card>
  )
}
