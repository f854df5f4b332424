import type { PaymentMethod } from '../../src/db/schema/orders.js'
import { getLocalDate, getTimestamp, MINUTE_MS } from '../../src/lib/dates.js'
import { BUYERS } from './demo-buyers.js'
import {
  DAY_MINUTES,
  HOUR_MINUTES,
  type OrderScenario,
} from './order-scenarios.js'

const TIME_ZONE = 'Africa/Nairobi'

/** One digit per day, ending two days ago: the number of delivered orders. */
const DAILY_ORDER_COUNTS =
  '1011011201111120111121111221112311121232112123212123223'

// Item 10 is sold out and item 11 has a single unit, so neither is ordered.
const BASKETS = [
  [12],
  [5],
  [1, 8],
  [3],
  [9],
  [2],
  [5, 2],
  [6, 8],
  [4, 1],
  [12, 4],
  [5, 4],
]
const METHODS: PaymentMethod[] = [
  'mpesa',
  'mpesa',
  'cod',
  'mpesa',
  'mpesa',
  'cod',
  'card',
]
const LINK_LABELS = [
  undefined,
  'Status Friday',
  undefined,
  'Instagram bio',
  undefined,
  'Instagram bio',
  'Chama WhatsApp group',
  undefined,
]

function pickCyclically<Value>(values: Value[], index: number): Value {
  return values[index % values.length] as Value
}

export function listPastScenarios(): OrderScenario[] {
  const now = Date.now()
  const midnight = getTimestamp(
    getLocalDate(now, TIME_ZONE),
    '00:00',
    TIME_ZONE,
  )
  const minutesSinceMidnight = Math.floor((now - midnight) / MINUTE_MS)
  const minutesAgoList = Array.from(DAILY_ORDER_COUNTS).flatMap(
    (digit, dayIndex) =>
      Array.from({ length: Number(digit) }, (_, orderIndex) => {
        const daysAgo = DAILY_ORDER_COUNTS.length + 1 - dayIndex
        const minuteOfDay =
          (9 + 3 * orderIndex) * HOUR_MINUTES + ((dayIndex * 37) % 150)
        return daysAgo * DAY_MINUTES + minutesSinceMidnight - minuteOfDay
      }),
  )
  return minutesAgoList.map((minutesAgo, index) => {
    const method = pickCyclically(METHODS, index)
    return {
      minutesAgo,
      method,
      buyer: pickCyclically(
        Object.values(BUYERS),
        index + Math.floor(index / 5) ** 2,
      ),
      itemNumbers: pickCyclically(BASKETS, index),
      isFromChat: method !== 'card' && index % 4 === 0,
      linkLabel: pickCyclically(LINK_LABELS, index),
      discountCode: index % 8 === 1 ? 'SAVE10' : undefined,
      events:
        method === 'cod'
          ? { dispatch: 50, deliver: 130, receiveCash: 240 }
          : { pay: 1, dispatch: 45, deliver: 120 },
    }
  })
}
