import { useEffect, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'

import { SPACING } from '@/constants/theme.constant'
import { cn } from '@/utils/cn'

import { Card } from './card'

/** A placeholder block, sized by `className`. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={cn('rounded-lg bg-border', className)} />
}

/** Pulses its children with one animation and announces them as loading. */
export function SkeletonGroup({
  children,
}: {
  children: ReactNode
}): ReactElement {
  const { t } = useTranslation('common')
  const opacity = useSharedValue(1)
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true))
  }, [opacity])

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[{ gap: SPACING.cardGap }, pulseStyle]}
    >
      {children}
    </Animated.View>
  )
}

interface ListSkeletonProps {
  rowCount?: number
  leading?: 'thumbnail' | 'avatar' | 'none'
}

export function ListSkeleton({
  rowCount = 6,
  leading = 'avatar',
}: ListSkeletonProps): ReactElement {
  return (
    <>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card
          key={index}
          className={cn(
            'flex-row items-center',
            leading === 'thumbnail' && 'p-3',
          )}
        >
          {leading === 'thumbnail' && (
            <Skeleton className="h-[72px] w-[72px] rounded-xl" />
          )}
          {leading === 'avatar' && (
            <Skeleton className="h-11 w-11 rounded-full" />
          )}
          <View className="flex-1 gap-2.5">
            <Skeleton className="h-4 w-3/5" />
            <Skeleton className="h-3 w-2/5" />
          </View>
          <Skeleton className="h-4 w-16" />
        </Card>
      ))}
    </>
  )
}

export function CardSkeleton({
  lineCount = 3,
}: {
  lineCount?: number
}): ReactElement {
  return (
    <Card className="gap-4">
      <Skeleton className="h-5 w-2/5" />
      {Array.from({ length: lineCount }, (_, index) => (
        <Skeleton
          key={index}
          className={cn('h-3.5', index === lineCount - 1 && 'w-3/5')}
        />
      ))}
    </Card>
  )
}
