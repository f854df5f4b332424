import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmSheet } from '@/components/ui'
import { useReceiveRiderCash } from '@/hooks/use-delivery'
import { useMoney } from '@/hooks/use-money'

export interface CashHandover {
  riderName: string
  amount: number
  orderIds: string[]
}

interface ReceiveCashSheetProps {
  handover: CashHandover | null
  onClose: () => void
}

export function ReceiveCashSheet({
  handover,
  onClose,
}: ReceiveCashSheetProps): ReactElement {
  const { t } = useTranslation('delivery')
  const { formatMoney } = useMoney()
  const { receiveCash, isPending } = useReceiveRiderCash(onClose)
  const { riderName = '', amount = 0, orderIds = [] } = handover ?? {}
  return (
    <ConfirmSheet
      isOpen={handover !== null}
      onClose={onClose}
      title={t('cash.confirm.title', {
        name: riderName,
        amount: formatMoney(amount),
      })}
      message={t('cash.confirm.message', { count: orderIds.length })}
      confirmLabel={t('cash.confirm.submit')}
      isLoading={isPending}
      requiresConnection
      onConfirm={() => receiveCash(orderIds)}
    />
  )
}
