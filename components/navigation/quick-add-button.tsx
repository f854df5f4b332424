import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ActionSheet, Icon, Pressable } from '@/components/ui'
import { SHADOWS } from '@/constants/theme.constant'
import { useHasPermission } from '@/hooks/use-active-business'
import { useDisclosure } from '@/hooks/use-disclosure'

export function QuickAddButton({ size }: { size: number }): ReactElement {
  const { t } = useTranslation('common')
  const sheet = useDisclosure()
  const canManageProducts = useHasPermission('manage_products')
  const canManageOrders = useHasPermission('manage_orders')
  const canManageBills = useHasPermission('manage_bills')

  return (
    <>
      <Pressable
        aria-label={t('quickAdd.button')}
        onPress={sheet.open}
        className="items-center justify-center rounded-full bg-primary"
        style={[SHADOWS.primary, { width: size, height: size }]}
      >
        <Icon name="plus" size={28} color="on-primary" />
      </Pressable>
      <ActionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('quickAdd.title')}
        actions={[
          canManageProducts && {
            label: t('quickAdd.product'),
            description: t('quickAdd.productHint'),
            icon: 'camera',
            tone: 'warning',
            onPress: () => router.push('/product/new'),
          },
          canManageProducts && {
            label: t('quickAdd.bulk'),
            description: t('quickAdd.bulkHint'),
            icon: 'layers',
            tone: 'warning',
            onPress: () => router.push('/product/bulk'),
          },
          canManageOrders && {
            label: t('quickAdd.order'),
            description: t('quickAdd.orderHint'),
            icon: 'shopping-bag',
            tone: 'info',
            requiresConnection: true,
            onPress: () => router.push('/order/new'),
          },
          canManageBills && {
            label: t('quickAdd.bill'),
            description: t('quickAdd.billHint'),
            icon: 'file-text',
            tone: 'success',
            requiresConnection: true,
            onPress: () => router.push('/bills/new'),
          },
        ]}
      />
    </>
  )
}
