import { DAY_MS } from '../../src/lib/dates.js'
import {
  approveId,
  submitId,
} from '../../src/modules/id-verification/id-verification.js'
import { setPayoutDestination } from '../../src/modules/payouts/destination.js'
import {
  getNextRunTime,
  setPayoutSchedule,
} from '../../src/modules/payouts/payout-settings.js'
import { listOpenPayouts } from '../../src/modules/payouts/payouts.js'
import {
  requestPayout,
  scheduleDuePayouts,
} from '../../src/modules/payouts/schedule-payouts.js'
import { submitPayout } from '../../src/modules/payouts/submit-payout.js'
import { TEST_PHONES } from '../test-logins.js'
import { uploadDemoImage } from './demo-images.js'
import {
  getDemoShop,
  type Demo,
  type DemoSlug,
  type DemoStep,
} from './demo-step.js'

const OWNER_NAME = 'Zuri Achieng Odhiambo'
const APPROVAL_DAYS_AGO = 58
const RECIPIENT_BALANCE_LIMIT_CODE = 8

/** No run is replayed after this, so that the shop always has a balance to pay out. */
const LAST_RUN_DAYS_AGO = 2

async function submitDemoId({ context }: Demo, slug: DemoSlug): Promise<void> {
  const business = getDemoShop(context, slug)
  submitId(context, business, {
    documentType: 'national_id',
    fullName: OWNER_NAME,
    frontImageId: await uploadDemoImage(
      context,
      business.id,
      'id-front',
      'private',
    ),
    backImageId: await uploadDemoImage(
      context,
      business.id,
      'id-back',
      'private',
    ),
  })
}

async function setUpZuriPayouts(demo: Demo): Promise<void> {
  const { context } = demo
  const business = getDemoShop(context, 'zuri-threads')
  await submitDemoId(demo, 'zuri-threads')
  approveId(context, business.id)
  setPayoutDestination(context, business, {
    type: 'mpesa',
    phone: TEST_PHONES.owner,
  })
}

async function runWeeklyPayout(
  { context, standIns }: Demo,
  shouldFail: boolean,
): Promise<void> {
  scheduleDuePayouts(context)
  for (const { id } of listOpenPayouts(
    context,
    getDemoShop(context, 'zuri-threads').id,
  )) {
    await submitPayout(context, id)
    if (shouldFail)
      await standIns.mpesa.failTransfer(undefined, RECIPIENT_BALANCE_LIMIT_CODE)
    else await standIns.mpesa.completeTransfer()
  }
}

/** Outside Kenya, so it waits in the operator's queue. */
async function requestKampalaPayout(demo: Demo): Promise<void> {
  const { context } = demo
  await submitDemoId(demo, 'kampala-crafts')
  approveId(context, getDemoShop(context, 'kampala-crafts').id)
  const business = getDemoShop(context, 'kampala-crafts')
  setPayoutDestination(context, business, {
    type: 'bank',
    bankName: 'Stanbic Bank Uganda',
    accountName: OWNER_NAME,
    accountNumber: '9030000000001',
  })
  requestPayout(context, business)
}

/** One step for each Monday since the approval. The third from last fails. */
function listWeeklySteps(): DemoStep[] {
  const now = Date.now()
  const firstRunTime = getNextRunTime(
    'weekly',
    now - (APPROVAL_DAYS_AGO - 1) * DAY_MS,
    'Africa/Nairobi',
  )
  const firstDaysAgo = (now - firstRunTime) / DAY_MS
  const runCount = Math.ceil((firstDaysAgo - LAST_RUN_DAYS_AGO) / 7)
  return Array.from({ length: runCount }, (_, runIndex) => ({
    daysAgo: firstDaysAgo - 7 * runIndex,
    run: (demo) => runWeeklyPayout(demo, runIndex === runCount - 3),
  }))
}

export const payoutSteps: DemoStep[] = [
  { daysAgo: APPROVAL_DAYS_AGO, run: setUpZuriPayouts },
  ...listWeeklySteps(),
  { daysAgo: 1, run: requestKampalaPayout },
  { daysAgo: 0.3, run: (demo) => submitDemoId(demo, 'savanna-home') },
  {
    daysAgo: 0,
    run: ({ context }) =>
      setPayoutSchedule(
        context,
        getDemoShop(context, 'zuri-threads'),
        'weekly',
      ),
  },
]
