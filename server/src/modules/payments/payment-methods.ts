import type { Context } from '../../context.js'
import type { OnlineMethod } from '../../db/schema/payments.js'
import { AppError } from '../../lib/errors.js'
import type { Providers } from '../../providers/providers.js'

/** The configured methods that can charge `currency`. Only a Kenyan business prices in KES. */
export function listOnlineMethods(
  { providers }: Context,
  currency: string,
): OnlineMethod[] {
  const methods: OnlineMethod[] = []
  if (providers.mpesa && currency === 'KES') methods.push('mpesa')
  if (providers.card) methods.push('card')
  return methods
}

export function getPaymentProvider<Method extends OnlineMethod>(
  { providers }: Context,
  method: Method,
): NonNullable<Providers[Method]> {
  const provider = providers[method]
  if (!provider)
    throw new AppError(
      'payment_method_unavailable',
      `Provider ${method} is not configured`,
    )
  return provider
}
