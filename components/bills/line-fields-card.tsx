import type { ReactElement } from 'react'
import { useFieldArray } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { MoneyField, TextField } from '@/components/form'
import { Button, Card, Divider, IconButton } from '@/components/ui'
import {
  EMPTY_BILL_LINE,
  MAX_BILL_LINE_COUNT,
  type BillForm,
} from '@/schemas/bill.schema'

export function LineFieldsCard({ form }: { form: BillForm }): ReactElement {
  const { t } = useTranslation('bills')
  const { control } = form
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' })

  return (
    <Card title={t('new.lines')}>
      {fields.map(({ id }, index) => (
        <View key={id} className="gap-3">
          {index > 0 && <Divider />}
          <View className="flex-row gap-2">
            <TextField
              control={control}
              name={`lines.${index}.description`}
              label={t('new.description', { position: index + 1 })}
              placeholder={t('new.descriptionPlaceholder')}
              className="flex-1"
              nextFieldName={`lines.${index}.unitPrice`}
            />
            {fields.length > 1 && (
              <IconButton
                icon="trash-2"
                label={t('new.removeLine', { position: index + 1 })}
                className="mt-6"
                onPress={() => remove(index)}
              />
            )}
          </View>
          <View className="flex-row gap-2">
            <MoneyField
              control={control}
              name={`lines.${index}.unitPrice`}
              label={t('new.unitPrice')}
              isEmphasized={false}
              className="flex-[2]"
            />
            <TextField
              control={control}
              name={`lines.${index}.quantity`}
              label={t('new.quantity')}
              inputMode="numeric"
              selectTextOnFocus
              className="flex-1"
            />
          </View>
        </View>
      ))}
      <Button
        variant="secondary"
        size="small"
        icon="plus"
        label={t('new.addLine')}
        disabledReason={
          fields.length >= MAX_BILL_LINE_COUNT
            ? t('new.tooManyLines', { limit: MAX_BILL_LINE_COUNT })
            : undefined
        }
        onPress={() => append(EMPTY_BILL_LINE)}
      />
    </Card>
  )
}
