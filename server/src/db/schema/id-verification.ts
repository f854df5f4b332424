import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { businesses } from './businesses.js'

export const ID_DOCUMENT_TYPES = ['national_id', 'passport'] as const

/** The latest submission of each business. Its status is `businesses.verified`. */
export const idSubmissions = sqliteTable('id_submissions', {
  businessId: text()
    .primaryKey()
    .references(() => businesses.id),
  /** New for each submission, so that a decision applies only to the photos that the operator saw. */
  id: text().notNull().unique(),
  documentType: text({ enum: ID_DOCUMENT_TYPES }).notNull(),
  fullName: text().notNull(),
  frontImageId: text().notNull(),
  /** Null for a passport. */
  backImageId: text(),
  rejectionReason: text(),
  submittedAt: integer().notNull(),
})

export type IdSubmission = typeof idSubmissions.$inferSelect
