import type { ReactElement } from 'react'
import { Pressable as NativePressable, type PressableProps } from 'react-native'

import { cn } from '@/utils/cn'

export function Pressable({
  className,
  ...props
}: PressableProps): ReactElement {
  return (
    <NativePressable
      role="button"
      className={cn(
        'active:scale-[0.97] active:opacity-80 motion-reduce:active:scale-100',
        className,
      )}
      {...props}
    />
  )
}
