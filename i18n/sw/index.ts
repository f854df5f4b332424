import auth from './auth.json'
import bills from './bills.json'
import businesses from './businesses.json'
import campaigns from './campaigns.json'
import common from './common.json'
import customers from './customers.json'
import delivery from './delivery.json'
import deliveryAreas from './delivery-areas.json'
import discounts from './discounts.json'
import documents from './documents.json'
import errors from './errors.json'
import home from './home.json'
import idVerification from './id-verification.json'
import more from './more.json'
import notifications from './notifications.json'
import orders from './orders.json'
import payouts from './payouts.json'
import plan from './plan.json'
import products from './products.json'
import settings from './settings.json'
import sharing from './sharing.json'
import site from './site.json'
import staff from './staff.json'
import sync from './sync.json'
import trackingLinks from './tracking-links.json'

export const sw = {
  auth,
  bills,
  businesses,
  campaigns,
  common,
  customers,
  delivery,
  'delivery-areas': deliveryAreas,
  discounts,
  documents,
  errors,
  home,
  'id-verification': idVerification,
  more,
  notifications,
  orders,
  payouts,
  plan,
  products,
  settings,
  sharing,
  site,
  staff,
  sync,
  'tracking-links': trackingLinks,
}
