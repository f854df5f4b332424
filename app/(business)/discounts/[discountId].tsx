import { router, useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { DiscountEditor } from '@/components/discounts/discount-editor'
import { QueryState, StackScreen } from '@/components/layout'
import { CardSkeleton, EmptyState } from '@/components/ui'
import { useDiscounts } from '@/hooks/use-discounts'
import { useRejectedEdit } from '@/hooks/use-edit-queue'
import { isEditOfType } from '@/lib/edit-queue/edit-type'
import { saveDiscountEdit } from '@/lib/edits/discount.edit'

export default function DiscountScreen(): ReactElement {
  const { t } = useTranslation('discounts')
  const { discountId, editId } = useLocalSearchParams<{
    discountId: string
    editId?: string
  }>()
  const { query, discounts } = useDiscounts()
  const discount = discounts.find(({ id }) => id === discountId)
  const edit = useRejectedEdit(editId)
  const rejectedEdit =
    edit && isEditOfType(edit, saveDiscountEdit) ? edit : undefined

  // The editor stays mounted while its own save or delete removes the record that opened it.
  const [wasFound, setWasFound] = useState(false)
  if (!wasFound && (discount || rejectedEdit)) setWasFound(true)

  if (wasFound)
    return (
      <DiscountEditor
        discountId={discountId}
        discount={discount}
        rejectedEdit={rejectedEdit}
      />
    )
  return (
    <StackScreen title={t('editTitle')}>
      <QueryState query={query} skeleton={<CardSkeleton lineCount={4} />}>
        {() => (
          <EmptyState
            icon="percent"
            title={t('missing.title')}
            action={{
              label: t('missing.action'),
              variant: 'secondary',
              onPress: () => router.dismissTo('/discounts'),
            }}
          />
        )}
      </QueryState>
    </StackScreen>
  )
}
