import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Payout } from '@/api/generated'
import { Badge, Card, Text } from '@/components/ui'
import { useMoney } from '@/hooks/use-money'
import { formatDate } from '@/utils/dates'

import { PAYOUT_TONES } from './payout-tones'

interface PayoutRowProps {
  payout: Payout
  onSelect: (payoutId: string) => void
}

export const PayoutRow = memo(function PayoutRow({
  payout,
  onSelect,
}: PayoutRowProps): ReactElement {
  const { t } = useTranslation('payouts')
  const { formatMoney } = useMoney()
  return (
    <Card className="gap-0.5 py-3" onPress={() => onSelect(payout.id)}>
      <View className="flex-row items-center gap-3">
        <Text variant="subheading" className="flex-1">
          {formatMoney(payout.amount)}
        </Text>
        <Badge
          label={t(`stages.${payout.stage}.label`)}
          tone={PAYOUT_TONES[payout.stage]}
        />
      </View>
      <Text variant="caption">
        {formatDate(payout.createdAt)} · {payout.account}
      </Text>
    </Card>
  )
})
