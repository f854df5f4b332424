import { DAY_MS } from '../../src/lib/dates.js'
import { findOrCreateUser } from '../../src/modules/auth/users.js'
import {
  createBusiness,
  updateBusiness,
} from '../../src/modules/businesses/businesses.js'
import { TEST_PHONES } from '../test-logins.js'
import type { Demo, DemoStep } from './demo-step.js'

const SHOP_AGE_DAYS = 60
const PLAN_DAYS_LEFT = 21

function createShops({ context }: Demo): void {
  const owner = findOrCreateUser(context, {
    channel: 'phone',
    value: TEST_PHONES.owner,
  })
  const inKenya = { country: 'KE', whatsappNumber: TEST_PHONES.owner } as const
  const planExpiresAt =
    context.clock.now() + (SHOP_AGE_DAYS + PLAN_DAYS_LEFT) * DAY_MS

  const zuri = createBusiness(context, owner.id, {
    ...inKenya,
    name: 'Zuri Threads',
    slug: 'zuri-threads',
  })
  updateBusiness(context, zuri.id, { plan: 'starter', planExpiresAt })
  const savanna = createBusiness(context, owner.id, {
    ...inKenya,
    name: 'Savanna Home',
    slug: 'savanna-home',
  })
  updateBusiness(context, savanna.id, { plan: 'business', planExpiresAt })
  createBusiness(context, owner.id, {
    ...inKenya,
    name: 'Neema Beauty',
    slug: 'neema-beauty',
  })
  createBusiness(context, owner.id, {
    name: 'Kampala Crafts',
    slug: 'kampala-crafts',
    country: 'UG',
    whatsappNumber: '+256700000001',
  })
}

export const shopSteps: DemoStep[] = [
  { daysAgo: SHOP_AGE_DAYS, run: createShops },
]
