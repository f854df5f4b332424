import type { VNode } from 'preact'
import { formatMoney } from '../../../lib/money.js'
import { getWhatsAppUrl } from '../../../lib/urls.js'
import type { OrderTracking } from '../../../modules/storefront/order-tracking.js'
import { ButtonLink } from '../../shared/components/button.js'
import { Notice } from '../../shared/components/status.js'
import { useTranslator } from '../../shared/use-translator.js'

export function MessageSellerLink({
  tracking: { shop, order },
}: {
  tracking: OrderTracking
}): VNode {
  const t = useTranslator('order-status')
  const message = t('whatsappMessage', {
    shopName: shop.name,
    number: order.number,
  })
  return (
    <ButtonLink
      variant="text"
      icon="message-circle"
      href={getWhatsAppUrl(shop.whatsappNumber, message)}
    >
      {t('messageSeller')}
    </ButtonLink>
  )
}

export function ExtraRefundNotices({
  tracking: { order, extraRefunds },
}: {
  tracking: OrderTracking
}): VNode {
  const t = useTranslator('order-status')
  return (
    <>
      {extraRefunds.map(({ status, amount }) => (
        <Notice tone="info">
          {t(
            status === 'succeeded' ? 'extraRefund.done' : 'extraRefund.pending',
            { amount: formatMoney(amount, order.currency) },
          )}
        </Notice>
      ))}
    </>
  )
}
