import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Customer, OrderQuote } from '@/api/generated'
import { ContactFieldsCard } from '@/components/customers/contact-fields-card'
import { SelectField, TextField } from '@/components/form'
import { useMoney } from '@/hooks/use-money'
import type { OrderForm } from '@/schemas/order.schema'

export function BuyerFieldsCard({
  form,
  areas,
}: {
  form: OrderForm
  areas: OrderQuote['areas']
}): ReactElement {
  const { t } = useTranslation('orders')
  const { formatMoney } = useMoney()
  const { control } = form

  function fillDeliveryFields({ address, areaId }: Customer): void {
    const options = {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    }
    form.setValue('address', address, options)
    form.setValue(
      'areaId',
      areas.find(({ id }) => id === areaId)?.id ?? '',
      options,
    )
  }

  return (
    <ContactFieldsCard
      title={t('new.buyer')}
      form={form}
      nameField="buyerName"
      phoneField="buyerPhone"
      onPick={fillDeliveryFields}
    >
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
    </ContactFieldsCard>
  )
}
