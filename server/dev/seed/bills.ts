import type { Bill, BillLine } from '../../src/db/schema/bills.js'
import { addToDate, getLocalDate, getTimestamp } from '../../src/lib/dates.js'
import { sendBill, voidBill } from '../../src/modules/bills/bill-actions.js'
import {
  markOverdueBills,
  sendBillReminders,
} from '../../src/modules/bills/bill-reminders.js'
import { startBillPayment } from '../../src/modules/checkout/bill-payment.js'
import {
  getDemoShop,
  type Demo,
  type DemoSlug,
  type DemoStep,
} from './demo-step.js'

interface DemoBill {
  slug?: DemoSlug
  daysAgo: number
  dueInDays: number
  customerName: string
  customerPhone: string
  lines: BillLine[]
  outcome?: 'mpesa' | 'card' | 'void'
}

const DEMO_BILLS: DemoBill[] = [
  {
    daysAgo: 26.3,
    dueInDays: 7,
    customerName: 'Mercy Achieng',
    customerPhone: '0700 000 201',
    outcome: 'mpesa',
    lines: [
      {
        description: 'Bridesmaid dress, made to measure',
        quantity: 3,
        unitPrice: 4_200_00,
      },
      { description: 'Matching headwrap', quantity: 3, unitPrice: 600_00 },
    ],
  },
  {
    daysAgo: 17.2,
    dueInDays: 14,
    customerName: 'Tamu Café',
    customerPhone: '0700 000 202',
    outcome: 'card',
    lines: [
      {
        description: 'Kitenge apron with logo',
        quantity: 8,
        unitPrice: 950_00,
      },
    ],
  },
  {
    daysAgo: 13.1,
    dueInDays: 7,
    customerName: 'Peter Kamau',
    customerPhone: '0700 000 203',
    outcome: 'void',
    lines: [
      { description: 'Suit alterations', quantity: 1, unitPrice: 1_800_00 },
    ],
  },
  {
    daysAgo: 9,
    dueInDays: 7,
    customerName: "Wanjirũ Ng'ang'a",
    customerPhone: '0700 000 204',
    lines: [
      {
        description: 'Ruracio outfit, balance',
        quantity: 1,
        unitPrice: 6_500_00,
      },
      { description: 'Beaded necklace', quantity: 2, unitPrice: 900_00 },
    ],
  },
  {
    daysAgo: 1.2,
    dueInDays: 7,
    customerName: 'Upendo Choir',
    customerPhone: '0700 000 205',
    lines: [
      { description: 'Kikoi scarf', quantity: 12, unitPrice: 850_00 },
      { description: 'Delivery to Kasarani', quantity: 1, unitPrice: 400_00 },
    ],
  },
  {
    slug: 'kampala-crafts',
    daysAgo: 2.2,
    dueInDays: 14,
    customerName: 'Sarah Namutebi',
    customerPhone: '+256700000206',
    lines: [
      {
        description: 'Woven table mats, set of 6',
        quantity: 2,
        unitPrice: 45_000,
      },
    ],
  },
]

const REMINDER_RUN_DAYS_AGO = [4, 1]

/** Moves the clock to `time` (`HH:mm`) of the same local date, and returns that date. */
function setLocalTime({ context, clock }: Demo, time: string): string {
  const { timeZone } = getDemoShop(context, 'zuri-threads')
  const today = getLocalDate(clock.now(), timeZone)
  clock.set(getTimestamp(today, time, timeZone))
  return today
}

async function payBill(
  { context, standIns }: Demo,
  bill: Bill,
  method: 'mpesa' | 'card',
): Promise<void> {
  await startBillPayment(context, bill, { method, phone: bill.customerPhone })
  await standIns[method].pay()
}

function createSteps({
  slug = 'zuri-threads',
  daysAgo,
  dueInDays,
  outcome,
  ...request
}: DemoBill): DemoStep[] {
  let bill: Bill
  const sendStep: DemoStep = {
    daysAgo,
    run: (demo) => {
      const today = setLocalTime(demo, '11:20')
      bill = sendBill(demo.context, getDemoShop(demo.context, slug), {
        ...request,
        language: 'en',
        dueDate: addToDate(today, dueInDays, 'day'),
      })
    },
  }
  if (!outcome) return [sendStep]
  return [
    sendStep,
    {
      daysAgo: daysAgo - 1.1,
      run: (demo) =>
        outcome === 'void'
          ? voidBill(demo.context, bill)
          : payBill(demo, bill, outcome),
    },
  ]
}

export const billSteps: DemoStep[] = [
  ...DEMO_BILLS.flatMap(createSteps),
  ...REMINDER_RUN_DAYS_AGO.map((daysAgo) => ({
    daysAgo,
    run: async (demo: Demo) => {
      setLocalTime(demo, '09:00')
      await markOverdueBills(demo.context)
      await sendBillReminders(demo.context)
    },
  })),
]
