import type { ReactElement } from 'react'

import { cn } from '@/utils/cn'
import { formatNumber } from '@/utils/money'

import { Icon, type IconName } from './icon'
import { Pressable } from './pressable'
import { useControlFillClass } from './surface'
import { Text } from './text'

interface ChipProps {
  label: string
  onPress: () => void
  /** Shown after the label when above zero. */
  count?: number
  icon?: IconName
  isSelected?: boolean
  role?: 'button' | 'tab' | 'radio' | 'checkbox'
}

export function Chip({
  label,
  onPress,
  count,
  icon,
  isSelected = false,
  role = 'button',
}: ChipProps): ReactElement {
  const controlFillClass = useControlFillClass()
  const color = isSelected ? 'on-primary' : 'foreground'
  const isCheckable = role === 'radio' || role === 'checkbox'
  return (
    <Pressable
      role={role}
      aria-selected={role === 'tab' ? isSelected : undefined}
      aria-checked={isCheckable ? isSelected : undefined}
      hitSlop={{ top: 2, bottom: 2 }}
      onPress={() => onPress()}
      className={cn(
        'min-h-10 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full px-3.5',
        isSelected ? 'bg-primary' : controlFillClass,
      )}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text
        weight={isSelected ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        className="shrink"
      >
        {count ? `${label} ${formatNumber(count)}` : label}
      </Text>
    </Pressable>
  )
}
