import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { AccountDeletionCheck, DeletionBlocker } from '@/api/generated'
import { EmptyState, ListGroup, ListRow, type IconName } from '@/components/ui'
import { openBusiness, useBusinesses } from '@/hooks/use-businesses'
import { formatMoney } from '@/utils/money'

const BLOCKER_ICONS: Record<DeletionBlocker, IconName> = {
  open_orders: 'inbox',
  open_bills: 'file-text',
  open_payments: 'clock',
  open_refunds: 'corner-up-left',
  open_disputes: 'credit-card',
  open_payouts: 'send',
  positive_balance: 'credit-card',
  negative_balance: 'credit-card',
}
const BALANCE_BLOCKERS: DeletionBlocker[] = [
  'positive_balance',
  'negative_balance',
]

/** What the owner must settle in each business before the account can be deleted. */
export function DeletionBlockers({
  businesses,
}: Pick<AccountDeletionCheck, 'businesses'>): ReactElement {
  const { t } = useTranslation('settings')
  const summaries = useBusinesses().data?.items

  function renderBlockers(
    business: (typeof businesses)[number],
  ): ReactElement | null {
    if (business.blockers.length === 0) return null
    const summary = summaries?.find(({ id }) => id === business.id)
    return (
      <ListGroup key={business.id} title={business.name}>
        {business.blockers.map((blocker) => (
          <ListRow
            key={blocker}
            icon={BLOCKER_ICONS[blocker]}
            tone="warning"
            title={t(`deletion.blockers.${blocker}`)}
            subtitle={
              BALANCE_BLOCKERS.includes(blocker)
                ? formatMoney(business.balance, business)
                : undefined
            }
          />
        ))}
        {summary && (
          <ListRow
            icon="shopping-bag"
            title={t('deletion.openShop')}
            onPress={() => openBusiness(summary)}
          />
        )}
      </ListGroup>
    )
  }

  return (
    <>
      <EmptyState
        icon="lock"
        title={t('deletion.blockedTitle')}
        message={t('deletion.blockedMessage')}
        className="pb-2 pt-6"
      />
      {businesses.map(renderBlockers)}
    </>
  )
}
