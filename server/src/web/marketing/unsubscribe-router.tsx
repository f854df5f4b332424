import { Router } from 'express'
import type { Context } from '../../context.js'
import { getBusiness } from '../../modules/businesses/businesses.js'
import {
  getResubscribePath,
  restoreSubscription,
} from '../../modules/email-subscribers/resubscription.js'
import {
  getSubscriberByToken,
  removeSubscription,
} from '../../modules/email-subscribers/subscribers.js'
import { getLanguage } from '../shared/language.js'
import { sendPage } from '../shared/send-page.js'
import {
  ResubscribePage,
  SubscribedPage,
  UnsubscribedPage,
  UnsubscribePage,
  type SubscriberPageProps,
} from './unsubscribe-pages.js'

/** Mail scanners open links, so a GET changes nothing. */
export function createUnsubscribeRouter(context: Context): Router {
  function getPageProps(token: string): SubscriberPageProps {
    const subscriber = getSubscriberByToken(context, token)
    return { subscriber, shop: getBusiness(context, subscriber.businessId) }
  }

  const router = Router()
  router
    .route('/u/:token')
    .get((request, response) => {
      const props = getPageProps(request.params.token)
      const Page = props.subscriber.unsubscribed
        ? UnsubscribedPage
        : UnsubscribePage
      sendPage(context, response, <Page {...props} />)
    })
    // Also the one-click POST of RFC 8058, which has no cookies, uses either form encoding, and forbids a redirect.
    .post((request, response) => {
      const props = getPageProps(request.params.token)
      removeSubscription(context, props.shop.id, props.subscriber.id)
      sendPage(context, response, <UnsubscribedPage {...props} />)
    })
  router
    .route('/u/:token/resubscribe')
    .get((request, response) => {
      const props = getPageProps(request.params.token)
      const Page = props.subscriber.unsubscribed
        ? ResubscribePage
        : SubscribedPage
      sendPage(context, response, <Page {...props} />)
    })
    .post((request, response) => {
      const { shop, subscriber } = getPageProps(request.params.token)
      restoreSubscription(context, shop, subscriber.id, getLanguage(request))
      response.redirect(303, getResubscribePath(subscriber))
    })
  return router
}
