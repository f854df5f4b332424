import {
  payoutTask,
  scheduleDuePayouts,
} from '../modules/payouts/schedule-payouts.js'
import {
  flagUnresolvedPayouts,
  submitPayout,
  submitQueuedPayouts,
} from '../modules/payouts/submit-payout.js'
import { defineTaskHandler, type Job } from './job.js'

export const payoutJobs: Job[] = [
  {
    name: 'schedule-due-payouts',
    intervalSeconds: 15,
    run: scheduleDuePayouts,
  },
  {
    name: 'submit-queued-payouts',
    intervalSeconds: 15,
    run: submitQueuedPayouts,
  },
  {
    name: 'flag-unresolved-payouts',
    intervalSeconds: 60,
    run: flagUnresolvedPayouts,
  },
]

export const payoutHandlers = [
  defineTaskHandler(payoutTask, {
    run: async (context, { payoutId }) => {
      await submitPayout(context, payoutId)
    },
  }),
]
