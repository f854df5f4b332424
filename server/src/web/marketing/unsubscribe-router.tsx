import { Router, type Response } from 'express'
import type { VNode } from 'preact'
import type { Context } from '../../context.js'
import type { Business } from '../../db/schema/businesses.js'
import type { Subscriber } from '../../db/schema/email-marketing.js'
import { getBusiness } from '../../modules/businesses/businesses.js'
import {
  getSubscriberByToken,
  removeSubscription,
} from '../../modules/email-subscribers/subscribers.js'
import { Button, ButtonLink } from '../shared/components/button.js'
import { Form } from '../shared/components/form.js'
import { StatusHero } from '../shared/components/status.js'
import { ShopLayout } from '../shared/layouts/shop-layout.js'
import { sendPage } from '../shared/send-page.js'
import { useTranslator } from '../shared/use-translator.js'

interface PageProps {
  shop: Business
  subscriber: Subscriber
}

/** Emails get forwarded, so the page shows only the first character of the mailbox name. */
function maskEmail(email: string): string {
  return email.replace(/(?<=^.)[^@]*/, '•••')
}

function ConfirmPage({ shop, subscriber }: PageProps): VNode {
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

function DonePage({ shop, subscriber }: PageProps): VNode {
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

export function createUnsubscribeRouter(context: Context): Router {
  function sendSubscriberPage(
    response: Response,
    subscriber: Subscriber,
  ): void {
    const Page = subscriber.unsubscribed ? DonePage : ConfirmPage
    sendPage(
      context,
      response,
      <Page
        shop={getBusiness(context, subscriber.businessId)}
        subscriber={subscriber}
      />,
    )
  }

  const router = Router()
  // Mail scanners open links, so a GET changes nothing.
  router.get('/u/:token', (request, response) => {
    sendSubscriberPage(
      response,
      getSubscriberByToken(context, request.params.token),
    )
  })
  // Also the one-click POST of RFC 8058, which has no cookies, uses either form encoding, and forbids a redirect.
  router.post('/u/:token', (request, response) => {
    const subscriber = getSubscriberByToken(context, request.params.token)
    removeSubscription(context, subscriber.businessId, subscriber.id)
    sendSubscriberPage(response, { ...subscriber, unsubscribed: true })
  })
  return router
}
