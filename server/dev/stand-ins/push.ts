import type {
  PushNotification,
  PushSender,
} from '../../src/providers/push/push-sender.js'
import { createModeControls, deliverInMode, type ModeControls } from './mode.js'
import type { LogStamp, StandIn } from './stand-in.js'

export interface RecordedPush extends PushNotification, LogStamp {
  userId: string
}

export interface PushStandIn extends ModeControls {
  readonly notifications: RecordedPush[]
  /** Also passes each notification to `sender`, so that a running app receives it. */
  forwardTo(sender: PushSender): void
}

export function createPushStandIn(
  createLogStamp: () => LogStamp,
): StandIn<PushSender, PushStandIn> {
  const modeControls = createModeControls()
  const notifications: RecordedPush[] = []
  let nextSender: PushSender | undefined

  return {
    provider: {
      sendPush: (userId, notification) =>
        deliverInMode(modeControls.getMode(), () => {
          notifications.push({ userId, ...notification, ...createLogStamp() })
          return nextSender?.sendPush(userId, notification)
        }),
    },
    controls: {
      ...modeControls,
      notifications,
      forwardTo(sender) {
        nextSender = sender
      },
    },
    reset: () => notifications.splice(0),
  }
}
