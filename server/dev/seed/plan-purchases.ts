import { updateBusiness } from '../../src/modules/businesses/businesses.js'
import { startPlanPayment } from '../../src/modules/checkout/plan-payment.js'
import { openPlanPurchase } from '../../src/modules/plan-subscriptions/plan-purchases.js'
import { TEST_PHONES } from '../test-logins.js'
import {
  getDemoShop,
  type Demo,
  type DemoSlug,
  type DemoStep,
} from './demo-step.js'

const PAID_SHOP_SLUGS: DemoSlug[] = ['zuri-threads', 'savanna-home']
const RENEWAL_DAYS_AGO = [39, 9]

/** Renews on the expiry day, so that no unused days carry over. */
async function renewPlans({ context, standIns }: Demo): Promise<void> {
  for (const slug of PAID_SHOP_SLUGS) {
    const shop = updateBusiness(context, getDemoShop(context, slug).id, {
      planExpiresAt: context.clock.now(),
    })
    const purchase = openPlanPurchase(context, shop, shop.plan)
    await startPlanPayment(
      context,
      purchase,
      { method: 'mpesa', phone: TEST_PHONES.owner },
      context.config.publicBaseUrl,
    )
    await standIns.mpesa.pay()
  }
}

export const planPurchaseSteps: DemoStep[] = RENEWAL_DAYS_AGO.map(
  (daysAgo) => ({ daysAgo, run: renewPlans }),
)
