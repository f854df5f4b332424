import { onlineManager } from '@tanstack/react-query'
import { io } from 'socket.io-client'

import { getApiUrl } from '@/api/http-client'

import { hasSendableEdits } from './edit-queue/send-edit'
import { createRefetchScheduler } from './query-refetch'
import { deleteBusinessData } from './session'

interface OrderEvent {
  businessId: string
  orderId: string
  number: number
  status: string
}

export interface SocketEvents {
  'order:new': OrderEvent
  'order:updated': OrderEvent
  'business:updated': { businessId: string }
  'catalog:updated': { businessId: string }
  'notification:new': {
    id: string
    businessId: string
    title: string
    body: string
    path: string
  }
  'access:revoked': { businessId: string }
}

type EventListener = (eventName: string, payload: unknown) => void

const MAX_RECONNECTION_DELAY_MS = 30_000

const listeners = new Set<EventListener>()

/** The listener outlives reconnections. Returns the unsubscriber. */
export function addSocketListener(listener: EventListener): () => void {
  listeners.add(listener)
  return () => void listeners.delete(listener)
}

/** Keeps the business's queries current. Returns the function that disconnects. */
export function connectSocket(token: string, businessId: string): () => void {
  const socket = io(getApiUrl(), {
    auth: { token, businessId },
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    forceNew: true,
  })
  const { scheduleRefetch, stop: stopRefetching } =
    createRefetchScheduler(businessId)

  // Events are not replayed, so anything may have changed before a connection.
  socket.on('connect', scheduleRefetch)
  // The server refused the handshake or closed the socket. The refetch fails for
  // the same reason, which ends the session or removes the business.
  for (const eventName of ['connect_error', 'disconnect']) {
    socket.on(eventName, () => {
      if (!socket.active) void scheduleRefetch()
    })
  }
  socket.onAny((eventName: string, payload: { businessId: string }) => {
    if (eventName === 'access:revoked')
      void deleteBusinessData(payload.businessId)
    // The edit queue refetches when it is empty, not after each item of a bulk add.
    else if (eventName !== 'catalog:updated' || !hasSendableEdits())
      void scheduleRefetch()
    listeners.forEach((listener) => listener(eventName, payload))
  })

  const unsubscribeFromConnectivity = onlineManager.subscribe((isOnline) => {
    // A socket can seem connected for a while after its network is gone.
    // Restarting it also skips the backoff delay, and refetches.
    if (isOnline) socket.disconnect().connect()
  })

  return () => {
    unsubscribeFromConnectivity()
    stopRefetching()
    socket.disconnect()
  }
}
