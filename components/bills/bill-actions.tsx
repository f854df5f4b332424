import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { BillDetail } from '@/api/generated'
import {
  ActionSheet,
  Button,
  IconButton,
  Notice,
  type IconName,
} from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useDisclosure } from '@/hooks/use-disclosure'

import type { BillSheetName } from './bill-sheets'

type BillAction = BillSheetName | 'invoice' | 'receipt'

interface BillActionProps {
  bill: BillDetail
  onOpenSheet: (sheet: BillSheetName) => void
}

/** In menu order. */
const ACTION_ICONS: Record<BillAction, IconName> = {
  enter_mpesa_code: 'hash',
  retry_refund: 'corner-up-left',
  resend: 'send',
  share: 'share-2',
  receipt: 'file-text',
  invoice: 'file',
  void: 'slash',
}

interface ActionControl {
  label: string
  icon: IconName
  requiresConnection: boolean
  onPress: () => void
}

function useActionControls({
  bill,
  onOpenSheet,
}: BillActionProps): (action: BillAction) => ActionControl {
  const { t } = useTranslation('bills')
  const { id: businessId } = useActiveBusiness()

  function startAction(action: BillAction): void {
    if (action !== 'invoice' && action !== 'receipt') return onOpenSheet(action)
    router.push({
      pathname: '/document',
      params: {
        url: `/businesses/${businessId}/bills/${bill.id}/document?type=${action}`,
        title: t(`document.${action}`, { number: bill.number }),
      },
    })
  }

  return (action) => ({
    label: t(`action.${action}`),
    icon: ACTION_ICONS[action],
    requiresConnection: action !== 'share',
    onPress: () => startAction(action),
  })
}

function getNextAction({
  hasUnconfirmedPayment,
  actions,
  status,
}: BillDetail): BillAction {
  if (hasUnconfirmedPayment) return 'enter_mpesa_code'
  if (actions.includes('retry_refund')) return 'retry_refund'
  if (status === 'overdue') return 'resend'
  if (status === 'sent') return 'share'
  return status === 'paid' ? 'receipt' : 'invoice'
}

export function BillNextButton(props: BillActionProps): ReactElement {
  const getControl = useActionControls(props)
  return <Button {...getControl(getNextAction(props.bill))} />
}

export function BillMenu(props: BillActionProps): ReactElement {
  const { t } = useTranslation('common')
  const menu = useDisclosure()
  const getControl = useActionControls(props)
  const { actions, status, number } = props.bill
  const availableActions = [
    ...actions,
    'invoice',
    status === 'paid' && 'receipt',
    status !== 'void' && 'share',
  ]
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
        actions={(Object.keys(ACTION_ICONS) as BillAction[])
          .filter((action) => availableActions.includes(action))
          .map((action) => ({
            ...getControl(action),
            isDestructive: action === 'void',
          }))}
      />
    </>
  )
}

export function BillNotices(props: BillActionProps): ReactElement {
  const { t } = useTranslation('bills')
  const getControl = useActionControls(props)
  const {
    hasUnconfirmedPayment,
    texts,
    actions,
    customerName: name,
  } = props.bill
  return (
    <>
      {hasUnconfirmedPayment && (
        <Notice
          tone="warning"
          title={t('notice.unconfirmed.title')}
          message={t('notice.unconfirmed.message', { name })}
        />
      )}
      {texts[0]?.status === 'failed' && actions.includes('resend') && (
        <Notice
          tone="danger"
          message={t('notice.textFailed', { name })}
          action={getControl('resend')}
        />
      )}
    </>
  )
}
