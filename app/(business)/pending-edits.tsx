import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { StackScreen } from '@/components/layout'
import { EditList } from '@/components/sync/edit-list'

export default function PendingEditsScreen(): ReactElement {
  const { t } = useTranslation('sync')
  return (
    <StackScreen title={t('title')}>
      <EditList />
    </StackScreen>
  )
}
