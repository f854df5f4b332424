import { reviewExpiringPlans } from '../modules/plan-subscriptions/plan-expiry.js'
import type { Job } from './job.js'

export const planJobs: Job[] = [
  {
    name: 'review-expiring-plans',
    intervalSeconds: 300,
    run: reviewExpiringPlans,
  },
]
