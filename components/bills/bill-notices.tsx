import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/ui'
import { useMoney } from '@/hooks/use-money'

import { getBillState } from './bill-status'
import { useBillActions, type BillActionProps } from './use-bill-actions'

export function BillNotices(props: BillActionProps): ReactElement {
  const { t } = useTranslation('bills')
  const { formatMoney } = useMoney()
  const getActionProps = useBillActions(props)
  const {
    hasUnconfirmedPayment,
    texts,
    actions,
    refunds,
    disputedAmount,
    customerName: name,
  } = props.bill
  const state = getBillState(props.bill)
  // While a bill is open, only a wrong amount is refunded.
  const hasWrongAmount =
    (state === 'sent' || state === 'overdue') && refunds.length > 0
  return (
    <>
      {disputedAmount > 0 && (
        <Notice
          tone="danger"
          title={t('notice.disputed.title')}
          message={t('notice.disputed.message', {
            name,
            amount: formatMoney(disputedAmount),
          })}
        />
      )}
      {hasWrongAmount && !hasUnconfirmedPayment && (
        <Notice
          tone="warning"
          title={t('notice.wrongAmount.title')}
          message={t('notice.wrongAmount.message', { name })}
        />
      )}
      {hasUnconfirmedPayment && (
        <Notice
          tone="warning"
          title={t('notice.unconfirmed.title')}
          message={t('notice.unconfirmed.message', { name })}
        />
      )}
      {texts[0]?.status === 'failed' && actions.includes('resend') && (
        <Notice
          tone="danger"
          message={t('notice.textFailed', { name })}
          action={getActionProps('resend')}
        />
      )}
    </>
  )
}
