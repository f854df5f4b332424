import type { ReactElement } from 'react'
import { useWatch, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { DiscountInput } from '@/api/generated'
import { ChipField, DateField, MoneyField, TextField } from '@/components/form'
import { Card, Text } from '@/components/ui'
import type { DiscountFormValues } from '@/schemas/discount.schema'
import { getDateFromToday } from '@/utils/dates'
import { formatNumber } from '@/utils/money'

interface DiscountFieldsProps {
  control: Control<DiscountFormValues, unknown, DiscountInput>
  /** Undefined for a new code. */
  useCount?: number
}

export function DiscountFields({
  control,
  useCount,
}: DiscountFieldsProps): ReactElement {
  const { t } = useTranslation('discounts')
  const kind = useWatch({ control, name: 'kind' })

  return (
    <>
      <Card className="gap-4">
        <TextField
          control={control}
          name="code"
          label={t('form.code')}
          hint={t('form.codeHint')}
          placeholder={t('form.codePlaceholder')}
          autoCapitalize="characters"
          autoCorrect={false}
          isEmphasized
        />
        <ChipField
          control={control}
          name="kind"
          label={t('form.kind')}
          options={[
            { value: 'percent', label: t('form.percent') },
            { value: 'fixed', label: t('form.fixed') },
          ]}
        />
        {kind === 'percent' ? (
          <TextField
            control={control}
            name="value"
            label={t('form.percentValue')}
            hint={t('form.valueHint')}
            placeholder="0"
            inputMode="numeric"
            isEmphasized
            suffix={
              <Text variant="bodyLarge" color="muted">
                %
              </Text>
            }
          />
        ) : (
          <MoneyField
            control={control}
            name="value"
            label={t('form.fixedValue')}
            hint={t('form.valueHint')}
          />
        )}
      </Card>
      <Card title={t('form.limits')} className="gap-4">
        <DateField
          control={control}
          name="expiresOn"
          label={t('form.expiresOn')}
          placeholder={t('expiry.none')}
          minimumDate={getDateFromToday(0)}
          isOptional
        />
        <TextField
          control={control}
          name="maxUses"
          label={t('form.maxUses')}
          placeholder={t('form.noLimit')}
          hint={
            useCount
              ? t('form.usedSoFar', {
                  count: useCount,
                  used: formatNumber(useCount),
                })
              : t('form.maxUsesHint')
          }
          inputMode="numeric"
          isOptional
        />
      </Card>
    </>
  )
}
