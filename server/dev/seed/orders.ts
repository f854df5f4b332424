import { notifications } from '../../src/db/schema/messaging.js'
import type { PaymentMethod } from '../../src/db/schema/orders.js'
import { getLocalDate, getTimestamp, MINUTE_MS } from '../../src/lib/dates.js'
import { BUYERS, UGANDAN_BUYERS } from './demo-buyers.js'
import type { Demo, DemoStep } from './demo-step.js'
import { createOrderSteps, type OrderStory } from './order-stories.js'

const HOUR = 60
const DAY = 24 * HOUR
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

function listPastStories(): OrderStory[] {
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
          (9 + 3 * orderIndex) * HOUR + ((dayIndex * 37) % 150)
        return daysAgo * DAY + minutesSinceMidnight - minuteOfDay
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

const ZURI_STORIES: OrderStory[] = [
  {
    minutesAgo: 12 * DAY,
    buyer: BUYERS.peter,
    itemNumbers: [3],
    method: 'cod',
    events: { dispatch: 40, failDelivery: 150, returnItems: 300 },
  },
  {
    minutesAgo: 9 * DAY,
    buyer: BUYERS.ian,
    itemNumbers: [2],
    method: 'mpesa',
    events: { cancelPrompt: 1, cancel: DAY },
  },
  {
    minutesAgo: 5 * DAY,
    buyer: BUYERS.lucy,
    itemNumbers: [6],
    method: 'mpesa',
    events: { pay: 1, cancel: 20, completeRefund: 21 },
  },
  {
    minutesAgo: 30 * HOUR,
    buyer: BUYERS.joy,
    itemNumbers: [9],
    method: 'mpesa',
    events: { pay: 1, cancel: 25, failRefund: 26 },
  },
  {
    minutesAgo: 29 * HOUR,
    buyer: BUYERS.collins,
    itemNumbers: [2],
    method: 'cod',
    events: { dispatch: 60, deliverShort: 140 },
  },
  {
    minutesAgo: 27 * HOUR,
    buyer: BUYERS.kevin,
    itemNumbers: [3],
    method: 'mpesa',
    events: { pay: 1, dispatch: 50, failDelivery: 130 },
  },
  {
    minutesAgo: 26 * HOUR,
    buyer: BUYERS.naomi,
    itemNumbers: [7],
    method: 'mpesa',
    linkLabel: 'Instagram bio',
    events: { pay: 1, dispatch: 45, deliverWithPhoto: 125 },
  },
  {
    minutesAgo: 5 * HOUR,
    buyer: BUYERS.halima,
    itemNumbers: [6],
    method: 'mpesa',
    events: { loseCallback: 2 },
  },
  {
    minutesAgo: 200,
    buyer: BUYERS.esther,
    itemNumbers: [1, 8],
    method: 'cod',
    events: { dispatch: 30, deliver: 110 },
  },
  {
    minutesAgo: 190,
    buyer: BUYERS.faith,
    itemNumbers: [7],
    method: 'mpesa',
    isFromChat: true,
  },
  {
    minutesAgo: 150,
    buyer: BUYERS.dennis,
    itemNumbers: [2, 4],
    method: 'card',
    events: { pay: 2, dispatch: 100 },
  },
  {
    minutesAgo: 110,
    buyer: BUYERS.zawadi,
    itemNumbers: [9],
    method: 'cod',
    isFromChat: true,
    events: { dispatch: 75 },
  },
  {
    minutesAgo: 85,
    buyer: BUYERS.wanjiru,
    itemNumbers: [12, 8],
    method: 'mpesa',
    note: 'It is a gift. Please wrap it.',
    events: { pay: 1 },
  },
  {
    minutesAgo: 55,
    buyer: BUYERS.mercy,
    itemNumbers: [6],
    method: 'card',
    linkLabel: 'Instagram bio',
    events: { pay: 2 },
  },
  {
    minutesAgo: 40,
    buyer: BUYERS.brian,
    itemNumbers: [3],
    method: 'mpesa',
    events: { underpay: 1, completeRefund: 2 },
  },
  {
    minutesAgo: 24,
    buyer: BUYERS.grace,
    itemNumbers: [5],
    method: 'mpesa',
    linkLabel: 'Status Friday',
    discountCode: 'SAVE10',
    events: { pay: 1 },
  },
  {
    minutesAgo: 12,
    buyer: BUYERS.amina,
    itemNumbers: [12],
    method: 'cod',
    note: 'Please call when you reach the gate.',
  },
]

const OTHER_SHOP_STORIES: OrderStory[] = [
  {
    slug: 'savanna-home',
    minutesAgo: 6 * DAY,
    buyer: BUYERS.diana,
    itemNumbers: [1, 3],
    method: 'mpesa',
    events: { pay: 1, dispatch: 60, deliver: 150 },
  },
  {
    slug: 'savanna-home',
    minutesAgo: 2 * DAY,
    buyer: BUYERS.mercy,
    itemNumbers: [3],
    method: 'cod',
    events: { dispatch: 60, deliver: 150 },
  },
  {
    slug: 'savanna-home',
    minutesAgo: 70,
    buyer: BUYERS.grace,
    itemNumbers: [1],
    method: 'mpesa',
    events: { pay: 1 },
  },
  {
    slug: 'savanna-home',
    minutesAgo: 30,
    buyer: BUYERS.ian,
    itemNumbers: [3],
    method: 'cod',
  },
  {
    slug: 'kampala-crafts',
    minutesAgo: 4 * DAY,
    buyer: UGANDAN_BUYERS.moses,
    itemNumbers: [1, 2],
    method: 'card',
    isFromChat: true,
    events: { pay: 10, dispatch: 60, deliver: 150 },
  },
  {
    slug: 'kampala-crafts',
    minutesAgo: 3 * DAY,
    buyer: UGANDAN_BUYERS.sarah,
    itemNumbers: [1, 3],
    method: 'cod',
    events: { dispatch: 60, deliver: 150, receiveCash: 300 },
  },
  {
    slug: 'kampala-crafts',
    minutesAgo: 45,
    buyer: UGANDAN_BUYERS.moses,
    itemNumbers: [2],
    method: 'cod',
  },
]

function markNotificationsRead({ context }: Demo): void {
  context.db.update(notifications).set({ readAt: context.clock.now() }).run()
}

export const orderSteps: DemoStep[] = [
  ...[...listPastStories(), ...ZURI_STORIES, ...OTHER_SHOP_STORIES].flatMap(
    createOrderSteps,
  ),
  { daysAgo: 35 / DAY, run: markNotificationsRead },
]
