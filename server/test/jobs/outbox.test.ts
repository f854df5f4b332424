import { describe, expect, it, onTestFinished, vi } from 'vitest'
import { actionItems, outbox } from '../../src/db/schema/messaging.js'
import { startOutboxWorker } from '../../src/jobs/outbox-worker.js'
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/lib/dates.js'
import { queueEmail, queueSms } from '../../src/modules/outbox/messages.js'
import { claimDueRows } from '../../src/modules/outbox/outbox.js'
import { createSeller } from '../support/sellers.js'
import { createTestServer } from '../support/test-server.js'

const TEXT = { to: '+254712345678', text: 'Hello' }

function createBillSubject(server) {
  return {
    businessId: createSeller(server).business.id,
    type: 'bill' as const,
    id: 'bill-1',
    label: 'INV-0001',
  }
}

describe('the outbox', () => {
  it('sends a message once', async () => {
    const server = await createTestServer()
    queueSms(server.context, TEXT)
    await server.drainOutbox()
    await server.runJobs(HOUR_MS)
    expect(server.sms.messages).toMatchObject([TEXT])
  })

  it('retries only after the backoff delay', async () => {
    const server = await createTestServer()
    queueSms(server.context, TEXT)
    server.sms.setMode('down')
    await server.drainOutbox()
    server.sms.setMode('up')
    await server.runJobs(14 * SECOND_MS)
    expect(server.sms.messages).toHaveLength(0)
    await server.runJobs(SECOND_MS)
    expect(server.sms.messages).toHaveLength(1)
  })

  it.each(['down', 'slow', 'garbage'] as const)(
    'raises a Needs action row after five attempts on a gateway that is %s',
    async (mode) => {
      const server = await createTestServer()
      queueSms(server.context, TEXT, createBillSubject(server))
      server.sms.setMode(mode)
      for (let attempt = 0; attempt < 5; attempt++)
        await server.runJobs(HOUR_MS)
      expect(server.context.db.select().from(actionItems).all()).toMatchObject([
        { reason: 'message_failed', subjectLabel: 'INV-0001' },
      ])
    },
  )

  it('does not retry a message that the provider rejected', async () => {
    const server = await createTestServer()
    server.email.rejectRecipient('gone@example.com')
    queueEmail(
      server.context,
      { to: 'gone@example.com', subject: 'Hello', text: 'Hello' },
      createBillSubject(server),
    )
    await server.drainOutbox()
    expect(server.context.db.select().from(actionItems).all()).toHaveLength(1)
  })

  it.each([
    ['deletes', 'without', 0, () => undefined],
    ['keeps', 'with', 1, createBillSubject],
  ])(
    '%s a week-old failed row %s a subject',
    async (_verb, _preposition, expectedRowCount, createSubject) => {
      const server = await createTestServer()
      server.email.rejectRecipient('gone@example.com')
      queueEmail(
        server.context,
        { to: 'gone@example.com', subject: 'Hello', text: 'Hello' },
        createSubject(server),
      )
      await server.drainOutbox()
      await server.runJobs(7 * DAY_MS)
      expect(server.context.db.select().from(outbox).all()).toHaveLength(
        expectedRowCount,
      )
    },
  )

  it('sends a row whose claim was abandoned by a crash', async () => {
    const server = await createTestServer()
    queueSms(server.context, TEXT)
    claimDueRows(server.context, 'sms', 1)
    await server.runJobs(2 * MINUTE_MS)
    expect(server.sms.messages).toHaveLength(1)
  })

  it('is drained by a running worker', async () => {
    const server = await createTestServer()
    onTestFinished(startOutboxWorker(server.context))
    queueSms(server.context, TEXT)
    await vi.waitFor(() => expect(server.sms.messages).toHaveLength(1), {
      timeout: 30_000,
    })
  })
})
