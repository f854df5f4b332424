import { expect, it } from 'vitest'
import { outbox } from '../../src/db/schema/messaging.js'
import { createTestServer } from '../support/test-server.js'

it.each([
  ['just after midnight on 1 January', '2028-01-01T00:01+03:00'],
  ['at the payout hour of a Monday, 1 March', '2027-03-01T09:00+03:00'],
  ['just before midnight on 29 February', '2028-02-29T23:59+03:00'],
])(
  'seeds and runs every job %s in Nairobi',
  async (_description, startTime) => {
    const server = await createTestServer()
    server.clock.set(Date.parse(startTime))

    await server.seedDemoData()
    await server.runJobs()

    expect(
      server.context.db
        .select()
        .from(outbox)
        .all()
        .filter(({ status }) => status === 'pending'),
    ).toEqual([])
  },
  120_000,
)
