import type { ReactElement } from 'react'
import { useWatch, type UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { DiscountInput, DiscountKind } from '@/api/generated'
import { DateField, Field, MoneyField, TextField } from '@/components/form'
import { Card, ChipGroup, Text } from '@/components/ui'
import type { DiscountFormValues } from '@/schemas/discount.schema'
import { getDateFromToday } from '@/utils/dates'
import { formatNumber } from '@/utils/money'

interface DiscountFieldsProps {
  form: UseFormReturn<DiscountFormValues, unknown, DiscountInput>
  /** Undefined for a new code. */
  useCount?: number
}

export function DiscountFields({
  form,
  useCount,
}: DiscountFieldsProps): ReactElement {
  const { t } = useTranslation('discounts')
  const { control } = form
  const kind = useWatch({ control, name: 'kind' })

  // KES 100 must not turn into 100%.
  function changeKind(nextKind: DiscountKind): void {
    if (nextKind === kind) return
    form.setValue('kind', nextKind, { shouldDirty: true })
    form.setValue('value', '', { shouldDirty: true })
  }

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
        <Field label={t('form.kind')}>
          <ChipGroup<DiscountKind>
            value={kind}
            onChange={changeKind}
            options={[
              { value: 'percent', label: t('form.percent') },
              { value: 'fixed', label: t('form.fixed') },
            ]}
          />
        </Field>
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
