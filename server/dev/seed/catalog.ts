import { randomUUID } from 'node:crypto'
import type { Context } from '../../src/context.js'
import { createProduct } from '../../src/modules/catalog/products.js'
import type { VariantEdit } from '../../src/modules/catalog/variants.js'
import { createDeliveryArea } from '../../src/modules/delivery-areas/delivery-areas.js'
import { uploadDemoImage } from './demo-images.js'
import {
  KAMPALA_PRODUCTS,
  SAVANNA_PRODUCTS,
  ZURI_PRODUCTS,
  type DemoProduct,
} from './demo-products.js'
import {
  getDemoShop,
  type Demo,
  type DemoSlug,
  type DemoStep,
} from './demo-step.js'

function createVariants({ stock, sizes, colors }: DemoProduct): VariantEdit[] {
  return (sizes ?? [null]).flatMap((size) =>
    (colors ?? [null]).map((color) => ({
      id: randomUUID(),
      size,
      color,
      stock: stock === 'unlimited' ? 0 : stock,
    })),
  )
}

async function createCatalog(
  context: Context,
  slug: DemoSlug,
  demoProducts: DemoProduct[],
  feesByArea: Record<string, number>,
): Promise<void> {
  const business = getDemoShop(context, slug)
  for (const product of demoProducts) {
    createProduct(context, business, {
      ...product,
      id: randomUUID(),
      imageIds: [await uploadDemoImage(context, business.id, product.image)],
      unlimited: product.stock === 'unlimited',
      variants: createVariants(product),
    })
  }
  for (const [name, fee] of Object.entries(feesByArea)) {
    createDeliveryArea(context, business, { id: randomUUID(), name, fee })
  }
}

async function createCatalogs({ context }: Demo): Promise<void> {
  await Promise.all([
    createCatalog(context, 'zuri-threads', ZURI_PRODUCTS, {
      CBD: 200_00,
      Westlands: 300_00,
      Kilimani: 250_00,
      Karen: 450_00,
      Rongai: 500_00,
      'Pick up at our Moi Avenue shop': 0,
    }),
    createCatalog(context, 'savanna-home', SAVANNA_PRODUCTS, {
      Westlands: 300_00,
      Lavington: 350_00,
    }),
    createCatalog(context, 'kampala-crafts', KAMPALA_PRODUCTS, {
      Kololo: 5_000,
      Ntinda: 8_000,
    }),
  ])
}

export const catalogSteps: DemoStep[] = [{ daysAgo: 59, run: createCatalogs }]
