import { router } from 'expo-router'
import { useMemo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { QueryList, StackScreen } from '@/components/layout'
import { StatementCard } from '@/components/payouts/statement-card'
import { groupStatementEntries } from '@/components/payouts/statement-groups'
import { EmptyState, IconButton, Text } from '@/components/ui'
import { useStatement } from '@/hooks/use-payouts'

export default function StatementScreen(): ReactElement {
  const { t } = useTranslation('payouts')
  const query = useStatement()
  const groups = useMemo(
    () =>
      groupStatementEntries(
        query.data?.pages.flatMap((page) => page.items) ?? [],
      ),
    [query.data],
  )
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
        keyExtractor={([newest]) => String(newest.id)}
        getItemType={(group) => group.length}
        renderItem={({ item }) => <StatementCard group={item} />}
        header={
          hasEntries && (
            <Text variant="caption" className="px-1">
              {t('statement.cashNote')}
            </Text>
          )
        }
        empty={
          <EmptyState
            icon="file-text"
            title={t('statement.emptyTitle')}
            message={t('statement.emptyMessage')}
          />
        }
      />
    </StackScreen>
  )
}
