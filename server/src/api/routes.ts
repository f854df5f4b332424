import { accountRoutes } from './account.js'
import { actionItemRoutes } from './action-items.js'
import { authRoutes } from './auth.js'
import { billRoutes } from './bills.js'
import { businessRoutes } from './businesses.js'
import { campaignRoutes } from './campaigns.js'
import { customerRoutes } from './customers.js'
import { deliveryAreaRoutes } from './delivery-areas.js'
import { deliveryRoutes } from './delivery.js'
import { discountRoutes } from './discounts.js'
import type { Route } from './framework/route.js'
import { idVerificationRoutes } from './id-verification.js'
import { imageRoutes } from './images.js'
import { manualOrderRoutes } from './manual-orders.js'
import { notificationRoutes } from './notifications.js'
import { orderActionRoutes } from './order-actions.js'
import { orderRoutes } from './orders.js'
import { payoutRoutes } from './payouts.js'
import { planRoutes } from './plans.js'
import { productRoutes } from './products.js'
import { reportRoutes } from './reports.js'
import { siteRoutes } from './site.js'
import { staffRoutes } from './staff.js'
import { statusImageRoutes } from './status-images.js'
import { subscriberRoutes } from './subscribers.js'
import { trackingLinkRoutes } from './tracking-links.js'

export const API_ROUTES: Route[] = [
  ...authRoutes,
  ...businessRoutes,
  ...planRoutes,
  ...orderRoutes,
  ...staffRoutes,
  ...accountRoutes,
  ...siteRoutes,
  ...imageRoutes,
  ...productRoutes,
  ...deliveryAreaRoutes,
  ...discountRoutes,
  ...trackingLinkRoutes,
  ...subscriberRoutes,
  ...campaignRoutes,
  ...orderActionRoutes,
  ...manualOrderRoutes,
  ...actionItemRoutes,
  ...customerRoutes,
  ...statusImageRoutes,
  ...payoutRoutes,
  ...idVerificationRoutes,
  ...deliveryRoutes,
  ...reportRoutes,
  ...notificationRoutes,
  ...billRoutes,
]
