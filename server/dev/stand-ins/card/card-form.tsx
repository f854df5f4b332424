import express, { Router } from 'express'
import { formatMoney } from '../../../src/lib/money.js'
import { renderDevPage } from '../../dev-page.js'
import type { CardControls } from './controls.js'
import { findCardPayment, type CardPayment, type CardState } from './state.js'

const ACCEPTED_CARD_NUMBER = '4242 4242 4242 4242'
const DECLINED_CARD_NUMBER = '4000 0000 0000 0002'

/** Stands in for Hyperswitch's hosted payment page, at `<mount path>/<paymentRef>`. */
export function createCardFormRouter(
  state: CardState,
  controls: CardControls,
  now: () => number,
): Router {
  const router = Router()
  const isOpen = (payment: CardPayment): boolean =>
    payment.status === 'requires_payment_method' && now() < payment.expiresAt

  router.get('/:paymentRef', (request, response) => {
    const payment = findCardPayment(state, request.params.paymentRef)
    if (payment && isOpen(payment)) response.send(renderCardForm(payment))
    else response.status(payment ? 410 : 404).send(renderClosedLink(payment))
  })

  router.post(
    '/:paymentRef',
    express.urlencoded(),
    async (request, response) => {
      const payment = findCardPayment(state, request.params.paymentRef)
      if (!payment)
        return void response.status(404).send(renderClosedLink(payment))
      if (isOpen(payment)) {
        const digits = String(request.body?.cardNumber).replace(/\D/g, '')
        const isAccepted =
          digits === ACCEPTED_CARD_NUMBER.replaceAll(' ', '') &&
          request.body.outcome !== 'decline'
        await (isAccepted ? controls.pay(payment) : controls.decline(payment))
      }
      response.redirect(303, getReturnUrl(payment))
    },
  )

  return router
}

/** Hyperswitch appends these parameters unsigned. */
function getReturnUrl(payment: CardPayment): string {
  const url = new URL(payment.returnUrl)
  url.searchParams.set('payment_id', payment.paymentRef)
  url.searchParams.set('status', payment.status)
  return url.href
}

function renderCardForm(payment: CardPayment): string {
  const amount = formatMoney(payment.amount, payment.currency)
  return renderDevPage(
    'Pay by card',
    <main class="narrow">
      <header class="row spread">
        <h1>Pay by card</h1>
        <span class="badge warning">Test mode</span>
      </header>
      <section class="card">
        <p class="muted">{payment.description}</p>
        <p class="amount">{amount}</p>
      </section>
      <form class="card stack" method="post" autocomplete="off">
        <label>
          Card number
          <input
            name="cardNumber"
            inputmode="numeric"
            value={ACCEPTED_CARD_NUMBER}
            required
          />
        </label>
        <div class="pair">
          <label>
            Expiry
            <input value="12/34" required />
          </label>
          <label>
            Security code
            <input inputmode="numeric" value="123" required />
          </label>
        </div>
        <button class="primary">Pay {amount}</button>
        <button name="outcome" value="decline">
          Decline this card
        </button>
        <p class="muted">
          No money moves. {ACCEPTED_CARD_NUMBER} is accepted; any other number,
          such as {DECLINED_CARD_NUMBER}, is declined.
        </p>
      </form>
      <a href={getReturnUrl(payment)}>Go back without paying</a>
    </main>,
  )
}

function renderClosedLink(payment: CardPayment | undefined): string {
  const title =
    payment?.status === 'succeeded' ? 'Already paid' : 'This link has expired'
  return renderDevPage(
    title,
    <main class="narrow">
      <section class="card stack">
        <h1>{title}</h1>
        <p class="muted">This page can no longer take a payment.</p>
        {payment && <a href={getReturnUrl(payment)}>Back to the shop</a>}
      </section>
    </main>,
  )
}
