import { router, usePathname } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Icon, Pressable, Text } from '@/components/ui'
import { useRejectedEditCount } from '@/hooks/use-edit-queue'

export function RejectedEditsBanner(): ReactElement | null {
  const editCount = useRejectedEditCount()
  return editCount > 0 ? <RejectedEditsLink editCount={editCount} /> : null
}

// Separate, so that a screen subscribes to the pathname only while it is shown.
function RejectedEditsLink({
  editCount,
}: {
  editCount: number
}): ReactElement | null {
  const { t } = useTranslation('sync')
  if (usePathname() === '/pending-edits') return null

  return (
    <Pressable
      hitSlop={4}
      className="flex-row items-center gap-2 rounded-xl bg-danger-fill px-3 py-2.5"
      onPress={() => router.navigate('/pending-edits')}
    >
      <Icon name="alert-circle" size={16} color="danger" />
      <Text variant="caption" weight="medium" color="danger" className="flex-1">
        {t('rejectedNotice', { count: editCount })}
      </Text>
      <Icon name="chevron-right" size={16} color="danger" />
    </Pressable>
  )
}
