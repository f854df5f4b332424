import { z } from 'zod'
import type { Context } from '../../../context.js'
import { ONLINE_METHODS, type Payment } from '../../../db/schema/payments.js'
import { requirePhone } from '../../../lib/phone.js'
import { parseInput } from '../../../lib/validation.js'
import type { PaymentChoice } from '../../../modules/payments/attempts.js'
import { findClaimablePayment } from '../../../modules/payments/payment-progress.js'
import { listPayments } from '../../../modules/payments/payments.js'
import { claimReceipt } from '../../../modules/settlement/receipt-claims.js'
import { getFormValues } from '../form-state.js'

interface PaymentFormTarget {
  payableId: string
  /** The path of the page that shows the panel. */
  url: string
  defaultPhone: string | null
  startPayment: (choice: PaymentChoice) => Promise<Payment>
}

const choiceSchema = z.object({
  paymentMethod: z.enum(ONLINE_METHODS),
  phone: z.string().trim().max(40).default(''),
})

function parsePaymentChoice(
  context: Context,
  body: unknown,
  { payableId, defaultPhone }: PaymentFormTarget,
): PaymentChoice {
  if (getFormValues(body).intent === 'resend') {
    return {
      method: 'mpesa',
      phone: listPayments(context, payableId).at(-1)?.phone ?? defaultPhone,
    }
  }
  const { paymentMethod: method, phone } = parseInput(choiceSchema, body ?? {})
  if (method === 'card') return { method, phone: null }
  return {
    method,
    phone: phone ? requirePhone(phone, 'KE', 'phone') : defaultPhone,
  }
}

/** Applies any of PaymentPanel's forms, and returns where the payer goes next: the card page, or `target.url`. */
export async function submitPaymentForm(
  context: Context,
  body: unknown,
  target: PaymentFormTarget,
): Promise<string> {
  const { receipt } = getFormValues(body)
  if (receipt !== undefined) {
    claimReceipt(
      context,
      findClaimablePayment(context, target.payableId),
      receipt,
    )
    return target.url
  }
  const payment = await target.startPayment(
    parsePaymentChoice(context, body, target),
  )
  return payment.checkoutUrl ?? target.url
}
