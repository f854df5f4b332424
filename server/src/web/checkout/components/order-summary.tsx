import type { VNode } from 'preact'
import { formatDateTime } from '../../../lib/dates.js'
import { getItemName } from '../../../lib/item-name.js'
import { formatMoney } from '../../../lib/money.js'
import { maskPhone } from '../../../lib/phone.js'
import type { OrderTracking } from '../../../modules/storefront/order-tracking.js'
import { AmountList, AmountRow } from '../../shared/components/amount-list.js'
import { ItemList, PricedItemRow } from '../../shared/components/item-list.js'
import { formatDeliveryFee } from '../../shared/delivery-fee.js'
import { usePage } from '../../shared/page-context.js'
import { useTranslator } from '../../shared/use-translator.js'

/** Status links get forwarded, so this masks the phone and omits the name, email, address and note. */
export function OrderSummary({
  tracking: { shop, order, items, payment, state },
}: {
  tracking: OrderTracking
}): VNode {
  const { language } = usePage()
  const t = useTranslator('order-status')
  const tWeb = useTranslator('web')
  const formatOrderMoney = (amount: number): string =>
    formatMoney(amount, order.currency)
  const hasPaymentMethod =
    state !== 'awaitingPayment' &&
    order.source !== 'whatsapp' &&
    order.total > 0 &&
    (payment || order.method === 'cod')
  return (
    <section class="card stack order-summary">
      <div class="row row-between">
        <h2>{t('title', { number: order.number })}</h2>
        <span class="hint">
          {formatDateTime(order.createdAt, shop.timeZone, language)}
        </span>
      </div>
      <ItemList>
        {items.map((item) => (
          <PricedItemRow
            imageId={item.imageId}
            title={getItemName(item)}
            quantity={item.quantity}
            unitPrice={item.unitPrice}
            currency={order.currency}
          />
        ))}
      </ItemList>
      <AmountList>
        {order.discountAmount > 0 && (
          <AmountRow label={tWeb('amounts.discount')}>
            −{formatOrderMoney(order.discountAmount)}
          </AmountRow>
        )}
        {order.areaName && (
          <AmountRow label={`${tWeb('amounts.delivery')} · ${order.areaName}`}>
            {formatDeliveryFee(tWeb, order.deliveryFee, order.currency)}
          </AmountRow>
        )}
        <AmountRow label={tWeb('amounts.total')} isTotal>
          {formatOrderMoney(order.total)}
        </AmountRow>
        {hasPaymentMethod && (
          <AmountRow label={t('details.payment')}>
            {tWeb(`payment.methods.${payment?.provider ?? order.method}`)}
          </AmountRow>
        )}
        {payment?.provider === 'mpesa' && (
          <AmountRow label={t('details.receiptCode')}>
            {payment.receipt}
          </AmountRow>
        )}
        <AmountRow label={t('details.phone')}>
          {maskPhone(order.buyerPhone)}
        </AmountRow>
      </AmountList>
    </section>
  )
}
