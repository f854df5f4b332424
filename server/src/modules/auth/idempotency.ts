import { and, eq } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { idempotencyKeys } from '../../db/schema/users.js'
import { AppError } from '../../lib/errors.js'

export interface IdempotentRequest {
  userId: string
  key: string
  requestHash: string
}

/** Returns the response of the request that first used this key, if one succeeded. */
export function findStoredResponse(
  context: Context,
  request: IdempotentRequest,
): { response: unknown } | undefined {
  const stored = context.db
    .select()
    .from(idempotencyKeys)
    .where(
      and(
        eq(idempotencyKeys.userId, request.userId),
        eq(idempotencyKeys.key, request.key),
      ),
    )
    .get()
  if (stored && stored.requestHash !== request.requestHash) {
    throw new AppError(
      'idempotency_key_reused',
      'This Idempotency-Key was used for a different request',
    )
  }
  return stored
}

export function storeResponse(
  context: Context,
  request: IdempotentRequest,
  response: unknown,
): void {
  context.db
    .insert(idempotencyKeys)
    .values({ ...request, response })
    .run()
}
