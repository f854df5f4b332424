import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Customer } from '@/api/generated'
import { updateCustomerMutation } from '@/api/generated/@tanstack/react-query.gen'
import { ConfirmSheet } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { showToast } from '@/lib/toast'

interface BlockSheetProps {
  customer: Customer
  isOpen: boolean
  onClose: () => void
}

/** Blocks the customer, or unblocks one who is blocked. */
export function BlockSheet({
  customer: { name, phone, isBlocked },
  isOpen,
  onClose,
}: BlockSheetProps): ReactElement {
  const { t } = useTranslation('customers')
  const { id: businessId } = useActiveBusiness()
  const action = isBlocked ? 'unblock' : 'block'
  const updateCustomer = useMutation({
    ...updateCustomerMutation(),
    onSuccess: (customer) => {
      onClose()
      showToast(t(customer.isBlocked ? 'block.done' : 'unblock.done', { name }))
    },
  })

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`${action}.title`, { name })}
      message={t(`${action}.message`)}
      confirmLabel={t(`${action}.action`)}
      isDestructive={!isBlocked}
      isLoading={updateCustomer.isPending}
      requiresConnection
      onConfirm={() =>
        updateCustomer.mutate({
          path: { businessId, phone },
          body: { isBlocked: !isBlocked },
        })
      }
    />
  )
}
