import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { OrderAction, OrderDetail } from '@/api/generated'
import {
  ActionSheet,
  IconButton,
  type IconName,
  type SheetAction,
} from '@/components/ui'
import { useDeviceServices } from '@/hooks/use-device-services'
import { useDisclosure } from '@/hooks/use-disclosure'

export const ACTION_ICONS: Record<OrderAction, IconName> = {
  retry_refund: 'corner-up-left',
  enter_mpesa_code: 'hash',
  resend_texts: 'message-square',
  dispatch: 'truck',
  send_again: 'truck',
  send_pay_link: 'send',
  change_rider: 'repeat',
  view_receipt: 'file-text',
  return_items: 'rotate-ccw',
  cancel: 'x-circle',
}

export function OrderMenu({
  order,
  onAction,
}: {
  order: OrderDetail
  onAction: (action: OrderAction) => void
}): ReactElement {
  const { t } = useTranslation(['orders', 'common'])
  const { shareSheet } = useDeviceServices()
  const menu = useDisclosure()

  const orderActions = order.actions
    .filter((action) => action !== order.nextAction)
    .map((action): SheetAction => ({
      label: t(`action.${action}`),
      icon: ACTION_ICONS[action],
      isDestructive: action === 'cancel' || action === 'return_items',
      requiresConnection: true,
      onPress: () => onAction(action),
    }))

  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={t('common:actions.moreActions')}
        onPress={menu.open}
      />
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={t('orderTitle', { number: order.number })}
        actions={[
          {
            label: t('menu.customer'),
            icon: 'user',
            onPress: () =>
              router.push(`/customers/${encodeURIComponent(order.buyerPhone)}`),
          },
          {
            label: t('menu.shareStatus'),
            icon: 'share-2',
            onPress: () => void shareSheet.shareText(order.statusUrl),
          },
          ...orderActions,
        ]}
      />
    </>
  )
}
