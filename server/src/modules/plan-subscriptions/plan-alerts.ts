import type { Context } from '../../context.js'
import type { Business } from '../../db/schema/businesses.js'
import { getTranslator } from '../../i18n/index.js'
import { formatDate, getLocalDate } from '../../lib/dates.js'
import type { Language } from '../../lib/languages.js'
import { alertOwner } from '../notifications/notify.js'
import { GRACE_PERIOD_MS } from './plan-terms.js'

type PlanAlertType =
  | 'purchased'
  | 'expiring'
  | 'expired'
  | 'downgraded'
  | 'downgraded_with_hidden_products'
  | 'refunding'
  | 'dispute_lost'

/** The values that texts and pages about a business's plan interpolate. */
export function getPlanTextValues(
  {
    plan,
    planExpiresAt,
    timeZone,
  }: Pick<Business, 'plan' | 'planExpiresAt' | 'timeZone'>,
  language: Language,
): Record<'plan' | 'expiryDate' | 'graceEndDate', string> {
  const formatOffset = (offsetMs: number): string =>
    planExpiresAt === null
      ? ''
      : formatDate(getLocalDate(planExpiresAt + offsetMs, timeZone), language)
  return {
    plan: getTranslator(language, 'account')(`plans.${plan}`),
    expiryDate: formatOffset(0),
    graceEndDate: formatOffset(GRACE_PERIOD_MS),
  }
}

export function sendPlanAlert(
  context: Context,
  business: Business,
  type: PlanAlertType,
  details: { hiddenCount?: number; amount?: string } = {},
): void {
  alertOwner(context, business, {
    path: '/plan',
    buildText: (language) => {
      const t = getTranslator(language, 'account')
      const values = {
        ...getPlanTextValues(business, language),
        ...details,
        url: `${context.config.publicBaseUrl}/account`,
      }
      return {
        title: t(`alerts.${type}.title`, values),
        body: t(`alerts.${type}.body`, values),
      }
    },
  })
}
