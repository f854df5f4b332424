import {
  deliverDispatchText,
  dispatchTextTask,
} from '../modules/delivery/dispatch-texts.js'
import { raiseActionItem } from '../modules/notifications/action-items.js'
import {
  recordTextFailed,
  recordTextSent,
} from '../modules/orders/order-texts.js'
import { emailTask, pushTask, smsTask } from '../modules/outbox/messages.js'
import { defineTaskHandler } from './job.js'

export const messageHandlers = [
  defineTaskHandler(smsTask, {
    run: (context, message) => context.providers.sms.sendSms(message),
    onSuccess: (context, message, subject) => {
      if (subject?.type === 'order')
        recordTextSent(context, subject.id, message)
    },
    onFailure: (context, message, subject) => {
      if (subject?.type === 'order')
        recordTextFailed(context, subject.id, message)
      else if (subject) raiseActionItem(context, subject, 'message_failed')
    },
  }),

  defineTaskHandler(dispatchTextTask, {
    run: deliverDispatchText,
    onFailure: (context, message) =>
      recordTextFailed(context, message.orderId, message),
  }),

  defineTaskHandler(emailTask, {
    run: (context, message) => context.providers.email.sendEmail(message),
    onFailure: (context, _message, subject) => {
      if (subject) raiseActionItem(context, subject, 'message_failed')
    },
  }),

  defineTaskHandler(pushTask, {
    run: (context, { userId, notification }) =>
      context.providers.push.sendPush(userId, notification),
  }),
]
