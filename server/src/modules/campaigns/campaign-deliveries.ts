import { and, count, eq, sql, type SQL } from 'drizzle-orm'
import type { Context } from '../../context.js'
import {
  campaignDeliveries,
  campaigns,
  subscribers,
  type Campaign,
} from '../../db/schema/email-marketing.js'
import { outbox } from '../../db/schema/messaging.js'
import { getBusiness, isOpenForSales } from '../businesses/businesses.js'
import { getUnsubscribeUrl } from '../email-subscribers/subscribers.js'
import { createCampaignEmail } from './campaign-email.js'
import { completeIfFinished, type Delivery } from './campaign-sending.js'
import { getCampaign } from './campaigns.js'

function matchDelivery({
  campaignId,
  subscriberId,
}: Delivery): SQL | undefined {
  return and(
    eq(campaignDeliveries.campaignId, campaignId),
    eq(campaignDeliveries.subscriberId, subscriberId),
  )
}

/** Consent is checked here, at the last moment, since a delivery can wait for minutes. */
export async function sendCampaignEmail(
  context: Context,
  delivery: Delivery,
): Promise<void> {
  const shop = getBusiness(context, delivery.businessId)
  const subscriber = context.db
    .select()
    .from(subscribers)
    .where(eq(subscribers.id, delivery.subscriberId))
    .get()
  if (!subscriber || subscriber.unsubscribed || !isOpenForSales(shop)) {
    context.db.delete(campaignDeliveries).where(matchDelivery(delivery)).run()
    return
  }
  const email = createCampaignEmail(
    context,
    shop,
    getCampaign(context, shop.id, delivery.campaignId),
    {
      language: subscriber.language,
      unsubscribeUrl: getUnsubscribeUrl(context.config, subscriber),
    },
  )
  await context.providers.email.sendEmail({ ...email, to: subscriber.email })
}

/** A skipped delivery has no row by now, so it is not counted. */
export function recordDeliveryDone(context: Context, delivery: Delivery): void {
  const { changes } = context.db
    .delete(campaignDeliveries)
    .where(matchDelivery(delivery))
    .run()
  context.db
    .update(campaigns)
    .set({ sentCount: sql`${campaigns.sentCount} + ${changes}` })
    .where(eq(campaigns.id, delivery.campaignId))
    .run()
  completeIfFinished(context, delivery)
}

export function recordDeliveryFailed(
  context: Context,
  delivery: Delivery,
): void {
  context.db
    .update(campaignDeliveries)
    .set({ status: 'failed' })
    .where(matchDelivery(delivery))
    .run()
  completeIfFinished(context, delivery)
}

export function countFailedDeliveries(
  context: Context,
  campaign: Campaign,
): number {
  const row = context.db
    .select({ deliveryCount: count() })
    .from(campaignDeliveries)
    .where(
      and(
        eq(campaignDeliveries.campaignId, campaign.id),
        eq(campaignDeliveries.status, 'failed'),
      ),
    )
    .get()
  return row?.deliveryCount ?? 0
}

/** `failed` rows can be resent. `pending` rows of a sent campaign are being resent. */
export function hasOutboxRows(
  context: Context,
  campaign: Campaign,
  status: 'pending' | 'failed',
): boolean {
  const row = context.db
    .select({ id: outbox.id })
    .from(outbox)
    .where(and(eq(outbox.subjectId, campaign.id), eq(outbox.status, status)))
    .get()
  return row !== undefined
}
