import { billJobs } from './bill-jobs.js'
import { cleanupJobs } from './cleanup-jobs.js'
import type { Job } from './job.js'
import { marketingJobs } from './marketing-jobs.js'
import { mediaJobs } from './media-jobs.js'
import { payLinkJobs } from './pay-link-jobs.js'
import { paymentJobs } from './payment-jobs.js'
import { payoutJobs } from './payout-jobs.js'
import { planJobs } from './plan-jobs.js'

export const JOBS: Job[] = [
  ...cleanupJobs,
  ...paymentJobs,
  ...mediaJobs,
  ...marketingJobs,
  ...payLinkJobs,
  ...payoutJobs,
  ...billJobs,
  ...planJobs,
]
