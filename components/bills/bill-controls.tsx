import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { BillDetail } from '@/api/generated'
import { ActionSheet, Button, IconButton } from '@/components/ui'
import { useDisclosure } from '@/hooks/use-disclosure'

import {
  useBillActions,
  type BillAction,
  type BillActionProps,
} from './use-bill-actions'

function getNextAction({
  hasUnconfirmedPayment,
  actions,
  status,
}: BillDetail): BillAction {
  if (hasUnconfirmedPayment) return 'enter_mpesa_code'
  if (actions.includes('retry_refund')) return 'retry_refund'
  if (status === 'overdue') return 'resend'
  if (status === 'sent') return 'share'
  return status === 'paid' ? 'receipt' : 'copy'
}

export function BillNextButton(props: BillActionProps): ReactElement {
  const getActionProps = useBillActions(props)
  return <Button {...getActionProps(getNextAction(props.bill))} />
}

export function BillMenu(props: BillActionProps): ReactElement {
  const { t } = useTranslation('common')
  const menu = useDisclosure()
  const getActionProps = useBillActions(props)
  const { actions, status, number } = props.bill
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
          status !== 'void' && getActionProps('share'),
          status === 'paid' && getActionProps('receipt'),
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
