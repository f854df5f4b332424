import dayjs from 'dayjs'
import { eq } from 'drizzle-orm'
import type { Context } from '../../context.js'
import type { Business } from '../../db/schema/businesses.js'
import {
  payoutSettings,
  type PayoutSchedule,
  type PayoutSettings,
} from '../../db/schema/payouts.js'
import {
  addToDate,
  getLocalDate,
  getMonthStart,
  getTimestamp,
} from '../../lib/dates.js'

const DEFAULT_SCHEDULE: PayoutSchedule = 'weekly'
const RUN_TIME = '09:00'
const MONDAY = 1

const IS_RUN_DATE: Record<PayoutSchedule, (date: string) => boolean> = {
  daily: () => true,
  weekly: (date) => dayjs(date).day() === MONDAY,
  monthly: (date) => date === getMonthStart(date),
}

/** The schedule's first run that is later than `timestamp`. */
export function getNextRunTime(
  schedule: PayoutSchedule,
  timestamp: number,
  timeZone: string,
): number {
  let date = getLocalDate(timestamp, timeZone)
  while (
    !IS_RUN_DATE[schedule](date) ||
    getTimestamp(date, RUN_TIME, timeZone) <= timestamp
  ) {
    date = addToDate(date, 1, 'day')
  }
  return getTimestamp(date, RUN_TIME, timeZone)
}

export function getPayoutSettings(
  context: Context,
  business: Business,
): PayoutSettings {
  const stored = context.db
    .select()
    .from(payoutSettings)
    .where(eq(payoutSettings.businessId, business.id))
    .get()
  return (
    stored ?? {
      businessId: business.id,
      destination: null,
      heldUntil: 0,
      schedule: DEFAULT_SCHEDULE,
      nextRunAt: getNextRunTime(
        DEFAULT_SCHEDULE,
        context.clock.now(),
        business.timeZone,
      ),
    }
  )
}

export function updatePayoutSettings(
  context: Context,
  business: Business,
  changes: Partial<Omit<PayoutSettings, 'businessId'>>,
): void {
  context.db
    .insert(payoutSettings)
    .values({ ...getPayoutSettings(context, business), ...changes })
    .onConflictDoUpdate({ target: payoutSettings.businessId, set: changes })
    .run()
}

/** The next run is counted from now, so runs that were missed are never made up one by one. */
export function setPayoutSchedule(
  context: Context,
  business: Business,
  schedule: PayoutSchedule,
): void {
  updatePayoutSettings(context, business, {
    schedule,
    nextRunAt: getNextRunTime(schedule, context.clock.now(), business.timeZone),
  })
}
