import type { VNode } from 'preact'
import type { Business } from '../../db/schema/businesses.js'
import { getTranslator } from '../../i18n/index.js'
import { getPlanTextValues } from '../../modules/plan-subscriptions/plan-alerts.js'
import {
  getPlanStatus,
  type PlanStatus,
} from '../../modules/plan-subscriptions/plan-terms.js'
import { Badge, type Tone } from '../shared/components/status.js'
import { RafuLayout } from '../shared/layouts/rafu-layout.js'
import { ShopLogo } from '../shared/layouts/shop-layout.js'
import { usePage } from '../shared/page-context.js'
import { useTranslator } from '../shared/use-translator.js'
import { SignOutButton } from '../web-session/sign-in-pages.js'
import { getAreaPath, type WebArea } from '../web-session/web-area.js'

export const ACCOUNT_AREA: WebArea = {
  audience: 'account',
  acceptsPhone: true,
  getSignInText: (language) => {
    const t = getTranslator(language, 'account')
    return { title: t('signIn.title'), message: t('signIn.message') }
  },
}

export const ACCOUNT_PATH = getAreaPath(ACCOUNT_AREA)

const STATUS_TONES: Record<PlanStatus, Tone> = {
  free: 'neutral',
  active: 'success',
  expiring: 'warning',
  expired: 'danger',
}

export function getPlansPath(businessId: string): string {
  return `${ACCOUNT_PATH}/businesses/${businessId}`
}

export function getPurchasePath(purchaseId: string): string {
  return `${ACCOUNT_PATH}/purchases/${purchaseId}`
}

export function AccountLayout(props: Parameters<typeof RafuLayout>[0]): VNode {
  return (
    <RafuLayout
      {...props}
      homeUrl={ACCOUNT_PATH}
      headerActions={<SignOutButton area={ACCOUNT_AREA} />}
      stylesheets={['account']}
    />
  )
}

export function BusinessPlan({
  business,
  now,
}: {
  business: Business
  now: number
}): VNode {
  const t = useTranslator('account')
  const values = getPlanTextValues(business, usePage().language)
  const status = getPlanStatus(business, now)
  return (
    <div class="business-plan">
      <ShopLogo shop={business} />
      <div class="item-text">
        <h2>{business.name}</h2>
        <p class="row muted small">
          <Badge tone={STATUS_TONES[status]}>{values.plan}</Badge>
          {t(`status.${status}`, values)}
        </p>
      </div>
    </div>
  )
}
