import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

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
  const Container = pressHandlers.onPress ? Pressable : View
  return (
    <Container
      aria-label={accessibilityLabel}
      className={cn('gap-3 rounded-2xl p-4', useControlFillClass(), className)}
      {...pressHandlers}
    >
      <SurfaceContext value="card">
        {title ? (
          <View className="flex-row items-center gap-3">
            <Text role="heading" variant="subheading" className="flex-1">
              {title}
            </Text>
            <View className="-my-3">{action}</View>
          </View>
        ) : null}
        {children}
      </SurfaceContext>
    </Container>
  )
}
