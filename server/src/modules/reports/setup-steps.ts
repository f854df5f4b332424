import { eq } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { hasRows } from '../../db/row-count.js'
import type { Business, Role } from '../../db/schema/businesses.js'
import { products } from '../../db/schema/catalog.js'
import { dailySales } from '../../db/schema/order-summaries.js'
import { isCurrentProduct } from '../catalog/product-queries.js'
import { listDeliveryAreas } from '../delivery-areas/delivery-areas.js'
import { hasPermission, type Permission } from '../members/permissions.js'

export const SETUP_STEP_IDS = [
  'add_product',
  'add_delivery_areas',
  'design_site',
  'verify_id',
  'share_site',
] as const

type SetupStepId = (typeof SETUP_STEP_IDS)[number]

interface SetupStep {
  id: SetupStepId
  isDone: boolean
}

const STEP_PERMISSIONS: Record<SetupStepId, Permission> = {
  add_product: 'manage_products',
  add_delivery_areas: 'manage_site',
  design_site: 'manage_site',
  verify_id: 'manage_payouts',
  share_site: 'manage_site',
}

/** The steps that `role` can take. Empty from the first sale on. */
export function listSetupSteps(
  context: Context,
  business: Business,
  role: Role,
): SetupStep[] {
  if (hasRows(context, dailySales, eq(dailySales.businessId, business.id)))
    return []

  const completion: Record<SetupStepId, boolean> = {
    add_product: hasRows(context, products, isCurrentProduct(business.id)),
    add_delivery_areas: listDeliveryAreas(context, business.id).length > 0,
    design_site: Boolean(
      business.logoImageId ||
      business.bannerImageId ||
      business.headline ||
      business.about ||
      business.theme !== 'classic',
    ),
    verify_id:
      business.verified === 'pending' || business.verified === 'approved',
    // Only the first sale shows that the link reached a buyer, and that ends the checklist.
    share_site: false,
  }
  return SETUP_STEP_IDS.filter((id) =>
    hasPermission(role, STEP_PERMISSIONS[id]),
  ).map((id) => ({ id, isDone: completion[id] }))
}
