import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { TrackingLink } from '@/api/generated'
import { LinkButtons } from '@/components/sharing/link-buttons'
import { Card, IconButton, IconTile, Image, Text } from '@/components/ui'
import { useMoney } from '@/hooks/use-money'
import { formatDate } from '@/utils/dates'
import { formatNumber } from '@/utils/money'

import type { LinkSelection } from './link-sheets'

interface LinkCardProps {
  link: TrackingLink
  onSelect: (selection: LinkSelection) => void
}

function Statistic({
  label,
  value,
}: {
  label: string
  value: string
}): ReactElement {
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      role="group"
      className="min-w-[22%]"
    >
      <Text variant="caption">{label}</Text>
      <Text variant="heading">{value}</Text>
    </View>
  )
}

export const LinkCard = memo(function LinkCard({
  link,
  onSelect,
}: LinkCardProps): ReactElement {
  const { t } = useTranslation('tracking-links')
  const { formatMoney } = useMoney()
  const { targetProduct } = link

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        {targetProduct ? (
          <Image source={targetProduct.thumbnailUrl} className="h-11 w-11" />
        ) : (
          <IconTile icon="link" tone="info" size="medium" />
        )}
        <View className="flex-1">
          <Text variant="subheading" numberOfLines={2}>
            {link.label}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {targetProduct?.name ?? t('wholeShop')} ·{' '}
            {formatDate(link.createdAt)}
          </Text>
        </View>
        <IconButton
          icon="more-horizontal"
          label={t('moreActions', { label: link.label })}
          className="-mr-2 bg-transparent"
          onPress={() => onSelect({ link, sheet: 'menu' })}
        />
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-2">
        <Statistic label={t('clicks')} value={formatNumber(link.clicks)} />
        <Statistic label={t('orders')} value={formatNumber(link.orderCount)} />
        <Statistic label={t('sales')} value={formatMoney(link.salesAmount)} />
      </View>
      <LinkButtons
        url={link.url}
        name={link.label}
        onShare={() => onSelect({ link, sheet: 'share' })}
      />
    </Card>
  )
})
