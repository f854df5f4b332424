import { Router, type Response } from 'express'
import type { Context } from '../../context.js'
import type { Subscriber } from '../../db/schema/email-marketing.js'
import { getBusiness } from '../../modules/businesses/businesses.js'
import {
  getSubscriberByToken,
  removeSubscription,
} from '../../modules/email-subscribers/subscribers.js'
import { sendPage } from '../shared/send-page.js'
import { ConfirmPage, DonePage } from './unsubscribe-pages.js'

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
