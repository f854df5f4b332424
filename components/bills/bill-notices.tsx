import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/ui'

import { useBillActions, type BillActionProps } from './use-bill-actions'

export function BillNotices(props: BillActionProps): ReactElement {
  const { t } = useTranslation('bills')
  const getActionProps = useBillActions(props)
  const {
    hasUnconfirmedPayment,
    texts,
    actions,
    customerName: name,
  } = props.bill
  return (
    <>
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
