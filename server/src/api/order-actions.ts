import { z } from 'zod'
import {
  dismissOrderProblem,
  recordReceiptClaim,
  resendOrderTexts,
} from '../modules/inbox/order-actions.js'
import { cancelOrder, returnItems } from '../modules/orders/cancel-order.js'
import { getOrder } from '../modules/orders/order-store.js'
import {
  PAY_LINK_CHANNELS,
  sendPayLink,
} from '../modules/pay-links/pay-links.js'
import { findClaimablePayment } from '../modules/payments/payment-progress.js'
import { claimReceipt } from '../modules/settlement/receipt-claims.js'
import { retryFailedRefunds } from '../modules/settlement/settle-refund.js'
import { defineBusinessRoute } from './framework/route.js'
import {
  actionReasonSchema,
  orderParamsSchema,
  receiptClaimSchema,
} from './order-schemas.js'

const ORDER_ACTION = {
  method: 'post',
  permission: 'manage_orders',
  params: orderParamsSchema,
} as const

export const orderActionRoutes = [
  defineBusinessRoute({
    ...ORDER_ACTION,
    operationId: 'cancelOrder',
    summary: 'Cancel an order, restoring its stock and refunding its payment',
    path: '/orders/:orderId/cancel',
    handle: ({ context, business, actor, params }) => {
      cancelOrder(
        context,
        getOrder(context, business.id, params.orderId).id,
        actor,
      )
    },
  }),

  defineBusinessRoute({
    ...ORDER_ACTION,
    operationId: 'returnOrderItems',
    summary:
      'End a failed delivery, restoring its stock and refunding its payment',
    path: '/orders/:orderId/return-items',
    handle: ({ context, business, actor, params }) => {
      returnItems(
        context,
        getOrder(context, business.id, params.orderId).id,
        actor,
      )
    },
  }),

  defineBusinessRoute({
    ...ORDER_ACTION,
    operationId: 'sendPayLink',
    summary: 'Text the pay link, or get the WhatsApp URL that sends it',
    path: '/orders/:orderId/pay-link',
    body: z.object({ channel: z.enum(PAY_LINK_CHANNELS) }),
    response: z.object({ whatsappUrl: z.string().nullable() }),
    handle: ({ context, business, actor, params, body }) =>
      sendPayLink(
        context,
        business,
        getOrder(context, business.id, params.orderId),
        body.channel,
        actor,
      ),
  }),

  defineBusinessRoute({
    ...ORDER_ACTION,
    operationId: 'claimOrderReceipt',
    summary:
      "Ask M-Pesa about a typed code. Only M-Pesa's answer can confirm the payment.",
    path: '/orders/:orderId/mpesa-code',
    body: receiptClaimSchema,
    // A refused code still counts toward the rate limit, so this runs outside the transaction.
    prepare: ({ context, business, params, body }) => {
      const order = getOrder(context, business.id, params.orderId)
      claimReceipt(
        context,
        findClaimablePayment(context, order.id),
        body.receipt,
      )
      return order
    },
    handle: ({ context, actor, prepared }) =>
      recordReceiptClaim(context, prepared, actor),
  }),

  defineBusinessRoute({
    ...ORDER_ACTION,
    operationId: 'retryOrderRefund',
    summary: "Send an order's failed refunds again",
    path: '/orders/:orderId/retry-refund',
    handle: ({ context, business, params }) =>
      retryFailedRefunds(
        context,
        getOrder(context, business.id, params.orderId).id,
      ),
  }),

  defineBusinessRoute({
    ...ORDER_ACTION,
    operationId: 'resendOrderTexts',
    summary: "Send an order's failed texts again",
    path: '/orders/:orderId/resend-texts',
    handle: ({ context, business, actor, params }) =>
      resendOrderTexts(
        context,
        getOrder(context, business.id, params.orderId),
        actor,
      ),
  }),

  defineBusinessRoute({
    ...ORDER_ACTION,
    operationId: 'dismissOrderNotice',
    summary: 'Dismiss a notice whose isDismissible is true',
    path: '/orders/:orderId/dismiss',
    body: z.object({ reason: actionReasonSchema }),
    handle: ({ context, business, actor, params, body }) =>
      dismissOrderProblem(
        context,
        getOrder(context, business.id, params.orderId),
        body.reason,
        actor,
      ),
  }),
]
