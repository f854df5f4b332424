import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmSheet, Sheet } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useDisclosure } from '@/hooks/use-disclosure'
import { useEditMutation } from '@/hooks/use-edit-queue'
import { showOutcomeToast } from '@/lib/edit-queue/outcome-toast'
import { deleteAreaEdit } from '@/lib/edits/delivery-area.edit'

import { AreaForm, type AreaDraft } from './area-form'

interface AreaSheetProps {
  /** Null while the sheet is closed. */
  draft: AreaDraft | null
  onClose: () => void
}

export function AreaSheet({ draft, onClose }: AreaSheetProps): ReactElement {
  const { t } = useTranslation('delivery-areas')
  const { id: businessId } = useActiveBusiness()
  const [hasChanges, setHasChanges] = useState(false)
  const deleteSheet = useDisclosure()
  const name = draft?.name ?? ''

  function closeSheets(): void {
    setHasChanges(false)
    deleteSheet.close()
    onClose()
  }

  const deleteArea = useEditMutation(deleteAreaEdit, {
    onSuccess: (outcome) => {
      showOutcomeToast(outcome, t('delete.done'))
      closeSheets()
    },
  })

  return (
    <>
      <Sheet
        isOpen={draft !== null}
        onClose={closeSheets}
        title={draft?.isNew ? t('add') : t('edit')}
        hasUnsavedChanges={hasChanges}
      >
        {draft && (
          <AreaForm
            draft={draft}
            onChange={() => setHasChanges(true)}
            onSaved={closeSheets}
            onDelete={deleteSheet.open}
          />
        )}
      </Sheet>
      <ConfirmSheet
        isOpen={deleteSheet.isOpen}
        onClose={deleteSheet.close}
        title={t('delete.title', { name })}
        message={t('delete.message')}
        confirmLabel={t('delete.action')}
        isDestructive
        isLoading={deleteArea.isPending}
        onConfirm={() =>
          draft?.id &&
          deleteArea.mutate({
            path: { businessId, areaId: draft.id },
            resourceId: draft.id,
            title: t('delete.editTitle', { name }),
          })
        }
      />
    </>
  )
}
