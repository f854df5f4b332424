import type { VNode } from 'preact'
import { StatusHero } from '../shared/components/status.js'
import { ShopLayout, type ShopBrand } from '../shared/layouts/shop-layout.js'
import { useTranslator } from '../shared/use-translator.js'

export function SuspendedShopPage({ shop }: { shop: ShopBrand }): VNode {
  const t = useTranslator('storefront')
  return (
    <ShopLayout shop={shop} title={t('suspended.title')}>
      <StatusHero tone="neutral" icon="pause" title={t('suspended.title')}>
        {t('suspended.message')}
      </StatusHero>
    </ShopLayout>
  )
}
