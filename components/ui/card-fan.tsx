import type { ReactElement } from 'react'
import { View } from 'react-native'

import { SHADOWS, type Tone } from '@/constants/theme.constant'

import type { IconName } from './icon'
import { IconTile } from './icon-tile'
import { Skeleton } from './skeleton'

const CARD_CLASSES =
  'absolute h-32 w-[104px] justify-between rounded-2xl border border-border bg-card p-3'

interface CardFanProps {
  /** The left, front and right cards. */
  icons: readonly [IconName, IconName, IconName]
}

interface FanCardProps {
  icon: IconName
  tone: Tone
  angle: number
  className?: string
}

function FanCard({
  icon,
  tone,
  angle,
  className = '',
}: FanCardProps): ReactElement {
  return (
    <View
      className={`${CARD_CLASSES} ${className}`}
      style={[SHADOWS.floating, { transform: [{ rotate: `${angle}deg` }] }]}
    >
      <IconTile icon={icon} tone={tone} size="medium" />
      <View className="gap-2 self-stretch">
        <Skeleton className="h-2" />
        <Skeleton className="h-2 w-3/5" />
        <View className="h-2 w-2/5 rounded-lg bg-primary" />
      </View>
    </View>
  )
}

/** The illustration of a feature that has no records yet. */
export function CardFan({
  icons: [left, front, right],
}: CardFanProps): ReactElement {
  return (
    <View aria-hidden className="h-40 w-60 items-center">
      <FanCard icon={left} tone="info" angle={-10} className="left-0 top-4" />
      <FanCard
        icon={right}
        tone="success"
        angle={10}
        className="right-0 top-4 items-end"
      />
      <FanCard icon={front} tone="warning" angle={0} />
    </View>
  )
}
