import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { UnsavedChangesGuard } from '@/components/form'
import { StackScreen } from '@/components/layout'
import { BuyerFieldsCard } from '@/components/orders/new/buyer-fields-card'
import { LinesCard } from '@/components/orders/new/lines-card'
import { PaymentCard } from '@/components/orders/new/payment-card'
import { Button, CardSkeleton, Notice, SkeletonGroup } from '@/components/ui'
import { useMoney } from '@/hooks/use-money'
import { useOrderForm } from '@/hooks/use-order-form'
import { getErrorMessage } from '@/lib/error-message'
import { joinLabels } from '@/lib/order-labels'

export default function NewOrderScreen(): ReactElement {
  const { t } = useTranslation(['orders', 'common'])
  const { formatMoney } = useMoney()
  const { form, quoteQuery, hasUnsavedChanges, isSaving, submitForm } =
    useOrderForm()
  // A paused quote is that of earlier lines, so its total would be wrong.
  const quote = quoteQuery.isPaused ? undefined : quoteQuery.data
  const hasQuoteFailed =
    !quote && quoteQuery.isError && quoteQuery.fetchStatus === 'idle'

  function renderPayment(): ReactElement {
    if (quote) return <PaymentCard form={form} quote={quote} />
    if (quoteQuery.isPaused)
      return (
        <Notice tone="warning" icon="wifi-off" message={t('new.offline')} />
      )
    if (hasQuoteFailed)
      return (
        <Notice
          tone="danger"
          message={getErrorMessage(quoteQuery.error)}
          action={{
            label: t('common:actions.tryAgain'),
            onPress: () => void quoteQuery.refetch(),
          }}
        />
      )
    return (
      <SkeletonGroup>
        <CardSkeleton />
      </SkeletonGroup>
    )
  }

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
          disabledReason={hasQuoteFailed ? t('new.quoteFailed') : undefined}
          isLoading={isSaving}
          onPress={submitForm}
        />
      }
    >
      <LinesCard form={form} quote={quote} />
      <BuyerFieldsCard form={form} areas={quoteQuery.data?.areas ?? []} />
      {renderPayment()}
      <UnsavedChangesGuard
        hasUnsavedChanges={hasUnsavedChanges}
        isSaving={isSaving}
      />
    </StackScreen>
  )
}
