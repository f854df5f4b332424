import type { ComponentType, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { OrderAction } from '@/api/generated'
import { DispatchSheet } from '@/components/delivery/dispatch-sheet'
import { QueryState } from '@/components/layout'
import { CardSkeleton, Sheet } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useOrder } from '@/hooks/use-orders'

import type { ActionFormProps } from './action-form'
import { MpesaCodeForm } from './mpesa-code-form'
import { PayLinkForm } from './pay-link-form'
import { ResendTextsForm, RetryRefundForm } from './retry-forms'
import { CancelForm, ReturnItemsForm } from './reversal-forms'

export interface ActionRequest {
  orderId: string
  action: OrderAction
}

const FORMS = {
  send_pay_link: PayLinkForm,
  enter_mpesa_code: MpesaCodeForm,
  retry_refund: RetryRefundForm,
  resend_texts: ResendTextsForm,
  cancel: CancelForm,
  return_items: ReturnItemsForm,
} satisfies Partial<Record<OrderAction, ComponentType<ActionFormProps>>>

type FormAction = keyof typeof FORMS

function hasForm(action: OrderAction | undefined): action is FormAction {
  return action !== undefined && action in FORMS
}

export function OrderActionSheet({
  request,
  onClose,
}: {
  request: ActionRequest | null
  onClose: () => void
}): ReactElement {
  const { t } = useTranslation('orders')
  const { orderId = null, action } = request ?? {}
  const isDispatch =
    action === 'dispatch' ||
    action === 'send_again' ||
    action === 'change_rider'

  return (
    <>
      <DispatchSheet
        orderId={isDispatch ? orderId : null}
        mode={isDispatch ? action : 'dispatch'}
        onClose={onClose}
      />
      <Sheet
        isOpen={hasForm(action)}
        onClose={onClose}
        title={hasForm(action) ? t(`sheetTitle.${action}`) : ''}
      >
        {orderId !== null && hasForm(action) && (
          <ActionForm orderId={orderId} action={action} onClose={onClose} />
        )}
      </Sheet>
    </>
  )
}

function ActionForm({
  orderId,
  action,
  onClose,
}: {
  orderId: string
  action: FormAction
  onClose: () => void
}): ReactElement {
  const { id: businessId } = useActiveBusiness()
  const Form = FORMS[action]
  return (
    <QueryState
      query={useOrder(orderId)}
      skeleton={<CardSkeleton lineCount={4} />}
    >
      {(order) => (
        <Form order={order} path={{ businessId, orderId }} onClose={onClose} />
      )}
    </QueryState>
  )
}
