import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { BillDetail } from '@/api/generated'
import { ActionSheet, Button, IconButton } from '@/components/ui'
import { useDisclosure } from '@/hooks/use-disclosure'

import { getBillState } from './bill-status'
import {
  useBillActions,
  type BillAction,
  type BillActionProps,
} from './use-bill-actions'

const NEXT_ACTIONS = {
  sent: 'share',
  overdue: 'resend',
  paid: 'receipt',
  void: 'copy',
  disputed: 'copy',
  part_disputed: 'receipt',
} as const

function getNextAction(bill: BillDetail): BillAction {
  if (bill.hasUnconfirmedPayment) return 'enter_mpesa_code'
  if (bill.actions.includes('retry_refund')) return 'retry_refund'
  return NEXT_ACTIONS[getBillState(bill)]
}

export function BillNextButton(props: BillActionProps): ReactElement {
  const getActionProps = useBillActions(props)
  return <Button {...getActionProps(getNextAction(props.bill))} />
}

export function BillMenu(props: BillActionProps): ReactElement {
  const { t } = useTranslation('common')
  const menu = useDisclosure()
  const getActionProps = useBillActions(props)
  const { actions, number, disputedAmount } = props.bill
  const state = getBillState(props.bill)
  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={t('actions.moreActions')}
        onPress={menu.open}
      />
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={number}
        actions={[
          ...actions.filter((action) => action !== 'void').map(getActionProps),
          state !== 'void' && !disputedAmount && getActionProps('share'),
          (state === 'paid' || state === 'part_disputed') &&
            getActionProps('receipt'),
          getActionProps('invoice'),
          getActionProps('copy'),
          actions.includes('void') && {
            ...getActionProps('void'),
            isDestructive: true,
          },
        ]}
      />
    </>
  )
}
