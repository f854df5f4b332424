import { randomUUID } from 'expo-crypto'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useFieldArray } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { UnsavedChangesGuard } from '@/components/form'
import { StackScreen } from '@/components/layout'
import { BulkItemRow } from '@/components/products/bulk/bulk-item-row'
import { PricedCount } from '@/components/products/bulk/priced-count'
import { PhotoFan } from '@/components/products/photo-fan'
import { ProductLimitNotice } from '@/components/products/product-limit-notice'
import { Button, EmptyState } from '@/components/ui'
import { MAX_BULK_PHOTO_COUNT } from '@/constants/product.constant'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useQueueBulkItems } from '@/hooks/use-bulk-add'
import { useRemainingProductCount } from '@/hooks/use-products'
import { useZodForm } from '@/hooks/use-zod-form'
import { pickPhotos } from '@/lib/photo-picker'
import { createBulkSchema } from '@/schemas/product.schema'

export default function BulkAddScreen(): ReactElement {
  const { t } = useTranslation('products')
  const form = useZodForm(createBulkSchema(useActiveBusiness()), { items: [] })
  const {
    control,
    setFocus,
    formState: { isSubmitting, isSubmitSuccessful },
  } = form
  const { fields, append, remove } = useFieldArray({ control, name: 'items' })
  const queueItems = useQueueBulkItems()
  const remainingCount = useRemainingProductCount()
  const maxItemCount = Math.min(
    MAX_BULK_PHOTO_COUNT,
    remainingCount ?? Infinity,
  )
  const hasItems = fields.length > 0

  async function addPhotos(): Promise<void> {
    const photos = await pickPhotos('library', maxItemCount - fields.length)
    append(
      photos.map((photo) => ({
        productId: randomUUID(),
        photo,
        price: '',
        size: '',
      })),
      { focusName: `items.${fields.length}.price` },
    )
  }

  const submitForm = form.handleSubmit(async ({ items }) => {
    if (await queueItems(items)) router.dismissTo('/products')
    // An error keeps isSubmitSuccessful false, and so the guard active.
    else form.setError('root', { type: 'storage' })
  })

  return (
    <StackScreen
      title={t('bulk.title')}
      toolbar={hasItems && <PricedCount control={control} />}
      footer={
        hasItems && (
          <Button
            label={t('bulk.submit', { count: fields.length })}
            onPress={submitForm}
          />
        )
      }
    >
      {!hasItems && remainingCount !== undefined && (
        <ProductLimitNotice remainingCount={remainingCount} />
      )}
      {!hasItems && (
        <EmptyState
          illustration={<PhotoFan />}
          title={t('bulk.introTitle')}
          message={t('bulk.introMessage', {
            count: maxItemCount || MAX_BULK_PHOTO_COUNT,
          })}
          action={{
            label: t('bulk.choose'),
            icon: 'image',
            isDisabled: maxItemCount === 0,
            onPress: addPhotos,
          }}
        />
      )}
      {/* Not a virtualized list: Next must be able to focus every input. */}
      {fields.map(({ id, photo }, index) => (
        <BulkItemRow
          key={id}
          control={control}
          setFocus={setFocus}
          index={index}
          photoUri={photo.uri}
          isLast={index === fields.length - 1}
          onRemove={remove}
        />
      ))}
      {hasItems && fields.length < maxItemCount && (
        <Button
          label={t('bulk.addMore')}
          icon="plus"
          variant="secondary"
          onPress={addPhotos}
        />
      )}
      <UnsavedChangesGuard
        hasUnsavedChanges={hasItems}
        isSaving={isSubmitting || isSubmitSuccessful}
      />
    </StackScreen>
  )
}
