import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Badge } from '@/components/ui'

export function WaitingBadge(): ReactElement {
  const { t } = useTranslation('sync')
  return <Badge label={t('waiting')} tone="info" icon="upload-cloud" />
}
