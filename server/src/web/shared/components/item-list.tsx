import type { ComponentChildren, VNode } from 'preact'
import { formatMoney } from '../../../lib/money.js'
import { getImageUrl } from '../../../modules/media/image-urls.js'
import { usePage } from '../page-context.js'
import { Icon } from './icon.js'

interface ItemRowProps {
  title: ComponentChildren
  /** null draws a placeholder; undefined draws no picture. */
  imageId?: string | null
  amount?: ComponentChildren
  children?: ComponentChildren
}

interface PricedItemRowProps extends Omit<ItemRowProps, 'amount'> {
  quantity: number
  unitPrice: number
  currency: string
}

export function Thumbnail({ imageId }: { imageId: string | null }): VNode {
  const { config } = usePage()
  if (!imageId) {
    return (
      <span class="thumbnail">
        <Icon name="image" />
      </span>
    )
  }
  return (
    <img
      class="thumbnail"
      src={getImageUrl(config, imageId, 160)}
      alt=""
      width={56}
      height={56}
    />
  )
}

export function ItemList({ children }: { children: ComponentChildren }): VNode {
  return <ul class="item-list">{children}</ul>
}

export function ItemRow({
  title,
  imageId,
  amount,
  children,
}: ItemRowProps): VNode {
  return (
    <li class="item-row">
      {imageId !== undefined && <Thumbnail imageId={imageId} />}
      <div class="item-body">
        <div class="item-text">
          <span class="item-title">{title}</span>
          {children}
        </div>
        {amount && <span class="item-amount">{amount}</span>}
      </div>
    </li>
  )
}

export function PricedItemRow({
  quantity,
  unitPrice,
  currency,
  children,
  ...row
}: PricedItemRowProps): VNode {
  return (
    <ItemRow {...row} amount={formatMoney(quantity * unitPrice, currency)}>
      {quantity > 1 && (
        <span class="hint">
          {quantity} × {formatMoney(unitPrice, currency)}
        </span>
      )}
      {children}
    </ItemRow>
  )
}
