import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { getApiFailure } from '@/api/api-failure'
import { QueryState, StackScreen } from '@/components/layout'
import { EditorSkeleton } from '@/components/products/editor/editor-skeleton'
import { ProductEditor } from '@/components/products/editor/product-editor'
import { ConfirmSheet, EmptyState } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useDisclosure } from '@/hooks/use-disclosure'
import { useEditMutation, useRejectedEdit } from '@/hooks/use-edit-queue'
import { useLeaveScreen } from '@/hooks/use-leave-screen'
import { useProduct } from '@/hooks/use-products'
import { showOutcomeToast } from '@/lib/edit-queue/outcome-toast'
import { archiveProductEdit } from '@/lib/edits/product.edit'
import { navigateBack } from '@/lib/navigation'
import { removeBulkProduct } from '@/stores/bulk-add.store'

export default function EditProductScreen(): ReactElement {
  const { t } = useTranslation(['products', 'common'])
  const { productId, editId } = useLocalSearchParams<{
    productId: string
    editId?: string
  }>()
  const { id: businessId } = useActiveBusiness()
  const rejectedEdit = useRejectedEdit(editId)
  const { query, product: latestProduct } = useProduct(productId)
  const archiveSheet = useDisclosure()
  const leaveScreen = useLeaveScreen()
  const archiveProduct = useEditMutation(archiveProductEdit, {
    onSuccess: (outcome) => {
      removeBulkProduct(businessId, productId)
      archiveSheet.close()
      showOutcomeToast(outcome, t('archive.done'))
      leaveScreen()
    },
  })
  const isArchiving = archiveProduct.isPending || archiveProduct.isSuccess

  // The form must stay mounted while the product is briefly in neither the queue nor the cache.
  const [product, setProduct] = useState(latestProduct)
  if (latestProduct && latestProduct !== product) setProduct(latestProduct)

  const isDeleted =
    !isArchiving && getApiFailure(query.error).code === 'not_found'
  if (!product || isDeleted) {
    const deletedState = (
      <EmptyState
        icon="trash-2"
        title={t('editor.goneTitle')}
        message={t('editor.goneMessage')}
        action={{
          label: t('common:actions.back'),
          variant: 'secondary',
          onPress: navigateBack,
        }}
      />
    )
    return (
      <StackScreen title={t('editor.editTitle')}>
        {isDeleted ? (
          deletedState
        ) : (
          <QueryState query={query} skeleton={<EditorSkeleton />}>
            {() => deletedState}
          </QueryState>
        )}
      </StackScreen>
    )
  }

  const name = product.name || t('newItem')
  return (
    <>
      <ProductEditor
        product={product}
        rejectedEdit={rejectedEdit}
        onArchive={archiveSheet.open}
        isArchiving={isArchiving}
      />
      <ConfirmSheet
        isOpen={archiveSheet.isOpen}
        onClose={archiveSheet.close}
        title={t('archive.title', { name })}
        message={t('archive.message')}
        confirmLabel={t('archive.action')}
        isDestructive
        isLoading={archiveProduct.isPending}
        onConfirm={() =>
          archiveProduct.mutate({
            path: { businessId, productId },
            resourceId: productId,
            title: t('archive.editTitle', { name }),
          })
        }
      />
    </>
  )
}
