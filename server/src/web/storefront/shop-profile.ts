import type { TFunction } from 'i18next'
import type { Context } from '../../context.js'
import type { Business } from '../../db/schema/businesses.js'
import type { DeliveryArea } from '../../db/schema/catalog.js'
import type { PaymentMethod } from '../../db/schema/orders.js'
import { formatMoney } from '../../lib/money.js'
import { listDeliveryAreas } from '../../modules/delivery-areas/delivery-areas.js'
import { listCheckoutMethods } from '../../modules/checkout/checkout-methods.js'

/** What the storefront, product and checkout pages say about a shop. */
export interface ShopProfile {
  shop: Business
  areas: DeliveryArea[]
  methods: PaymentMethod[]
}

export function getShopProfile(context: Context, shop: Business): ShopProfile {
  return {
    shop,
    areas: listDeliveryAreas(context, shop.id),
    methods: listCheckoutMethods(context, shop),
  }
}

/** A zero-fee area is usually pickup, so the lowest paid fee is the one that is quoted. */
export function describeDelivery(
  t: TFunction<'storefront'>,
  { shop, areas }: ShopProfile,
): string | undefined {
  if (areas.length === 0) return undefined
  const fees = areas.map((area) => area.fee).filter((fee) => fee > 0)
  if (fees.length === 0) return t('delivery.free')
  return t('delivery.from', {
    amount: formatMoney(Math.min(...fees), shop.currency),
  })
}
