import type {
  DeleteDiscountData,
  Discount,
  SaveDiscountData,
} from '@/api/generated'

import type { EditType } from '../edit-queue/edit-type'

export const saveDiscountEdit: EditType<SaveDiscountData, Discount> = {
  method: 'PUT',
  url: '/businesses/{businessId}/discounts/{discountId}',
}

export const deleteDiscountEdit: EditType<DeleteDiscountData> = {
  method: 'DELETE',
  url: '/businesses/{businessId}/discounts/{discountId}',
}
