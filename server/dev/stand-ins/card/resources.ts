import type { CardPayment, CardRefund } from './state.js'

export function formatPayment(payment: CardPayment): object {
  return {
    payment_id: payment.paymentRef,
    status: payment.status,
    amount: payment.amount,
    net_amount: payment.amount,
    amount_received: payment.amountReceived,
    currency: payment.currency,
    description: payment.description,
    expires_on: new Date(payment.expiresAt).toISOString(),
    error_message: payment.status === 'failed' ? 'The card was declined' : null,
    payment_link: {
      link: payment.checkoutUrl,
      payment_link_id: `plink_${payment.paymentRef}`,
    },
  }
}

export function formatRefund(refund: CardRefund): object {
  return {
    refund_id: refund.refundId,
    payment_id: refund.paymentRef,
    amount: refund.amount,
    status: refund.status,
    connector: 'stand_in',
    error_message:
      refund.status === 'failed' ? 'The card issuer refused the refund' : null,
  }
}
