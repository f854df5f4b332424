import type { Context } from '../../context.js'
import type { OnlineMethod } from '../../db/schema/payments.js'
import { AppError } from '../../lib/errors.js'
import type { Providers } from '../../providers/providers.js'

export const MAX_MPESA_AMOUNT = 250_000_00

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

/** Leaves out M-Pesa over its limit, unless it is the only method: its refusal then explains the limit. */
export function listMethodsForAmount(
  context: Context,
  amount: number,
  currency: string,
): OnlineMethod[] {
  const methods = listOnlineMethods(context, currency)
  return amount > MAX_MPESA_AMOUNT && methods.includes('card')
    ? ['card']
    : methods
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
