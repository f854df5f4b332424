import { router } from 'expo-router'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { DiscountStatus } from '@/api/generated'
import { LinkButtons } from '@/components/sharing/link-buttons'
import { LinkShareSheet } from '@/components/sharing/link-share-sheet'
import { WaitingBadge } from '@/components/sync/waiting-badge'
import {
  Badge,
  Card,
  IconTile,
  Pressable,
  ProgressBar,
  Text,
} from '@/components/ui'
import type { Tone } from '@/constants/theme.constant'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useDisclosure } from '@/hooks/use-disclosure'
import type { DiscountItem } from '@/hooks/use-discounts'
import { useMoney } from '@/hooks/use-money'
import { formatDate } from '@/utils/dates'
import { formatNumber } from '@/utils/money'

const STATUS_TONES: Record<DiscountStatus, Tone> = {
  active: 'success',
  expired: 'neutral',
  used_up: 'neutral',
  paused: 'warning',
}

export const DiscountCard = memo(function DiscountCard({
  discount,
}: {
  discount: DiscountItem
}): ReactElement {
  const { t } = useTranslation('discounts')
  const { name: shopName } = useActiveBusiness()
  const shareSheet = useDisclosure()
  const { formatMoney } = useMoney()
  const { code, status, url, used, maxUses, expiresOn } = discount
  const amount =
    discount.kind === 'percent'
      ? `${discount.value}%`
      : formatMoney(discount.value)
  const usage =
    maxUses === null
      ? t('usage.unlimited', { count: used, used: formatNumber(used) })
      : t('usage.limited', {
          used: formatNumber(used),
          maxUses: formatNumber(maxUses),
        })
  const expiry = expiresOn
    ? t(status === 'expired' ? 'expiry.ended' : 'expiry.until', {
        date: formatDate(expiresOn),
      })
    : t('expiry.none')

  return (
    <Card>
      <Pressable
        className="gap-3"
        onPress={() => router.push(`/discounts/${discount.id}`)}
      >
        <View className="flex-row items-center gap-3">
          <IconTile
            icon={discount.kind === 'percent' ? 'percent' : 'tag'}
            tone={status === 'active' ? 'info' : 'neutral'}
            size="medium"
          />
          <View className="flex-1">
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <Text variant="subheading" weight="bold" className="shrink">
                {code}
              </Text>
              {discount.isWaiting ? (
                <WaitingBadge />
              ) : (
                status && (
                  <Badge
                    tone={STATUS_TONES[status]}
                    label={t(`status.${status}`)}
                  />
                )
              )}
            </View>
            <Text color="muted">{t('amountOff', { amount })}</Text>
          </View>
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="caption">{usage}</Text>
          <Text variant="caption">{expiry}</Text>
        </View>
        {maxUses !== null && used > 0 && (
          <ProgressBar progress={Math.min(used / maxUses, 1)} label={usage} />
        )}
      </Pressable>
      {status === 'active' && url && (
        <>
          <LinkButtons
            url={url}
            name={code}
            copyLabel={t('copyLink')}
            onShare={shareSheet.open}
          />
          <LinkShareSheet
            isOpen={shareSheet.isOpen}
            onClose={shareSheet.close}
            title={t('share', { code })}
            description={t('shareDescription', { amount })}
            url={url}
            message={t('shareMessage', { amount, shopName, code, url })}
          />
        </>
      )}
    </Card>
  )
})
