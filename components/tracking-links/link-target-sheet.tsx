import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { PickerResults } from '@/components/orders/new/picker-results'
import { IconTile, Image, ListRow, Sheet } from '@/components/ui'
import { useMoney } from '@/hooks/use-money'
import { useProducts } from '@/hooks/use-products'

/** A product, or null for the whole shop. */
export type LinkTarget = { id: string; name: string } | null

interface TargetListProps {
  value: LinkTarget
  onChange: (target: LinkTarget) => void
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
      title={t('form.targetTitle')}
      isFullHeight
    >
      <TargetList
        value={value}
        onChange={(target) => {
          onClose()
          onChange(target)
        }}
      />
    </Sheet>
  )
}

function TargetList({ value, onChange }: TargetListProps): ReactElement {
  const { t } = useTranslation('tracking-links')
  const { formatMoney } = useMoney()
  const [search, setSearch] = useState('')
  const { query, products } = useProducts('all', search)

  const shopRow = (
    <ListRow
      key="shop"
      title={t('wholeShop')}
      leading={<IconTile icon="home" tone="info" size="medium" />}
      isSelected={value === null}
      className="px-0"
      onPress={() => onChange(null)}
    />
  )
  // A product has no URL until the server has it.
  const productRows = products
    .filter(({ active, url }) => active && url)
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
    ))

  return (
    <PickerResults
      query={query}
      search={search}
      onSearch={setSearch}
      placeholder={t('form.searchProducts')}
      empty={shopRow}
    >
      {search || productRows.length === 0
        ? productRows
        : [shopRow, ...productRows]}
    </PickerResults>
  )
}
