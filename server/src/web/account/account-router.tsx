import { Router, type Response } from 'express'
import type { VNode } from 'preact'
import { z } from 'zod'
import type { Context } from '../../context.js'
import type { Business } from '../../db/schema/businesses.js'
import type { PlanPurchase } from '../../db/schema/plan-subscriptions.js'
import { requireFound } from '../../lib/errors.js'
import { isKenyanPhone } from '../../lib/phone.js'
import { parseInput } from '../../lib/validation.js'
import { startPlanPayment } from '../../modules/checkout/plan-payment.js'
import { listActiveMemberships } from '../../modules/members/members.js'
import { hasPermission } from '../../modules/members/permissions.js'
import { getPaymentProgress } from '../../modules/payments/payment-progress.js'
import {
  findPendingPurchase,
  getPlanPurchase,
  listPlanMethods,
  listPlanPayments,
  openPlanPurchase,
} from '../../modules/plan-subscriptions/plan-purchases.js'
import {
  calculatePlanTerm,
  PAID_PLAN_IDS,
} from '../../modules/plan-subscriptions/plan-terms.js'
import { EMPTY_FORM, handleForm, type FormState } from '../shared/form-state.js'
import { submitPaymentForm } from '../shared/payment/payment-form.js'
import { sendPage } from '../shared/send-page.js'
import {
  createSessionRouter,
  getSessionUser,
} from '../web-session/session-router.js'
import { ACCOUNT_AREA, getPurchasePath } from './account-layout.js'
import { BusinessesPage } from './businesses-page.js'
import { PlansPage } from './plans-page.js'
import { PaidPurchasePage, UnpaidPurchasePage } from './purchase-pages.js'

interface OwnedPurchase {
  business: Business
  purchase: PlanPurchase
  defaultPhone: string | null
}

const planChoiceSchema = z.object({ plan: z.enum(PAID_PLAN_IDS) })

function listOwnedBusinesses(context: Context, response: Response): Business[] {
  return listActiveMemberships(context, getSessionUser(response).id)
    .filter(({ role }) => hasPermission(role, 'manage_plan'))
    .map(({ business }) => business)
}

function getOwnedBusiness(
  context: Context,
  response: Response,
  businessId: string,
): Business {
  return requireFound(
    listOwnedBusinesses(context, response).find(({ id }) => id === businessId),
    `Business ${businessId}`,
  )
}

function getOwnedPurchase(
  context: Context,
  response: Response,
  purchaseId: string,
): OwnedPurchase {
  const purchase = getPlanPurchase(context, purchaseId)
  const { phone } = getSessionUser(response)
  return {
    purchase,
    business: getOwnedBusiness(context, response, purchase.businessId),
    defaultPhone: phone && isKenyanPhone(phone) ? phone : null,
  }
}

function renderPurchasePage(
  context: Context,
  ownedPurchase: OwnedPurchase,
  form: FormState,
): VNode {
  const { business, purchase } = ownedPurchase
  if (purchase.term)
    return <PaidPurchasePage {...ownedPurchase} term={purchase.term} />
  return (
    <UnpaidPurchasePage
      {...ownedPurchase}
      term={calculatePlanTerm(business, purchase.plan, context.clock.now())}
      progress={getPaymentProgress(context, purchase.id)}
      methods={listPlanMethods(context, business)}
      form={form}
    />
  )
}

export function createAccountRouter(context: Context): Router {
  const pages = Router()

  pages.get('/', (_request, response) =>
    sendPage(
      context,
      response,
      <BusinessesPage
        user={getSessionUser(response)}
        businesses={listOwnedBusinesses(context, response)}
        now={context.clock.now()}
      />,
    ),
  )

  pages.get('/businesses/:businessId', (request, response) => {
    const business = getOwnedBusiness(
      context,
      response,
      request.params.businessId,
    )
    sendPage(
      context,
      response,
      <PlansPage
        business={business}
        pendingPurchase={findPendingPurchase(context, business.id)}
        payments={listPlanPayments(context, business.id)}
        now={context.clock.now()}
      />,
    )
  })

  pages.post('/businesses/:businessId', (request, response) => {
    const business = getOwnedBusiness(
      context,
      response,
      request.params.businessId,
    )
    const { plan } = parseInput(planChoiceSchema, request.body ?? {})
    response.redirect(
      303,
      getPurchasePath(openPlanPurchase(context, business, plan).id),
    )
  })

  pages.get('/purchases/:purchaseId', (request, response) => {
    const ownedPurchase = getOwnedPurchase(
      context,
      response,
      request.params.purchaseId,
    )
    sendPage(
      context,
      response,
      renderPurchasePage(context, ownedPurchase, EMPTY_FORM),
    )
  })

  pages.post('/purchases/:purchaseId', (request, response) => {
    const ownedPurchase = getOwnedPurchase(
      context,
      response,
      request.params.purchaseId,
    )
    const { purchase, defaultPhone } = ownedPurchase
    const url = getPurchasePath(purchase.id)
    return handleForm(context, request, response, {
      submit: () =>
        submitPaymentForm(context, request.body, {
          payableId: purchase.id,
          url,
          defaultPhone,
          startPayment: (choice) =>
            startPlanPayment(
              context,
              purchase,
              choice,
              context.config.publicBaseUrl + url,
            ),
        }),
      renderRefusal: (form) => renderPurchasePage(context, ownedPurchase, form),
    })
  })

  return createSessionRouter(context, ACCOUNT_AREA, pages)
}
