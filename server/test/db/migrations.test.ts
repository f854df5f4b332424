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

  it("counts an earlier lost dispute as a whole one, also in its link's sales", async () => {
    const { db } = await createFirstVersionDatabase()
    const readRow = (query, ...values) =>
      db.$client.prepare(query).get(...values)
    const query = `select o.id, o.total, sales_amount from orders o join tracking_links l on l.id = tracking_link_id
      where paid_at is not null and status = 'delivered' order by o.id`
    const { id, total, sales_amount } = readRow(query)
    db.$client
      .prepare(
        "update payments set dispute_lost_at = 1 where payable_id = ? and status = 'confirmed'",
      )
      .run(id)
    runMigrations(db)
    expect(readRow(query).sales_amount).toBe(sales_amount - total)
    expect(
      readRow(
        `select p.disputed_amount as payment, o.disputed_amount as "order" from payments p join orders o on o.id = payable_id
         where o.id = ? and p.status = 'confirmed'`,
        id,
      ),
    ).toEqual({ payment: total, order: total })
  })

  it("removes cancelled orders from each customer's order count", async () => {
    const { db, currentDb } = await createFirstVersionDatabase()
    const query = 'select order_count from customers order by row_id'
    const expectedRows = currentDb.$client.prepare(query).all()
    db.$client.exec(
      `update customers set order_count =
        (select count(*) from orders where business_id = customers.business_id and buyer_phone = customers.phone)`,
    )
    expect(db.$client.prepare(query).all()).not.toEqual(expectedRows)
    runMigrations(db)
    expect(db.$client.prepare(query).all()).toEqual(expectedRows)
  })

  it('turns foreign keys back on', async () => {
    const { db } = await createFirstVersionDatabase()
    runMigrations(db)
    expect(db.$client.pragma('foreign_keys', { simple: true })).toBe(1)
  })
})
