import { randomUUID } from 'node:crypto'
import type { Context } from '../../context.js'
import {
  subscribers,
  type Subscriber,
} from '../../db/schema/email-marketing.js'
import { createToken } from '../../lib/tokens.js'

export function addSubscriber(
  context: Context,
  businessId: string,
  { email, source }: Pick<Subscriber, 'email' | 'source'>,
): void {
  const consent = {
    source,
    unsubscribed: false,
    consentedAt: context.clock.now(),
  }
  context.db
    .insert(subscribers)
    .values({
      id: randomUUID(),
      businessId,
      email,
      unsubscribeToken: createToken(),
      ...consent,
    })
    .onConflictDoUpdate({
      target: [subscribers.businessId, subscribers.email],
      set: consent,
    })
    .run()
}
