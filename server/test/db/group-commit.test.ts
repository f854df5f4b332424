import { describe, expect, it } from 'vitest'
import { runGroupedTransaction } from '../../src/db/group-commit.js'
import { publishEvent } from '../../src/db/transaction.js'
import { createTestServer } from '../support/test-server.js'

async function setUpTables() {
  const { context } = await createTestServer()
  const client = context.db.$client
  client.exec(`
    create table parents (id integer primary key);
    create table children (parent_id references parents deferrable initially deferred)`)
  return {
    context,
    client,
    runSql: (statement: string) =>
      runGroupedTransaction(context, () => void client.exec(statement)),
    listIds: () => client.prepare('select id from parents').pluck().all(),
  }
}

async function listStatuses(promises: Promise<unknown>[]) {
  return (await Promise.allSettled(promises)).map(({ status }) => status)
}

describe('runGroupedTransaction', () => {
  it('resolves only after the commit', async () => {
    const { context, client } = await setUpTables()
    expect(await runGroupedTransaction(context, () => 'result')).toBe('result')
    expect(client.inTransaction).toBe(false)
  })

  it('rolls back only the callback that throws', async () => {
    const { runSql, listIds } = await setUpTables()
    const statuses = await listStatuses([
      runSql('insert into parents values (1)'),
      runSql('insert into parents values (2); insert into parents values (1)'),
      runSql('insert into parents values (3)'),
    ])
    expect(statuses).toEqual(['fulfilled', 'rejected', 'fulfilled'])
    expect(listIds()).toEqual([1, 3])
  })

  it('rejects every callback when the commit fails', async () => {
    const { runSql, listIds } = await setUpTables()
    const statuses = await listStatuses([
      runSql('insert into parents values (1)'),
      runSql('insert into children values (9)'),
    ])
    expect(statuses).toEqual(['rejected', 'rejected'])
    expect(listIds()).toEqual([])
  })

  it('writes nothing after SQLite has rolled back the group', async () => {
    const { runSql, listIds } = await setUpTables()
    const statuses = await listStatuses([
      runSql('insert into parents values (1)'),
      runSql('insert or rollback into parents values (1)'),
      runSql('insert into parents values (3)'),
    ])
    expect(statuses).toEqual(['rejected', 'rejected', 'rejected'])
    expect(listIds()).toEqual([])
  })

  it('emits no event of a callback that throws', async () => {
    const { context } = await setUpTables()
    const businessIds: string[] = []
    context.events.on('business:updated', ({ businessId }) =>
      businessIds.push(businessId),
    )
    await Promise.allSettled(
      ['committed', 'refused'].map((businessId) =>
        runGroupedTransaction(context, () => {
          publishEvent(context, 'business:updated', { businessId })
          if (businessId === 'refused') throw new Error('Injected failure')
        }),
      ),
    )
    expect(businessIds).toEqual(['committed'])
  })
})
