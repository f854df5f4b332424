import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Icon, Text, type IconName } from '@/components/ui'

import { AmberCard } from './amber-card'
import { LargeAmount } from './large-amount'

interface AmountCardProps {
  label: string
  amount: number
  detail?: { icon: IconName; text: string }
  /** A strip along the bottom edge. */
  children?: ReactNode
}

/** A screen's main amount. */
export function AmountCard({
  label,
  amount,
  detail,
  children,
}: AmountCardProps): ReactElement {
  return (
    <AmberCard>
      <View accessible className="p-4">
        <Text color="on-primary" weight="medium">
          {label}
        </Text>
        <LargeAmount variant="display" color="on-primary" amount={amount} />
        {detail && (
          <View className="flex-row items-center gap-1.5">
            <Icon name={detail.icon} size={16} color="on-primary" />
            <Text color="on-primary" className="flex-1">
              {detail.text}
            </Text>
          </View>
        )}
      </View>
      {children}
    </AmberCard>
  )
}
