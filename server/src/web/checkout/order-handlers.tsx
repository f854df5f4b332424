import type { Request, Response } from 'express'
import type { VNode } from 'preact'
import type { Context } from '../../context.js'
import { startOrderPayment } from '../../modules/checkout/order-payment.js'
import { isReplaceable } from '../../modules/checkout/replace-order.js'
import { getOrderByToken } from '../../modules/orders/order-store.js'
import { listMethodsForAmount } from '../../modules/payments/payment-methods.js'
import { getPaymentProgress } from '../../modules/payments/payment-progress.js'
import { getOrderTracking } from '../../modules/storefront/order-tracking.js'
import { EMPTY_FORM, handleForm, type FormState } from '../shared/form-state.js'
import { submitPaymentForm } from '../shared/payment/payment-form.js'
import { sendPage } from '../shared/send-page.js'
import { OrderPaymentPage } from './order-payment-page.js'
import { OrderStatusPage } from './order-status-page.js'
import { readRecentOrderToken } from './recent-order.js'

type OrderRequest = Request<{ token: string }>

function renderOrderPage(
  context: Context,
  request: OrderRequest,
  form: FormState,
): VNode {
  const tracking = getOrderTracking(context, request.params.token)
  const { order, state } = tracking
  if (state !== 'awaitingPayment')
    return <OrderStatusPage tracking={tracking} state={state} />
  return (
    <OrderPaymentPage
      tracking={tracking}
      progress={getPaymentProgress(context, order.id)}
      methods={listMethodsForAmount(context, order.total, order.currency)}
      canChangeOrder={
        readRecentOrderToken(request) === order.token &&
        isReplaceable(context, order)
      }
      form={form}
      now={context.clock.now()}
    />
  )
}

export function showOrder(
  context: Context,
  request: OrderRequest,
  response: Response,
): void {
  sendPage(context, response, renderOrderPage(context, request, EMPTY_FORM))
}

export function submitOrderPayment(
  context: Context,
  request: OrderRequest,
  response: Response,
): Promise<void> {
  const order = getOrderByToken(context, request.params.token)
  return handleForm(context, request, response, {
    submit: () =>
      submitPaymentForm(context, request.body, {
        payableId: order.id,
        url: `/o/${order.token}`,
        defaultPhone: order.buyerPhone,
        startPayment: (choice) => startOrderPayment(context, order.id, choice),
      }),
    renderRefusal: (form) => renderOrderPage(context, request, form),
  })
}
