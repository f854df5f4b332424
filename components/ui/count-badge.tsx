import type { ReactElement } from 'react'
import { View } from 'react-native'

import { cn } from '@/utils/cn'

import { Text } from './text'

const MAX_DISPLAYED_COUNT = 99

interface CountBadgeProps {
  count: number
  className: string
}

/** Hidden from screen readers: the enclosing control's label states the count. */
export function CountBadge({
  count,
  className,
}: CountBadgeProps): ReactElement | null {
  if (count === 0) return null
  return (
    <View
      aria-hidden
      className={cn(
        'absolute h-[18px] min-w-[18px] items-center justify-center rounded-full bg-alert px-1',
        className,
      )}
    >
      <Text
        weight="bold"
        color="white"
        maxFontSizeMultiplier={1.1}
        className="text-2xs"
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  )
}
