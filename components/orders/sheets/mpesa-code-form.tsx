import type { ReactElement } from 'react'

import { claimOrderReceipt } from '@/api/generated'

import type { ActionFormProps } from './action-form'
import { ReceiptCodeForm } from './receipt-code-form'

export function MpesaCodeForm({
  order,
  path,
  onClose,
}: ActionFormProps): ReactElement {
  return (
    <ReceiptCodeForm
      payable={order}
      payerName={order.buyerName}
      namespace="orders"
      claimReceipt={(body) =>
        claimOrderReceipt({ path, body, throwOnError: true })
      }
      onClose={onClose}
    />
  )
}
