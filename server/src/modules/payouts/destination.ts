import { and, eq } from 'drizzle-orm'
import { isDeepStrictEqual } from 'node:util'
import type { Context } from '../../context.js'
import type { Business } from '../../db/schema/businesses.js'
import {
  payouts,
  payoutSettings,
  type PayoutDestination,
} from '../../db/schema/payouts.js'
import { isInKenya } from '../../lib/countries.js'
import { DAY_MS } from '../../lib/dates.js'
import { createFieldError } from '../../lib/errors.js'
import { isKenyanPhone, maskPhone, requirePhone } from '../../lib/phone.js'
import { normalizeTypedValue } from '../../lib/typed-value.js'
import { alertOwner } from '../notifications/notify.js'
import { KENYAN_BANK_PAYBILLS } from './kenyan-banks.js'
import { getPayoutChannel } from './payout-channel.js'
import { createPayoutMessage } from './payout-messages.js'
import { getPayoutSettings, updatePayoutSettings } from './payout-settings.js'

const DESTINATION_CHANGE_DELAY_MS = DAY_MS

const KENYAN_ACCOUNT_NUMBER = /^\d{6,20}$/
/** Long enough for an IBAN. */
const OTHER_ACCOUNT_NUMBER = /^[A-Z\d]{5,34}$/

/** Normalizes a destination as typed, or throws a field error. */
export function parseDestination(
  business: Business,
  typed: PayoutDestination,
): PayoutDestination {
  const isKenyan = isInKenya(business)
  if (typed.type === 'mpesa') {
    if (!isKenyan) throw createFieldError({ type: 'invalid' })
    const phone = requirePhone(typed.phone, business.country, 'phone')
    if (!isKenyanPhone(phone))
      throw createFieldError({ phone: 'kenyan_phone_required' })
    return { type: 'mpesa', phone }
  }
  const { bankName, accountName } = typed
  if (isKenyan && !KENYAN_BANK_PAYBILLS.has(bankName))
    throw createFieldError({ bankName: 'invalid' })
  const accountNumber = normalizeTypedValue(typed.accountNumber)
    .replace(/[ \p{Pd}]/gu, '')
    .toUpperCase()
  const pattern = isKenyan ? KENYAN_ACCOUNT_NUMBER : OTHER_ACCOUNT_NUMBER
  if (!pattern.test(accountNumber))
    throw createFieldError({ accountNumber: 'invalid_account_number' })
  return { type: 'bank', bankName, accountName, accountNumber }
}

/** The caller has verified a one-time code. A change holds every unsubmitted payout, which then goes to `destination`. */
export function setPayoutDestination(
  context: Context,
  business: Business,
  destination: PayoutDestination,
): void {
  const previous = getPayoutSettings(context, business).destination
  if (isDeepStrictEqual(previous, destination)) return
  updatePayoutSettings(context, business, {
    destination,
    heldUntil: previous ? context.clock.now() + DESTINATION_CHANGE_DELAY_MS : 0,
  })
  context.db
    .update(payouts)
    .set({
      destination,
      channel: getPayoutChannel(context, business, destination),
    })
    .where(
      and(eq(payouts.status, 'queued'), eq(payouts.businessId, business.id)),
    )
    .run()
  alertOwner(
    context,
    business,
    createPayoutMessage(
      previous ? 'destinationChanged' : 'destinationAdded',
      business,
      { destination },
    ),
  )
}

/** Past payouts keep the last digits, which tie them to a provider's statement. */
export function erasePayoutDestinations(
  { db }: Context,
  businessId: string,
): void {
  db.delete(payoutSettings)
    .where(eq(payoutSettings.businessId, businessId))
    .run()
  const pastPayouts = db
    .select()
    .from(payouts)
    .where(eq(payouts.businessId, businessId))
    .all()
  for (const { id, destination } of pastPayouts) {
    db.update(payouts)
      .set({ destination: maskDestination(destination) })
      .where(eq(payouts.id, id))
      .run()
  }
}

function maskDestination(destination: PayoutDestination): PayoutDestination {
  return destination.type === 'mpesa'
    ? { ...destination, phone: maskPhone(destination.phone) }
    : {
        ...destination,
        accountName: '',
        accountNumber: destination.accountNumber.slice(-4),
      }
}
