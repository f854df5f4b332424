import type { Context } from '../../context.js'
import type { Business } from '../../db/schema/businesses.js'
import type { Payout, PayoutDestination } from '../../db/schema/payouts.js'
import { listOnlineMethods } from '../payments/payment-methods.js'

/** Daraja's limit for AccountReference. It may refuse or truncate a longer one. */
const MAX_PAYBILL_ACCOUNT_LENGTH = 13

/** The operator transfers by hand whatever Daraja cannot send. */
export function getPayoutChannel(
  context: Context,
  business: Business,
  destination: PayoutDestination,
): Payout['channel'] {
  const hasMpesa = listOnlineMethods(context, business.currency).includes(
    'mpesa',
  )
  const isReachable =
    destination.type === 'mpesa' ||
    destination.accountNumber.length <= MAX_PAYBILL_ACCOUNT_LENGTH
  return hasMpesa && isReachable ? 'mpesa' : 'operator'
}
