import type { Business } from '../../db/schema/businesses.js'
import type { PayoutDestination } from '../../db/schema/payouts.js'
import { getTranslator } from '../../i18n/index.js'
import { formatMoney } from '../../lib/money.js'
import { formatPhone } from '../../lib/phone.js'
import type { NotificationContent } from '../notifications/notify.js'

type PayoutMessageKind =
  | 'sent'
  | 'failed'
  | 'cancelled'
  | 'lateSuccess'
  | 'destinationAdded'
  | 'destinationChanged'

/** `M-Pesa 0712 345 678` or `Equity Bank *6789`, in GSM-7 characters. */
export function formatDestination(destination: PayoutDestination): string {
  return destination.type === 'mpesa'
    ? `M-Pesa ${formatPhone(destination.phone)}`
    : `${destination.bankName} *${destination.accountNumber.slice(-4)}`
}

export function createPayoutMessage(
  kind: PayoutMessageKind,
  business: Business,
  {
    destination,
    amount = 0,
  }: { destination: PayoutDestination; amount?: number },
): NotificationContent {
  const values = {
    amount: formatMoney(amount, business.currency),
    destination: formatDestination(destination),
  }
  return {
    path: '/payouts',
    buildText: (language) => {
      const t = getTranslator(language, 'payouts')
      return { title: t(`${kind}.title`), body: t(`${kind}.body`, values) }
    },
  }
}
