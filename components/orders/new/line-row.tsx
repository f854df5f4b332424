import { memo, type ReactElement } from 'react'
import { View } from 'react-native'

import { FieldError } from '@/components/form'
import { Image, Stepper, Text } from '@/components/ui'
import { useMoney } from '@/hooks/use-money'
import { joinLabels } from '@/lib/order-labels'
import { MAX_LINE_QUANTITY, type DraftLine } from '@/schemas/order.schema'

// Primitive props, because react-hook-form clones every line on each change.
interface LineRowProps extends DraftLine {
  error: string | undefined
  onQuantityChange: (variantId: string, quantity: number) => void
}

export const LineRow = memo(function LineRow({
  variantId,
  name,
  variantLabel,
  thumbnailUrl,
  unitPrice,
  quantity,
  error,
  onQuantityChange,
}: LineRowProps): ReactElement {
  const { formatMoney } = useMoney()
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1.5">
        <Image source={thumbnailUrl} className="h-12 w-12" />
        <View className="min-w-[120px] flex-1 gap-0.5">
          <Text weight="medium" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption">
            {joinLabels([variantLabel, formatMoney(unitPrice)])}
          </Text>
        </View>
        <Stepper
          label={joinLabels([name, variantLabel])}
          value={quantity}
          max={MAX_LINE_QUANTITY}
          onChange={(nextQuantity) => onQuantityChange(variantId, nextQuantity)}
        />
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  )
})
