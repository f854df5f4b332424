import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { WaitingBadge } from '@/components/sync/waiting-badge'
import { Card, Icon, IconTile, Text } from '@/components/ui'
import type { LocalArea } from '@/hooks/use-delivery-areas'
import { useHasLargeText } from '@/hooks/use-has-large-text'
import { useMoney } from '@/hooks/use-money'

interface AreaRowProps {
  area: LocalArea
  onPress: (area: LocalArea) => void
}

export const AreaRow = memo(function AreaRow({
  area,
  onPress,
}: AreaRowProps): ReactElement {
  const { t } = useTranslation('delivery-areas')
  const { formatMoney } = useMoney()
  const hasLargeText = useHasLargeText()
  const isFree = area.fee === 0
  const feeText = (
    <Text weight="semibold" color={isFree ? 'success' : 'foreground'}>
      {isFree ? t('free') : formatMoney(area.fee)}
    </Text>
  )
  return (
    <Card
      onPress={() => onPress(area)}
      className="flex-row items-center py-3 pr-3"
    >
      <IconTile icon="map-pin" tone={isFree ? 'success' : 'warning'} />
      <View className="flex-1 items-start gap-1">
        <Text variant="bodyLarge" weight="medium" numberOfLines={2}>
          {area.name}
        </Text>
        {hasLargeText && feeText}
        {area.isWaiting && <WaitingBadge />}
      </View>
      {!hasLargeText && feeText}
      <Icon name="chevron-right" color="muted" />
    </Card>
  )
})
