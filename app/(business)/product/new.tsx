import { randomUUID } from 'expo-crypto'
import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'

import { ProductEditor } from '@/components/products/editor/product-editor'
import { useRejectedEdit } from '@/hooks/use-edit-queue'
import { createBlankProduct } from '@/lib/products/local-product'

export default function NewProductScreen(): ReactElement {
  const { editId } = useLocalSearchParams<{ editId?: string }>()
  const rejectedEdit = useRejectedEdit(editId)
  // A fix keeps the id, because later queued edits refer to it.
  const [product] = useState(() =>
    createBlankProduct(rejectedEdit?.resourceId ?? randomUUID()),
  )
  return <ProductEditor product={product} rejectedEdit={rejectedEdit} />
}
