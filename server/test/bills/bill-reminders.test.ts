import { expect, it } from 'vitest'
import {
  DAY_MS,
  getLocalDateTime,
  HOUR_MS,
  MINUTE_MS,
} from '../../src/lib/dates.js'
import { voidBill } from '../../src/modules/bills/bill-actions.js'
import {
  markOverdueBills,
  sendBillReminders,
} from '../../src/modules/bills/bill-reminders.js'
import { getBillById } from '../../src/modules/bills/bills.js'
import { updateBusiness } from '../../src/modules/businesses/businesses.js'
import { setUpBill } from '../support/bills.js'
import type { TestServer } from '../support/test-server.js'

async function runJobsHourly(server: TestServer, hourCount: number) {
  for (let hourIndex = 0; hourIndex < hourCount; hourIndex++)
    await server.runJobs(HOUR_MS)
}

it('reminds at 09:00 local time, 2 days before and 1 and 3 days after the due date', async () => {
  const { server, listReminders } = await setUpBill({ dueInDays: 3 })
  await runJobsHourly(server, 8 * 24)
  expect(
    listReminders().map(({ sentAt }) =>
      getLocalDateTime(sentAt, 'Africa/Nairobi'),
    ),
  ).toEqual([
    '2027-03-11 09:00:00',
    '2027-03-14 09:00:00',
    '2027-03-16 09:00:00',
  ])
})

it('becomes overdue at local midnight after the due date', async () => {
  const { server, reloadBill } = await setUpBill({ dueInDays: 0 })
  await server.runJobs(12 * HOUR_MS - MINUTE_MS)
  expect((await reloadBill()).status).toBe('sent')
  await server.runJobs(MINUTE_MS)
  expect((await reloadBill()).status).toBe('overdue')
})

it.each([1, 2])(
  'skips the early reminder when dueInDays is %i',
  async (dueInDays) => {
    const { server, listReminders } = await setUpBill({ dueInDays })
    await runJobsHourly(server, 30)
    expect(listReminders()).toEqual([])
  },
)

it('sends only the latest reminder after downtime, once', async () => {
  const { server, reloadBill } = await setUpBill()
  await server.runJobs(12 * DAY_MS)
  await server.runJobs()
  expect(await reloadBill()).toMatchObject({
    texts: [{ offsetDays: 3, status: 'sent' }, { offsetDays: null }],
    nextReminderDate: null,
  })
})

it('sends no reminder for a void bill', async () => {
  const { server, postAction, listReminders } = await setUpBill()
  await postAction('void')
  await server.runJobs(8 * DAY_MS)
  expect(listReminders()).toEqual([])
})

it.each([markOverdueBills, sendBillReminders])(
  'skips a bill that is voided after $name listed it',
  async (runJob) => {
    const { server, bill, reloadBill } = await setUpBill()
    server.clock.advance(8 * DAY_MS)

    const run = runJob(server.context)
    voidBill(server.context, getBillById(server.context, bill.id))
    await run

    expect(await reloadBill()).toMatchObject({
      status: 'void',
      texts: [{ offsetDays: null }],
    })
  },
)

it('leaves a paid bill paid and sends no reminder', async () => {
  const { server, startPayment, listReminders, reloadBill } = await setUpBill()
  await startPayment()
  await server.mpesa.pay()
  await server.runJobs(8 * DAY_MS)
  expect(listReminders()).toEqual([])
  expect((await reloadBill()).status).toBe('paid')
})

it('sends no reminder while a reported payment awaits its code', async () => {
  const { server, startPayment, listReminders } = await setUpBill()
  await startPayment()
  server.mpesa.payWithoutCallback()
  await server.runJobs(2 * MINUTE_MS)
  await server.runJobs(8 * DAY_MS)
  expect(listReminders()).toEqual([])
})

it('sends no reminder for a suspended shop', async () => {
  const { server, seller, listReminders } = await setUpBill()
  updateBusiness(server.context, seller.business.id, {
    suspendedAt: server.clock.now(),
  })
  await server.runJobs(8 * DAY_MS)
  expect(listReminders()).toEqual([])
})
