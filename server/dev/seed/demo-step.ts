import type { Context } from '../../src/context.js'
import type { Business } from '../../src/db/schema/businesses.js'
import type { Actor } from '../../src/lib/actor.js'
import { requireFound } from '../../src/lib/errors.js'
import { findBusinessBySlug } from '../../src/modules/businesses/businesses.js'
import type { StandIns } from '../stand-ins/index.js'
import type { AdjustableClock } from '../test-clock.js'

export interface Demo {
  context: Context
  standIns: StandIns
  clock: AdjustableClock
}

/** The steps of all features run in time order, with the clock set to each step's time. */
export interface DemoStep {
  daysAgo: number
  run: (demo: Demo) => unknown
}

/** Starter, Business, an empty Free shop, and a shop in Uganda. */
export type DemoSlug =
  'zuri-threads' | 'savanna-home' | 'neema-beauty' | 'kampala-crafts'

export function getDemoShop(context: Context, slug: DemoSlug): Business {
  return requireFound(findBusinessBySlug(context, slug), `Demo shop ${slug}`)
}

export function getOwnerActor(business: Business): Actor {
  return { type: 'member', userId: business.ownerId }
}
