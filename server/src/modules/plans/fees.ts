import type { PlanId } from '../../db/schema/businesses.js'
import type { OnlineMethod } from '../../db/schema/payments.js'
import { applyBasisPoints } from '../../lib/money.js'
import { PLANS } from './plans.js'

export const PROCESSOR_FEE_BASIS_POINTS: Record<OnlineMethod, number> = {
  mpesa: 150,
  card: 290,
}

export interface Fees {
  processorFeeBasisPoints: number
  processorFee: number
  platformFeeBasisPoints: number
  platformFee: number
  net: number
}

export function calculateFees(
  amount: number,
  method: OnlineMethod,
  plan: PlanId,
): Fees {
  const processorFeeBasisPoints = PROCESSOR_FEE_BASIS_POINTS[method]
  const { platformFeeBasisPoints } = PLANS[plan]
  const processorFee = applyBasisPoints(amount, processorFeeBasisPoints)
  const platformFee = applyBasisPoints(amount, platformFeeBasisPoints)
  return {
    processorFeeBasisPoints,
    processorFee,
    platformFeeBasisPoints,
    platformFee,
    net: amount - processorFee - platformFee,
  }
}
