import { and, desc, eq, lt } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { auditEntries, type AuditEntry } from '../../db/schema/audit-log.js'
import { businesses, type Business } from '../../db/schema/businesses.js'
import { decodeUpperBound } from '../../lib/descending-cursor.js'
import { createPage, PAGE_SIZE, type Page } from '../../lib/pagination.js'

export type AuditRow = AuditEntry & { business: Business | null }

export function recordAuditEntry(
  context: Context,
  entry: Omit<AuditEntry, 'id' | 'createdAt'>,
): void {
  context.db
    .insert(auditEntries)
    .values({ ...entry, createdAt: context.clock.now() })
    .run()
}

/** Newest first. */
export function listAuditEntries(
  context: Context,
  {
    businessId,
    targetId,
    cursor,
  }: { businessId?: string; targetId?: string; cursor?: string },
): Page<AuditRow> {
  const rows = context.db
    .select({ entry: auditEntries, business: businesses })
    .from(auditEntries)
    .leftJoin(businesses, eq(businesses.id, auditEntries.businessId))
    .where(
      and(
        businessId ? eq(auditEntries.businessId, businessId) : undefined,
        targetId ? eq(auditEntries.targetId, targetId) : undefined,
        lt(auditEntries.id, decodeUpperBound(cursor)),
      ),
    )
    .orderBy(desc(auditEntries.id))
    .limit(PAGE_SIZE + 1)
    .all()
  return createPage(
    rows.map(({ entry, business }) => ({ ...entry, business })),
    ({ id }) => id,
  )
}
