import { useMutation, useQueryClient } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import {
  createOrderMutation,
  getOrderQueryKey,
} from '@/api/generated/@tanstack/react-query.gen'
import { UnsavedChangesGuard } from '@/components/form'
import { QueryState, StackScreen } from '@/components/layout'
import { BuyerFieldsCard } from '@/components/orders/new/buyer-fields-card'
import { LinesCard } from '@/components/orders/new/lines-card'
import { PaymentCard } from '@/components/orders/new/payment-card'
import { Button, CardSkeleton } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useDebouncedValue } from '@/hooks/use-debounced-value'
import { useMoney } from '@/hooks/use-money'
import { useOrderQuote } from '@/hooks/use-orders'
import { useZodForm } from '@/hooks/use-zod-form'
import { setFieldErrors } from '@/lib/error-message'
import { joinLabels } from '@/lib/order-labels'
import { showToast } from '@/lib/toast'
import { createOrderSchema } from '@/schemas/order.schema'

const CODE_DEBOUNCE_MS = 500

export default function NewOrderScreen(): ReactElement {
  const { t } = useTranslation(['orders', 'errors'])
  const { id: businessId, country, onlineMethods } = useActiveBusiness()
  const { formatMoney } = useMoney()
  const queryClient = useQueryClient()
  const [hasAreas, setHasAreas] = useState(false)
  const form = useZodForm(createOrderSchema(country, hasAreas), {
    lines: [],
    buyerName: '',
    buyerPhone: '',
    areaId: '',
    address: '',
    note: '',
    method: onlineMethods[0] ?? 'cod',
    discountCode: '',
  })
  const { isDirty } = form.formState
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

  const createOrder = useMutation({
    ...createOrderMutation(),
    onSuccess: (order) => {
      queryClient.setQueryData(
        getOrderQueryKey({ path: { businessId, orderId: order.id } }),
        order,
      )
      showToast(t('new.added', { number: order.number }))
      router.replace({
        pathname: `/order/${order.id}`,
        params: { action: order.nextAction },
      })
    },
    onError: (error) => {
      setFieldErrors(form, error)
      // A new quote shows the changed price or stock beside its line.
      void quoteQuery.refetch()
    },
  })

  const submitForm = form.handleSubmit(
    (values) =>
      createOrder.mutate({
        path: { businessId },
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

  return (
    <StackScreen
      title={t('new.title')}
      footer={
        <Button
          label={joinLabels([
            t('new.title'),
            lines.length > 0 && quote && formatMoney(quote.total),
          ])}
          requiresConnection
          isLoading={createOrder.isPending || createOrder.isSuccess}
          onPress={submitForm}
        />
      }
    >
      <LinesCard form={form} quote={quote} />
      <BuyerFieldsCard form={form} areas={quote?.areas ?? []} />
      <QueryState query={quoteQuery} skeleton={<CardSkeleton />}>
        {(loadedQuote) => <PaymentCard form={form} quote={loadedQuote} />}
      </QueryState>
      <UnsavedChangesGuard
        hasUnsavedChanges={isDirty}
        isSaving={createOrder.isPending || createOrder.isSuccess}
      />
    </StackScreen>
  )
}
