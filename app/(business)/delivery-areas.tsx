import { useLocalSearchParams } from 'expo-router'
import { useCallback, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { AreaDraft } from '@/components/delivery-areas/area-form'
import { AreaRow } from '@/components/delivery-areas/area-row'
import { AreaSheet } from '@/components/delivery-areas/area-sheet'
import { QueryList, StackScreen } from '@/components/layout'
import { Button, CardFan, EmptyState, Text } from '@/components/ui'
import { useDeliveryAreas, type LocalArea } from '@/hooks/use-delivery-areas'
import { useRejectedEdit } from '@/hooks/use-edit-queue'
import { isEditOfType } from '@/lib/edit-queue/edit-type'
import { createAreaEdit, updateAreaEdit } from '@/lib/edits/delivery-area.edit'
import type { QueuedEdit } from '@/stores/edit-queue.store'

function getRejectedDraft(edit: QueuedEdit): AreaDraft | null {
  const ids = { id: edit.resourceId, replacesEditId: edit.id }
  if (isEditOfType(edit, createAreaEdit))
    return { ...edit.body, ...ids, isNew: true }
  if (isEditOfType(edit, updateAreaEdit))
    return { ...edit.body, ...ids, isNew: false }
  return null
}

export default function DeliveryAreasScreen(): ReactElement {
  const { t } = useTranslation('delivery-areas')
  const { editId } = useLocalSearchParams<{ editId?: string }>()
  const rejectedEdit = useRejectedEdit(editId)
  const { query, areas } = useDeliveryAreas()
  const [draft, setDraft] = useState(() =>
    rejectedEdit ? getRejectedDraft(rejectedEdit) : null,
  )
  const editArea = useCallback(
    (area: LocalArea) => setDraft({ ...area, isNew: false }),
    [],
  )

  return (
    <StackScreen
      title={t('title')}
      isScrollable={false}
      footer={
        <Button
          icon="plus"
          label={t('add')}
          onPress={() => setDraft({ isNew: true })}
        />
      }
    >
      <QueryList
        query={query}
        items={areas}
        keyExtractor={(area) => area.id}
        renderItem={({ item }) => <AreaRow area={item} onPress={editArea} />}
        header={
          areas.length > 0 && (
            <Text variant="caption" className="px-1">
              {t('intro')}
            </Text>
          )
        }
        empty={
          <EmptyState
            illustration={<CardFan icons={['home', 'map-pin', 'truck']} />}
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
      <AreaSheet draft={draft} onClose={() => setDraft(null)} />
    </StackScreen>
  )
}
