import {
  recordDeliveryDone,
  recordDeliveryFailed,
  sendCampaignEmail,
} from '../modules/campaigns/campaign-deliveries.js'
import {
  campaignBatchTask,
  campaignEmailTask,
  queueNextBatch,
} from '../modules/campaigns/campaign-sending.js'
import { restockTask } from '../modules/inventory/stock.js'
import { raiseActionItem } from '../modules/notifications/action-items.js'
import {
  queueDueRestockTasks,
  queueRestockEmails,
} from '../modules/restock-requests/restock-emails.js'
import { defineTaskHandler, type Job } from './job.js'

export const marketingJobs: Job[] = [
  {
    name: 'queue-due-restock-tasks',
    intervalSeconds: 300,
    run: queueDueRestockTasks,
  },
]

export const marketingHandlers = [
  defineTaskHandler(restockTask, {
    run: (context, { variantId }) => queueRestockEmails(context, variantId),
  }),

  defineTaskHandler(campaignBatchTask, {
    run: queueNextBatch,
    onFailure: (context, _key, subject) => {
      if (subject) raiseActionItem(context, subject, 'message_failed')
    },
  }),

  defineTaskHandler(campaignEmailTask, {
    run: sendCampaignEmail,
    onSuccess: recordDeliveryDone,
    onFailure: (context, delivery, subject) => {
      recordDeliveryFailed(context, delivery)
      if (subject) raiseActionItem(context, subject, 'message_failed')
    },
  }),
]
