import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { IdVerification } from '@/api/generated'
import { ListGroup, ListRow } from '@/components/ui'
import { useMoney } from '@/hooks/use-money'

export function IdBenefits({
  verification,
}: {
  verification: IdVerification
}): ReactElement {
  const { t } = useTranslation('id-verification')
  const { formatMoney } = useMoney()
  const { status, approvedCashLimit } = verification
  return (
    <ListGroup
      title={t(status === 'approved' ? 'benefits.unlocked' : 'benefits.locked')}
    >
      <ListRow
        icon="send"
        tone="success"
        title={t('benefits.payouts')}
        subtitle={t('benefits.payoutsHint')}
      />
      {approvedCashLimit !== null && (
        <ListRow
          icon="truck"
          tone="info"
          title={t('benefits.cash')}
          subtitle={t('benefits.cashHint', {
            amount: formatMoney(approvedCashLimit),
          })}
        />
      )}
    </ListGroup>
  )
}
