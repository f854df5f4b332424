import { router, usePathname } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useEditCount } from '@/hooks/use-edit-queue'
import { useIsOnline } from '@/hooks/use-is-online'

import { Banner } from './banner'

const EDITS_PATH = '/pending-edits'

function openEdits(): void {
  router.navigate(EDITS_PATH)
}

/** Each banner is a component, so a screen follows the pathname only while one is shown. */
export function SyncBanners(): ReactElement {
  const isOnline = useIsOnline()
  const rejectedCount = useEditCount('rejected')
  return (
    <>
      {!isOnline && <OfflineBanner />}
      {rejectedCount > 0 && <RejectedEditsBanner editCount={rejectedCount} />}
    </>
  )
}

function OfflineBanner(): ReactElement {
  const { t } = useTranslation('common')
  const waitingCount = useEditCount('waiting')
  const isEditsScreen = usePathname() === EDITS_PATH
  return (
    <Banner
      tone="warning"
      icon="wifi-off"
      message={
        waitingCount > 0
          ? t('offline.bannerWithEdits', { count: waitingCount })
          : t('offline.banner')
      }
      onPress={waitingCount > 0 && !isEditsScreen ? openEdits : undefined}
    />
  )
}

function RejectedEditsBanner({
  editCount,
}: {
  editCount: number
}): ReactElement | null {
  const { t } = useTranslation('sync')
  if (usePathname() === EDITS_PATH) return null
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      message={t('rejectedNotice', { count: editCount })}
      onPress={openEdits}
    />
  )
}
