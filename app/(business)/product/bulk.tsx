import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { StackScreen } from '@/components/layout'
import { BulkIntro } from '@/components/products/bulk/bulk-intro'
import { BulkItemRow } from '@/components/products/bulk/bulk-item-row'
import { DiscardDraftButton } from '@/components/products/bulk/discard-draft-button'
import { PricedCount } from '@/components/products/bulk/priced-count'
import { ProductLimitNotice } from '@/components/products/product-limit-notice'
import { Button } from '@/components/ui'
import { MAX_BULK_PHOTO_COUNT } from '@/constants/product.constant'
import { useQueueBulkItems } from '@/hooks/use-bulk-add'
import { useBulkForm } from '@/hooks/use-bulk-form'
import { useRemainingProductCount } from '@/hooks/use-products'

export default function BulkAddScreen(): ReactElement {
  const { t } = useTranslation('products')
  const { form, rows, isAddingPhotos, addPhotos, removeRows } = useBulkForm()
  const { isSubmitting, isSubmitSuccessful } = form.formState
  const queueItems = useQueueBulkItems()
  const remainingCount = useRemainingProductCount()
  const freeRowCount =
    Math.min(MAX_BULK_PHOTO_COUNT, remainingCount ?? Infinity) - rows.length
  const hasRows = rows.length > 0
  // A draft can outgrow the plan while it is stored. Submitted rows count towards the limit themselves.
  const isOverLimit = freeRowCount < 0 && !isSubmitting && !isSubmitSuccessful

  const submitForm = form.handleSubmit(async ({ items }) => {
    if (await queueItems(items)) router.dismissTo('/products')
  })

  return (
    <StackScreen
      title={t('bulk.title')}
      headerRight={
        hasRows &&
        !isAddingPhotos && (
          <DiscardDraftButton
            photoCount={rows.length}
            onDiscard={() => removeRows()}
          />
        )
      }
      toolbar={hasRows && <PricedCount control={form.control} />}
      footer={
        hasRows && (
          <Button
            label={t('bulk.submit', { count: rows.length })}
            isLoading={isAddingPhotos}
            isDisabled={isOverLimit}
            onPress={submitForm}
          />
        )
      }
    >
      {(!hasRows || isOverLimit) && remainingCount !== undefined && (
        <ProductLimitNotice remainingCount={remainingCount} />
      )}
      {!hasRows && (
        <BulkIntro
          maxPhotoCount={freeRowCount}
          onChoosePhotos={() => addPhotos(freeRowCount)}
        />
      )}
      {/* Not a virtualized list: Next must be able to focus every input. */}
      {rows.map(({ id, photoId }, index) => (
        <BulkItemRow
          key={id}
          control={form.control}
          index={index}
          photoId={photoId}
          isLast={index === rows.length - 1 && !isAddingPhotos}
          onRemove={removeRows}
        />
      ))}
      {hasRows && freeRowCount > 0 && !isAddingPhotos && (
        <Button
          label={t('bulk.addMore')}
          icon="plus"
          variant="secondary"
          onPress={() => addPhotos(freeRowCount)}
        />
      )}
    </StackScreen>
  )
}
