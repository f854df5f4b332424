import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import {
  focusField,
  SwitchField,
  TextField,
  UnsavedChangesGuard,
} from '@/components/form'
import { StackScreen } from '@/components/layout'
import { ProductShareSheet } from '@/components/sharing/product-share-sheet'
import { WaitingBadge } from '@/components/sync/waiting-badge'
import { Button, Card, IconButton } from '@/components/ui'
import { MAX_PHOTO_COUNT } from '@/constants/product.constant'
import { useDraft } from '@/hooks/use-draft'
import { useDraftPhotos } from '@/hooks/use-draft-photos'
import { useFormDraft } from '@/hooks/use-form-draft'
import {
  useProductForm,
  type ProductDraftContent,
} from '@/hooks/use-product-form'
import { useRemainingProductCount } from '@/hooks/use-products'
import { useSaveProduct, type StockConflict } from '@/hooks/use-save-product'
import { navigateBack } from '@/lib/navigation'
import type { LocalProduct } from '@/lib/products/local-product'
import type { QueuedEdit } from '@/stores/edit-queue.store'

import { PriceField } from '../price-field'
import { ProductLimitNotice } from '../product-limit-notice'
import { PhotoStrip } from './photo-strip'
import { StockCard } from './stock-card'
import { StockConflictSheet } from './stock-conflict-sheet'

interface ProductEditorProps {
  product: LocalProduct
  /** The edit that the seller came to fix. */
  rejectedEdit: QueuedEdit | undefined
  /** Omitted for a new product. */
  onArchive?: () => void
  isArchiving?: boolean
}

export function ProductEditor({
  product,
  rejectedEdit,
  onArchive,
  isArchiving = false,
}: ProductEditorProps): ReactElement {
  const { t } = useTranslation(['products', 'common'])
  const isNew = onArchive === undefined
  const draft = useDraft<ProductDraftContent>(
    `/product/${isNew ? 'new' : product.id}${rejectedEdit ? `?editId=${rejectedEdit.id}` : ''}`,
  )
  const { form, baseline } = useProductForm(product, rejectedEdit, draft)
  const { control } = form
  const remainingCount = useRemainingProductCount()
  const [sharedProduct, setSharedProduct] = useState<LocalProduct | null>(null)
  const [conflicts, setConflicts] = useState<StockConflict[]>([])
  const { saveProduct, isPending, isSaved } = useSaveProduct({
    form,
    baseline,
    isNew,
    replacesEditId: rejectedEdit?.id,
    onPublished: setSharedProduct,
    onStockConflict: setConflicts,
  })
  const { hasUnsavedChanges } = useFormDraft(draft, form, {
    isSubmitted: isPending || isSaved,
    baseline,
  })
  const photoPicker = useDraftPhotos<'photos'>(draft, (photo) => {
    const photos = [...form.getValues('photos'), { ...photo, isLocal: true }]
    form.setValue('photos', photos.slice(0, MAX_PHOTO_COUNT), {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    })
    if (!form.getValues('price')) focusField(control, 'price')
  })
  const submitForm = form.handleSubmit(saveProduct)
  const isOverLimit = isNew && remainingCount === 0 && !isPending && !isSaved

  function closeShareSheet(): void {
    setSharedProduct(null)
    if (isNew) navigateBack()
  }

  return (
    <StackScreen
      title={isNew ? t('editor.newTitle') : t('editor.editTitle')}
      headerRight={
        product.url && (
          <IconButton
            icon="share-2"
            label={t('common:actions.share')}
            onPress={() => setSharedProduct(product)}
          />
        )
      }
      footer={
        <Button
          label={isNew ? t('editor.create') : t('common:actions.saveChanges')}
          isLoading={isPending || photoPicker.isPicking}
          isDisabled={isSaved}
          onPress={submitForm}
        />
      }
    >
      {isOverLimit && <ProductLimitNotice remainingCount={0} />}
      {product.isWaiting && !isPending && <WaitingBadge />}
      <PhotoStrip
        form={form}
        picker={photoPicker}
        startsWithPicker={isNew && !rejectedEdit && !draft.restoredContent}
      />
      <Card>
        <PriceField control={control} name="price" nextFieldName="name" />
        <TextField
          control={control}
          name="name"
          label={t('editor.name')}
          placeholder={t('editor.namePlaceholder')}
          returnKeyType="done"
        />
      </Card>
      <StockCard form={form} savedVariants={product.variants} />
      <Card className="py-2">
        <SwitchField
          control={control}
          name="active"
          label={t('editor.active')}
        />
      </Card>
      <Card>
        <TextField
          control={control}
          name="description"
          label={t('editor.description')}
          placeholder={t('editor.descriptionPlaceholder')}
          isOptional
          multiline
        />
      </Card>
      {onArchive && (
        <Button
          label={t('archive.action')}
          variant="danger"
          icon="trash-2"
          onPress={onArchive}
        />
      )}

      <StockConflictSheet
        conflicts={conflicts}
        variants={form.getValues('variants')}
        onClose={() => setConflicts([])}
        onResolve={(variants) => {
          form.setValue('variants', variants, { shouldDirty: true })
          void submitForm()
        }}
      />
      <ProductShareSheet
        product={sharedProduct}
        isJustPublished={isNew}
        onClose={closeShareSheet}
      />
      <UnsavedChangesGuard
        hasUnsavedChanges={hasUnsavedChanges}
        isSaving={isPending || isSaved || isArchiving}
      />
    </StackScreen>
  )
}
