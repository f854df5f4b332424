import type { VNode } from 'preact'
import type { Business } from '../../db/schema/businesses.js'
import type { OnlineMethod } from '../../db/schema/payments.js'
import type {
  PlanPurchase,
  PlanTerm,
} from '../../db/schema/plan-subscriptions.js'
import { formatMoney } from '../../lib/money.js'
import type { PaymentProgress } from '../../modules/payments/payment-progress.js'
import { getPlanTextValues } from '../../modules/plan-subscriptions/plan-alerts.js'
import {
  hasFeature,
  PLAN_CURRENCY,
  PLAN_PERIOD_DAYS,
  PLANS,
} from '../../modules/plans/plans.js'
import { AmountList, AmountRow } from '../shared/components/amount-list.js'
import { BackLink } from '../shared/components/back-link.js'
import { ButtonLink } from '../shared/components/button.js'
import { RichText } from '../shared/components/rich-text.js'
import { Notice, StatusHero } from '../shared/components/status.js'
import type { FormState } from '../shared/form-state.js'
import { usePage } from '../shared/page-context.js'
import {
  getPaymentLiveUpdate,
  PaymentPanel,
} from '../shared/payment/payment-panel.js'
import { useTranslator } from '../shared/use-translator.js'
import {
  ACCOUNT_PATH,
  AccountLayout,
  getPlansPath,
  getPurchasePath,
} from './account-layout.js'

interface PurchaseProps {
  business: Business
  purchase: PlanPurchase
  term: PlanTerm
}

interface UnpaidPurchasePageProps extends PurchaseProps {
  progress: PaymentProgress
  methods: OnlineMethod[]
  defaultPhone: string | null
  form: FormState
}

function usePurchaseTextValues({
  business,
  purchase,
  term,
}: PurchaseProps): Record<'shop' | 'plan' | 'expiryDate', string> {
  return {
    ...getPlanTextValues(
      { ...business, plan: purchase.plan, planExpiresAt: term.expiresAt },
      usePage().language,
    ),
    shop: business.name,
  }
}

function TermSummary(props: PurchaseProps): VNode {
  const t = useTranslator('account')
  const tWeb = useTranslator('web')
  const values = usePurchaseTextValues(props)
  const { previousPlan, unusedDays, convertedDays } = props.term
  return (
    <div class="card">
      <AmountList>
        <AmountRow label={t('purchase.period', values)}>
          {t('dayCount', { count: PLAN_PERIOD_DAYS })}
        </AmountRow>
        {unusedDays > 0 && (
          <AmountRow
            label={t('purchase.carriedOver', {
              days: t('dayCount', { count: unusedDays }),
              plan: t(`plans.${previousPlan}`),
            })}
          >
            + {t('dayCount', { count: convertedDays })}
          </AmountRow>
        )}
        <AmountRow label={t('purchase.paidUntil')}>
          {values.expiryDate}
        </AmountRow>
        <AmountRow label={tWeb('amounts.total')} isTotal>
          {formatMoney(props.purchase.price, PLAN_CURRENCY)}
        </AmountRow>
      </AmountList>
    </div>
  )
}

export function UnpaidPurchasePage(props: UnpaidPurchasePageProps): VNode {
  const t = useTranslator('account')
  const values = usePurchaseTextValues(props)
  const { business, purchase, progress, methods, defaultPhone, form } = props
  const url = getPurchasePath(purchase.id)
  const title = t('purchase.title', values)
  const pausedFeatures = PLANS[business.plan].features.filter(
    (feature) => !hasFeature(purchase, feature),
  )
  return (
    <AccountLayout
      title={title}
      liveUpdate={getPaymentLiveUpdate(progress, url)}
    >
      <BackLink href={getPlansPath(business.id)} label={t('purchase.back')} />
      <PaymentPanel
        progress={progress}
        url={url}
        amount={purchase.price}
        currency={PLAN_CURRENCY}
        methods={methods}
        defaultPhone={defaultPhone}
        form={form}
        unpaidHero={<h1>{title}</h1>}
      >
        <TermSummary {...props} />
        {pausedFeatures.length > 0 && (
          <Notice tone="warning">
            {t('purchase.pauses', values)}
            <ul class="paused-features">
              {pausedFeatures.map((feature) => (
                <li>{t(`benefits.${feature}`)}</li>
              ))}
            </ul>
          </Notice>
        )}
      </PaymentPanel>
    </AccountLayout>
  )
}

export function PaidPurchasePage(props: PurchaseProps): VNode {
  const t = useTranslator('account')
  const values = usePurchaseTextValues(props)
  const days = t('dayCount', {
    count: PLAN_PERIOD_DAYS + props.term.convertedDays,
  })
  return (
    <AccountLayout title={t('purchase.title', values)}>
      <StatusHero
        tone="success"
        icon="check"
        title={t('purchase.paid.title', values)}
      >
        <RichText text={t('purchase.paid.body', { ...values, days })} />
      </StatusHero>
      <TermSummary {...props} />
      <ButtonLink href={ACCOUNT_PATH}>{t('purchase.done')}</ButtonLink>
    </AccountLayout>
  )
}
