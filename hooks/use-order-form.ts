import {
  useMutation,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query'
import { router } from 'expo-router'
import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { OrderQuote } from '@/api/generated'
import {
  createOrderMutation,
  getOrderQueryKey,
} from '@/api/generated/@tanstack/react-query.gen'
import { IDEMPOTENCY_HEADER } from '@/api/idempotency'
import { setFieldErrors } from '@/lib/error-message'
import { showToast } from '@/lib/toast'
import {
  createOrderSchema,
  type OrderForm,
  type OrderFormValues,
} from '@/schemas/order.schema'

import { useActiveBusiness } from './use-active-business'
import { useDebouncedValue } from './use-debounced-value'
import { useDraft } from './use-draft'
import { useFormDraft, type FormContent } from './use-form-draft'
import { useLeaveScreen } from './use-leave-screen'
import { useOrderQuote } from './use-orders'
import { useZodForm } from './use-zod-form'

const CODE_DEBOUNCE_MS = 500

interface OrderFormState {
  form: OrderForm
  quoteQuery: UseQueryResult<OrderQuote>
  hasUnsavedChanges: boolean
  isSaving: boolean
  submitForm: () => Promise<void>
}

/** The Add order form with the server's quote for it. A saved order opens on its next action. */
export function useOrderForm(): OrderFormState {
  const { t } = useTranslation(['orders', 'errors'])
  const { id: businessId, country, onlineMethods } = useActiveBusiness()
  const queryClient = useQueryClient()
  const [hasAreas, setHasAreas] = useState(false)
  const draft = useDraft<FormContent<OrderFormValues>>('/order/new')
  const form = useZodForm(createOrderSchema(country, hasAreas), {
    lines: [],
    buyerName: '',
    buyerPhone: '',
    areaId: '',
    address: '',
    note: '',
    method: onlineMethods[0] ?? 'cod',
    discountCode: '',
    ...draft.restoredContent?.changes,
  })
  const [lines, areaId, typedCode] = useWatch({
    control: form.control,
    name: ['lines', 'areaId', 'discountCode'],
  })
  const discountCode = useDebouncedValue(typedCode, CODE_DEBOUNCE_MS)
  const quoteQuery = useOrderQuote({ lines, areaId, discountCode })
  const quote = quoteQuery.data
  if (quote && hasAreas !== quote.areas.length > 0) setHasAreas(!hasAreas)
  const isQuoteCurrent =
    !quoteQuery.isPlaceholderData && discountCode === typedCode

  const leaveScreen = useLeaveScreen()
  const createOrder = useMutation({
    ...createOrderMutation(),
    onSuccess: (order) => {
      queryClient.setQueryData(
        getOrderQueryKey({ path: { businessId, orderId: order.id } }),
        order,
      )
      showToast(t('new.added', { number: order.number }))
      leaveScreen(() =>
        router.replace({
          pathname: `/order/${order.id}`,
          params: { action: order.nextAction },
        }),
      )
    },
    onError: (error) => {
      setFieldErrors(form, error)
      // A new quote shows the changed price or stock beside its line.
      void quoteQuery.refetch()
    },
  })

  const { hasUnsavedChanges } = useFormDraft(draft, form, {
    isSubmitted: createOrder.isSuccess,
  })

  const submitForm = form.handleSubmit(
    (values) =>
      createOrder.mutate({
        path: { businessId },
        // One key for the draft's lifetime, so a restored form cannot add its order twice.
        headers: { [IDEMPOTENCY_HEADER]: draft.id },
        body: {
          ...values,
          lines: values.lines.map(({ variantId, quantity }) => ({
            variantId,
            quantity,
          })),
          expectedTotal: isQuoteCurrent ? quote?.total : undefined,
        },
      }),
    () => showToast(t('errors:codes.validation_failed'), 'error'),
  )

  return {
    form,
    quoteQuery,
    hasUnsavedChanges,
    isSaving: createOrder.isPending || createOrder.isSuccess,
    submitForm,
  }
}
