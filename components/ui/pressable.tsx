import { NavigationContext } from '@react-navigation/native'
import { use, type ReactElement } from 'react'
import { Pressable as NativePressable, type PressableProps } from 'react-native'

import { cn } from '@/utils/cn'

const PRESSED_CLASSES =
  'active:scale-[0.97] active:opacity-80 motion-reduce:active:scale-100'

export function Pressable({
  className,
  onPress,
  ...props
}: PressableProps): ReactElement {
  const navigation = use(NavigationContext)
  return (
    <NativePressable
      role="button"
      className={cn(PRESSED_CLASSES, className)}
      onPress={(event) => {
        // On a slow phone, the second tap of a double tap lands after the first has navigated.
        if (navigation?.isFocused() !== false) onPress?.(event)
      }}
      {...props}
    />
  )
}
