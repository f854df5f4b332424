import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import {
  cancelOrderMutation,
  returnOrderItemsMutation,
} from '@/api/generated/@tanstack/react-query.gen'
import { Button, ListRow, Notice, Text } from '@/components/ui'
import { useMoney } from '@/hooks/use-money'
import { showToast } from '@/lib/toast'

import type { ActionFormProps } from './action-form'

const MUTATIONS = {
  cancel: cancelOrderMutation,
  return_items: returnOrderItemsMutation,
}

export function CancelForm(props: ActionFormProps): ReactElement {
  return <ReversalForm {...props} action="cancel" />
}

export function ReturnItemsForm(props: ActionFormProps): ReactElement {
  return <ReversalForm {...props} action="return_items" />
}

function ReversalForm({
  order,
  path,
  onClose,
  action,
}: ActionFormProps & { action: keyof typeof MUTATIONS }): ReactElement {
  const { t } = useTranslation('orders')
  const { formatMoney } = useMoney()
  const { refund, restockCount, hasUnconfirmedPayment } = order.reversal
  const reverseSale = useMutation({
    ...MUTATIONS[action](),
    onSuccess: () => {
      onClose()
      showToast(t(`reversal.${action}.done`, { number: order.number }))
    },
  })

  return (
    <>
      <Text color="muted">
        {t(`reversal.${action}.intro`, {
          number: order.number,
          name: order.buyerName,
        })}
      </Text>
      <View className="-my-2">
        <ListRow
          icon="corner-up-left"
          tone={refund ? 'warning' : 'neutral'}
          title={
            refund
              ? t('reversal.refund', { amount: formatMoney(refund.amount) })
              : t('reversal.noRefund')
          }
          subtitle={
            refund ? t(`reversal.refundTo.${refund.method}`) : undefined
          }
          className="px-0"
        />
        <ListRow
          icon="package"
          tone={restockCount > 0 ? 'info' : 'neutral'}
          title={
            restockCount > 0
              ? t('reversal.restock', { count: restockCount })
              : t('reversal.noRestock')
          }
          className="px-0"
        />
      </View>
      {refund?.hasOpenDispute && (
        <Notice tone="warning" message={t('reversal.openDispute')} />
      )}
      {refund?.needsApproval && (
        <Notice tone="warning" message={t('reversal.needsApproval')} />
      )}
      {(hasUnconfirmedPayment || order.isPaymentInProgress) && (
        <Notice
          tone="warning"
          message={t(
            hasUnconfirmedPayment
              ? 'reversal.unconfirmed'
              : 'reversal.inProgress',
          )}
        />
      )}
      <View className="gap-2">
        <Button
          variant="danger"
          label={t(`reversal.${action}.submit`)}
          requiresConnection
          isLoading={reverseSale.isPending}
          onPress={() => reverseSale.mutate({ path })}
        />
        <Button
          variant="secondary"
          label={t(`reversal.${action}.keep`)}
          onPress={onClose}
        />
      </View>
    </>
  )
}
