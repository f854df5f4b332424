import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon, Text, type IconName } from '@/components/ui'

/** Renders nothing for empty text. */
export function DetailLine({
  icon,
  text,
}: {
  icon: IconName
  text: string | null
}): ReactElement | null {
  if (!text) return null
  return (
    <View className="flex-row gap-2">
      <View className="pt-0.5">
        <Icon name={icon} size={16} color="muted" />
      </View>
      <Text selectable color="muted" className="flex-1">
        {text}
      </Text>
    </View>
  )
}
