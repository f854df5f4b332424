import { billHandlers } from './bill-jobs.js'
import type { TaskHandler } from './job.js'
import { marketingHandlers } from './marketing-jobs.js'
import { messageHandlers } from './message-handlers.js'
import { payLinkHandlers } from './pay-link-jobs.js'
import { paymentHandlers } from './payment-jobs.js'
import { payoutHandlers } from './payout-jobs.js'

export const TASK_HANDLERS: TaskHandler[] = [
  ...messageHandlers,
  ...paymentHandlers,
  ...marketingHandlers,
  ...payLinkHandlers,
  ...payoutHandlers,
  ...billHandlers,
]
