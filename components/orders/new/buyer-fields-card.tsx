import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Customer, OrderQuote } from '@/api/generated'
import { PhoneField, SelectField, TextField } from '@/components/form'
import { Card } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useMoney } from '@/hooks/use-money'
import type { OrderForm } from '@/schemas/order.schema'
import { formatPhone } from '@/utils/phone'

import { CustomerPicker } from './customer-picker'

export function BuyerFieldsCard({
  form,
  areas,
}: {
  form: OrderForm
  areas: OrderQuote['areas']
}): ReactElement {
  const { t } = useTranslation('orders')
  const { country } = useActiveBusiness()
  const { formatMoney } = useMoney()
  const { control } = form

  function fillFromCustomer({ name, phone, address, areaId }: Customer): void {
    const options = {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    }
    form.setValue('buyerName', name, options)
    form.setValue('buyerPhone', formatPhone(phone, country), options)
    form.setValue('address', address, options)
    form.setValue(
      'areaId',
      areas.find(({ id }) => id === areaId)?.id ?? '',
      options,
    )
  }

  return (
    <Card
      title={t('new.buyer')}
      action={<CustomerPicker onPick={fillFromCustomer} />}
    >
      <TextField
        control={control}
        name="buyerName"
        label={t('new.name')}
        autoCapitalize="words"
        autoComplete="off"
        nextFieldName="buyerPhone"
      />
      <PhoneField control={control} name="buyerPhone" label={t('new.phone')} />
      {areas.length > 0 && (
        <SelectField
          control={control}
          name="areaId"
          label={t('new.area')}
          options={areas.map(({ id, name, fee }) => ({
            value: id,
            label: name,
            detail: fee > 0 ? formatMoney(fee) : t('money.free'),
          }))}
        />
      )}
      <TextField
        control={control}
        name="address"
        label={t('new.address')}
        isOptional
        autoComplete="off"
        nextFieldName="note"
      />
      <TextField
        control={control}
        name="note"
        label={t('new.note')}
        hint={t('new.noteHint')}
        isOptional
      />
    </Card>
  )
}
