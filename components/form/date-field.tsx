import type { ReactElement } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'

import { IconButton } from '@/components/ui'
import { useDeviceServices } from '@/hooks/use-device-services'
import { useDisclosure } from '@/hooks/use-disclosure'
import { formatDate, formatWeekday, getDateFromToday } from '@/utils/dates'

import { Field, type BoundFieldProps } from './field'
import { PickerButton } from './picker-button'

interface DateProps {
  minimumDate?: string
  placeholder?: string
}

/** Holds `YYYY-MM-DD`, or `''` when no date is chosen. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  minimumDate,
  placeholder,
  ...fieldProps
}: BoundFieldProps<Values, Output> & DateProps): ReactElement {
  const { t } = useTranslation('common')
  const { DatePicker } = useDeviceServices()
  const { field, fieldState } = useController({ control, name })
  const picker = useDisclosure()
  const date: string = field.value ?? ''

  function togglePicker(): void {
    Keyboard.dismiss()
    if (picker.isOpen) picker.close()
    else picker.open()
  }

  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <PickerButton
            label={fieldProps.label}
            valueText={
              date ? `${formatWeekday(date)}, ${formatDate(date)}` : undefined
            }
            placeholder={placeholder ?? t('actions.chooseDate')}
            icon="calendar"
            hasError={fieldState.invalid}
            onPress={togglePicker}
          />
        </View>
        {fieldProps.isOptional && date !== '' && (
          <IconButton
            icon="x"
            label={t('actions.clearDate')}
            onPress={() => field.onChange('')}
          />
        )}
      </View>
      {picker.isOpen && (
        <DatePicker
          value={date || getDateFromToday(0)}
          minimumDate={minimumDate}
          onDismiss={picker.close}
          onChange={(nextDate) => {
            picker.close()
            field.onChange(nextDate)
          }}
        />
      )}
    </Field>
  )
}
