import { describe, expect, it, vi } from 'vitest'
import { publishEvent, runTransaction } from '../../src/db/transaction.js'
import { createTestServer } from '../support/test-server.js'

async function setUpListener() {
  const { context } = await createTestServer()
  const listener = vi.fn(() => context.db.$client.inTransaction)
  context.events.on('business:updated', listener)
  const publishUpdate = () =>
    publishEvent(context, 'business:updated', { businessId: 'business-1' })
  const publishAndThrow = () =>
    runTransaction(context, () => {
      publishUpdate()
      throw new Error('Rollback')
    })
  return { context, listener, publishUpdate, publishAndThrow }
}

describe('publishEvent', () => {
  it('emits after the outermost transaction commits', async () => {
    const { context, listener, publishUpdate } = await setUpListener()
    runTransaction(context, () => runTransaction(context, publishUpdate))
    expect(listener.mock.results).toEqual([{ type: 'return', value: false }])
  })

  it('emits nothing from a savepoint that rolled back', async () => {
    const { context, listener, publishAndThrow } = await setUpListener()
    runTransaction(context, () => expect(publishAndThrow).toThrow('Rollback'))
    expect(listener).not.toHaveBeenCalled()
  })
})
