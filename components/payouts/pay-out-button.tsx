import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { PayoutSummary } from '@/api/generated'
import { requestPayoutMutation } from '@/api/generated/@tanstack/react-query.gen'
import { AmountRow, Button, Card, ConfirmSheet, Sheet } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useDisclosure } from '@/hooks/use-disclosure'
import { useMoney } from '@/hooks/use-money'
import { showToast } from '@/lib/toast'

import { useBlockExplanation } from './use-block-explanation'

/** Always enabled online: when payouts are blocked, a press explains why. */
export function PayOutButton({
  summary,
}: {
  summary: PayoutSummary
}): ReactElement {
  const { t } = useTranslation('payouts')
  const { id: businessId } = useActiveBusiness()
  const { formatMoney } = useMoney()
  const explanation = useBlockExplanation(summary)
  const confirmSheet = useDisclosure()
  const blockSheet = useDisclosure()
  const payOut = useMutation({
    ...requestPayoutMutation(),
    onSuccess: () => {
      confirmSheet.close()
      showToast(t('payOut.requested'))
    },
  })
  const { balance, payableAmount, destinationLabel } = summary

  return (
    <>
      <Button
        icon="send"
        label={t('payOut.action')}
        requiresConnection
        onPress={explanation ? blockSheet.open : confirmSheet.open}
      />
      <ConfirmSheet
        isOpen={confirmSheet.isOpen}
        onClose={confirmSheet.close}
        title={t('payOut.confirmTitle')}
        message={t('payOut.confirmMessage', { destination: destinationLabel })}
        confirmLabel={t('payOut.confirm', {
          amount: formatMoney(payableAmount),
        })}
        isLoading={payOut.isPending}
        requiresConnection
        onConfirm={() => payOut.mutate({ path: { businessId } })}
      >
        <Card className="gap-2">
          <AmountRow label={t('balance')} amount={formatMoney(balance)} />
          {balance > payableAmount && (
            <AmountRow
              label={t('payOut.remainder')}
              amount={formatMoney(balance - payableAmount)}
            />
          )}
          <AmountRow
            variant="net"
            label={t('payOut.youReceive')}
            amount={formatMoney(payableAmount)}
          />
        </Card>
      </ConfirmSheet>
      <Sheet
        isOpen={blockSheet.isOpen}
        onClose={blockSheet.close}
        title={explanation?.title ?? t('payOut.readyTitle')}
        description={explanation?.message}
      >
        {explanation?.action && (
          <Button
            label={explanation.action.label}
            onPress={() => {
              blockSheet.close()
              explanation.action?.onPress()
            }}
          />
        )}
        <Button
          variant="secondary"
          label={t('payOut.dismiss')}
          onPress={blockSheet.close}
        />
      </Sheet>
    </>
  )
}
