import type { ReactElement } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { cn } from '@/utils/cn'

import { Pressable } from './pressable'
import { Text } from './text'

const THUMB_OFFSET = 20

export interface SwitchRowProps {
  label: string
  description?: string
  value: boolean
  onChange: (value: boolean) => void
  isDisabled?: boolean
  className?: string
}

export function SwitchRow({
  label,
  description,
  value,
  onChange,
  isDisabled = false,
  className,
}: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: 150 }) },
    ],
  }))

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className={cn('min-h-11 flex-row items-center gap-3', className)}
    >
      <View className="flex-1 gap-0.5">
        <Text weight="medium">{label}</Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
      <View
        className={cn(
          'h-7 w-12 rounded-full p-0.5',
          value ? 'bg-primary' : 'bg-border-strong',
          isDisabled && 'opacity-50',
        )}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 rounded-full bg-white" />
        </Animated.View>
      </View>
    </Pressable>
  )
}
