import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm'
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core'
import { z } from 'zod'
import type { Context } from '../../context.js'
import { countRows } from '../../db/row-count.js'
import type { AuditEntry } from '../../db/schema/audit-log.js'
import { runTransaction } from '../../db/transaction.js'
import { AppError } from '../../lib/errors.js'
import {
  createPage,
  decodeCursor,
  PAGE_SIZE,
  type Page,
} from '../../lib/pagination.js'
import { recordAuditEntry } from './audit-log.js'

export type OperatorAction = Exclude<AuditEntry['action'], 'id_image_viewed'>

export interface QueueRow {
  id: string
  businessId: string
}

/** `note` is the reason, reference or M-Pesa code that the operator typed. */
export type ActionHandlers = Partial<
  Record<OperatorAction, (note: string, typedAmount: string) => void>
>

/** Records that need the operator, and what may be done with each in its current state. */
export interface WorkQueue<Row extends QueueRow> {
  table: SQLiteTable & { id: SQLiteColumn; $inferSelect: Row }
  /** Matches the rows that are in the queue. */
  getCondition: (context: Context) => SQL | undefined
  /** Ascending. The id breaks ties. */
  sortColumns: SQLiteColumn[]
  getActions: (context: Context, row: Row) => ActionHandlers
}

export interface ActionForm {
  action: OperatorAction
  note: string
  typedAmount: string
}

const sortValueSchema = z.union([z.int(), z.string()])

export function listQueueRows<Row extends QueueRow>(
  context: Context,
  { table, getCondition, sortColumns }: WorkQueue<Row>,
  cursor?: string,
): Page<Row> {
  const columns = [...sortColumns, table.id]
  const sortKey = sql.join(columns, sql`, `)
  const lastKey = decodeCursor(
    cursor,
    z.array(sortValueSchema).length(columns.length),
  )
  const rows = context.db
    .select({
      row: getTableColumns(table),
      sortKey: sql`json_array(${sortKey})`.mapWith(JSON.parse),
    })
    .from(table)
    .where(
      and(getCondition(context), lastKey && sql`(${sortKey}) > ${lastKey}`),
    )
    .orderBy(sortKey)
    .limit(PAGE_SIZE + 1)
    .all()
  const page = createPage(rows, (row) => row.sortKey)
  return { ...page, items: page.items.map(({ row }) => row as unknown as Row) }
}

export function findQueueRow<Row extends QueueRow>(
  context: Context,
  { table, getCondition }: WorkQueue<Row>,
  id: string,
): Row | undefined {
  return context.db
    .select()
    .from(table)
    .where(and(eq(table.id, id), getCondition(context)))
    .get() as Row | undefined
}

export function countQueueRows<Row extends QueueRow>(
  context: Context,
  { table, getCondition }: WorkQueue<Row>,
): number {
  return countRows(context, table, getCondition(context))
}

/** The change and its audit entry commit together. `row` must have been read in the same tick. */
export function performAction<Row extends QueueRow>(
  context: Context,
  { getActions }: Pick<WorkQueue<Row>, 'getActions'>,
  row: Row,
  {
    operatorEmail,
    action,
    note,
    typedAmount,
  }: ActionForm & { operatorEmail: string },
): void {
  runTransaction(context, () => {
    const applyAction = getActions(context, row)[action]
    if (!applyAction) {
      throw new AppError(
        'action_unavailable',
        `Action ${action} does not apply to ${row.id} in its current state`,
      )
    }
    applyAction(note, typedAmount)
    recordAuditEntry(context, {
      operatorEmail,
      action,
      note: typedAmount ? `${note} · ${typedAmount}` : note,
      businessId: row.businessId,
      targetId: row.id,
    })
  })
}
