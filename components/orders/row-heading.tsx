import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/ui'
import { useHasLargeText } from '@/hooks/use-has-large-text'
import { useMoney } from '@/hooks/use-money'
import { cn } from '@/utils/cn'

interface RowHeadingProps {
  name: string
  total: number
  isVoid?: boolean
}

/** The first line of a list row. A total that does not fit wraps below the name. */
export function RowHeading({
  name,
  total,
  isVoid = false,
}: RowHeadingProps): ReactElement {
  const { formatMoney } = useMoney()
  const hasLargeText = useHasLargeText()
  return (
    <View className="flex-row flex-wrap gap-x-2">
      <Text
        variant="subheading"
        numberOfLines={1}
        className={hasLargeText ? 'w-full' : 'min-w-20 flex-1'}
      >
        {name}
      </Text>
      <Text
        variant="subheading"
        className={cn(isVoid && 'text-muted line-through')}
      >
        {formatMoney(total)}
      </Text>
    </View>
  )
}
