import type { Request, RequestHandler, Response } from 'express'
import type { Context } from '../../context.js'
import { findShop, type Shop } from '../../modules/storefront/shops.js'
import { setErrorPageShop } from '../shared/error-page-shop.js'
import { sendPage } from '../shared/send-page.js'
import { SuspendedShopPage } from './suspended-shop-page.js'

export interface ShopRequest {
  request: Request
  response: Response
  shop: Shop
}

/** Runs `handleRequest` for the open shop that the route's `:slug` names. */
export function createShopHandler(
  context: Context,
  handleRequest: (
    context: Context,
    shopRequest: ShopRequest,
  ) => void | Promise<void>,
): RequestHandler {
  return (request, response, next) => {
    const typedSlug = String(request.params.slug)
    const shop = findShop(context, typedSlug.trim().toLowerCase())
    if (!shop) return next()
    if (typedSlug !== shop.slug) {
      // Cookie paths are case-sensitive, so the cart needs the slug's own spelling.
      return response.redirect(
        308,
        request.originalUrl.replace(/^\/[^/?]+/, `/${shop.slug}`),
      )
    }
    if (shop.suspendedAt !== null) {
      return sendPage(
        context,
        response.status(403),
        <SuspendedShopPage shop={shop} />,
      )
    }
    setErrorPageShop(response, shop)
    return handleRequest(context, { request, response, shop })
  }
}
