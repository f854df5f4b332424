import { randomUUID } from 'node:crypto'
import { and, eq } from 'drizzle-orm'
import { products, variants } from '../../src/db/schema/catalog.js'
import { subscribers } from '../../src/db/schema/email-marketing.js'
import { startCampaign } from '../../src/modules/campaigns/campaign-sending.js'
import { saveDraft } from '../../src/modules/campaigns/campaigns.js'
import {
  addSubscriber,
  removeSubscription,
} from '../../src/modules/email-subscribers/subscribers.js'
import { addRestockRequest } from '../../src/modules/restock-requests/restock-requests.js'
import {
  getDemoShop,
  type Demo,
  type DemoSlug,
  type DemoStep,
} from './demo-step.js'

const MAILBOX_NAMES = [
  'wanjiku.kamau',
  'brian.otieno',
  'faith.mwende',
  'halima.said',
  'kevin.njoroge',
  'mercy.achieng',
  'daniel.kiprop',
  'naomi.chebet',
  'ian.mutua',
  'lucy.wambui',
  'zawadi.mwangi',
  'esther.nekesa',
]

function getAddress(mailboxName: string): string {
  return `${mailboxName}@example.com`
}

function createSubscriberSteps(
  slug: DemoSlug,
  mailboxNames: string[],
): DemoStep[] {
  return mailboxNames.map((mailboxName, index) => ({
    daysAgo: 34 - index * 2.9,
    run: ({ context }) =>
      addSubscriber(context, getDemoShop(context, slug).id, {
        email: getAddress(mailboxName),
        source: index % 3 === 0 ? 'site' : 'checkout',
        language: index % 4 === 3 ? 'sw' : 'en',
      }),
  }))
}

function createCampaignStep(
  daysAgo: number,
  status: 'draft' | 'sent',
  draft: { subject: string; bodyHtml: string },
): DemoStep {
  function run({ context }: Demo): void {
    const shop = getDemoShop(context, 'savanna-home')
    const { id } = saveDraft(context, shop, randomUUID(), draft)
    if (status === 'sent') startCampaign(context, shop, id)
  }
  return { daysAgo, run }
}

function unsubscribeOneBuyer({ context }: Demo): void {
  const shop = getDemoShop(context, 'savanna-home')
  const subscriber = context.db
    .select()
    .from(subscribers)
    .where(eq(subscribers.businessId, shop.id))
    .get()
  if (subscriber) removeSubscription(context, shop.id, subscriber.id)
}

function requestRestocks({ context }: Demo): void {
  const shop = getDemoShop(context, 'savanna-home')
  const soldOutVariants = context.db
    .select({ id: variants.id })
    .from(variants)
    .innerJoin(products, eq(products.id, variants.productId))
    .where(and(eq(products.businessId, shop.id), eq(variants.stock, 0)))
    .limit(2)
    .all()
  for (const { id: variantId } of soldOutVariants) {
    for (const mailboxName of MAILBOX_NAMES.slice(0, 3)) {
      addRestockRequest(context, shop, {
        variantId,
        email: getAddress(mailboxName),
        language: 'en',
      })
    }
  }
}

export const emailMarketingSteps: DemoStep[] = [
  ...createSubscriberSteps('savanna-home', MAILBOX_NAMES),
  ...createSubscriberSteps('zuri-threads', MAILBOX_NAMES.slice(4)),
  createCampaignStep(24, 'sent', {
    subject: 'New baskets from Machakos are in',
    bodyHtml:
      '<h2>Fresh from the weavers</h2><p>We have just unpacked a new batch of <b>hand-woven sisal baskets</b>. No two are the same, so come early for the best colours.</p>',
  }),
  { daysAgo: 23, run: unsubscribeOneBuyer },
  createCampaignStep(4.8, 'sent', {
    subject: '15% off everything this month',
    bodyHtml:
      '<h2>Asante for shopping with us</h2><p>Use the code <b>KARIBU</b> at checkout for 15% off.</p><ul><li>For the first 50 orders</li><li>Pay by M-Pesa, card or cash</li><li>Same-day delivery in Nairobi</li></ul><br><p>See you soon!</p>',
  }),
  createCampaignStep(0.2, 'draft', {
    subject: 'Gifts under KES 2,000',
    bodyHtml:
      '<p>Looking for a housewarming gift? These are our <b>five favourites</b>, all wrapped for free.</p>',
  }),
  { daysAgo: 0.1, run: requestRestocks },
]
