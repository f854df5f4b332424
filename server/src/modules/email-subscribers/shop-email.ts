import type { Context } from '../../context.js'
import type { Business } from '../../db/schema/businesses.js'
import { getTranslator } from '../../i18n/index.js'
import {
  renderEmail,
  type EmailContent,
  type EmailLink,
  type RenderedEmail,
} from '../../lib/email-layout.js'
import { getSiteUrl, getWhatsAppUrl } from '../../lib/urls.js'
import type { EmailMessage } from '../../providers/email/email-sender.js'
import { getUser } from '../auth/users.js'
import { getImageUrl } from '../media/image-urls.js'

interface ShopEmailContent extends Omit<EmailContent, 'footerLinks'> {
  unsubscribe?: EmailLink
}

export type ShopEmail = Omit<EmailMessage, 'to'> & RenderedEmail

/** An email in the shop's name and colours. Replies go to the owner's address, if any. */
export function createShopEmail(
  context: Context,
  shop: Business,
  { unsubscribe, ...content }: ShopEmailContent,
): ShopEmail {
  const { config } = context
  const chatLink = {
    label: getTranslator(content.language, 'marketing')('email.chat'),
    url: getWhatsAppUrl(shop.whatsappNumber),
  }
  const brand = {
    name: shop.name,
    url: getSiteUrl(config, shop.slug),
    logoUrl:
      shop.logoImageId && getImageUrl(config, shop.logoImageId, 'preview'),
    colors: shop.colors,
  }
  return {
    ...renderEmail(brand, {
      ...content,
      footerLinks: unsubscribe ? [chatLink, unsubscribe] : [chatLink],
    }),
    fromName: shop.name,
    replyTo: getUser(context, shop.ownerId).email ?? undefined,
  }
}
