import { deleteExpiredInvitations } from '../modules/accounts/invitations.js'
import { deleteExpiredCodes } from '../modules/auth/one-time-codes.js'
import { deleteExpiredSessions } from '../modules/auth/sessions.js'
import { deleteExpiredDiscountReservations } from '../modules/discounts/redemption.js'
import { deleteExpiredStockReservations } from '../modules/inventory/reservations.js'
import { deleteExpiredNotifications } from '../modules/notifications/notification-list.js'
import { deleteExpiredFailedRows } from '../modules/outbox/outbox.js'
import { deleteExpiredCounters } from '../modules/rate-limits/rate-limits.js'
import { deleteExpiredRestockRequests } from '../modules/restock-requests/restock-requests.js'
import type { Job } from './job.js'

const CLEANUP_FUNCTIONS = {
  'delete-expired-codes': deleteExpiredCodes,
  'delete-expired-sessions': deleteExpiredSessions,
  'delete-expired-counters': deleteExpiredCounters,
  'delete-expired-invitations': deleteExpiredInvitations,
  'delete-expired-stock-reservations': deleteExpiredStockReservations,
  'delete-expired-discount-reservations': deleteExpiredDiscountReservations,
  'delete-expired-failed-outbox-rows': deleteExpiredFailedRows,
  'delete-expired-notifications': deleteExpiredNotifications,
  'delete-expired-restock-requests': deleteExpiredRestockRequests,
}

export const cleanupJobs: Job[] = Object.entries(CLEANUP_FUNCTIONS).map(
  ([name, run]) => ({ name, intervalSeconds: 3_600, run }),
)
