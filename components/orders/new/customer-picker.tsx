import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Customer } from '@/api/generated'
import {
  Avatar,
  Badge,
  Button,
  EmptyState,
  ListRow,
  Sheet,
} from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useCustomers } from '@/hooks/use-customers'
import { useDisclosure } from '@/hooks/use-disclosure'
import { joinLabels } from '@/lib/order-labels'
import { formatPhone } from '@/utils/phone'

import { PickerResults } from './picker-results'

interface CustomerPickerProps {
  onPick: (customer: Customer) => void
}

/** A card's header action, which opens the list of earlier buyers. */
export function CustomerPicker({ onPick }: CustomerPickerProps): ReactElement {
  const { t } = useTranslation('orders')
  const sheet = useDisclosure()
  return (
    <>
      <Button
        variant="link"
        icon="users"
        label={t('new.earlierBuyer')}
        onPress={sheet.open}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('new.earlierBuyer')}
        isFullHeight
      >
        <CustomerResults
          onPick={(customer) => {
            sheet.close()
            onPick(customer)
          }}
        />
      </Sheet>
    </>
  )
}

function CustomerResults({ onPick }: CustomerPickerProps): ReactElement {
  const { t } = useTranslation('customers')
  const { country } = useActiveBusiness()
  const [search, setSearch] = useState('')
  const { query, customers } = useCustomers(search)

  return (
    <PickerResults
      query={query}
      search={search}
      onSearch={setSearch}
      placeholder={t('search')}
      empty={
        <EmptyState
          icon="users"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      }
    >
      {customers.map((customer) => (
        <ListRow
          key={customer.phone}
          leading={<Avatar name={customer.name} />}
          title={customer.name}
          subtitle={joinLabels([
            formatPhone(customer.phone, country),
            customer.areaName,
          ])}
          trailing={
            customer.isBlocked && <Badge tone="danger" label={t('blocked')} />
          }
          hasChevron={false}
          className="px-0"
          onPress={() => onPick(customer)}
        />
      ))}
    </PickerResults>
  )
}
