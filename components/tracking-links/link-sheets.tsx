import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { TrackingLink } from '@/api/generated'
import { deleteTrackingLinkMutation } from '@/api/generated/@tanstack/react-query.gen'
import { LinkShareSheet } from '@/components/sharing/link-share-sheet'
import { ActionSheet, ConfirmSheet, Sheet } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { showToast } from '@/lib/toast'

import { RenameForm } from './rename-form'

export interface LinkSelection {
  link: TrackingLink
  /** Null while the sheets are closed. */
  sheet: 'share' | 'menu' | 'rename' | 'delete' | null
}

interface LinkSheetsProps extends LinkSelection {
  onSelect: (selection: LinkSelection) => void
}

export function LinkSheets({
  link,
  sheet,
  onSelect,
}: LinkSheetsProps): ReactElement {
  const { t } = useTranslation('tracking-links')
  const business = useActiveBusiness()

  function closeSheet(): void {
    onSelect({ link, sheet: null })
  }

  const deleteLink = useMutation({
    ...deleteTrackingLinkMutation(),
    onSuccess: () => {
      closeSheet()
      showToast(t('delete.done'))
    },
  })

  return (
    <>
      <LinkShareSheet
        isOpen={sheet === 'share'}
        onClose={closeSheet}
        title={link.label}
        url={link.url}
        message={t('shareMessage', {
          name: link.targetProduct?.name ?? business.name,
          url: link.url,
        })}
      />
      <ActionSheet
        isOpen={sheet === 'menu'}
        onClose={closeSheet}
        title={link.label}
        actions={[
          {
            label: t('rename'),
            icon: 'edit-2',
            requiresConnection: true,
            onPress: () => onSelect({ link, sheet: 'rename' }),
          },
          {
            label: t('delete.action'),
            icon: 'trash-2',
            isDestructive: true,
            requiresConnection: true,
            onPress: () => onSelect({ link, sheet: 'delete' }),
          },
        ]}
      />
      <Sheet
        isOpen={sheet === 'rename'}
        onClose={closeSheet}
        title={t('rename')}
      >
        <RenameForm link={link} onSaved={closeSheet} />
      </Sheet>
      <ConfirmSheet
        isOpen={sheet === 'delete'}
        onClose={closeSheet}
        title={t('delete.title', { label: link.label })}
        message={t('delete.message')}
        confirmLabel={t('delete.action')}
        isDestructive
        isLoading={deleteLink.isPending}
        requiresConnection
        onConfirm={() =>
          deleteLink.mutate({
            path: { businessId: business.id, linkId: link.id },
          })
        }
      />
    </>
  )
}
