import { router, usePathname } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon, Pressable, Text } from '@/components/ui'
import { usePendingEditCount } from '@/hooks/use-edit-queue'
import { useIsOnline } from '@/hooks/use-is-online'

const BANNER_CLASSES =
  'flex-row items-center gap-2 rounded-xl bg-warning-fill px-3 py-2.5'

export function OfflineBanner(): ReactElement | null {
  return useIsOnline() ? null : <OfflineMessage />
}

function OfflineMessage(): ReactElement {
  const { t } = useTranslation('common')
  const editCount = usePendingEditCount()
  const pathname = usePathname()
  const isLink = editCount > 0 && pathname !== '/pending-edits'

  const content = (
    <>
      <Icon name="wifi-off" size={16} color="warning" />
      <Text
        variant="caption"
        weight="medium"
        color="warning"
        className="flex-1"
      >
        {editCount > 0
          ? t('offline.bannerWithEdits', { count: editCount })
          : t('offline.banner')}
      </Text>
      {isLink && <Icon name="chevron-right" size={16} color="warning" />}
    </>
  )

  return isLink ? (
    <Pressable
      hitSlop={4}
      className={BANNER_CLASSES}
      onPress={() => router.push('/pending-edits')}
    >
      {content}
    </Pressable>
  ) : (
    <View role="status" className={BANNER_CLASSES}>
      {content}
    </View>
  )
}
