import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useMemo } from 'react'

import type {
  DiscountInput,
  DiscountStatus,
  ListDiscountsResponse,
} from '@/api/generated'
import { listDiscountsOptions } from '@/api/generated/@tanstack/react-query.gen'
import { isEditOfType } from '@/lib/edit-queue/edit-type'
import { deleteDiscountEdit, saveDiscountEdit } from '@/lib/edits/discount.edit'
import type { QueuedEdit } from '@/stores/edit-queue.store'

import { useActiveBusiness } from './use-active-business'
import { usePendingEdits } from './use-edit-queue'

/** `status` and `url` are absent until the server has the code. */
export interface DiscountItem extends DiscountInput {
  id: string
  used: number
  status?: DiscountStatus
  url?: string
  isWaiting?: boolean
}

function applyEdit(
  discounts: DiscountItem[],
  edit: QueuedEdit,
): DiscountItem[] {
  const id = edit.resourceId
  const isWaiting = edit.status === 'waiting'
  if (isEditOfType(edit, saveDiscountEdit)) {
    const { body } = edit
    if (!discounts.some((discount) => discount.id === id))
      return [{ ...body, id, used: 0, isWaiting }, ...discounts]
    return discounts.map((discount) => {
      if (discount.id !== id) return discount
      const url = discount.code === body.code ? discount.url : undefined
      return { ...discount, ...body, url, isWaiting }
    })
  }
  return isEditOfType(edit, deleteDiscountEdit)
    ? discounts.filter((discount) => discount.id !== id)
    : discounts
}

/** The server's discounts with the queued edits applied. */
export function useDiscounts(): {
  query: UseQueryResult<ListDiscountsResponse>
  discounts: DiscountItem[]
} {
  const { id: businessId } = useActiveBusiness()
  const query = useQuery(listDiscountsOptions({ path: { businessId } }))
  const edits = usePendingEdits()
  const discounts = useMemo(
    () => edits.reduce<DiscountItem[]>(applyEdit, query.data?.items ?? []),
    [edits, query.data],
  )
  return { query, discounts }
}
