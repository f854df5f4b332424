import type { VNode } from 'preact'
import type { OnlineMethod } from '../../db/schema/payments.js'
import { BILL_STATE_TONES } from '../../modules/bills/bill-overview.js'
import { getBillPath } from '../../modules/bills/bills.js'
import type { PaymentProgress } from '../../modules/payments/payment-progress.js'
import { RichText } from '../shared/components/rich-text.js'
import { Badge, StatusHero } from '../shared/components/status.js'
import type { FormState } from '../shared/form-state.js'
import {
  ShopLayout,
  type ShopLayoutProps,
} from '../shared/layouts/shop-layout.js'
import {
  getPaymentLiveUpdate,
  PaymentPanel,
} from '../shared/payment/payment-panel.js'
import { RefundNotices } from '../shared/payment/refund-notices.js'
import { useTranslator } from '../shared/use-translator.js'
import {
  BillFacts,
  BillLines,
  BillLinks,
  type OverviewProps,
} from './bill-parts.js'

interface OpenBillPageProps extends OverviewProps {
  state: 'sent' | 'overdue'
  progress: PaymentProgress
  methods: OnlineMethod[]
  form: FormState
}

const CLOSED_STATE_ICONS = {
  paid: 'check',
  void: 'slash',
  disputed: 'rotate-ccw',
  part_disputed: 'rotate-ccw',
} as const

function BillLayout({
  overview,
  liveUpdate,
  children,
}: OverviewProps & Pick<ShopLayoutProps, 'liveUpdate' | 'children'>): VNode {
  const t = useTranslator('bills')
  const { business, textValues } = overview
  return (
    <ShopLayout
      shop={business}
      title={t('title', textValues)}
      headerActions={<span class="muted small">{textValues.number}</span>}
      stylesheets={['bill']}
      liveUpdate={liveUpdate}
    >
      {children}
      <BillFacts overview={overview} />
      <BillLinks overview={overview} />
    </ShopLayout>
  )
}

export function OpenBillPage({
  overview,
  state,
  ...panelProps
}: OpenBillPageProps): VNode {
  const t = useTranslator('bills')
  const { bill, textValues } = overview
  const url = getBillPath(bill)
  const hero = (
    <div class="bill-hero">
      <h1>
        <span class="bill-title">{t('title', textValues)}</span>{' '}
        <span class="bill-total">{textValues.total}</span>
      </h1>
      <Badge tone={state === 'overdue' ? 'danger' : 'neutral'}>
        {t(`page.${state}`, textValues)}
      </Badge>
    </div>
  )
  return (
    <BillLayout
      overview={overview}
      liveUpdate={getPaymentLiveUpdate(panelProps.progress, url)}
    >
      <PaymentPanel
        {...panelProps}
        url={url}
        amount={bill.total}
        currency={bill.currency}
        defaultPhone={bill.customerPhone}
        unpaidHero={hero}
      >
        <BillLines overview={overview} />
      </PaymentPanel>
    </BillLayout>
  )
}

export function ClosedBillPage({
  overview,
  state,
}: OverviewProps & { state: keyof typeof CLOSED_STATE_ICONS }): VNode {
  const t = useTranslator('bills')
  return (
    <BillLayout overview={overview}>
      <StatusHero
        tone={BILL_STATE_TONES[state]}
        icon={CLOSED_STATE_ICONS[state]}
        title={t(`page.${state}.title`)}
      >
        <RichText text={t(`page.${state}.body`, overview.textValues)} />
      </StatusHero>
      <RefundNotices
        refunds={overview.refunds}
        currency={overview.bill.currency}
      />
      <BillLines overview={overview} />
    </BillLayout>
  )
}
