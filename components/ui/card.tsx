import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { useHasLargeText } from '@/hooks/use-has-large-text'
import { cn } from '@/utils/cn'

import { Pressable } from './pressable'
import { SurfaceContext, useControlFillClass } from './surface'
import { Text } from './text'

interface CardProps {
  children?: ReactNode
  title?: string
  /** Placed at the right of `title`. */
  action?: ReactNode
  onPress?: () => void
  onPressIn?: () => void
  onLongPress?: () => void
  accessibilityLabel?: string
  className?: string
}

export function Card({
  children,
  title,
  action,
  accessibilityLabel,
  className,
  ...pressHandlers
}: CardProps): ReactElement {
  const hasLargeText = useHasLargeText()
  const Container = pressHandlers.onPress ? Pressable : View
  return (
    <Container
      aria-label={accessibilityLabel}
      className={cn('gap-3 rounded-2xl p-4', useControlFillClass(), className)}
      {...pressHandlers}
    >
      <SurfaceContext value="card">
        {title ? (
          <View
            className={cn(
              'flex-row items-center justify-between gap-3',
              hasLargeText && 'flex-wrap',
            )}
          >
            <Text role="heading" variant="subheading" className="shrink">
              {title}
            </Text>
            {action ? <View className="-my-3">{action}</View> : null}
          </View>
        ) : null}
        {children}
      </SurfaceContext>
    </Container>
  )
}
