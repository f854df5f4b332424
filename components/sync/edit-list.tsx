import { useQuery } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { listBusinessesOptions } from '@/api/generated/@tanstack/react-query.gen'
import { ConfirmSheet, EmptyState, SectionTitle } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useUnsyncedEdits } from '@/hooks/use-edit-queue'
import { discardEdit } from '@/lib/edit-queue/edit-actions'
import { isEditOfType } from '@/lib/edit-queue/edit-type'
import { createProductEdit } from '@/lib/edits/product.edit'
import { removeBulkProduct } from '@/stores/bulk-add.store'
import { navigateBack } from '@/lib/navigation'
import type { QueuedEdit } from '@/stores/edit-queue.store'

import { EditCard } from './edit-card'

export function EditList(): ReactElement {
  const { t } = useTranslation('sync')
  const activeBusiness = useActiveBusiness()
  const businesses = useQuery(listBusinessesOptions()).data?.items
  const edits = useUnsyncedEdits()
  const [selectedEdit, setSelectedEdit] = useState<QueuedEdit | null>(null)

  function renderSection(
    title: string,
    status: QueuedEdit['status'],
  ): ReactElement | null {
    const sectionEdits = edits.filter((edit) => edit.status === status)
    if (sectionEdits.length === 0) return null
    return (
      <>
        <SectionTitle title={title} />
        {sectionEdits.map((edit) => (
          <EditCard
            key={edit.id}
            edit={edit}
            otherBusinessName={
              edit.businessId === activeBusiness.id
                ? undefined
                : (businesses?.find(({ id }) => id === edit.businessId)?.name ??
                  t('otherShop'))
            }
            onDiscard={setSelectedEdit}
          />
        ))}
      </>
    )
  }

  async function discardSelectedEdit(): Promise<void> {
    if (!selectedEdit) return
    await discardEdit(selectedEdit.id)
    if (isEditOfType(selectedEdit, createProductEdit))
      removeBulkProduct(selectedEdit.businessId, selectedEdit.resourceId)
    setSelectedEdit(null)
  }

  return (
    <>
      {renderSection(t('rejectedSection'), 'rejected')}
      {renderSection(t('waitingSection'), 'waiting')}
      {edits.length === 0 && (
        <EmptyState
          icon="check-circle"
          tone="success"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={{
            label: t('emptyAction'),
            variant: 'secondary',
            onPress: navigateBack,
          }}
        />
      )}
      <ConfirmSheet
        isOpen={edits.some(({ id }) => id === selectedEdit?.id)}
        isDestructive
        title={t('discardTitle')}
        message={t('discardMessage', { title: selectedEdit?.title })}
        confirmLabel={t('discard')}
        onConfirm={discardSelectedEdit}
        onClose={() => setSelectedEdit(null)}
      />
    </>
  )
}
