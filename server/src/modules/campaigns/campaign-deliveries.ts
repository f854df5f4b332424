import { and, eq, sql, type SQL } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { countRows } from '../../db/row-count.js'
import {
  campaignDeliveries,
  campaigns,
  subscribers,
  type Campaign,
} from '../../db/schema/email-marketing.js'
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
  return countRows(
    context,
    campaignDeliveries,
    and(
      eq(campaignDeliveries.campaignId, campaign.id),
      eq(campaignDeliveries.status, 'failed'),
    ),
  )
}
