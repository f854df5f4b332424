import { EventEmitter } from 'node:events'
import type { OutboxRow } from '../db/schema/messaging.js'
import type { PushNotification } from '../providers/push/push-sender.js'

export interface OrderChange {
  businessId: string
  orderId: string
  number: number
  status: string
}

export interface ServerEvents {
  'order:new': [OrderChange]
  'order:updated': [OrderChange]
  /** Data other than an order changed without the seller's request. */
  'business:updated': [{ businessId: string }]
  /** A member changed a product, its stock or a delivery area. */
  'catalog:updated': [{ businessId: string }]
  /** A membership, plan or session ended, so open sockets are authorized again. */
  'access:changed': [{ businessId: string } | { userId: string }]
  'notification:new': [{ userId: string; notification: PushNotification }]
  'outbox:added': [{ lane: OutboxRow['lane'] }]
}

export type EventBus = EventEmitter<ServerEvents>

export function createEventBus(): EventBus {
  return new EventEmitter<ServerEvents>()
}
