import { randomUUID } from 'expo-crypto'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getApiFailure } from '@/api/api-failure'
import type { ProductAction } from '@/api/generated'
import { Button, ConfirmSheet } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useDisclosure } from '@/hooks/use-disclosure'
import { useEditMutation } from '@/hooks/use-edit-queue'
import { openPlanForProductLimit } from '@/hooks/use-save-product'
import { showOutcomeToast } from '@/lib/edit-queue/outcome-toast'
import { productActionEdit } from '@/lib/edits/product.edit'
import type { LocalProduct } from '@/lib/products/local-product'

interface SelectionActionsProps {
  products: LocalProduct[]
  onDone: () => void
}

export function SelectionActions({
  products,
  onDone,
}: SelectionActionsProps): ReactElement {
  const { t } = useTranslation('products')
  const { id: businessId } = useActiveBusiness()
  const confirmSheet = useDisclosure()
  const { mutate, isPending } = useEditMutation(productActionEdit, {
    meta: { handledErrorCodes: ['product_limit_reached'] },
    onSuccess: (outcome) => {
      showOutcomeToast(outcome)
      onDone()
    },
    onError: (error) => {
      if (getApiFailure(error).code === 'product_limit_reached')
        openPlanForProductLimit()
    },
  })

  function applyAction(action: ProductAction): void {
    confirmSheet.close()
    const names = products.map(({ name }) => name || t('newItem')).join(', ')
    mutate({
      path: { businessId },
      body: { action, productIds: products.map(({ id }) => id) },
      // The edit spans products, so no other edit depends on it alone.
      resourceId: randomUUID(),
      title: t('selection.editTitle', {
        action: t(`selection.${action}`),
        names,
      }),
    })
  }

  const isAllHidden =
    products.length > 0 && products.every(({ active }) => !active)
  const visibilityAction = isAllHidden ? 'show' : 'hide'
  const buttonProps = {
    variant: 'secondary',
    size: 'small',
    className: 'grow',
    isDisabled: products.length === 0 || isPending,
  } as const

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        {...buttonProps}
        label={t(`selection.${visibilityAction}`)}
        icon={isAllHidden ? 'eye' : 'eye-off'}
        onPress={() => applyAction(visibilityAction)}
      />
      <Button
        {...buttonProps}
        label={t('selection.mark_sold_out')}
        icon="slash"
        onPress={confirmSheet.open}
      />
      <ConfirmSheet
        isOpen={confirmSheet.isOpen}
        onClose={confirmSheet.close}
        title={t('selection.soldOutTitle', { count: products.length })}
        message={t('selection.soldOutMessage')}
        confirmLabel={t('selection.soldOutConfirm')}
        isDestructive
        onConfirm={() => applyAction('mark_sold_out')}
      />
    </View>
  )
}
