import { billSteps } from './bills.js'
import { catalogSteps } from './catalog.js'
import type { DemoStep } from './demo-step.js'
import { emailMarketingSteps } from './email-marketing.js'
import { orderSteps } from './orders.js'
import { payoutSteps } from './payouts.js'
import { planPurchaseSteps } from './plan-purchases.js'
import { promotionSteps } from './promotions.js'
import { shopSteps } from './shops.js'
import { siteDesignSteps } from './site-designs.js'
import { staffSteps } from './staff.js'

export const DEMO_STEPS: DemoStep[] = [
  ...shopSteps,
  ...staffSteps,
  ...siteDesignSteps,
  ...catalogSteps,
  ...promotionSteps,
  ...emailMarketingSteps,
  ...orderSteps,
  ...payoutSteps,
  ...billSteps,
  ...planPurchaseSteps,
]
