import type { Server as HttpServer } from 'node:http'
import { Server, type Socket } from 'socket.io'
import { z } from 'zod'
import type { Context } from '../context.js'
import type { ErrorCode } from '../lib/error-codes.js'
import { findSessionUser } from '../modules/auth/sessions.js'
import { findActiveMembership } from '../modules/members/members.js'

const handshakeSchema = z
  .object({ token: z.string(), businessId: z.string() })
  .catch({ token: '', businessId: '' })

type Authorization =
  | {
      errorCode: Extract<ErrorCode, 'unauthenticated' | 'access_revoked'>
      businessId: string
    }
  | { errorCode: null; businessId: string; userId: string }

/** Each socket joins one room for its business and one for its user, named by their ids. */
export function createSocketServer(
  context: Context,
  httpServer: HttpServer,
): Server {
  const io = new Server(httpServer, {
    cors: { origin: '*' },
    serveClient: false,
    maxHttpBufferSize: 10_000,
  })

  io.use((socket, next) => {
    const { errorCode } = authorizeSocket(context, socket)
    next(errorCode ? new Error(errorCode) : undefined)
  })
  io.on('connection', (socket) => refreshAccess(context, socket))

  const { events } = context
  for (const name of [
    'order:new',
    'order:updated',
    'business:updated',
    'catalog:updated',
  ] as const) {
    events.on(name, (payload: { businessId: string }) =>
      io.to(payload.businessId).emit(name, payload),
    )
  }
  events.on('notification:new', ({ userId, notification }) =>
    io.to(userId).emit('notification:new', notification),
  )
  events.on('access:changed', (change) => {
    const room = 'userId' in change ? change.userId : change.businessId
    for (const socketId of [...(io.sockets.adapter.rooms.get(room) ?? [])]) {
      const socket = io.sockets.sockets.get(socketId)
      if (socket) refreshAccess(context, socket)
    }
  })
  return io
}

function authorizeSocket(context: Context, socket: Socket): Authorization {
  const { token, businessId } = handshakeSchema.parse(socket.handshake.auth)
  const user = findSessionUser(context, token, 'app')
  if (!user) return { errorCode: 'unauthenticated', businessId }
  if (!findActiveMembership(context, user.id, businessId))
    return { errorCode: 'access_revoked', businessId }
  return { errorCode: null, businessId, userId: user.id }
}

function refreshAccess(context: Context, socket: Socket): void {
  const authorization = authorizeSocket(context, socket)
  if (authorization.errorCode === null) {
    void socket.join([authorization.businessId, authorization.userId])
    return
  }
  if (authorization.errorCode === 'access_revoked')
    socket.emit('access:revoked', { businessId: authorization.businessId })
  socket.disconnect()
}
