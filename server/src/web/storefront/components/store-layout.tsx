import type { VNode } from 'preact'
import { Icon } from '../../shared/components/icon.js'
import {
  ShopBrandLink,
  ShopLayout,
  type ShopBrand,
  type ShopLayoutProps,
} from '../../shared/layouts/shop-layout.js'
import { useTranslator } from '../../shared/use-translator.js'

interface CartLinkProps {
  shop: ShopBrand
  cartItemCount: number
}

export function CartLink({ shop, cartItemCount }: CartLinkProps): VNode {
  const t = useTranslator('web')
  return (
    <a
      class="icon-button"
      href={`/${shop.slug}/cart`}
      aria-label={
        cartItemCount > 0
          ? t('cartWithCount', { count: cartItemCount })
          : t('cart')
      }
    >
      <Icon name="shopping-bag" size={22} />
      {cartItemCount > 0 && <span class="count">{cartItemCount}</span>}
    </a>
  )
}

/** The shop layout with search and cart links in its header. */
export function StoreLayout({
  cartItemCount,
  ...layout
}: ShopLayoutProps & CartLinkProps): VNode {
  const t = useTranslator('web')
  const { shop } = layout
  const header = (
    <header class="container site-header shop-header">
      <ShopBrandLink shop={shop} />
      <div class="header-actions">
        <a
          class="icon-button"
          href={`/${shop.slug}?q=`}
          aria-label={t('search')}
        >
          <Icon name="search" size={22} />
        </a>
        <CartLink shop={shop} cartItemCount={cartItemCount} />
      </div>
    </header>
  )
  return (
    <ShopLayout
      {...layout}
      header={layout.header === undefined ? header : layout.header}
    />
  )
}
