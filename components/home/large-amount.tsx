import type { ReactElement } from 'react'

import { Text } from '@/components/ui'
import { useMoney } from '@/hooks/use-money'

interface LargeAmountProps {
  amount: number
  variant: 'display' | 'title'
  color?: 'on-primary'
}

/** Fees leave cents on most totals. They are set smaller, so that the whole units lead. */
export function LargeAmount({
  amount,
  variant,
  color,
}: LargeAmountProps): ReactElement {
  const { formatMoney } = useMoney()
  const [wholeUnits, cents] = formatMoney(amount).split('.')
  return (
    <Text
      variant={variant}
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {wholeUnits}
      {cents && (
        // The same variant keeps the outer line height, which a nested text can override on a phone.
        <Text
          variant={variant}
          color={color}
          style={{ fontSize: variant === 'display' ? 18 : 14 }}
        >
          .{cents}
        </Text>
      )}
    </Text>
  )
}
