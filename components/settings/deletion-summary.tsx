import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { AccountDeletionCheck, DeletionBlocker } from '@/api/generated'
import {
  EmptyState,
  ListGroup,
  ListRow,
  Notice,
  type IconName,
} from '@/components/ui'
import { formatMoney } from '@/utils/money'

const BLOCKER_ICONS: Record<DeletionBlocker, IconName> = {
  open_orders: 'inbox',
  open_bills: 'file-text',
  open_payments: 'clock',
  open_refunds: 'corner-up-left',
  open_payouts: 'send',
  positive_balance: 'credit-card',
  negative_balance: 'credit-card',
}

/** What prevents the deletion, or else what it will do. */
export function DeletionSummary({
  check,
}: {
  check: AccountDeletionCheck
}): ReactElement {
  const { t } = useTranslation('settings')
  const { businesses, canDelete } = check

  if (!canDelete) {
    return (
      <>
        <EmptyState
          icon="lock"
          title={t('deletion.blockedTitle')}
          message={t('deletion.blockedMessage')}
          className="pb-2 pt-6"
        />
        {businesses.map((business) => (
          <ListGroup key={business.id} title={business.name}>
            {business.blockers.map((blocker) => (
              <ListRow
                key={blocker}
                icon={BLOCKER_ICONS[blocker]}
                tone="warning"
                title={t(`deletion.blockers.${blocker}`, {
                  amount: formatMoney(business.balance, business),
                })}
              />
            ))}
          </ListGroup>
        ))}
      </>
    )
  }

  return (
    <>
      <EmptyState
        icon="trash-2"
        tone="danger"
        title={t('deletion.title')}
        message={t('deletion.message')}
        className="pb-2 pt-6"
      />
      <ListGroup
        title={t('deletion.closingTitle')}
        footnote={t('deletion.closingFootnote')}
      >
        {businesses.map((business) => (
          <ListRow
            key={business.id}
            icon="shopping-bag"
            title={business.name}
          />
        ))}
      </ListGroup>
      {businesses
        .filter(({ balance }) => balance > 0)
        .map((business) => (
          <Notice
            key={business.id}
            tone="warning"
            message={t('deletion.forfeits', {
              name: business.name,
              amount: formatMoney(business.balance, business),
            })}
          />
        ))}
    </>
  )
}
