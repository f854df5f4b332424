import { sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import { sequences } from '../../db/schema/businesses.js'

const FIRST_VALUES = { order: 1001, item: 1, bill: 1 }

const getIncrementQuery = definePreparedQuery((db) =>
  db
    .insert(sequences)
    .values({
      businessId: sql.placeholder('businessId'),
      name: sql.placeholder('name'),
      lastValue: sql.placeholder('firstValue'),
    })
    .onConflictDoUpdate({
      target: [sequences.businessId, sequences.name],
      set: { lastValue: sql`${sequences.lastValue} + 1` },
    })
    .returning({ lastValue: sequences.lastValue })
    .prepare(),
)

/** Call it in the transaction that stores the number, so that a rollback leaves no gap. */
export function takeNextNumber(
  context: Context,
  businessId: string,
  name: keyof typeof FIRST_VALUES,
): number {
  return getIncrementQuery(context).get({
    businessId,
    name,
    firstValue: FIRST_VALUES[name],
  }).lastValue
}
