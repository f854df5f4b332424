import { and, eq, isNotNull, isNull, lt, or, sql, type SQL } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { images, orphanedImageFiles } from '../../db/schema/catalog.js'
import { runTransaction } from '../../db/transaction.js'
import { DAY_MS, HOUR_MS } from '../../lib/dates.js'
import { getImageDirectory } from './images.js'

/** An offline phone may upload a photo weeks before the edit that uses it. */
const UNREFERENCED_GRACE_MS = 30 * DAY_MS
/** Longer than any request takes between `processImage` and `saveImage`. */
const ORPHANED_FILE_GRACE_MS = HOUR_MS

/**
 * Matches product photos, and the value of every column whose name ends in
 * `image_id`. Reading the columns from the schema means that a new table
 * cannot lose its images to this job. Index such a column in a large table.
 */
function buildReferenceCondition({ db }: Context): SQL {
  const columns = db.all<{ tableName: string; columnName: string }>(sql`
    select tables.name as tableName, columns.name as columnName
    from sqlite_schema as tables, pragma_table_info(tables.name) as columns
    where tables.type = 'table' and columns.name glob '*image_id'`)
  // SQLite answers `in` from an index only when the subquery is one bare column.
  const subqueries = [
    sql`select photo.value from products, json_each(products.photos) as photo where products.archived_at is null`,
    ...columns.map(
      ({ tableName, columnName }) =>
        sql`select ${sql.identifier(columnName)} from ${sql.identifier(tableName)}`,
    ),
  ]
  const conditions = subqueries.map(
    (subquery) => sql`${images.id} in (${subquery})`,
  )
  // `in` gives null, not false, when the column holds a null.
  return sql`coalesce(${or(...conditions)}, false)`
}

/** Deletes the rows of images that nothing has referred to for the grace period. */
export function deleteUnreferencedImages(context: Context): void {
  const { db } = context
  const now = context.clock.now()
  const isReferenced = buildReferenceCondition(context)
  runTransaction(context, () => {
    db.update(images)
      .set({ unreferencedSince: null })
      .where(and(isNotNull(images.unreferencedSince), isReferenced))
      .run()
    db.update(images)
      .set({ unreferencedSince: now })
      .where(and(isNull(images.unreferencedSince), sql`not ${isReferenced}`))
      .run()
    deleteImages(
      context,
      lt(images.unreferencedSince, now - UNREFERENCED_GRACE_MS),
    )
  })
}

/** Deletes the rows that match `condition`. Their files follow at the next run of `deleteOrphanedImageFiles`. */
export function deleteImages({ db }: Context, condition: SQL): void {
  db.insert(orphanedImageFiles)
    .select(
      db
        .select({ storageId: images.storageId, createdAt: images.createdAt })
        .from(images)
        .where(condition),
    )
    .run()
  db.delete(images).where(condition).run()
}

export async function deleteOrphanedImageFiles(
  context: Context,
): Promise<void> {
  const { db, clock, providers } = context
  const orphans = db
    .select()
    .from(orphanedImageFiles)
    .where(
      lt(orphanedImageFiles.createdAt, clock.now() - ORPHANED_FILE_GRACE_MS),
    )
    .all()
  for (const { storageId } of orphans) {
    await providers.files.deleteFiles(getImageDirectory(storageId))
    db.delete(orphanedImageFiles)
      .where(eq(orphanedImageFiles.storageId, storageId))
      .run()
  }
}
