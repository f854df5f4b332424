import { randomUUID } from 'node:crypto'
import { and, eq } from 'drizzle-orm'
import { products } from '../../src/db/schema/catalog.js'
import { runTransaction } from '../../src/db/transaction.js'
import { addToDate, getLocalDate } from '../../src/lib/dates.js'
import {
  saveDiscount,
  type DiscountInput,
} from '../../src/modules/discounts/discounts.js'
import { recordClick } from '../../src/modules/tracking-links/attribution.js'
import { createTrackingLink } from '../../src/modules/tracking-links/tracking-links.js'
import {
  getDemoShop,
  type Demo,
  type DemoSlug,
  type DemoStep,
} from './demo-step.js'

interface DemoDiscount extends Pick<DiscountInput, 'code' | 'kind' | 'value'> {
  validDays?: number
  maxUses?: number
}

interface DemoLink {
  label: string
  clickCount: number
  itemNumber?: number
}

function createDiscountStep(
  daysAgo: number,
  slug: DemoSlug,
  { validDays, maxUses, ...discount }: DemoDiscount,
): DemoStep {
  function run({ context }: Demo): void {
    const shop = getDemoShop(context, slug)
    const today = getLocalDate(context.clock.now(), shop.timeZone)
    saveDiscount(context, shop, randomUUID(), {
      ...discount,
      expiresOn: validDays ? addToDate(today, validDays, 'day') : null,
      maxUses: maxUses ?? null,
    })
  }
  return { daysAgo, run }
}

function createLinkStep(
  daysAgo: number,
  slug: DemoSlug,
  { label, clickCount, itemNumber = 0 }: DemoLink,
): DemoStep {
  function run({ context }: Demo): void {
    const shop = getDemoShop(context, slug)
    const product = context.db
      .select()
      .from(products)
      .where(
        and(
          eq(products.businessId, shop.id),
          eq(products.itemNumber, itemNumber),
        ),
      )
      .get()
    runTransaction(context, () => {
      const link = createTrackingLink(context, shop.id, {
        label,
        targetProductId: product?.id ?? null,
      })
      for (let index = 0; index < clickCount; index++)
        recordClick(context, link.id)
    })
  }
  return { daysAgo, run }
}

export const promotionSteps: DemoStep[] = [
  createDiscountStep(58, 'zuri-threads', {
    code: 'FLASH20',
    kind: 'percent',
    value: 20,
    validDays: 2,
  }),
  createDiscountStep(57.95, 'zuri-threads', {
    code: 'FIRST1',
    kind: 'fixed',
    value: 100_00,
    maxUses: 1,
  }),
  createDiscountStep(57.9, 'zuri-threads', {
    code: 'SAVE10',
    kind: 'percent',
    value: 10,
  }),
  createDiscountStep(5, 'savanna-home', {
    code: 'KARIBU',
    kind: 'percent',
    value: 15,
    validDays: 30,
    maxUses: 50,
  }),
  createLinkStep(58, 'zuri-threads', {
    label: 'Chama WhatsApp group',
    clickCount: 87,
    itemNumber: 1,
  }),
  createLinkStep(57.95, 'zuri-threads', {
    label: 'Instagram bio',
    clickCount: 412,
  }),
  createLinkStep(57.9, 'zuri-threads', {
    label: 'Status Friday',
    clickCount: 238,
  }),
]
