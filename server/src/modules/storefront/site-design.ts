import type { Context } from '../../context.js'
import type { Business } from '../../db/schema/businesses.js'
import { updateBusiness } from '../businesses/businesses.js'
import { assertImagesExist } from '../media/images.js'

export type SiteDesign = Pick<
  Business,
  'theme' | 'logoImageId' | 'bannerImageId' | 'colors' | 'headline' | 'about'
>

export function publishSiteDesign(
  context: Context,
  businessId: string,
  design: SiteDesign,
): Business {
  for (const field of ['logoImageId', 'bannerImageId'] as const) {
    const imageId = design[field]
    if (imageId) assertImagesExist(context, businessId, [imageId], field)
  }
  return updateBusiness(context, businessId, design)
}
