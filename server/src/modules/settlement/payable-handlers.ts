import type { PayableType, Payment } from '../../db/schema/payments.js'
import { billHandler } from './bill-handler.js'
import { orderHandler } from './order-handler.js'
import type { PayableHandler } from './payable-handler.js'
import { planHandler } from './plan-handler.js'

const HANDLERS: Record<PayableType, PayableHandler> = {
  order: orderHandler,
  bill: billHandler,
  plan: planHandler,
}

export function getPayableHandler({ payableType }: Payment): PayableHandler {
  return HANDLERS[payableType]
}
