import type { VNode } from 'preact'
import { formatMoney } from '../../lib/money.js'
import { getOrderUrl } from '../../lib/urls.js'
import type {
  OrderTracking,
  TrackingState,
} from '../../modules/storefront/order-tracking.js'
import { ButtonLink } from '../shared/components/button.js'
import type { IconName } from '../shared/components/icon.js'
import { RichText } from '../shared/components/rich-text.js'
import { Notice, StatusHero, type Tone } from '../shared/components/status.js'
import { usePage } from '../shared/page-context.js'
import { RefundNotices } from '../shared/payment/refund-notices.js'
import { useTranslator } from '../shared/use-translator.js'
import { OrderLayout } from './components/order-layout.js'
import { OrderSummary } from './components/order-summary.js'
import { getWhatsAppOrderUrl } from './whatsapp-order.js'

const STEPS = ['confirmed', 'onTheWay', 'delivered'] as const
const POLL_SECONDS = 60

type Step = (typeof STEPS)[number]

const STATE_STYLES: Record<
  TrackingState,
  { tone: Tone; icon: IconName; step?: Step; isFinal?: true }
> = {
  paid: { tone: 'success', icon: 'check', step: 'confirmed' },
  stockConflict: { tone: 'warning', icon: 'package' },
  cashConfirmed: { tone: 'success', icon: 'check', step: 'confirmed' },
  nothingDue: { tone: 'success', icon: 'check', step: 'confirmed' },
  whatsapp: { tone: 'success', icon: 'message-circle' },
  onTheWay: { tone: 'brand', icon: 'truck', step: 'onTheWay' },
  onTheWayCash: { tone: 'brand', icon: 'truck', step: 'onTheWay' },
  delivered: {
    tone: 'success',
    icon: 'gift',
    step: 'delivered',
    isFinal: true,
  },
  deliveryFailed: { tone: 'warning', icon: 'map-pin' },
  returned: { tone: 'neutral', icon: 'corner-up-left', isFinal: true },
  cancelled: { tone: 'neutral', icon: 'x', isFinal: true },
  refunding: { tone: 'info', icon: 'rotate-ccw' },
  refunded: { tone: 'info', icon: 'rotate-ccw', isFinal: true },
}

function OrderSteps({ currentStep }: { currentStep: Step }): VNode {
  const t = useTranslator('order-status')
  return (
    <ol class="order-steps" aria-label={t('steps.label')}>
      {STEPS.map((step, index) => (
        <li
          class={
            index <= STEPS.indexOf(currentStep) ? 'step-reached' : undefined
          }
          aria-current={step === currentStep ? 'step' : undefined}
        >
          {t(`steps.${step}`)}
        </li>
      ))}
    </ol>
  )
}

function OrderActions({
  tracking: { shop, order },
}: {
  tracking: OrderTracking
}): VNode {
  const t = useTranslator('order-status')
  const shopLinkLabel = useTranslator('checkout')('cart.continue')
  const hasReceipt = order.paidAt !== null || order.deliveredAt !== null
  return (
    <>
      {hasReceipt && (
        <ButtonLink
          variant="secondary"
          icon="download"
          href={`/o/${order.token}/receipt.pdf`}
        >
          {t('receipt')}
        </ButtonLink>
      )}
      <ButtonLink variant="text" icon="shopping-bag" href={`/${shop.slug}`}>
        {shopLinkLabel}
      </ButtonLink>
    </>
  )
}

export function OrderStatusPage({
  tracking,
  state,
}: {
  tracking: OrderTracking
  state: TrackingState
}): VNode {
  const { config } = usePage()
  const t = useTranslator('order-status')
  const { shop, order, items, saleRefund } = tracking
  const { tone, icon, step, isFinal } = STATE_STYLES[state]
  const url = `/o/${order.token}`
  return (
    <OrderLayout
      tracking={tracking}
      liveUpdate={
        isFinal ? undefined : { url, state, intervalSeconds: POLL_SECONDS }
      }
      summary={<OrderSummary tracking={tracking} />}
      actions={<OrderActions tracking={tracking} />}
    >
      <StatusHero tone={tone} icon={icon} title={t(`states.${state}.title`)}>
        <RichText
          text={t(`states.${state}.message`, {
            amount: formatMoney(
              saleRefund?.amount ?? order.total,
              order.currency,
            ),
          })}
        />
      </StatusHero>
      {step && <OrderSteps currentStep={step} />}
      {state === 'whatsapp' && (
        <ButtonLink
          variant="success"
          icon="message-circle"
          href={getWhatsAppOrderUrl({
            shop,
            order,
            items,
            orderUrl: getOrderUrl(config, order.token),
            includesBuyerDetails: false,
          })}
        >
          {t('sendOnWhatsApp')}
        </ButtonLink>
      )}
      {order.disputedAmount > 0 && (
        <Notice tone="info">
          {t('disputed', {
            amount: formatMoney(order.disputedAmount, order.currency),
          })}
        </Notice>
      )}
      <RefundNotices
        refunds={tracking.extraRefunds}
        currency={order.currency}
      />
    </OrderLayout>
  )
}
