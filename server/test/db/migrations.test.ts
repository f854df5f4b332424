import { cpSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { describe, expect, it } from 'vitest'
import { connectDatabase } from '../../src/db/connection.js'
import { MIGRATIONS_DIRECTORY, runMigrations } from '../../src/db/migrations.js'
import { createTemporaryDirectory } from '../support/temporary-directory.js'
import { createTestServer } from '../support/test-server.js'

/** A database at the first migration, holding the demo data. */
async function createFirstVersionDatabase() {
  const directory = await createTemporaryDirectory()
  cpSync(MIGRATIONS_DIRECTORY, directory, { recursive: true })
  const journalPath = path.join(directory, 'meta', '_journal.json')
  const journal = JSON.parse(readFileSync(journalPath, 'utf8'))
  writeFileSync(
    journalPath,
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, 1) }),
  )

  const server = await createTestServer()
  await server.seedDemoData()
  const demoPath = path.join(directory, 'demo.sqlite')
  await server.context.db.$client.backup(demoPath)

  const db = connectDatabase(':memory:')
  runMigrations(db, directory)
  const client = db.$client
  const columnsByTable = client
    .prepare(
      `select m.name, group_concat('"' || c.name || '"') from sqlite_master m, pragma_table_info(m.name) c
       where m.type = 'table' and m.name not in ('__drizzle_migrations', 'sqlite_sequence') group by m.name`,
    )
    .raw()
    .all()
  client.pragma('foreign_keys = OFF')
  client.prepare('attach ? as demo').run(demoPath)
  for (const [table, columns] of columnsByTable) {
    client.exec(
      `insert into main.${table} (${columns}) select ${columns} from demo.${table}`,
    )
  }
  client.exec('detach demo')

  // A page cache version rises when a migration updates a product.
  const readRows = () =>
    Object.fromEntries(
      columnsByTable.map(([table, columns]) => [
        table,
        client
          .prepare(
            `select ${table === 'storefront_versions' ? 'business_id' : columns} from ${table}`,
          )
          .all(),
      ]),
    )
  return { db, readRows, currentDb: server.context.db }
}

describe('migrating from the first version', () => {
  it('keeps every row', async () => {
    const { db, readRows } = await createFirstVersionDatabase()
    const rowsBefore = readRows()
    expect(rowsBefore.order_items.length).toBeGreaterThan(50)
    runMigrations(db)
    expect(readRows()).toEqual(rowsBefore)
  })

  it("derives each product's sizes in stock", async () => {
    const { db, currentDb } = await createFirstVersionDatabase()
    const query = 'select id, sizes_in_stock from products order by id'
    runMigrations(db)
    expect(db.$client.prepare(query).all()).toEqual(
      currentDb.$client.prepare(query).all(),
    )
  })

  it('turns foreign keys back on', async () => {
    const { db } = await createFirstVersionDatabase()
    runMigrations(db)
    expect(db.$client.pragma('foreign_keys', { simple: true })).toBe(1)
  })
})
