import type { VNode } from 'preact'
import type { OnlineMethod } from '../../db/schema/payments.js'
import { SECOND_MS } from '../../lib/dates.js'
import { formatMoney } from '../../lib/money.js'
import type { PaymentProgress } from '../../modules/payments/payment-progress.js'
import type { OrderTracking } from '../../modules/storefront/order-tracking.js'
import { Icon } from '../shared/components/icon.js'
import { Thumbnail } from '../shared/components/item-list.js'
import type { FormState } from '../shared/form-state.js'
import {
  getPaymentLiveUpdate,
  PaymentPanel,
} from '../shared/payment/payment-panel.js'
import { useTranslator } from '../shared/use-translator.js'
import { countItems } from '../storefront/cart-cookie.js'
import { StoreLayout } from '../storefront/components/store-layout.js'
import { MessageSellerLink } from './components/order-actions.js'
import { OrderSummary } from './components/order-summary.js'

interface OrderPaymentPageProps {
  tracking: OrderTracking
  progress: PaymentProgress
  methods: OnlineMethod[]
  form: FormState
  now: number
}

function Countdown({ remainingMs }: { remainingMs: number }): VNode {
  const seconds = Math.max(0, Math.round(remainingMs / SECOND_MS))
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
  return (
    <div class="card card-filled item-row order-card">
      <Thumbnail imageId={order.coverImageId} />
      <div class="item-text">
        <span class="item-title">{t('title', { number: order.number })}</span>
        <span class="muted small">
          {progress.status === 'waiting' ? (
            <>
              {t('heldFor')}{' '}
              <Countdown remainingMs={progress.reservedUntil - now} />
            </>
          ) : (
            `${t('itemCount', { count: countItems(items) })} · ${formatMoney(order.total, order.currency)}`
          )}
        </span>
      </div>
      {progress.status === 'waiting' && <Icon name="clock" />}
    </div>
  )
}

export function OrderPaymentPage(props: OrderPaymentPageProps): VNode {
  const t = useTranslator('order-status')
  const { tracking, progress, methods, form } = props
  const { shop, order } = tracking
  const url = `/o/${order.token}`
  return (
    <StoreLayout
      shop={shop}
      cartItemCount={0}
      title={t('title', { number: order.number })}
      stylesheets={['checkout']}
      liveUpdate={getPaymentLiveUpdate(progress, url)}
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
      {progress.status !== 'waiting' && (
        <>
          <OrderSummary tracking={tracking} />
          <MessageSellerLink tracking={tracking} />
        </>
      )}
    </StoreLayout>
  )
}
