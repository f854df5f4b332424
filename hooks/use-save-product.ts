import { onlineManager, type MutationMeta } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { getApiFailure } from '@/api/api-failure'
import type { Product } from '@/api/generated'
import type { EditOutcome } from '@/lib/edit-queue/edit-type'
import { showOutcomeToast } from '@/lib/edit-queue/outcome-toast'
import { createProductEdit, updateProductEdit } from '@/lib/edits/product.edit'
import { setFieldErrors } from '@/lib/error-message'
import type { LocalProduct } from '@/lib/products/local-product'
import { showToast } from '@/lib/toast'
import {
  getProductChanges,
  type ParsedProductValues,
} from '@/schemas/product.schema'

import { useActiveBusiness } from './use-active-business'
import { useEditMutation } from './use-edit-queue'
import { useLeaveScreen } from './use-leave-screen'
import type { ProductForm } from './use-product-form'
import { useRemainingProductCount } from './use-products'

export interface StockConflict {
  variantId: string
  currentStock: number
}

interface SaveOptions {
  form: ProductForm
  baseline: LocalProduct
  isNew: boolean
  replacesEditId: string | undefined
  onPublished: (product: Product) => void
  onStockConflict: (conflicts: StockConflict[]) => void
}

interface ProductSaver {
  saveProduct: (values: ParsedProductValues) => void
  isPending: boolean
  isSaved: boolean
}

const MUTATION_META: MutationMeta = {
  handledErrorCodes: [
    'validation_failed',
    'stock_changed',
    'product_limit_reached',
  ],
}

export function openPlanForProductLimit(): void {
  router.push('/plan?reason=product_limit')
}

export function useSaveProduct({
  form,
  baseline,
  isNew,
  replacesEditId,
  onPublished,
  onStockConflict,
}: SaveOptions): ProductSaver {
  const { t } = useTranslation(['products', 'common'])
  const { id: businessId } = useActiveBusiness()
  const remainingCount = useRemainingProductCount()
  const leaveScreen = useLeaveScreen()
  const [isSavedUnchanged, setIsSavedUnchanged] = useState(false)

  function handleSuccess(outcome: EditOutcome<Product>): void {
    if (isNew && outcome.status === 'synced' && outcome.data.active)
      return onPublished(outcome.data)
    showOutcomeToast(outcome)
    leaveScreen()
  }

  function handleError(error: Error): void {
    const { code, details } = getApiFailure(error)
    if (code === 'product_limit_reached') openPlanForProductLimit()
    if (code === 'stock_changed')
      onStockConflict(details.conflicts as StockConflict[])
    setFieldErrors(form, error, { imageIds: 'photos' })
  }

  const createProduct = useEditMutation(createProductEdit, {
    meta: MUTATION_META,
    onSuccess: handleSuccess,
    onError: handleError,
  })
  const updateProduct = useEditMutation(updateProductEdit, {
    meta: MUTATION_META,
    onSuccess: handleSuccess,
    onError: handleError,
  })
  const { isPending, isSuccess } = isNew ? createProduct : updateProduct

  function saveProduct(values: ParsedProductValues): void {
    // Offline, the server's refusal would come only after the form has closed.
    const isActivating = values.active && (isNew || !baseline.active)
    if (isActivating && remainingCount === 0 && !onlineManager.isOnline())
      return openPlanForProductLimit()

    const { id: productId } = baseline
    const changes = getProductChanges(baseline, values)
    if (Object.keys(changes).length === 0 && !replacesEditId) {
      setIsSavedUnchanged(true)
      showToast(t('common:saved'))
      return leaveScreen()
    }

    const input = {
      resourceId: productId,
      title: values.name || baseline.name || t('newItem'),
      photos: values.photos.filter(({ isLocal }) => isLocal),
      fixPath: isNew ? '/product/new' : `/product/${productId}`,
      replacesEditId,
    }
    if (isNew)
      createProduct.mutate({
        ...input,
        path: { businessId },
        body: { ...changes, id: productId, price: values.price },
      })
    else
      updateProduct.mutate({
        ...input,
        path: { businessId, productId },
        body: changes,
      })
  }

  return { saveProduct, isPending, isSaved: isSuccess || isSavedUnchanged }
}
