import type { VNode } from 'preact'
import type { Refund } from '../../../db/schema/payments.js'
import { formatMoney } from '../../../lib/money.js'
import { isRefundFinished } from '../../../modules/refunds/refunds.js'
import { Notice } from '../components/status.js'
import { useTranslator } from '../use-translator.js'

interface RefundNoticesProps {
  /** Of money that arrived in the wrong amount, or when nothing was due. */
  refunds: Refund[]
  currency: string
}

export function RefundNotices({
  refunds,
  currency,
}: RefundNoticesProps): VNode {
  const t = useTranslator('web')
  return (
    <>
      {refunds.map((refund) => (
        <Notice tone="info">
          {t(
            `payment.refund.${isRefundFinished(refund) ? 'done' : 'pending'}`,
            {
              amount: formatMoney(refund.amount, currency),
            },
          )}
        </Notice>
      ))}
    </>
  )
}
