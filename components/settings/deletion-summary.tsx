import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { AccountDeletionCheck } from '@/api/generated'
import { EmptyState, ListGroup, ListRow, Notice } from '@/components/ui'
import { formatMoney } from '@/utils/money'

const EFFECTS = [
  { name: 'erased', icon: 'user-x' },
  { name: 'left', icon: 'log-out' },
  { name: 'kept', icon: 'archive' },
] as const

/** What deleting the account will do. */
export function DeletionSummary({
  businesses,
}: Pick<AccountDeletionCheck, 'businesses'>): ReactElement {
  const { t } = useTranslation('settings')
  return (
    <>
      <EmptyState
        icon="trash-2"
        tone="danger"
        title={t('deletion.title')}
        message={t('deletion.message')}
        className="pb-2 pt-6"
      />
      <ListGroup>
        {EFFECTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`deletion.effects.${name}.title`)}
            subtitle={t(`deletion.effects.${name}.detail`)}
          />
        ))}
      </ListGroup>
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
