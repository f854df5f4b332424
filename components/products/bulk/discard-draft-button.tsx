import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmSheet, IconButton } from '@/components/ui'
import { useDisclosure } from '@/hooks/use-disclosure'

export function DiscardDraftButton({
  photoCount,
  onDiscard,
}: {
  photoCount: number
  onDiscard: () => void
}): ReactElement {
  const { t } = useTranslation('products')
  const sheet = useDisclosure()
  return (
    <>
      <IconButton
        icon="trash-2"
        label={t('bulk.discard.action')}
        onPress={sheet.open}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('bulk.discard.title', { count: photoCount })}
        message={t('bulk.discard.message')}
        confirmLabel={t('bulk.discard.action')}
        isDestructive
        onConfirm={() => {
          sheet.close()
          onDiscard()
        }}
      />
    </>
  )
}
