import type { VNode } from 'preact'
import type { Business } from '../../db/schema/businesses.js'
import type { Subscriber } from '../../db/schema/email-marketing.js'
import { Button, ButtonLink } from '../shared/components/button.js'
import { Form } from '../shared/components/form.js'
import { StatusHero } from '../shared/components/status.js'
import { ShopLayout } from '../shared/layouts/shop-layout.js'
import { useTranslator } from '../shared/use-translator.js'

interface PageProps {
  shop: Business
  subscriber: Subscriber
}

/** Emails get forwarded, so the page shows only the first character of the mailbox name. */
function maskEmail(email: string): string {
  return email.replace(/(?<=^.)[^@]*/, '•••')
}

export function ConfirmPage({ shop, subscriber }: PageProps): VNode {
  const t = useTranslator('marketing')
  return (
    <ShopLayout shop={shop} title={t('unsubscribe.confirm')}>
      <StatusHero tone="brand" icon="mail" title={t('unsubscribe.title')}>
        {t('unsubscribe.message', {
          shopName: shop.name,
          email: maskEmail(subscriber.email),
        })}
      </StatusHero>
      <Form action={`/u/${subscriber.unsubscribeToken}`}>
        <Button>{t('unsubscribe.confirm')}</Button>
        <ButtonLink href={`/${shop.slug}`} variant="secondary">
          {t('unsubscribe.keep')}
        </ButtonLink>
      </Form>
    </ShopLayout>
  )
}

export function DonePage({ shop, subscriber }: PageProps): VNode {
  const t = useTranslator('marketing')
  return (
    <ShopLayout shop={shop} title={t('unsubscribe.doneTitle')}>
      <StatusHero
        tone="success"
        icon="check"
        title={t('unsubscribe.doneTitle')}
      >
        {t('unsubscribe.doneMessage', {
          shopName: shop.name,
          email: maskEmail(subscriber.email),
        })}
      </StatusHero>
      <ButtonLink href={`/${shop.slug}`} variant="secondary">
        {t('campaign.visitShop')}
      </ButtonLink>
    </ShopLayout>
  )
}
