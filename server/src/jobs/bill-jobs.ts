import {
  markOverdueBills,
  REMINDER_JOB_NAME,
  sendBillReminders,
} from '../modules/bills/bill-reminders.js'
import {
  billTextTask,
  deliverPaymentRequest,
  setBillTextStatus,
} from '../modules/bills/bill-texts.js'
import { raiseActionItem } from '../modules/notifications/action-items.js'
import { defineTaskHandler, type Job } from './job.js'

export const billJobs: Job[] = [
  { name: 'mark-overdue-bills', intervalSeconds: 60, run: markOverdueBills },
  { name: REMINDER_JOB_NAME, intervalSeconds: 60, run: sendBillReminders },
]

export const billHandlers = [
  defineTaskHandler(billTextTask, {
    run: deliverPaymentRequest,
    onFailure: (context, { textId }, subject) => {
      setBillTextStatus(context, textId, 'failed')
      if (subject) raiseActionItem(context, subject, 'message_failed')
    },
  }),
]
