import { and, desc, eq, isNull, or, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { businesses, type Business } from '../../db/schema/businesses.js'
import { payoutSettings } from '../../db/schema/payouts.js'
import { users } from '../../db/schema/users.js'
import { getTranslator } from '../../i18n/index.js'
import { parsePhone } from '../../lib/phone.js'
import { getBusiness, updateBusiness } from '../businesses/businesses.js'
import { alertOwner } from '../notifications/notify.js'
import { areTransfersPaused } from '../payments/transfer-pause.js'
import { getPayoutRecordingAction } from './reconciliation.js'
import type { ActionHandlers, QueueRow } from './work-queue.js'

export const MAX_SEARCH_RESULTS = 50

/**
 * Matches part of a name, slug or owner's email, or the whole of the owner's phone
 * or the payout account. Suspended shops come first, then the newest.
 */
export function searchShops(context: Context, searchText: string): Business[] {
  const text = searchText.trim()
  const phone = parsePhone(text, 'KE')
  const { destination } = payoutSettings
  return context.db
    .select({ business: businesses })
    .from(businesses)
    .innerJoin(users, eq(users.id, businesses.ownerId))
    .leftJoin(payoutSettings, eq(payoutSettings.businessId, businesses.id))
    .where(
      and(
        isNull(businesses.deletedAt),
        or(
          ...[businesses.name, businesses.slug, users.email].map(
            (column) => sql`instr(lower(${column}), lower(${text})) > 0`,
          ),
          sql`${phone} in (${users.phone}, ${destination} ->> 'phone')`,
          sql`${destination} ->> 'accountNumber' = ${text}`,
        ),
      ),
    )
    .orderBy(isNull(businesses.suspendedAt), desc(businesses.createdAt))
    .limit(MAX_SEARCH_RESULTS)
    .all()
    .map(({ business }) => business)
}

export function getShopActions(
  context: Context,
  { businessId }: QueueRow,
): ActionHandlers {
  const business = getBusiness(context, businessId)
  return {
    ...(areTransfersPaused(context) &&
      getPayoutRecordingAction(context, business)),
    ...(business.suspendedAt === null
      ? {
          shop_suspended: (reason) =>
            setSuspension(context, businessId, reason),
        }
      : { shop_restored: () => setSuspension(context, businessId, null) }),
  }
}

/** A null `reason` lifts the suspension. */
function setSuspension(
  context: Context,
  businessId: string,
  reason: string | null,
): void {
  const business = updateBusiness(context, businessId, {
    suspendedAt: reason === null ? null : context.clock.now(),
  })
  const kind = reason === null ? 'shopRestored' : 'shopSuspended'
  alertOwner(context, business, {
    path: '/',
    buildText: (language) => {
      const t = getTranslator(language, 'payouts')
      return { title: t(`${kind}.title`), body: t(`${kind}.body`, { reason }) }
    },
  })
}
