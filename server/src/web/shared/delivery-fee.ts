import type { TFunction } from 'i18next'
import { formatMoney } from '../../lib/money.js'

export function formatDeliveryFee(
  t: TFunction<'web'>,
  fee: number,
  currency: string,
): string {
  return fee === 0 ? t('amounts.free') : formatMoney(fee, currency)
}
