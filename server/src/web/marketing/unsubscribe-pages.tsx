import type { VNode } from 'preact'
import type { Business } from '../../db/schema/businesses.js'
import type { Subscriber } from '../../db/schema/email-marketing.js'
import { getResubscribePath } from '../../modules/email-subscribers/resubscription.js'
import { Button, ButtonLink } from '../shared/components/button.js'
import { Form } from '../shared/components/form.js'
import { StatusHero } from '../shared/components/status.js'
import { ShopLayout } from '../shared/layouts/shop-layout.js'
import { useTranslator } from '../shared/use-translator.js'

export interface SubscriberPageProps {
  shop: Business
  subscriber: Subscriber
}

/** Emails get forwarded, so the page shows only the first character of the mailbox name. */
function maskEmail(email: string): string {
  return email.replace(/(?<=^.)[^@]*/, '•••')
}

export function UnsubscribePage({
  shop,
  subscriber,
}: SubscriberPageProps): VNode {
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

export function UnsubscribedPage({
  shop,
  subscriber,
}: SubscriberPageProps): VNode {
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
      <div class="stack">
        <ButtonLink href={`/${shop.slug}`} variant="secondary">
          {t('campaign.visitShop')}
        </ButtonLink>
        <ButtonLink href={getResubscribePath(subscriber)} variant="text">
          {t('resubscribe.link')}
        </ButtonLink>
      </div>
    </ShopLayout>
  )
}

export function ResubscribePage({
  shop,
  subscriber,
}: SubscriberPageProps): VNode {
  const t = useTranslator('marketing')
  const tStorefront = useTranslator('storefront')
  return (
    <ShopLayout shop={shop} title={t('resubscribe.confirm')}>
      <StatusHero tone="brand" icon="mail" title={t('resubscribe.title')}>
        {tStorefront('subscribe.consent', { shopName: shop.name })}
      </StatusHero>
      <Form action={getResubscribePath(subscriber)}>
        <Button>{t('resubscribe.confirm')}</Button>
      </Form>
    </ShopLayout>
  )
}

export function SubscribedPage({
  shop,
  subscriber,
}: SubscriberPageProps): VNode {
  const t = useTranslator('marketing')
  return (
    <ShopLayout shop={shop} title={t('resubscribe.doneTitle')}>
      <StatusHero
        tone="success"
        icon="check"
        title={t('resubscribe.doneTitle')}
      >
        {t('resubscribe.doneMessage', {
          shopName: shop.name,
          email: maskEmail(subscriber.email),
        })}
      </StatusHero>
      <ButtonLink href={`/${shop.slug}`}>{t('campaign.visitShop')}</ButtonLink>
    </ShopLayout>
  )
}
