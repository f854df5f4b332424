import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { InboxTab } from '@/api/generated'
import { EmptyState, type IconName } from '@/components/ui'

const TAB_ICONS: Record<InboxTab, IconName> = {
  needs_action: 'check',
  paid: 'package',
  out: 'truck',
  done: 'archive',
  all: 'inbox',
}

export function InboxEmptyState({
  tab,
  onShowAll,
}: {
  tab: InboxTab
  onShowAll: () => void
}): ReactElement {
  const { t } = useTranslation('orders')
  return (
    <EmptyState
      icon={TAB_ICONS[tab]}
      tone={tab === 'needs_action' ? 'success' : 'warning'}
      title={t(`empty.${tab}.title`)}
      message={t(`empty.${tab}.message`)}
      action={
        tab === 'all'
          ? {
              label: t('new.title'),
              icon: 'plus',
              onPress: () => router.push('/order/new'),
            }
          : {
              label: t('empty.showAll'),
              variant: 'secondary',
              onPress: onShowAll,
            }
      }
    />
  )
}
