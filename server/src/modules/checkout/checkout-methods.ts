import type { Context } from '../../context.js'
import type { Business } from '../../db/schema/businesses.js'
import type { PaymentMethod } from '../../db/schema/orders.js'
import { isInKenya } from '../../lib/countries.js'
import { listOnlineMethods } from '../payments/payment-methods.js'

/** Outside Kenya a site order goes to WhatsApp, and is saved as a cash order. */
export function listCheckoutMethods(
  context: Context,
  business: Business,
): PaymentMethod[] {
  return isInKenya(business)
    ? listManualOrderMethods(context, business)
    : ['cod']
}

export function listManualOrderMethods(
  context: Context,
  business: Business,
): PaymentMethod[] {
  return [...listOnlineMethods(context, business.currency), 'cod']
}
