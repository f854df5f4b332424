import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import type { BillDetail } from '@/api/generated'
import type { IconName, SheetAction } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'

import type { BillSheetName } from './bill-sheets'

export type BillAction = BillSheetName | 'invoice' | 'receipt' | 'copy'

export interface BillActionProps {
  bill: BillDetail
  onOpenSheet: (sheet: BillSheetName) => void
}

const ACTION_ICONS: Record<BillAction, IconName> = {
  enter_mpesa_code: 'hash',
  retry_refund: 'corner-up-left',
  resend: 'send',
  share: 'share-2',
  receipt: 'file-text',
  invoice: 'file',
  copy: 'copy',
  void: 'slash',
}

/** Returns the function that gives an action's props, for a button or a menu row. */
export function useBillActions({
  bill,
  onOpenSheet,
}: BillActionProps): (action: BillAction) => SheetAction {
  const { t } = useTranslation('bills')
  const { id: businessId } = useActiveBusiness()

  function startAction(action: BillAction): void {
    switch (action) {
      case 'copy':
        return router.push(`/bills/new?sourceBillId=${bill.id}`)
      case 'invoice':
      case 'receipt':
        return router.push({
          pathname: '/document',
          params: {
            url: `/businesses/${businessId}/bills/${bill.id}/document?type=${action}`,
            title: t(`document.${action}`, { number: bill.number }),
          },
        })
      default:
        return onOpenSheet(action)
    }
  }

  return (action) => ({
    label: t(`action.${action}`),
    icon: ACTION_ICONS[action],
    requiresConnection: action !== 'share',
    onPress: () => startAction(action),
  })
}
