import { isEditOfType } from '@/lib/edit-queue/edit-type'
import { getEditPhotos } from '@/lib/edit-queue/queue-storage'
import {
  archiveProductEdit,
  createProductEdit,
  productActionEdit,
  updateProductEdit,
} from '@/lib/edits/product.edit'
import type { QueuedEdit } from '@/stores/edit-queue.store'

import {
  applyProductChanges,
  createBlankProduct,
  getActionChanges,
  type LocalProduct,
  type ProductChanges,
} from './local-product'

/** Applies `edits`, oldest first. A product that no edit touches keeps its identity, so its row does not re-render. */
export function overlayProductEdits(
  products: LocalProduct[],
  edits: QueuedEdit[],
): LocalProduct[] {
  return edits.reduce(applyEdit, products)
}

function applyEdit(products: LocalProduct[], edit: QueuedEdit): LocalProduct[] {
  const applyChanges = (
    product: LocalProduct,
    changes: ProductChanges,
  ): LocalProduct => ({
    ...applyProductChanges(product, changes, getEditPhotos(edit)),
    isWaiting: edit.status === 'waiting',
  })

  if (isEditOfType(edit, createProductEdit)) {
    if (products.some(({ id }) => id === edit.body.id)) return products
    return [
      applyChanges(createBlankProduct(edit.body.id), edit.body),
      ...products,
    ]
  }
  if (isEditOfType(edit, updateProductEdit)) {
    return products.map((product) =>
      product.id === edit.path.productId
        ? applyChanges(product, edit.body)
        : product,
    )
  }
  if (isEditOfType(edit, productActionEdit)) {
    const { productIds, action } = edit.body
    return products.map((product) =>
      productIds.includes(product.id)
        ? applyChanges(product, getActionChanges(product, action))
        : product,
    )
  }
  if (isEditOfType(edit, archiveProductEdit)) {
    return products.filter(({ id }) => id !== edit.path.productId)
  }
  return products
}
