import { Router, type Request } from 'express'
import type { VNode } from 'preact'
import type { Context } from '../../context.js'
import { getBillOverview } from '../../modules/bills/bill-overview.js'
import { getBillByToken, getBillPath } from '../../modules/bills/bills.js'
import { startBillPayment } from '../../modules/checkout/bill-payment.js'
import { listMethodsForAmount } from '../../modules/payments/payment-methods.js'
import { getPaymentProgress } from '../../modules/payments/payment-progress.js'
import { EMPTY_FORM, handleForm, type FormState } from '../shared/form-state.js'
import { getLanguage } from '../shared/language.js'
import { submitPaymentForm } from '../shared/payment/payment-form.js'
import { sendPage } from '../shared/send-page.js'
import { ClosedBillPage, OpenBillPage } from './bill-pages.js'

type BillRequest = Request<{ token: string }>

function renderBillPage(
  context: Context,
  request: BillRequest,
  form: FormState,
): VNode {
  const bill = getBillByToken(context, request.params.token)
  const overview = getBillOverview(context, bill, getLanguage(request))
  const { state } = overview
  if (state !== 'sent' && state !== 'overdue')
    return <ClosedBillPage overview={overview} state={state} />
  return (
    <OpenBillPage
      overview={overview}
      state={state}
      progress={getPaymentProgress(context, bill.id)}
      methods={listMethodsForAmount(context, bill.total, bill.currency)}
      form={form}
    />
  )
}

export function createBillRouter(context: Context): Router {
  const router = Router()
  router.get('/b/:token', (request, response) =>
    sendPage(context, response, renderBillPage(context, request, EMPTY_FORM)),
  )

  router.post('/b/:token', (request, response) => {
    const bill = getBillByToken(context, request.params.token)
    return handleForm(context, request, response, {
      submit: () =>
        submitPaymentForm(context, request.body, {
          payableId: bill.id,
          url: getBillPath(bill),
          defaultPhone: bill.customerPhone,
          startPayment: (choice) => startBillPayment(context, bill, choice),
        }),
      renderRefusal: (form) => renderBillPage(context, request, form),
    })
  })
  return router
}
