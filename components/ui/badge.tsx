import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { Tone } from '@/constants/theme.constant'
import { cn } from '@/utils/cn'

import { Icon, type IconName } from './icon'
import { Text } from './text'
import { TONE_FILL_CLASSES } from './tone'

interface BadgeProps {
  label: string
  tone?: Tone
  icon?: IconName
  className?: string
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  className,
}: BadgeProps): ReactElement {
  // The outer row keeps the pill at its content's size in both a row and a column.
  return (
    <View className={cn('max-w-full flex-row items-center', className)}>
      <View
        className={cn(
          'shrink flex-row items-center gap-1 rounded-full px-2.5 py-[3px]',
          TONE_FILL_CLASSES[tone],
        )}
      >
        {icon && <Icon name={icon} size={12} color={tone} />}
        <Text variant="label" color={tone} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  )
}
