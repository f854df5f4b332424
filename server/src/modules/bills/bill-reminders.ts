import { and, eq, lte, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { runInBatches } from '../../db/batches.js'
import { bills, jobRuns, type Bill } from '../../db/schema/bills.js'
import { businesses } from '../../db/schema/businesses.js'
import { publishEvent } from '../../db/transaction.js'
import {
  addToDate,
  getLocalDate,
  getLocalDateTime,
  getTimestamp,
} from '../../lib/dates.js'
import { OPEN_FOR_SALES_CONDITION } from '../businesses/businesses.js'
import { isBeingPaid } from '../payments/payment-progress.js'
import { queuePaymentRequest } from './bill-texts.js'
import { getBillById } from './bills.js'

/** Days from the due date, ascending. */
const REMINDER_OFFSETS_DAYS = [-2, 1, 3]

/** Local times, `HH:mm`. */
const SENDING_WINDOW = { start: '09:00', end: '20:00' }

export const REMINDER_JOB_NAME = 'send-bill-reminders'

/** The start of the first reminder day after `timestamp`, or null. Earlier reminders are thereby skipped. */
export function getNextReminderTime(
  dueDate: string,
  timestamp: number,
  timeZone: string,
): number | null {
  const today = getLocalDate(timestamp, timeZone)
  const reminderDate = REMINDER_OFFSETS_DAYS.map((offsetDays) =>
    addToDate(dueDate, offsetDays, 'day'),
  ).find((date) => date > today)
  return reminderDate ? getTimestamp(reminderDate, '00:00', timeZone) : null
}

export function markOverdueBills(context: Context): Promise<void> {
  const isOverdue = and(
    // Literal, so that SQLite can match the partial index.
    sql`status = 'sent'`,
    lte(bills.overdueAt, context.clock.now()),
  )
  const dueRows = context.db
    .select({ id: bills.id, businessId: bills.businessId })
    .from(bills)
    .where(isOverdue)
    .all()
  return runInBatches(context, dueRows, ({ id, businessId }) => {
    context.db
      .update(bills)
      .set({ status: 'overdue' })
      .where(and(eq(bills.id, id), isOverdue))
      .run()
    publishEvent(context, 'business:updated', { businessId })
  })
}

export function sendBillReminders(context: Context): Promise<void> {
  const now = context.clock.now()
  const previousRunAt = recordRun(context)
  const dueRows = context.db
    .select({ id: bills.id, timeZone: businesses.timeZone })
    .from(bills)
    .innerJoin(businesses, eq(businesses.id, bills.businessId))
    .where(and(lte(bills.nextReminderAt, now), OPEN_FOR_SALES_CONDITION))
    .all()
  return runInBatches(context, dueRows, ({ id, timeZone }) => {
    const bill = getBillById(context, id)
    const isDue = bill.nextReminderAt !== null && bill.nextReminderAt <= now
    const lastCheckAt = Math.max(previousRunAt, bill.createdAt)
    if (
      isDue &&
      isSendingTime(now, lastCheckAt, timeZone) &&
      !isBeingPaid(context, id)
    )
      sendLatestReminder(context, bill, timeZone)
  })
}

/** Returns the time of the previous run, or 0. */
function recordRun({ db, clock }: Context): number {
  const previousRun = db
    .select()
    .from(jobRuns)
    .where(eq(jobRuns.name, REMINDER_JOB_NAME))
    .get()
  const run = { name: REMINDER_JOB_NAME, ranAt: clock.now() }
  db.insert(jobRuns)
    .values(run)
    .onConflictDoUpdate({ target: jobRuns.name, set: run })
    .run()
  return previousRun?.ranAt ?? 0
}

/** A scheduler that missed a whole day may also miss the next SENDING_WINDOW, so it sends at once. */
function isSendingTime(
  now: number,
  lastCheckAt: number,
  timeZone: string,
): boolean {
  const [today = '', time = ''] = getLocalDateTime(now, timeZone).split(' ')
  const hasMissedDay =
    getLocalDate(lastCheckAt, timeZone) < addToDate(today, -1, 'day')
  return (
    hasMissedDay || (time >= SENDING_WINDOW.start && time < SENDING_WINDOW.end)
  )
}

function sendLatestReminder(
  context: Context,
  bill: Bill,
  timeZone: string,
): void {
  const now = context.clock.now()
  const today = getLocalDate(now, timeZone)
  const reachedOffsets = REMINDER_OFFSETS_DAYS.filter(
    (offsetDays) => addToDate(bill.dueDate, offsetDays, 'day') <= today,
  )
  queuePaymentRequest(context, bill, Math.max(...reachedOffsets))
  context.db
    .update(bills)
    .set({ nextReminderAt: getNextReminderTime(bill.dueDate, now, timeZone) })
    .where(eq(bills.id, bill.id))
    .run()
}
