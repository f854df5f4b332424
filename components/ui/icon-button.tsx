import type { ReactElement } from 'react'

import type { ColorName } from '@/constants/theme.constant'
import { cn } from '@/utils/cn'

import { CountBadge } from './count-badge'
import { Icon, type IconName } from './icon'
import { Pressable } from './pressable'
import { useControlFillClass } from './surface'

interface IconButtonProps {
  icon: IconName
  /** Read by screen readers. */
  label: string
  onPress: () => void
  badgeCount?: number
  color?: ColorName
  isDisabled?: boolean
  className?: string
}

export function IconButton({
  icon,
  label,
  onPress,
  badgeCount = 0,
  color,
  isDisabled = false,
  className,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={cn(
        'h-11 w-11 items-center justify-center rounded-full',
        useControlFillClass(),
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <Icon name={icon} color={color} />
      <CountBadge count={badgeCount} className="-right-0.5 -top-0.5" />
    </Pressable>
  )
}
