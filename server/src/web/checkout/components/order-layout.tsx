import type { ComponentChildren, VNode } from 'preact'
import type { OrderTracking } from '../../../modules/storefront/order-tracking.js'
import { MessageSellerLink } from '../../shared/components/message-seller-link.js'
import type { PageOptions } from '../../shared/layouts/document.js'
import { useTranslator } from '../../shared/use-translator.js'
import { StoreLayout } from '../../storefront/components/store-layout.js'

interface OrderLayoutProps extends Pick<
  PageOptions,
  'liveUpdate' | 'children'
> {
  tracking: OrderTracking
  /** Beside `children` on a wide screen. */
  summary?: VNode
  actions?: ComponentChildren
}

export function OrderLayout({
  tracking: { shop, order, state },
  liveUpdate,
  summary,
  actions,
  children,
}: OrderLayoutProps): VNode {
  const t = useTranslator('order-status')
  const values = { shopName: shop.name, number: order.number }
  // The cart cookie's path is the shop's, so it does not reach this page.
  return (
    <StoreLayout
      shop={shop}
      cartItemCount={0}
      title={t('title', values)}
      width="full"
      stylesheets={['order']}
      liveUpdate={liveUpdate}
    >
      <div
        class={`container container-narrow stack${summary ? ' order-columns' : ''}`}
      >
        <div class="stack order-state">{children}</div>
        {summary}
        <div class="stack stack-tight order-actions">
          {actions}
          {state !== 'whatsapp' && (
            <MessageSellerLink
              shop={shop}
              message={t('whatsappMessage', values)}
            />
          )}
        </div>
      </div>
    </StoreLayout>
  )
}
