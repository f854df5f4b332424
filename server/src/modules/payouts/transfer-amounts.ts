import type { Business } from '../../db/schema/businesses.js'
import { isInKenya } from '../../lib/countries.js'
import { getAmountStep } from '../../lib/money.js'

const KENYAN_LIMITS = { minAmount: 100_00, maxAmount: 250_000_00 }
const BANK_TRANSFER_LIMITS = { minAmount: 1, maxAmount: Infinity }

type Payee = Pick<Business, 'country' | 'currency'>

export function getTransferLimits(business: Payee): typeof KENYAN_LIMITS {
  return isInKenya(business) ? KENYAN_LIMITS : BANK_TRANSFER_LIMITS
}

/** Cents, and a remainder under the minimum, are left out and carry forward. */
export function splitIntoTransfers(business: Payee, balance: number): number[] {
  const { minAmount, maxAmount } = getTransferLimits(business)
  const amounts: number[] = []
  let remainder = balance - (balance % getAmountStep(business.currency))
  while (remainder >= minAmount) {
    const amount = Math.min(remainder, maxAmount)
    amounts.push(amount)
    remainder -= amount
  }
  return amounts
}

/** The part of `balance` that can be paid out. */
export function getPayableAmount(business: Payee, balance: number): number {
  return splitIntoTransfers(business, balance).reduce(
    (sum, amount) => sum + amount,
    0,
  )
}
