import type { ReactElement } from 'react'

import type { OrderDetail } from '@/api/generated'
import { Card, Text } from '@/components/ui'

export interface ActionFormProps {
  order: OrderDetail
  /** The path parameters of the order's routes. */
  path: { businessId: string; orderId: string }
  onClose: () => void
}

export function MessagePreview({
  label,
  text,
}: {
  label: string
  text: string
}): ReactElement {
  return (
    <Card className="gap-1 p-3">
      <Text variant="label">{label}</Text>
      <Text>{text}</Text>
    </Card>
  )
}
