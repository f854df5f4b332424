import type { EventBus } from '../../lib/event-bus.js'
import type { PushSender } from './push-sender.js'

/** Publishes to the user's open Socket.IO connections, so only a running app is reached. */
export function createSocketPushSender(events: EventBus): PushSender {
  return {
    async sendPush(userId, notification) {
      events.emit('notification:new', { userId, notification })
    },
  }
}
