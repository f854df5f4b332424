import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { useActiveBusiness } from '@/hooks/use-active-business'

import { LinkShareSheet } from './link-share-sheet'

interface SiteShareSheetProps {
  isOpen: boolean
  onClose: () => void
}

export function SiteShareSheet(props: SiteShareSheetProps): ReactElement {
  const { t } = useTranslation('sharing')
  const { name, siteUrl } = useActiveBusiness()
  return (
    <LinkShareSheet
      {...props}
      title={t('site.title')}
      description={t('site.description')}
      url={siteUrl}
      message={t('site.message', { name, url: siteUrl })}
    />
  )
}
