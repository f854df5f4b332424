import { z } from 'zod'
import type { Context } from '../context.js'
import {
  CAMPAIGN_STATUSES,
  type Campaign,
} from '../db/schema/email-marketing.js'
import { cursorSchema } from '../lib/pagination.js'
import { createTextSchema, emailSchema } from '../lib/validation.js'
import { getExcerpt } from '../modules/campaigns/campaign-body.js'
import { countFailedDeliveries } from '../modules/campaigns/campaign-deliveries.js'
import {
  createCampaignEmail,
  queueTestEmail,
} from '../modules/campaigns/campaign-email.js'
import {
  resendFailedEmails,
  startCampaign,
} from '../modules/campaigns/campaign-sending.js'
import {
  deleteDraft,
  getCampaign,
  listCampaigns,
  saveDraft,
} from '../modules/campaigns/campaigns.js'
import { hasOutboxRows } from '../modules/outbox/outbox.js'
import { defineBusinessRoute } from './framework/route.js'
import { createPageSchema } from './framework/schemas.js'

const MAX_SUBJECT_LENGTH = 120
const MAX_BODY_LENGTH = 20_000

const summarySchema = z
  .object({
    id: z.string(),
    subject: z.string(),
    excerpt: z.string(),
    status: z.enum(CAMPAIGN_STATUSES).meta({ id: 'CampaignStatus' }),
    recipientCount: z
      .int()
      .describe('The size of the list when sending started'),
    sentCount: z.int(),
    failedCount: z.int(),
    sentAt: z.int().nullable(),
    updatedAt: z.int(),
  })
  .meta({ id: 'CampaignSummary' })

const campaignSchema = z
  .object({
    ...summarySchema.shape,
    bodyHtml: z.string(),
    revision: z.int(),
    canResend: z.boolean(),
    hasPendingEmails: z.boolean().describe('Also true during a resend'),
  })
  .meta({ id: 'Campaign' })

const paramsSchema = z.object({ campaignId: z.uuid() })
const revisionSchema = z.int32().min(0).optional()

function toSummary(
  context: Context,
  campaign: Campaign,
): z.input<typeof summarySchema> {
  return {
    ...campaign,
    excerpt: getExcerpt(campaign.bodyText),
    failedCount: countFailedDeliveries(context, campaign),
  }
}

function toCampaignResponse(
  context: Context,
  campaign: Campaign,
): z.input<typeof campaignSchema> {
  return {
    ...toSummary(context, campaign),
    bodyHtml: campaign.bodyHtml,
    revision: campaign.revision,
    canResend: hasOutboxRows(context, campaign.id, 'failed'),
    hasPendingEmails: hasOutboxRows(context, campaign.id, 'pending'),
  }
}

export const campaignRoutes = [
  defineBusinessRoute({
    operationId: 'listCampaigns',
    summary: 'List the drafts and the sent campaigns',
    method: 'get',
    path: '/campaigns',
    permission: 'manage_marketing',
    query: z.object({ cursor: cursorSchema }),
    response: createPageSchema(summarySchema),
    handle: ({ context, business, query }) => {
      const { items, nextCursor } = listCampaigns(
        context,
        business.id,
        query.cursor,
      )
      return {
        items: items.map((campaign) => toSummary(context, campaign)),
        nextCursor,
      }
    },
  }),

  defineBusinessRoute({
    operationId: 'getCampaign',
    summary: 'Get a campaign and its progress',
    method: 'get',
    path: '/campaigns/:campaignId',
    permission: 'manage_marketing',
    params: paramsSchema,
    response: campaignSchema,
    handle: ({ context, business, params }) =>
      toCampaignResponse(
        context,
        getCampaign(context, business.id, params.campaignId),
      ),
  }),

  defineBusinessRoute({
    operationId: 'saveCampaignDraft',
    summary: 'Create or replace a draft, with a client-generated id',
    method: 'put',
    path: '/campaigns/:campaignId',
    permission: 'manage_marketing',
    params: paramsSchema,
    body: z.object({
      subject: createTextSchema(MAX_SUBJECT_LENGTH),
      bodyHtml: createTextSchema(MAX_BODY_LENGTH),
      expectedRevision: revisionSchema.describe(
        'The revision that the composer opened; absent for a new draft',
      ),
      editorId: z
        .uuid()
        .optional()
        .describe('The same for every save of one composer session'),
    }),
    response: campaignSchema,
    handle: ({ context, business, params, body }) =>
      toCampaignResponse(
        context,
        saveDraft(context, business, params.campaignId, body),
      ),
  }),

  defineBusinessRoute({
    operationId: 'deleteCampaignDraft',
    summary: 'Delete a draft',
    method: 'delete',
    path: '/campaigns/:campaignId',
    permission: 'manage_marketing',
    params: paramsSchema,
    handle: ({ context, business, params }) =>
      deleteDraft(context, business.id, params.campaignId),
  }),

  defineBusinessRoute({
    operationId: 'getCampaignPreview',
    summary: 'Render a campaign as a subscriber sees it',
    method: 'get',
    path: '/campaigns/:campaignId/preview',
    permission: 'manage_marketing',
    params: paramsSchema,
    response: z.object({ html: z.string() }),
    handle: ({ context, business, user, params }) =>
      createCampaignEmail(
        context,
        business,
        getCampaign(context, business.id, params.campaignId),
        { language: user.language },
      ),
  }),

  defineBusinessRoute({
    operationId: 'sendCampaignTest',
    summary: 'Email a draft to the signed-in user',
    method: 'post',
    path: '/campaigns/:campaignId/test',
    permission: 'manage_marketing',
    params: paramsSchema,
    body: z.object({
      email: emailSchema
        .optional()
        .describe('Used only when the user has no address'),
    }),
    response: z.object({ email: z.string() }),
    handle: ({ context, business, user, params, body }) => ({
      email: queueTestEmail(context, business, params.campaignId, {
        user,
        typedEmail: body.email,
      }),
    }),
  }),

  defineBusinessRoute({
    operationId: 'sendCampaign',
    summary: 'Start sending a draft to every subscriber',
    method: 'post',
    path: '/campaigns/:campaignId/send',
    permission: 'manage_marketing',
    params: paramsSchema,
    body: z.object({
      expectedRevision: revisionSchema.describe(
        'The revision that the sender previewed',
      ),
    }),
    response: campaignSchema,
    handle: ({ context, business, params, body }) =>
      toCampaignResponse(
        context,
        startCampaign(
          context,
          business,
          params.campaignId,
          body.expectedRevision,
        ),
      ),
  }),

  defineBusinessRoute({
    operationId: 'resendCampaign',
    summary: 'Retry the emails of a campaign that failed',
    method: 'post',
    path: '/campaigns/:campaignId/resend',
    permission: 'manage_marketing',
    params: paramsSchema,
    handle: ({ context, business, params }) =>
      resendFailedEmails(context, business.id, params.campaignId),
  }),
]
