import { router, usePathname } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useEditCount } from '@/hooks/use-edit-queue'
import { useIsOnline } from '@/hooks/use-is-online'

import { Banner } from './banner'

const EDITS_PATH = '/pending-edits'

/** By first path segment, the screens whose every change goes through the edit queue. */
const QUEUEING_ROUTES = [
  'delivery-areas',
  'discounts',
  'pending-edits',
  'product',
  'products',
  'site-designer',
]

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
  const pathname = usePathname()

  function getMessage(): string {
    if (waitingCount > 0)
      return t('offline.bannerWithEdits', { count: waitingCount })
    return QUEUEING_ROUTES.includes(pathname.split('/')[1] ?? '')
      ? t('offline.bannerWithQueue')
      : t('offline.banner')
  }

  return (
    <Banner
      tone="warning"
      icon="wifi-off"
      message={getMessage()}
      onPress={
        waitingCount > 0 && pathname !== EDITS_PATH ? openEdits : undefined
      }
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
