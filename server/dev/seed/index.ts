import type { Context } from '../../src/context.js'
import { drainOutbox } from '../../src/jobs/outbox-worker.js'
import { DAY_MS } from '../../src/lib/dates.js'
import { flagUnpaidOrders } from '../../src/modules/orders/order-problems.js'
import type { StandIns } from '../stand-ins/index.js'
import type { AdjustableClock } from '../test-clock.js'
import { DEMO_STEPS } from './step-list.js'

/** Replays two months of trade through the modules' own functions, then returns the clock to the present. */
export async function seedDemoData(
  context: Context,
  standIns: StandIns,
  clock: AdjustableClock,
): Promise<void> {
  const presentTime = clock.now()
  const startTime = performance.now()
  for (const { daysAgo, run } of DEMO_STEPS.toSorted(
    (first, second) => second.daysAgo - first.daysAgo,
  )) {
    clock.set(Math.round(presentTime - daysAgo * DAY_MS))
    await run({ context, standIns, clock })
    await drainOutbox(context)
  }
  clock.set(Math.round(presentTime + performance.now() - startTime))
  flagUnpaidOrders(context)
}
