import type { OrderDetail } from '@/api/generated'

export interface ActionFormProps {
  order: OrderDetail
  /** The path parameters of the order's routes. */
  path: { businessId: string; orderId: string }
  onClose: () => void
}
