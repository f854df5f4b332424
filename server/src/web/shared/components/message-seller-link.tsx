import type { VNode } from 'preact'
import type { Business } from '../../../db/schema/businesses.js'
import { getWhatsAppUrl } from '../../../lib/urls.js'
import { useTranslator } from '../use-translator.js'
import { ButtonLink } from './button.js'

interface MessageSellerLinkProps {
  shop: Business
  /** Prefilled in the chat. */
  message: string
}

export function MessageSellerLink({
  shop,
  message,
}: MessageSellerLinkProps): VNode {
  const t = useTranslator('web')
  return (
    <ButtonLink
      variant="text"
      icon="message-circle"
      href={getWhatsAppUrl(shop.whatsappNumber, message)}
    >
      {t('messageSeller')}
    </ButtonLink>
  )
}
