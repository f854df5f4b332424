import { publishSiteDesign } from '../../src/modules/storefront/site-design.js'
import { uploadDemoImage } from './demo-images.js'
import { getDemoShop, type Demo, type DemoStep } from './demo-step.js'

async function designSites({ context }: Demo): Promise<void> {
  const zuri = getDemoShop(context, 'zuri-threads')
  publishSiteDesign(context, zuri.id, {
    theme: 'classic',
    colors: zuri.colors,
    logoImageId: await uploadDemoImage(context, zuri.id, 'shop-logo'),
    bannerImageId: await uploadDemoImage(context, zuri.id, 'shop-banner'),
    headline: 'Made in Nairobi, worn everywhere',
    about:
      'New pieces every Friday. We cut and sew in small batches in Ngara, and buy our beadwork and baskets from the women who make them.\n\nOrder before 2 pm for same-day delivery in Nairobi.',
  })

  const withoutImages = { logoImageId: null, bannerImageId: null }
  publishSiteDesign(context, getDemoShop(context, 'savanna-home').id, {
    ...withoutImages,
    theme: 'boutique',
    colors: { primary: '#b4441a', accent: '#e7d3b1' },
    headline: 'Handmade things for slow mornings',
    about:
      'Woven and stitched in Kenya. We work with twelve workshops between Machakos and Lamu.',
  })
  publishSiteDesign(context, getDemoShop(context, 'kampala-crafts').id, {
    ...withoutImages,
    theme: 'market',
    colors: { primary: '#1e3a8a', accent: '#f7b539' },
    headline: 'Straight from the makers',
    about:
      'Find us at the craft market on Buganda Road, or order here and we send a boda.',
  })
}

export const siteDesignSteps: DemoStep[] = [{ daysAgo: 59, run: designSites }]
