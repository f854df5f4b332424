import type { Context } from '../../context.js'
import type { Business } from '../../db/schema/businesses.js'
import type { RiderLink } from '../../db/schema/delivery.js'
import type { Order } from '../../db/schema/orders.js'
import { runTransaction } from '../../db/transaction.js'
import { getTranslator } from '../../i18n/index.js'
import { AppError, createFieldError } from '../../lib/errors.js'
import { parseAmount } from '../../lib/money.js'
import { requirePhone } from '../../lib/phone.js'
import { assertOpenForSales, getBusiness } from '../businesses/businesses.js'
import {
  createOrderAttempt,
  submitOrderAttempt,
} from '../checkout/order-payment.js'
import { processImage, saveImage } from '../media/images.js'
import { getAmountDue } from '../orders/order-state.js'
import { getOrderById } from '../orders/order-store.js'
import { markDelivered, markDeliveryFailed } from './close-delivery.js'
import { getShopLanguage } from './dispatch-texts.js'
import { getRiderLink } from './rider-links.js'

export const FAILURE_REASONS = [
  'unreachable',
  'address_not_found',
  'refused',
  'no_money',
  'other',
] as const

export interface RiderVisit {
  link: RiderLink
  order: Order
  business: Business
}

interface DeliveredForm {
  /** As typed. Absent when the page showed nothing to collect. */
  cash?: string
  /** The rider's answer after learning that the buyer had paid by M-Pesa meanwhile. */
  extraCash?: 'none' | 'kept'
  photo?: Buffer
}

/** The link may be closed. */
export function getRiderVisit(context: Context, token: string): RiderVisit {
  const link = getRiderLink(context, token)
  const order = getOrderById(context, link.orderId)
  return { link, order, business: getBusiness(context, order.businessId) }
}

function getOpenVisit(context: Context, token: string): RiderVisit {
  const visit = getRiderVisit(context, token)
  if (visit.link.status !== 'open') {
    throw new AppError(
      'link_expired',
      `The rider link is ${visit.link.status}, not open`,
    )
  }
  return visit
}

export async function reportDelivered(
  context: Context,
  token: string,
  form: DeliveredForm,
): Promise<void> {
  readCashCollected(getOpenVisit(context, token).order, form)
  const photo =
    form.photo &&
    (await processImage(context, form.photo, { visibility: 'private' }))
  runTransaction(context, () => {
    // A second submission or an M-Pesa callback may have committed while the photo was processed.
    const { order } = getOpenVisit(context, token)
    markDelivered(context, order.id, {
      cashCollected: readCashCollected(order, form),
      proofImageId: photo && saveImage(context, order.businessId, photo).id,
    })
  })
}

/** A page that was opened before M-Pesa confirmed still submits its prefilled cash, so the rider must say what happened. */
function readCashCollected(
  order: Order,
  { cash, extraCash }: DeliveredForm,
): number {
  const isDue = getAmountDue(order) > 0
  const hasCash = extraCash ? extraCash === 'kept' : Boolean(cash?.trim())
  if (!isDue && !hasCash) return 0
  const amount = parseAmount(cash ?? '', order.currency, 'cash')
  if (amount > order.total) throw createFieldError({ cash: 'too_large' })
  if (!isDue && amount > 0 && extraCash !== 'kept') {
    throw new AppError(
      'nothing_due',
      `Order ${order.id} is paid, but cash ${amount} was reported`,
    )
  }
  return amount
}

export function reportFailed(
  context: Context,
  token: string,
  {
    reason,
    details,
  }: { reason: (typeof FAILURE_REASONS)[number]; details: string },
): void {
  const { order, business } = getOpenVisit(context, token)
  if (reason === 'other' && details === '')
    throw createFieldError({ details: 'required' })
  const t = getTranslator(getShopLanguage(context, business), 'delivery')
  const sentences =
    reason === 'other' ? [details] : [t(`failureReasons.${reason}`), details]
  markDeliveryFailed(context, order.id, sentences.filter(Boolean).join('. '))
}

/** Sends an M-Pesa prompt for the total. Only its callback changes what is due. */
export async function requestDoorPayment(
  context: Context,
  token: string,
  typedPhone: string,
): Promise<void> {
  const { order, business } = getOpenVisit(context, token)
  if (getAmountDue(order) === 0) return
  assertOpenForSales(business)
  const phone = requirePhone(typedPhone, business.country, 'phone')
  const payment = runTransaction(context, () =>
    createOrderAttempt(context, order, { method: 'mpesa', phone }),
  )
  await submitOrderAttempt(context, order, payment)
}
