import type { VNode } from 'preact'
import type { Business } from '../../db/schema/businesses.js'
import type { User } from '../../db/schema/users.js'
import { formatPhone } from '../../lib/phone.js'
import { getPlanStatus } from '../../modules/plan-subscriptions/plan-terms.js'
import { ButtonLink } from '../shared/components/button.js'
import { RichText } from '../shared/components/rich-text.js'
import { StatusHero } from '../shared/components/status.js'
import { useTranslator } from '../shared/use-translator.js'
import { AccountLayout, BusinessPlan, getPlansPath } from './account-layout.js'

interface BusinessesPageProps {
  user: User
  businesses: Business[]
  now: number
}

export function BusinessesPage({
  user,
  businesses,
  now,
}: BusinessesPageProps): VNode {
  const t = useTranslator('account')
  if (businesses.length === 0) {
    const identifier = user.phone ? formatPhone(user.phone) : user.email
    return (
      <AccountLayout title={t('businesses.title')}>
        <StatusHero
          tone="brand"
          icon="shopping-bag"
          title={t('businesses.empty.title')}
        >
          <RichText text={t('businesses.empty.body', { identifier })} />
        </StatusHero>
      </AccountLayout>
    )
  }
  return (
    <AccountLayout title={t('businesses.title')} width="wide">
      <div class="stack stack-tight">
        <h1>{t('businesses.title')}</h1>
        <p class="muted">{t('businesses.message')}</p>
      </div>
      <ul class="business-list">
        {businesses.map((business) => {
          const status = getPlanStatus(business, now)
          return (
            <li class="card stack">
              <BusinessPlan business={business} now={now} />
              <ButtonLink
                variant={
                  status === 'expiring' || status === 'expired'
                    ? 'primary'
                    : 'secondary'
                }
                href={getPlansPath(business.id)}
              >
                {t(
                  status === 'free' ? 'businesses.choose' : 'businesses.manage',
                )}
                <span class="visually-hidden">: {business.name}</span>
              </ButtonLink>
            </li>
          )
        })}
      </ul>
    </AccountLayout>
  )
}
