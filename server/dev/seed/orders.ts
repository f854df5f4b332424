import { notifications } from '../../src/db/schema/messaging.js'
import { BUYERS, UGANDAN_BUYERS } from './demo-buyers.js'
import type { Demo, DemoStep } from './demo-step.js'
import { listPastScenarios } from './order-history.js'
import {
  createOrderSteps,
  DAY_MINUTES,
  HOUR_MINUTES,
  type OrderScenario,
} from './order-scenarios.js'

const ZURI_SCENARIOS: OrderScenario[] = [
  {
    minutesAgo: 12 * DAY_MINUTES,
    buyer: BUYERS.peter,
    itemNumbers: [3],
    method: 'cod',
    events: { dispatch: 40, failDelivery: 150, returnItems: 300 },
  },
  {
    minutesAgo: 9 * DAY_MINUTES,
    buyer: BUYERS.ian,
    itemNumbers: [2],
    method: 'mpesa',
    events: { cancelPrompt: 1, cancel: DAY_MINUTES },
  },
  {
    minutesAgo: 5 * DAY_MINUTES,
    buyer: BUYERS.lucy,
    itemNumbers: [6],
    method: 'mpesa',
    events: { pay: 1, cancel: 20, completeRefund: 21 },
  },
  {
    minutesAgo: 30 * HOUR_MINUTES,
    buyer: BUYERS.joy,
    itemNumbers: [9],
    method: 'mpesa',
    events: { pay: 1, cancel: 25, failRefund: 26 },
  },
  {
    minutesAgo: 29 * HOUR_MINUTES,
    buyer: BUYERS.collins,
    itemNumbers: [2],
    method: 'cod',
    events: { dispatch: 60, deliverShort: 140 },
  },
  {
    minutesAgo: 27 * HOUR_MINUTES,
    buyer: BUYERS.kevin,
    itemNumbers: [3],
    method: 'mpesa',
    events: { pay: 1, dispatch: 50, failDelivery: 130 },
  },
  {
    minutesAgo: 26 * HOUR_MINUTES,
    buyer: BUYERS.naomi,
    itemNumbers: [7],
    method: 'mpesa',
    linkLabel: 'Instagram bio',
    events: { pay: 1, dispatch: 45, deliverWithPhoto: 125 },
  },
  {
    minutesAgo: 5 * HOUR_MINUTES,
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

const OTHER_SHOP_SCENARIOS: OrderScenario[] = [
  {
    slug: 'savanna-home',
    minutesAgo: 6 * DAY_MINUTES,
    buyer: BUYERS.diana,
    itemNumbers: [1, 3],
    method: 'mpesa',
    events: { pay: 1, dispatch: 60, deliver: 150 },
  },
  {
    slug: 'savanna-home',
    minutesAgo: 2 * DAY_MINUTES,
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
    minutesAgo: 4 * DAY_MINUTES,
    buyer: UGANDAN_BUYERS.moses,
    itemNumbers: [1, 2],
    method: 'card',
    isFromChat: true,
    events: { pay: 10, dispatch: 60, deliver: 150 },
  },
  {
    slug: 'kampala-crafts',
    minutesAgo: 3 * DAY_MINUTES,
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
  ...[
    ...listPastScenarios(),
    ...ZURI_SCENARIOS,
    ...OTHER_SHOP_SCENARIOS,
  ].flatMap(createOrderSteps),
  { daysAgo: 35 / DAY_MINUTES, run: markNotificationsRead },
]
