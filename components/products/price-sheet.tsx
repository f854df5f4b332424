import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { Button, Sheet } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useEditMutation } from '@/hooks/use-edit-queue'
import { useMoney } from '@/hooks/use-money'
import { useZodForm } from '@/hooks/use-zod-form'
import { showOutcomeToast } from '@/lib/edit-queue/outcome-toast'
import { updateProductEdit } from '@/lib/edits/product.edit'
import { setFieldErrors } from '@/lib/error-message'
import type { LocalProduct } from '@/lib/products/local-product'
import { createMoneySchema } from '@/schemas/fields.schema'

import { PriceField } from './price-field'

interface PriceSheetProps {
  /** Null while the sheet is closed. */
  product: LocalProduct | null
  onClose: () => void
}

export function PriceSheet({
  product,
  onClose,
}: PriceSheetProps): ReactElement {
  const { t } = useTranslation('products')
  return (
    <Sheet
      isOpen={product !== null}
      onClose={onClose}
      title={t('price.sheetTitle')}
      description={product?.name}
    >
      {product && (
        <PriceForm key={product.id} product={product} onSaved={onClose} />
      )}
    </Sheet>
  )
}

function PriceForm({
  product,
  onSaved,
}: {
  product: LocalProduct
  onSaved: () => void
}): ReactElement {
  const { t } = useTranslation('products')
  const business = useActiveBusiness()
  const { formatAmount } = useMoney()
  const form = useZodForm(z.object({ price: createMoneySchema(business) }), {
    price: formatAmount(product.price),
  })
  const updateProduct = useEditMutation(updateProductEdit, {
    meta: { handledErrorCodes: ['validation_failed'] },
    onSuccess: (outcome) => {
      showOutcomeToast(outcome)
      onSaved()
    },
    onError: (error) => setFieldErrors(form, error),
  })
  const submitForm = form.handleSubmit((body) =>
    updateProduct.mutate({
      path: { businessId: business.id, productId: product.id },
      body,
      resourceId: product.id,
      title: product.name || t('newItem'),
      fixPath: `/product/${product.id}`,
    }),
  )

  return (
    <>
      <PriceField
        control={form.control}
        name="price"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        label={t('price.save')}
        isLoading={updateProduct.isPending}
        onPress={submitForm}
      />
    </>
  )
}
