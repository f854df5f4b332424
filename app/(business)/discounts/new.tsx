import { randomUUID } from 'expo-crypto'
import { useState, type ReactElement } from 'react'

import { DiscountEditor } from '@/components/discounts/discount-editor'

export default function NewDiscountScreen(): ReactElement {
  const [discountId] = useState(() => randomUUID())
  return <DiscountEditor discountId={discountId} />
}
