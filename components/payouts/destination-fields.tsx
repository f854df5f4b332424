import type { ReactElement } from 'react'
import { useWatch, type UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { PayoutDestination, PayoutSummary } from '@/api/generated'
import {
  ChipField,
  PhoneField,
  SelectField,
  TextField,
} from '@/components/form'

interface DestinationFieldsProps {
  form: UseFormReturn<PayoutDestination, unknown, PayoutDestination>
  summary: PayoutSummary
}

/** `bankNames` is empty where any bank can be typed. */
export function DestinationFields({
  form,
  summary: { allowsMpesa, bankNames },
}: DestinationFieldsProps): ReactElement {
  const { t } = useTranslation('payouts')
  const { control } = form
  const isMpesa = useWatch({ control, name: 'type' }) === 'mpesa'
  return (
    <>
      {allowsMpesa && (
        <ChipField
          control={control}
          name="type"
          label={t('destination.type')}
          options={[
            {
              value: 'mpesa',
              label: t('destination.mpesa'),
              icon: 'smartphone',
            },
            {
              value: 'bank',
              label: t('destination.bank'),
              icon: 'briefcase',
            },
          ]}
        />
      )}
      {isMpesa ? (
        <PhoneField
          control={control}
          name="phone"
          label={t('destination.phone')}
          hint={t('destination.phoneHint')}
        />
      ) : (
        <>
          {bankNames.length > 0 ? (
            <SelectField
              control={control}
              name="bankName"
              label={t('destination.bankName')}
              options={bankNames.map((name) => ({
                value: name,
                label: name,
              }))}
            />
          ) : (
            <TextField
              control={control}
              name="bankName"
              label={t('destination.bankName')}
              hint={t('destination.bankNameHint')}
              autoCapitalize="words"
            />
          )}
          <TextField
            control={control}
            name="accountName"
            label={t('destination.accountName')}
            autoCapitalize="words"
            nextFieldName="accountNumber"
          />
          <TextField
            control={control}
            name="accountNumber"
            label={t('destination.accountNumber')}
            inputMode={bankNames.length > 0 ? 'numeric' : 'text'}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </>
      )}
    </>
  )
}
