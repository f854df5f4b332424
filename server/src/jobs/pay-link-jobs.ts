import { recordTextFailed } from '../modules/orders/order-texts.js'
import { sendPayLinkReminders } from '../modules/pay-links/pay-link-reminders.js'
import {
  deliverPayLinkText,
  payLinkTask,
} from '../modules/pay-links/pay-links.js'
import { defineTaskHandler, type Job } from './job.js'

export const payLinkJobs: Job[] = [
  {
    name: 'send-pay-link-reminders',
    intervalSeconds: 60,
    run: sendPayLinkReminders,
  },
]

export const payLinkHandlers = [
  defineTaskHandler(payLinkTask, {
    run: deliverPayLinkText,
    onFailure: (context, message) =>
      recordTextFailed(context, message.orderId, message),
  }),
]
