import type { ReactElement, ReactNode } from 'react'
import type { Control, FieldPath, FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon, Text } from '@/components/ui'
import { cn } from '@/utils/cn'

interface FieldLabelProps {
  label: string
  hint?: string
  isOptional?: boolean
  className?: string
}

export interface ControlProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
}

export type BoundFieldProps<
  Values extends FieldValues,
  Output,
> = FieldLabelProps & ControlProps<Values, Output>

export function FieldError({
  message,
}: {
  message: string | undefined
}): ReactElement | null {
  if (!message) return null
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      className="flex-row gap-1.5"
    >
      <View className="pt-0.5">
        <Icon name="alert-circle" size={14} color="danger" />
      </View>
      <Text variant="caption" weight="medium" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  )
}

/** A control with its label above and its error, or else its hint, below. */
export function Field({
  label,
  hint,
  isOptional = false,
  className,
  error,
  children,
}: FieldLabelProps & { error?: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation('common')
  return (
    <View className={cn('gap-1.5', className)}>
      <Text variant="label">
        {isOptional ? t('optionalLabel', { label }) : label}
      </Text>
      {children}
      <FieldError message={error} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  )
}
