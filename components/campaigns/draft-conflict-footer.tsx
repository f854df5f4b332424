import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, Notice } from '@/components/ui'
import type { DraftConflict } from '@/hooks/use-campaign-autosave'

interface DraftConflictFooterProps {
  conflict: DraftConflict
  isCopying: boolean
  onCopy: () => void
}

export function DraftConflictFooter({
  conflict,
  isCopying,
  onCopy,
}: DraftConflictFooterProps): ReactElement {
  const { t } = useTranslation('campaigns')
  return (
    <>
      <Notice tone="warning" message={t(`conflict.${conflict}`)} />
      <Button
        icon="copy"
        label={t('conflict.saveCopy')}
        isLoading={isCopying}
        requiresConnection
        onPress={onCopy}
      />
    </>
  )
}
