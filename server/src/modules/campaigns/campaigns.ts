import { and, desc, eq, or, sql } from 'drizzle-orm'
import { z } from 'zod'
import type { Context } from '../../context.js'
import type { Business } from '../../db/schema/businesses.js'
import { campaigns, type Campaign } from '../../db/schema/email-marketing.js'
import { AppError, createFieldError, requireFound } from '../../lib/errors.js'
import {
  createPage,
  decodeCursor,
  PAGE_SIZE,
  type Page,
} from '../../lib/pagination.js'
import { assertOpenForSales } from '../businesses/businesses.js'
import { assertFeature } from '../plans/plans.js'
import { parseCampaignBody } from './campaign-body.js'

interface DraftInput extends Pick<Campaign, 'subject' | 'bodyHtml'> {
  expectedRevision?: number
  editorId?: string
}

export function getCampaign(
  context: Context,
  businessId: string,
  campaignId: string,
): Campaign {
  const campaign = context.db
    .select()
    .from(campaigns)
    .where(
      and(eq(campaigns.id, campaignId), eq(campaigns.businessId, businessId)),
    )
    .get()
  return requireFound(campaign, `Campaign ${campaignId}`)
}

/** The last edited or sent first. */
export function listCampaigns(
  context: Context,
  businessId: string,
  cursor?: string,
): Page<Campaign> {
  const sortKey = decodeCursor(cursor, z.tuple([z.int(), z.string()]))
  const rows = context.db
    .select()
    .from(campaigns)
    .where(
      and(
        eq(campaigns.businessId, businessId),
        sortKey &&
          sql`(${campaigns.updatedAt}, ${campaigns.id}) < (${sortKey[0]}, ${sortKey[1]})`,
      ),
    )
    .orderBy(desc(campaigns.updatedAt), desc(campaigns.id))
    .limit(PAGE_SIZE + 1)
    .all()
  return createPage(rows, (campaign) => [campaign.updatedAt, campaign.id])
}

/**
 * Creates or replaces the draft with the client-generated `campaignId`. Either field may be empty.
 * Replacing needs the current revision, or the `editorId` of the last save, whose response may have been lost.
 */
export function saveDraft(
  context: Context,
  business: Business,
  campaignId: string,
  { subject, bodyHtml, expectedRevision = 0, editorId }: DraftInput,
): Campaign {
  assertFeature(business, 'campaigns')
  const fields = {
    subject: subject.replace(/\s+/g, ' '),
    ...parseCampaignBody(bodyHtml),
    editorId: editorId ?? null,
    updatedAt: context.clock.now(),
  }
  const { changes } = context.db
    .insert(campaigns)
    .values({
      ...fields,
      id: campaignId,
      businessId: business.id,
      revision: expectedRevision + 1,
    })
    .onConflictDoUpdate({
      target: campaigns.id,
      set: { ...fields, revision: sql`${campaigns.revision} + 1` },
      setWhere: and(
        eq(campaigns.businessId, business.id),
        eq(campaigns.status, 'draft'),
        or(
          eq(campaigns.revision, expectedRevision),
          editorId ? eq(campaigns.editorId, editorId) : undefined,
        ),
      ),
    })
    .run()
  const draft = getDraft(context, business.id, campaignId)
  if (changes === 0) throw createRevisionError(draft, expectedRevision)
  return draft
}

export function createRevisionError(
  { id, revision }: Campaign,
  expectedRevision: number,
): AppError {
  return new AppError(
    'draft_changed',
    `Campaign ${id} has revision ${revision}, not expectedRevision ${expectedRevision}`,
  )
}

export function deleteDraft(
  context: Context,
  businessId: string,
  campaignId: string,
): void {
  const draft = getDraft(context, businessId, campaignId)
  context.db.delete(campaigns).where(eq(campaigns.id, draft.id)).run()
}

/** Returns a draft that has a subject and a body, in a shop that may send it. */
export function getSendableDraft(
  context: Context,
  business: Business,
  campaignId: string,
): Campaign {
  assertFeature(business, 'campaigns')
  assertOpenForSales(business)
  const draft = getDraft(context, business.id, campaignId)
  if (draft.subject === '') throw createFieldError({ subject: 'required' })
  if (draft.bodyText === '') throw createFieldError({ bodyHtml: 'required' })
  return draft
}

function getDraft(
  context: Context,
  businessId: string,
  campaignId: string,
): Campaign {
  const campaign = getCampaign(context, businessId, campaignId)
  if (campaign.status !== 'draft') {
    throw new AppError(
      'campaign_already_sent',
      `Campaign ${campaignId} has status ${campaign.status}, not draft`,
    )
  }
  return campaign
}
