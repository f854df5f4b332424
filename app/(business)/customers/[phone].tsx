import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { BlockSheet } from '@/components/customers/block-sheet'
import { CustomerCard } from '@/components/customers/customer-card'
import { QueryState, StackScreen } from '@/components/layout'
import { OrderList } from '@/components/orders/order-list'
import { IconButton, Notice, SectionTitle } from '@/components/ui'
import { useCustomer, useCustomerOrders } from '@/hooks/use-customers'
import { useDisclosure } from '@/hooks/use-disclosure'

export default function CustomerScreen(): ReactElement {
  const { t } = useTranslation('customers')
  const { phone } = useLocalSearchParams<{ phone: string }>()
  const query = useCustomer(phone)
  const ordersQuery = useCustomerOrders(phone)
  const blockSheet = useDisclosure()

  return (
    <StackScreen
      title={t('customer')}
      isScrollable={!query.data}
      headerRight={
        query.data?.isBlocked === false && (
          <IconButton
            icon="slash"
            label={t('block.action')}
            onPress={blockSheet.open}
          />
        )
      }
    >
      <QueryState query={query}>
        {(customer) => (
          <>
            <OrderList
              query={ordersQuery}
              empty={null}
              isBuyerHidden
              onRefresh={() =>
                Promise.all([query.refetch(), ordersQuery.refetch()])
              }
              header={
                <>
                  {customer.isBlocked && (
                    <Notice
                      tone="danger"
                      icon="slash"
                      title={t('blocked')}
                      message={t('blockedNotice')}
                      action={{
                        label: t('unblock.action'),
                        onPress: blockSheet.open,
                      }}
                    />
                  )}
                  <CustomerCard customer={customer} />
                  <SectionTitle title={t('history')} />
                </>
              }
            />
            <BlockSheet
              customer={customer}
              isOpen={blockSheet.isOpen}
              onClose={blockSheet.close}
            />
          </>
        )}
      </QueryState>
    </StackScreen>
  )
}
