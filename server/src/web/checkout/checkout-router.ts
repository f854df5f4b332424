import { Router } from 'express'
import type { Context } from '../../context.js'
import { createShopHandler } from '../storefront/shop-handler.js'
import { addToCart, setCartQuantity, showCart } from './cart-handlers.js'
import { showCheckout, submitCheckout } from './checkout-handlers.js'
import { showOrder, submitOrderPayment } from './order-handlers.js'

export function createCheckoutRouter(context: Context): Router {
  const router = Router()
  router.get('/o/:token', (request, response) =>
    showOrder(context, request, response),
  )
  router.post('/o/:token', (request, response) =>
    submitOrderPayment(context, request, response),
  )
  router.get('/:slug/cart', createShopHandler(context, showCart))
  router.post('/:slug/cart', createShopHandler(context, addToCart))
  router.post(
    '/:slug/cart/:variantId',
    createShopHandler(context, setCartQuantity),
  )
  router.get('/:slug/checkout', createShopHandler(context, showCheckout))
  router.post('/:slug/checkout', createShopHandler(context, submitCheckout))
  return router
}
