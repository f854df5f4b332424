import type { VNode } from 'preact'
import type { Business } from '../../db/schema/businesses.js'
import type { RiderLink } from '../../db/schema/delivery.js'
import { getWhatsAppUrl } from '../../lib/urls.js'
import { ButtonLink } from '../shared/components/button.js'
import { StatusHero } from '../shared/components/status.js'
import { ShopLayout } from '../shared/layouts/shop-layout.js'
import { useTranslator } from '../shared/use-translator.js'

interface ClosedLinkPageProps {
  shop: Business
  status: Exclude<RiderLink['status'], 'open'>
}

const HEROES = {
  delivered: { tone: 'success', icon: 'check' },
  failed: { tone: 'warning', icon: 'corner-up-left' },
  revoked: { tone: 'neutral', icon: 'user-x' },
} as const

/** Receives no order, so it cannot show buyer data. */
export function ClosedLinkPage({ shop, status }: ClosedLinkPageProps): VNode {
  const t = useTranslator('rider')
  const title = t(`closed.${status}.title`)
  return (
    <ShopLayout shop={{ ...shop, theme: 'classic' }} title={title}>
      <StatusHero {...HEROES[status]} title={title}>
        {t(`closed.${status}.message`, { shop: shop.name })}
      </StatusHero>
      {shop.whatsappNumber && (
        <ButtonLink
          variant="secondary"
          icon="message-circle"
          href={getWhatsAppUrl(shop.whatsappNumber)}
        >
          {t('closed.messageShop')}
        </ButtonLink>
      )}
    </ShopLayout>
  )
}
