import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/ui'
import { useHasLargeText } from '@/hooks/use-has-large-text'
import { cn } from '@/utils/cn'

/** Why a row needs action, beside the buttons that clear it. */
export function RowFooter({
  sentence,
  children,
}: {
  sentence: string
  children: ReactNode
}): ReactElement {
  const isStacked = useHasLargeText()
  return (
    <View
      className={cn(
        'border-t border-border px-3',
        !isStacked && 'flex-row items-center gap-3',
      )}
    >
      <Text variant="caption" className={isStacked ? 'pt-2' : 'flex-1 py-2'}>
        {sentence}
      </Text>
      <View
        className={cn(
          'flex-row flex-wrap gap-x-4',
          !isStacked && 'max-w-[65%] justify-end',
        )}
      >
        {children}
      </View>
    </View>
  )
}
