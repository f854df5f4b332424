import type { VNode } from 'preact'
import type { Business } from '../../db/schema/businesses.js'
import type { OrderReview } from '../../modules/storefront/order-review.js'
import { ButtonLink } from '../shared/components/button.js'
import { StatusHero } from '../shared/components/status.js'
import { useTranslator } from '../shared/use-translator.js'
import { StoreLayout } from '../storefront/components/store-layout.js'
import { StockNotices } from './components/stock-notices.js'

interface EmptyOrderPageProps {
  shop: Business
  review: OrderReview
  cartItemCount: number
  notice?: VNode
}

export function EmptyOrderPage({
  shop,
  review,
  cartItemCount,
  notice,
}: EmptyOrderPageProps): VNode {
  const t = useTranslator('checkout')
  const textKey = review.adjustedLines.length > 0 ? 'unavailable' : 'emptyCart'
  return (
    <StoreLayout
      shop={shop}
      cartItemCount={cartItemCount}
      title={t(`${textKey}.title`)}
    >
      <StatusHero
        tone="brand"
        icon="shopping-bag"
        title={t(`${textKey}.title`)}
      >
        {t(`${textKey}.message`)}
      </StatusHero>
      {notice}
      <StockNotices review={review} />
      <ButtonLink href={`/${shop.slug}`}>{t('cart.browse')}</ButtonLink>
    </StoreLayout>
  )
}
