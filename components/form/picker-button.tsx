import type { ReactElement } from 'react'

import {
  Icon,
  INPUT_FRAME_CLASSES,
  Pressable,
  Text,
  type IconName,
} from '@/components/ui'
import { cn } from '@/utils/cn'

interface PickerButtonProps {
  label: string
  valueText: string | undefined
  placeholder: string
  icon: IconName
  hasError: boolean
  onPress: () => void
}

/** Looks like an input and opens a picker. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon,
  hasError,
  onPress,
}: PickerButtonProps): ReactElement {
  return (
    <Pressable
      aria-label={`${label}, ${valueText ?? placeholder}`}
      onPress={onPress}
      className={cn(INPUT_FRAME_CLASSES, hasError && 'border-danger')}
    >
      <Text
        variant="bodyLarge"
        numberOfLines={2}
        className={cn('flex-1 py-2', !valueText && 'text-placeholder')}
      >
        {valueText ?? placeholder}
      </Text>
      <Icon name={icon} size={18} color="muted" />
    </Pressable>
  )
}
