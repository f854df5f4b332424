import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { UnsavedChangesGuard } from '@/components/form'
import { QueryState, StackScreen } from '@/components/layout'
import { BuyerFieldsCard } from '@/components/orders/new/buyer-fields-card'
import { LinesCard } from '@/components/orders/new/lines-card'
import { PaymentCard } from '@/components/orders/new/payment-card'
import { Button, CardSkeleton, Notice } from '@/components/ui'
import { useMoney } from '@/hooks/use-money'
import { useOrderForm } from '@/hooks/use-order-form'
import { joinLabels } from '@/lib/order-labels'

export default function NewOrderScreen(): ReactElement {
  const { t } = useTranslation('orders')
  const { formatMoney } = useMoney()
  const { form, quoteQuery, isSaving, submitForm } = useOrderForm()
  const { isDirty } = form.formState
  // A paused quote is that of earlier lines, so its total would be wrong.
  const quote = quoteQuery.isPaused ? undefined : quoteQuery.data

  return (
    <StackScreen
      title={t('new.title')}
      footer={
        <Button
          label={joinLabels([
            t('new.title'),
            quote && quote.lines.length > 0 && formatMoney(quote.total),
          ])}
          requiresConnection
          isLoading={isSaving}
          onPress={submitForm}
        />
      }
    >
      <LinesCard form={form} quote={quote} />
      <BuyerFieldsCard form={form} areas={quoteQuery.data?.areas ?? []} />
      {quoteQuery.isPaused ? (
        <Notice tone="warning" icon="wifi-off" message={t('new.offline')} />
      ) : (
        <QueryState query={quoteQuery} skeleton={<CardSkeleton />}>
          {(loadedQuote) => <PaymentCard form={form} quote={loadedQuote} />}
        </QueryState>
      )}
      <UnsavedChangesGuard hasUnsavedChanges={isDirty} isSaving={isSaving} />
    </StackScreen>
  )
}
