import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import { claimOrderReceiptMutation } from '@/api/generated/@tanstack/react-query.gen'

import type { ActionFormProps } from './action-form'
import { ReceiptCodeForm } from './receipt-code-form'

export function MpesaCodeForm({
  order,
  path,
  onClose,
}: ActionFormProps): ReactElement {
  const claimReceipt = useMutation({
    ...claimOrderReceiptMutation(),
    meta: { handledErrorCodes: ['validation_failed'] },
  })
  return (
    <ReceiptCodeForm
      payable={order}
      payerName={order.buyerName}
      namespace="orders"
      isSubmitting={claimReceipt.isPending}
      onSubmit={(body, callbacks) =>
        claimReceipt.mutate({ path, body }, callbacks)
      }
      onClose={onClose}
    />
  )
}
