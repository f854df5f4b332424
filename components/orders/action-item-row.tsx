import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { ActionItem } from '@/api/generated'
import { resolveActionItemMutation } from '@/api/generated/@tanstack/react-query.gen'
import { Button, Card, ListRow, type IconName } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useIsOnline } from '@/hooks/use-is-online'
import { joinLabels } from '@/lib/order-labels'
import { showToast } from '@/lib/toast'
import { formatRelativeTime } from '@/utils/dates'

import { RowFooter } from './row-footer'

const SUBJECT_ICONS: Record<ActionItem['subjectType'], IconName> = {
  order: 'inbox',
  bill: 'file-text',
  product: 'tag',
  campaign: 'mail',
  owner_alert: 'bell',
}

export function ActionItemRow({ item }: { item: ActionItem }): ReactElement {
  const { t } = useTranslation(['orders', 'common'])
  const isOnline = useIsOnline()
  const { id: businessId } = useActiveBusiness()
  const resolveItem = useMutation({
    ...resolveActionItemMutation(),
    onSuccess: (_data, { body }) => showToast(t(`item.done.${body.action}`)),
  })
  const openBill = item.billId
    ? () => router.push(`/bills/${item.billId}`)
    : undefined

  return (
    <Card className="gap-0 p-0">
      <ListRow
        icon={SUBJECT_ICONS[item.subjectType]}
        tone="danger"
        title={t(`item.subject.${item.subjectType}`, {
          label: item.subjectLabel,
        })}
        subtitle={formatRelativeTime(item.createdAt)}
        className="p-3"
        onPress={openBill}
      />
      <RowFooter
        sentence={joinLabels([
          t(`item.reason.${item.reason}`),
          !isOnline && t('common:offline.needsConnection'),
        ])}
      >
        {item.actions.map((action) => (
          <Button
            key={action}
            variant="link"
            label={t(`item.action.${action}`)}
            isDisabled={!isOnline}
            isLoading={
              resolveItem.isPending &&
              resolveItem.variables.body.action === action
            }
            onPress={() =>
              resolveItem.mutate({
                path: { businessId, itemId: item.id },
                body: { action },
              })
            }
          />
        ))}
        {item.actions.length === 0 && openBill && (
          <Button
            variant="link"
            label={t('item.openBill')}
            onPress={openBill}
          />
        )}
      </RowFooter>
    </Card>
  )
}
