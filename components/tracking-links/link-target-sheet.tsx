import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Product } from '@/api/generated'
import { listProductsOptions } from '@/api/generated/@tanstack/react-query.gen'
import { QueryState } from '@/components/layout'
import {
  IconTile,
  Image,
  ListRow,
  ListSkeleton,
  NoResults,
  SearchField,
  Sheet,
} from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useMoney } from '@/hooks/use-money'

interface TargetListProps {
  /** Null is the whole shop. */
  value: Product | null
  onChange: (product: Product | null) => void
}

export function LinkTargetSheet({
  isOpen,
  onClose,
  value,
  onChange,
}: TargetListProps & { isOpen: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation('tracking-links')
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('form.target')}
      isFullHeight
    >
      <TargetList
        value={value}
        onChange={(product) => {
          onClose()
          onChange(product)
        }}
      />
    </Sheet>
  )
}

function TargetList({ value, onChange }: TargetListProps): ReactElement {
  const { t } = useTranslation(['tracking-links', 'common'])
  const { id: businessId } = useActiveBusiness()
  const { formatMoney } = useMoney()
  const [search, setSearch] = useState('')
  const query = useQuery({
    ...listProductsOptions({ path: { businessId }, query: { search } }),
    placeholderData: keepPreviousData,
  })

  return (
    <>
      <SearchField
        value={search}
        onChange={setSearch}
        placeholder={t('form.searchProducts')}
      />
      <View role="radiogroup" className="-my-2">
        <ListRow
          title={t('wholeShop')}
          leading={<IconTile icon="home" tone="info" size="medium" />}
          isSelected={value === null}
          className="px-0"
          onPress={() => onChange(null)}
        />
        <QueryState query={query} skeleton={<ListSkeleton rowCount={4} />}>
          {({ items, nextCursor }) => (
            <>
              {items
                .filter((product) => product.active)
                .map((product) => (
                  <ListRow
                    key={product.id}
                    title={product.name}
                    subtitle={formatMoney(product.price)}
                    leading={
                      <Image
                        source={product.photos[0]?.thumbnailUrl ?? null}
                        className="h-11 w-11"
                      />
                    }
                    isSelected={product.id === value?.id}
                    className="px-0"
                    onPress={() => onChange(product)}
                  />
                ))}
              {nextCursor !== null && (
                <ListRow
                  title={t('common:searchForMore')}
                  icon="search"
                  className="px-0"
                />
              )}
              {search !== '' && items.length === 0 && (
                <NoResults query={search} onClear={() => setSearch('')} />
              )}
            </>
          )}
        </QueryState>
      </View>
    </>
  )
}
