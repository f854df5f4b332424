import type { VNode } from 'preact'
import type { OnlineMethod } from '../../db/schema/payments.js'
import { SECOND_MS } from '../../lib/dates.js'
import { formatMoney } from '../../lib/money.js'
import type { PaymentProgress } from '../../modules/payments/payment-progress.js'
import type { OrderTracking } from '../../modules/storefront/order-tracking.js'
import { ButtonLink } from '../shared/components/button.js'
import { Icon } from '../shared/components/icon.js'
import { Thumbnail } from '../shared/components/item-list.js'
import type { FormState } from '../shared/form-state.js'
import {
  getPaymentLiveUpdate,
  PaymentPanel,
} from '../shared/payment/payment-panel.js'
import { useTranslator } from '../shared/use-translator.js'
import { countItems } from '../storefront/cart-cookie.js'
import { OrderLayout } from './components/order-layout.js'
import { OrderSummary } from './components/order-summary.js'

interface OrderPaymentPageProps {
  tracking: OrderTracking
  progress: PaymentProgress
  methods: OnlineMethod[]
  canChangeOrder: boolean
  form: FormState
  now: number
}

function Countdown({ remainingMs }: { remainingMs: number }): VNode {
  const seconds = Math.round(remainingMs / SECOND_MS)
  return (
    <span class="countdown" data-countdown-seconds={seconds}>
      {Math.floor(seconds / 60)}:{String(seconds % 60).padStart(2, '0')}
    </span>
  )
}

function OrderCard({
  tracking: { order, items },
  progress,
  now,
}: OrderPaymentPageProps): VNode {
  const t = useTranslator('order-status')
  const remainingMs =
    progress.status === 'waiting' ? progress.reservedUntil - now : 0
  return (
    <div class="card card-filled item-row order-card">
      <Thumbnail imageId={order.coverImageId} />
      <div class="item-text">
        <span class="item-title">{t('title', { number: order.number })}</span>
        <span class="muted small">
          {remainingMs > 0 ? (
            <>
              {t('heldFor')} <Countdown remainingMs={remainingMs} />
            </>
          ) : (
            `${t('itemCount', { count: countItems(items) })} · ${formatMoney(order.total, order.currency)}`
          )}
        </span>
      </div>
      {remainingMs > 0 && <Icon name="clock" />}
    </div>
  )
}

export function OrderPaymentPage(props: OrderPaymentPageProps): VNode {
  const t = useTranslator('order-status')
  const { tracking, progress, methods, canChangeOrder, form } = props
  const { shop, order } = tracking
  const url = `/o/${order.token}`
  return (
    <OrderLayout
      tracking={tracking}
      liveUpdate={getPaymentLiveUpdate(progress, url)}
      summary={
        progress.status === 'waiting' ? undefined : (
          <OrderSummary tracking={tracking} />
        )
      }
    >
      <PaymentPanel
        progress={progress}
        url={url}
        amount={order.total}
        currency={order.currency}
        methods={methods}
        defaultMethod={order.method === 'card' ? 'card' : 'mpesa'}
        defaultPhone={order.buyerPhone}
        form={form}
      >
        <OrderCard {...props} />
      </PaymentPanel>
      {canChangeOrder && (
        <ButtonLink
          variant="text"
          icon="edit-2"
          href={`/${shop.slug}/checkout?changedOrder=${order.number}`}
        >
          {t('change')}
        </ButtonLink>
      )}
    </OrderLayout>
  )
}
