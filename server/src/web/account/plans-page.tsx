import type { VNode } from 'preact'
import type { Business, PlanId } from '../../db/schema/businesses.js'
import type { PlanPurchase } from '../../db/schema/plan-subscriptions.js'
import { formatMoney } from '../../lib/money.js'
import { getPlanTextValues } from '../../modules/plan-subscriptions/plan-alerts.js'
import type { PlanPayment } from '../../modules/plan-subscriptions/plan-purchases.js'
import {
  calculatePlanTerm,
  PAID_PLAN_IDS,
} from '../../modules/plan-subscriptions/plan-terms.js'
import {
  PLAN_CURRENCY,
  PLAN_PERIOD_DAYS,
  PLANS,
} from '../../modules/plans/plans.js'
import { BackLink } from '../shared/components/back-link.js'
import { Button } from '../shared/components/button.js'
import { Form } from '../shared/components/form.js'
import { Icon } from '../shared/components/icon.js'
import { Badge, Notice } from '../shared/components/status.js'
import { usePage } from '../shared/page-context.js'
import { useTranslator } from '../shared/use-translator.js'
import {
  ACCOUNT_PATH,
  AccountLayout,
  BusinessPlan,
  getPlansPath,
  getPurchasePath,
} from './account-layout.js'
import { PaymentHistory } from './payment-history.js'

interface PlanCardProps {
  business: Business
  plan: PlanId
  now: number
}

interface PlansPageProps {
  business: Business
  pendingPurchase: PlanPurchase | undefined
  payments: PlanPayment[]
  now: number
}

const BASIS_POINTS_PER_PERCENT = 100

function PlanCard({ business, plan, now }: PlanCardProps): VNode {
  const t = useTranslator('account')
  const { price, platformFeeBasisPoints, features } = PLANS[plan]
  const { convertedDays, expiresAt } = calculatePlanTerm(business, plan, now)
  const values = getPlanTextValues(
    { ...business, plan, planExpiresAt: expiresAt },
    usePage().language,
  )
  const isCurrent = business.plan === plan
  const benefits = [
    platformFeeBasisPoints === 0
      ? t('benefits.noFee')
      : t('benefits.fee', {
          percent: platformFeeBasisPoints / BASIS_POINTS_PER_PERCENT,
        }),
    t('benefits.unlimitedProducts'),
    ...features.map((feature) => t(`benefits.${feature}`)),
  ]
  return (
    <li class={`card stack plan-card${isCurrent ? ' plan-card-current' : ''}`}>
      <div class="row row-between">
        <h2>{values.plan}</h2>
        {isCurrent && <Badge tone="warning">{t('choice.current')}</Badge>}
      </div>
      <p class="muted">
        <span class="plan-price">{formatMoney(price, PLAN_CURRENCY)}</span>{' '}
        {t('choice.period', {
          days: t('dayCount', { count: PLAN_PERIOD_DAYS }),
        })}
      </p>
      <ul class="stack stack-tight plan-benefits small">
        {benefits.map((benefit) => (
          <li>
            <Icon name="check" size={18} />
            {benefit}
          </li>
        ))}
      </ul>
      <Form action={getPlansPath(business.id)}>
        <input type="hidden" name="plan" value={plan} />
        <Button
          variant={
            isCurrent || business.plan === 'free' ? 'primary' : 'secondary'
          }
        >
          {t(isCurrent ? 'choice.renew' : 'choice.get', values)}
        </Button>
      </Form>
      <p class="muted small centered">
        {t('choice.gives', {
          ...values,
          days: t('dayCount', { count: PLAN_PERIOD_DAYS + convertedDays }),
        })}
      </p>
    </li>
  )
}

export function PlansPage({
  business,
  pendingPurchase,
  payments,
  now,
}: PlansPageProps): VNode {
  const t = useTranslator('account')
  return (
    <AccountLayout title={t('choice.title')} width="wide">
      <BackLink href={ACCOUNT_PATH} label={t('businesses.title')} />
      <h1>{t('choice.title')}</h1>
      <div class="card">
        <BusinessPlan business={business} now={now} />
      </div>
      {pendingPurchase && (
        <Notice tone="warning">
          {t('choice.pending', { plan: t(`plans.${pendingPurchase.plan}`) })}{' '}
          <a href={getPurchasePath(pendingPurchase.id)}>
            {t('choice.openPending')}
          </a>
        </Notice>
      )}
      <ul class="columns">
        {PAID_PLAN_IDS.map((plan) => (
          <PlanCard business={business} plan={plan} now={now} />
        ))}
      </ul>
      <p class="muted small">{t('choice.terms')}</p>
      <PaymentHistory payments={payments} timeZone={business.timeZone} />
    </AccountLayout>
  )
}
