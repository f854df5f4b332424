import { eq, inArray } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { members } from '../../db/schema/businesses.js'
import { products, variants } from '../../db/schema/catalog.js'
import {
  restockRequests,
  subscribers,
} from '../../db/schema/email-marketing.js'
import { invitations } from '../../db/schema/invitations.js'
import { notifications } from '../../db/schema/messaging.js'
import { updateBusiness } from '../businesses/businesses.js'
import { isCurrentProduct } from '../catalog/product-queries.js'
import { deleteIdSubmission } from '../id-verification/id-verification.js'
import { erasePayoutDestinations } from '../payouts/destination.js'

/**
 * Keeps the sales and payment records and erases the rest. The slug stays
 * taken, so that old links never lead to another seller's shop.
 */
export function closeBusiness(context: Context, businessId: string): void {
  for (const table of [invitations, members, notifications, subscribers])
    context.db.delete(table).where(eq(table.businessId, businessId)).run()
  archiveCatalog(context, businessId)
  deleteIdSubmission(context, businessId)
  erasePayoutDestinations(context, businessId)
  updateBusiness(context, businessId, {
    deletedAt: context.clock.now(),
    whatsappNumber: '',
    logoImageId: null,
    bannerImageId: null,
    headline: '',
    about: '',
    plan: 'free',
    planExpiresAt: null,
  })
}

/** The image clean-up then deletes the photos that no order refers to. */
function archiveCatalog({ db, clock }: Context, businessId: string): void {
  const variantIds = db
    .select({ id: variants.id })
    .from(variants)
    .innerJoin(products, eq(products.id, variants.productId))
    .where(eq(products.businessId, businessId))
  db.delete(restockRequests)
    .where(inArray(restockRequests.variantId, variantIds))
    .run()
  db.update(products)
    .set({ archivedAt: clock.now(), active: false })
    .where(isCurrentProduct(businessId))
    .run()
}
