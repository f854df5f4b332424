import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Payout } from '@/api/generated'
import { AmountRow, Button, Card, Notice, Sheet } from '@/components/ui'
import { useMoney } from '@/hooks/use-money'
import { formatDateTime } from '@/utils/dates'

import { PAYOUT_TONES } from './payout-tones'

interface PayoutSheetProps {
  payout: Payout | undefined
  onClose: () => void
}

export function PayoutSheet({
  payout,
  onClose,
}: PayoutSheetProps): ReactElement {
  const { t } = useTranslation(['payouts', 'common'])
  const { formatMoney } = useMoney()
  return (
    <Sheet
      isOpen={payout !== undefined}
      onClose={onClose}
      title={t('detail.title', { amount: formatMoney(payout?.amount ?? 0) })}
      description={t('detail.to', { account: payout?.account ?? '' })}
    >
      {payout && (
        <>
          <Notice
            tone={PAYOUT_TONES[payout.stage]}
            title={t(`stages.${payout.stage}.label`)}
            message={t(`stages.${payout.stage}.message`)}
          />
          <Card className="gap-2">
            <AmountRow
              label={t('detail.kind')}
              amount={
                payout.schedule
                  ? t(`schedule.${payout.schedule}.name`)
                  : t('payOut.action')
              }
            />
            <AmountRow
              label={t('detail.started')}
              amount={formatDateTime(payout.createdAt)}
            />
            {payout.status === 'sent' && payout.completedAt !== null && (
              <AmountRow
                label={t('detail.sent')}
                amount={formatDateTime(payout.completedAt)}
              />
            )}
            {payout.receipt !== null && (
              <AmountRow label={t('detail.receipt')} amount={payout.receipt} />
            )}
          </Card>
        </>
      )}
      <Button
        variant="secondary"
        label={t('common:actions.done')}
        onPress={onClose}
      />
    </Sheet>
  )
}
