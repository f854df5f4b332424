import type { VNode } from 'preact'
import type { Order, OrderItem } from '../../db/schema/orders.js'
import { getItemName } from '../../lib/item-name.js'
import { formatPhone } from '../../lib/phone.js'
import { getDueState } from '../../modules/delivery/dispatch-texts.js'
import { getRiderLinkPath } from '../../modules/delivery/rider-links.js'
import type { RiderVisit } from '../../modules/delivery/rider-visit.js'
import type { PaymentProgress } from '../../modules/payments/payment-progress.js'
import { Icon } from '../shared/components/icon.js'
import { ItemList, ItemRow } from '../shared/components/item-list.js'
import { EMPTY_FORM, type FormState } from '../shared/form-state.js'
import type { LiveUpdate } from '../shared/layouts/document.js'
import { ShopLayout } from '../shared/layouts/shop-layout.js'
import { useTranslator } from '../shared/use-translator.js'
import { AmountDue } from './amount-due.js'
import { DeliveredForm } from './delivered-form.js'
import { FailureForm } from './failure-form.js'

interface RiderPageProps {
  visit: RiderVisit
  items: OrderItem[]
  progress: PaymentProgress
  offersMpesa: boolean
  form: FormState
}

const POLL_INTERVAL_SECONDS = 3

/** A reload would drop the chosen photo, so the page polls only while M-Pesa owes an answer. */
function getLiveUpdate(
  order: Order,
  progress: PaymentProgress,
  url: string,
): LiveUpdate | undefined {
  if (getDueState(order) !== 'cash') return undefined
  if (progress.status !== 'waiting' && progress.status !== 'unconfirmed')
    return undefined
  return {
    url,
    state:
      progress.status === 'waiting'
        ? `waiting:${progress.canRetry}`
        : progress.status,
    intervalSeconds: POLL_INTERVAL_SECONDS,
    hasOpenForm: true,
  }
}

export function RiderPage({
  visit: { link, order, business },
  items,
  progress,
  offersMpesa,
  form,
}: RiderPageProps): VNode {
  const t = useTranslator('rider')
  const url = getRiderLinkPath(link.token)
  const { intent } = form.values
  return (
    <ShopLayout
      shop={{ ...business, theme: 'classic' }}
      title={t('title', { number: order.number })}
      headerActions={<span class="muted">#{order.number}</span>}
      stylesheets={['rider']}
      scripts={['rider']}
      liveUpdate={getLiveUpdate(order, progress, url)}
    >
      <AmountDue
        order={order}
        progress={progress}
        offersMpesa={offersMpesa}
        url={url}
        form={intent === 'mpesa' ? form : EMPTY_FORM}
      />
      <Buyer order={order} />
      <div class="rider-items">
        <ItemList>
          {items.map((item) => (
            <ItemRow
              title={`${item.quantity} × ${getItemName(item)}`}
              imageId={item.imageId}
            />
          ))}
        </ItemList>
      </div>
      <DeliveredForm
        order={order}
        progress={progress}
        url={url}
        form={intent === 'mpesa' || intent === 'failed' ? EMPTY_FORM : form}
      />
      <FailureForm url={url} form={intent === 'failed' ? form : EMPTY_FORM} />
    </ShopLayout>
  )
}

function Buyer({ order }: { order: Order }): VNode {
  const t = useTranslator('rider')
  const phone = formatPhone(order.buyerPhone)
  return (
    <section class="rider-buyer">
      <div>
        <h2>{order.buyerName}</h2>
        <p class="multiline">
          {[order.areaName, order.address].filter(Boolean).join(', ')}
        </p>
        <p class="muted small">{phone}</p>
        {order.note && <p class="muted small multiline">“{order.note}”</p>}
      </div>
      <a
        class="rider-call"
        href={`tel:${order.buyerPhone}`}
        aria-label={t('call', { name: order.buyerName })}
      >
        <Icon name="phone" size={24} />
      </a>
    </section>
  )
}
