import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import type { PayoutBlock, PayoutSummary } from '@/api/generated'
import type { IconName } from '@/components/ui'
import type { Tone } from '@/constants/theme.constant'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useMoney } from '@/hooks/use-money'
import { formatDateTime } from '@/utils/dates'

interface BlockExplanation {
  title: string
  message: string
  icon: IconName
  tone: Tone
  action?: { label: string; onPress: () => void }
}

const BLOCK_STYLES: Record<
  PayoutBlock,
  Pick<BlockExplanation, 'icon' | 'tone'>
> = {
  id_approval_required: { icon: 'lock', tone: 'warning' },
  shop_suspended: { icon: 'slash', tone: 'danger' },
  payout_destination_required: { icon: 'smartphone', tone: 'info' },
  payouts_paused: { icon: 'pause-circle', tone: 'info' },
  balance_negative: { icon: 'trending-down', tone: 'warning' },
  payouts_on_hold: { icon: 'shield', tone: 'info' },
  balance_too_low: { icon: 'info', tone: 'info' },
}

/** Puts the server's reason for blocking payouts into words, with the step that lifts it. */
export function useBlockExplanation({
  block,
  heldUntil,
  minimumAmount,
  balance,
}: PayoutSummary): BlockExplanation | null {
  const { t } = useTranslation('payouts')
  const { verified } = useActiveBusiness()
  const { formatMoney } = useMoney()
  if (!block) return null

  const heading = { ...BLOCK_STYLES[block], title: t(`blocks.${block}.title`) }
  if (block === 'id_approval_required') {
    const status = verified === 'approved' ? 'pending' : verified
    return {
      ...heading,
      message: t(`blocks.${block}.${status}.message`),
      action: {
        label: t(`blocks.${block}.${status}.action`),
        onPress: () => router.push('/id-verification'),
      },
    }
  }
  const message =
    block === 'balance_too_low' && balance === 0
      ? t('blocks.balance_too_low.empty')
      : t(`blocks.${block}.message`, {
          time: heldUntil && formatDateTime(heldUntil),
          amount: formatMoney(minimumAmount),
        })
  const action =
    block === 'payout_destination_required'
      ? {
          label: t(`blocks.${block}.action`),
          onPress: () => router.push('/payouts/destination'),
        }
      : undefined
  return { ...heading, message, action }
}
