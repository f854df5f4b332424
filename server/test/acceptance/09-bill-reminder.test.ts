import { expect, it } from 'vitest'
import { CUSTOMER_PHONE, setUpBill } from '../support/bills.js'

it.each([
  ['12:00', '12:00'],
  ['23:59', '00:00'],
  ['04:00', '04:00'],
  ['08:00', '23:30'],
])(
  'marks a bill due tomorrow overdue and logs a reminder two days later (sent at %s, run at %s)',
  async (sendTime, runTime) => {
    const { server, bill, reloadBill, listReminders } = await setUpBill({
      startTime: `2027-03-10T${sendTime}+03:00`,
      dueInDays: 1,
    })

    server.clock.set(Date.parse(`2027-03-12T${runTime}+03:00`))
    await server.runJobs()

    expect((await reloadBill()).status).toBe('overdue')
    expect(listReminders()).toMatchObject([
      {
        to: CUSTOMER_PHONE,
        text: `Zuri Threads: a reminder that bill INV-0001 of KES 2,000 was due on 11 Mar 2027. Pay here: ${bill.url}`,
      },
    ])
  },
)
