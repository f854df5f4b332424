import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useMemo } from 'react'

import type { DeliveryArea, ListDeliveryAreasResponse } from '@/api/generated'
import { listDeliveryAreasOptions } from '@/api/generated/@tanstack/react-query.gen'
import { isEditOfType } from '@/lib/edit-queue/edit-type'
import {
  createAreaEdit,
  deleteAreaEdit,
  updateAreaEdit,
} from '@/lib/edits/delivery-area.edit'
import type { QueuedEdit } from '@/stores/edit-queue.store'

import { useActiveBusiness } from './use-active-business'
import { usePendingEdits } from './use-edit-queue'

export type LocalArea = DeliveryArea & { isWaiting?: boolean }

function applyEdit(areas: LocalArea[], edit: QueuedEdit): LocalArea[] {
  const isWaiting = edit.status === 'waiting'
  const otherAreas = areas.filter(({ id }) => id !== edit.resourceId)
  if (isEditOfType(edit, createAreaEdit))
    return [...otherAreas, { ...edit.body, isWaiting }]
  if (isEditOfType(edit, updateAreaEdit)) {
    return areas.map((area) =>
      area.id === edit.resourceId ? { ...area, ...edit.body, isWaiting } : area,
    )
  }
  return isEditOfType(edit, deleteAreaEdit) ? otherAreas : areas
}

/** By name, with the queued edits applied. */
export function useDeliveryAreas(): {
  query: UseQueryResult<ListDeliveryAreasResponse>
  areas: LocalArea[]
} {
  const { id: businessId } = useActiveBusiness()
  const query = useQuery(listDeliveryAreasOptions({ path: { businessId } }))
  const edits = usePendingEdits()
  const areas = useMemo(
    () =>
      [...edits.reduce(applyEdit, query.data?.items ?? [])].sort(
        (first, second) => first.name.localeCompare(second.name),
      ),
    [query.data, edits],
  )
  return { query, areas }
}
