import { deleteExpiredCodes } from '../modules/auth/one-time-codes.js'
import { deleteExpiredSessions } from '../modules/auth/sessions.js'
import { deleteExpiredDiscountReservations } from '../modules/discounts/redemption.js'
import { deleteExpiredStockReservations } from '../modules/inventory/reservations.js'
import { deleteExpiredCounters } from '../modules/rate-limits/rate-limits.js'
import type { Job } from './job.js'

export const cleanupJobs: Job[] = [
  {
    name: 'delete-expired-codes',
    intervalSeconds: 3_600,
    run: deleteExpiredCodes,
  },
  {
    name: 'delete-expired-sessions',
    intervalSeconds: 3_600,
    run: deleteExpiredSessions,
  },
  {
    name: 'delete-expired-counters',
    intervalSeconds: 3_600,
    run: deleteExpiredCounters,
  },
  {
    name: 'delete-expired-stock-reservations',
    intervalSeconds: 3_600,
    run: deleteExpiredStockReservations,
  },
  {
    name: 'delete-expired-discount-reservations',
    intervalSeconds: 3_600,
    run: deleteExpiredDiscountReservations,
  },
]
