import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useMoney } from '@/hooks/use-money'
import { joinLabels } from '@/lib/order-labels'
import { calculateDraftTotal, type BillForm } from '@/schemas/bill.schema'

interface SendBillButtonProps {
  form: BillForm
  isLoading: boolean
  onPress: () => unknown
}

/** Watches the lines itself, so that typing does not re-render the whole form. */
export function SendBillButton({
  form,
  ...buttonProps
}: SendBillButtonProps): ReactElement {
  const { t } = useTranslation('bills')
  const { formatMoney } = useMoney()
  const lines = useWatch({ control: form.control, name: 'lines' })
  const total = calculateDraftTotal(lines, useActiveBusiness())
  return (
    <Button
      {...buttonProps}
      icon="send"
      label={joinLabels([t('new.send'), total > 0 && formatMoney(total)])}
      requiresConnection
    />
  )
}
