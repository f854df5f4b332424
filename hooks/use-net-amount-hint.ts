import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { getNetAmountsOptions } from '@/api/generated/@tanstack/react-query.gen'
import { parseMoney } from '@/utils/money'

import { useActiveBusiness } from './use-active-business'
import { useDebouncedValue } from './use-debounced-value'
import { useMoney } from './use-money'

const DEBOUNCE_MS = 300
const CACHE_TIME_MS = 60_000

/** The "You receive" line for a typed price. Undefined for an invalid price, or without the server's answer. */
export function useNetAmountHint(priceText: string): string | undefined {
  const { t } = useTranslation('products')
  const business = useActiveBusiness()
  const { formatMoney } = useMoney()
  const result = parseMoney(useDebouncedValue(priceText, DEBOUNCE_MS), business)
  const price = 'amount' in result ? result.amount : 0
  const { data, isPlaceholderData, isFetching } = useQuery({
    ...getNetAmountsOptions({
      path: { businessId: business.id },
      query: { price },
    }),
    enabled: price > 0,
    gcTime: CACHE_TIME_MS,
    // Keeps the line, and so the layout, in place between keystrokes.
    placeholderData: keepPreviousData,
  })

  const online = data?.online[0]
  if (!online || (isPlaceholderData && !isFetching)) return undefined
  return t(`price.net.${online.method}`, {
    online: formatMoney(online.net),
    cash: formatMoney(data.cash),
  })
}
