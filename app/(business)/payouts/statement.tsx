import { router } from 'expo-router'
import { useMemo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { QueryList, StackScreen } from '@/components/layout'
import { StatementCard } from '@/components/payouts/statement-card'
import { groupStatementEntries } from '@/components/payouts/statement-groups'
import {
  CardFan,
  CardSkeleton,
  EmptyState,
  IconButton,
  Text,
} from '@/components/ui'
import { usePagedItems } from '@/hooks/use-paged-items'
import { useStatement } from '@/hooks/use-payouts'

export default function StatementScreen(): ReactElement {
  const { t } = useTranslation('payouts')
  const query = useStatement()
  const entries = usePagedItems(query.data)
  const groups = useMemo(() => groupStatementEntries(entries), [entries])
  const hasEntries = groups.length > 0

  return (
    <StackScreen
      title={t('statement.title')}
      isScrollable={false}
      headerRight={
        hasEntries && (
          <IconButton
            icon="download"
            label={t('statement.export')}
            onPress={() => router.push('/export?kind=statement')}
          />
        )
      }
    >
      <QueryList
        query={query}
        items={groups}
        keyExtractor={({ entry }) => String(entry.id)}
        getItemType={({ fees }) => fees.length}
        renderItem={({ item }) => <StatementCard group={item} />}
        header={
          hasEntries && (
            <Text variant="caption" className="px-1">
              {t('statement.cashNote')}
            </Text>
          )
        }
        skeleton={
          <>
            <CardSkeleton />
            <CardSkeleton />
            <CardSkeleton />
          </>
        }
        empty={
          <EmptyState
            illustration={
              <CardFan
                icons={['arrow-up-right', 'file-text', 'arrow-down-left']}
              />
            }
            title={t('statement.emptyTitle')}
            message={t('statement.emptyMessage')}
          />
        }
      />
    </StackScreen>
  )
}
