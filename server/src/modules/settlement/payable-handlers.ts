import type { PayableType, Payment } from '../../db/schema/payments.js'
import { requireFound } from '../../lib/errors.js'
import { orderHandler } from './order-handler.js'
import type { PayableHandler } from './payable-handler.js'

const HANDLERS: Partial<Record<PayableType, PayableHandler>> = {
  order: orderHandler,
}

export function getPayableHandler({ payableType }: Payment): PayableHandler {
  return requireFound(HANDLERS[payableType], `A handler for ${payableType}`)
}
