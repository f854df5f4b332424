import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/ui'
import { cn } from '@/utils/cn'

interface TimelineRowProps {
  title: string
  caption: string
  dotClassName?: string
  isLast: boolean
  children?: ReactNode
}

export function TimelineRow({
  title,
  caption,
  dotClassName = 'bg-border-strong',
  isLast,
  children,
}: TimelineRowProps): ReactElement {
  return (
    <View accessible className="flex-row gap-3">
      <View className="items-center gap-1 pt-1.5">
        <View className={cn('h-2.5 w-2.5 rounded-full', dotClassName)} />
        {!isLast && <View className="w-px flex-1 bg-border" />}
      </View>
      <View className={cn('flex-1 gap-0.5', !isLast && 'pb-3')}>
        <Text weight="medium">{title}</Text>
        <Text variant="caption">{caption}</Text>
        {children}
      </View>
    </View>
  )
}
