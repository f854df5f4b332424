import type { VNode } from 'preact'
import { z } from 'zod'
import type { Context } from '../../context.js'
import { emailSchema, parseInput } from '../../lib/validation.js'
import { subscribeFromSite } from '../../modules/email-subscribers/subscribers.js'
import { handleForm } from '../shared/form-state.js'
import { getLanguage } from '../shared/language.js'
import { setQueryParameters } from '../shared/query-string.js'
import { sendPage } from '../shared/send-page.js'
import { countItems, readCart } from './cart-cookie.js'
import {
  FIRST_PAGE_QUERY,
  getCatalogPath,
  parseCatalogQuery,
} from './catalog-query.js'
import { attachLinkDiscount, DiscountLinkNotice } from './discount-link.js'
import { sendCachedPage } from './page-cache.js'
import type { ShopRequest } from './shop-handler.js'
import { getStorefrontView, StorefrontPage } from './storefront-page.js'

const subscribeSchema = z.object({ email: emailSchema })

export function showStorefront(
  context: Context,
  shopRequest: ShopRequest,
): void {
  const { request, response, shop } = shopRequest
  const parameters = request.query
  const query = parseCatalogQuery(parameters)
  const cartItemCount = countItems(readCart(request))
  const discountCheck = attachLinkDiscount(context, shopRequest)
  const hasSubscribed = parameters.subscribed !== undefined
  const render = (): VNode => (
    <StorefrontPage
      view={getStorefrontView(context, shop, query)}
      cartItemCount={cartItemCount}
      notice={
        discountCheck && (
          <DiscountLinkNotice check={discountCheck} currency={shop.currency} />
        )
      }
      subscribeForm={hasSubscribed ? 'done' : undefined}
    />
  )
  if (hasSubscribed) return sendPage(context, response, render())
  const url = setQueryParameters(getCatalogPath(shop.slug, query), {
    q: query.searchQuery,
  })
  sendCachedPage(context, shopRequest, { url, render, discountCheck })
}

export function submitSubscription(
  context: Context,
  { request, response, shop }: ShopRequest,
): Promise<void> {
  return handleForm(context, request, response, {
    submit: () => {
      const { email } = parseInput(subscribeSchema, request.body ?? {})
      subscribeFromSite(context, shop.id, {
        email,
        language: getLanguage(request),
      })
      return `/${shop.slug}?subscribed#subscribe`
    },
    renderRefusal: (form) => (
      <StorefrontPage
        view={getStorefrontView(context, shop, FIRST_PAGE_QUERY)}
        cartItemCount={countItems(readCart(request))}
        subscribeForm={form}
      />
    ),
  })
}
