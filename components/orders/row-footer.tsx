import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/ui'

/** Why a row needs action, beside the buttons that clear it. */
export function RowFooter({
  sentence,
  children,
}: {
  sentence: string
  children: ReactNode
}): ReactElement {
  return (
    <View className="flex-row items-center gap-3 border-t border-border px-3">
      <Text variant="caption" className="flex-1 py-2">
        {sentence}
      </Text>
      <View className="max-w-[65%] flex-row flex-wrap justify-end gap-x-4">
        {children}
      </View>
    </View>
  )
}
