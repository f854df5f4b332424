import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useHasLargeText } from '@/hooks/use-has-large-text'
import { cn } from '@/utils/cn'

import { Text } from './text'

interface AmountRowProps {
  label: string
  amount: string
  /** `total` is bold; `net` is the highlighted amount that the seller receives. */
  variant?: 'line' | 'total' | 'net'
}

export function AmountRow({
  label,
  amount,
  variant = 'line',
}: AmountRowProps): ReactElement {
  const hasLargeText = useHasLargeText()
  const isLine = variant === 'line'
  const textVariant = isLine ? 'body' : 'subheading'
  const color = variant === 'net' ? 'success' : 'foreground'
  return (
    <View
      accessible
      className={cn(
        'flex-row items-center gap-x-3',
        hasLargeText && 'flex-wrap',
        variant === 'net' && 'rounded-xl bg-success-fill px-3 py-2.5',
      )}
    >
      <Text
        variant={textVariant}
        color={isLine ? 'muted' : color}
        className="shrink"
      >
        {label}
      </Text>
      <Text variant={textVariant} color={color} className="ml-auto shrink-0">
        {amount}
      </Text>
    </View>
  )
}
