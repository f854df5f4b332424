import { useMemo } from 'react'

import { formatAmount, formatMoney } from '@/utils/money'

import { useActiveBusiness } from './use-active-business'

interface MoneyFormatters {
  /** `KES 1,500` */
  formatMoney: (amount: number) => string
  /** `1,500` */
  formatAmount: (amount: number) => string
}

/** Formats minor units in the active business's currency. */
export function useMoney(): MoneyFormatters {
  const { currency, currencyExponent } = useActiveBusiness()
  return useMemo(() => {
    const format = { currency, currencyExponent }
    return {
      formatMoney: (amount) => formatMoney(amount, format),
      formatAmount: (amount) => formatAmount(amount, format),
    }
  }, [currency, currencyExponent])
}
