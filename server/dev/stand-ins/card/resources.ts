import type { CardDispute, CardPayment, CardRefund } from './state.js'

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

export function formatDispute(
  dispute: CardDispute,
  evidenceDueAt: number,
): object {
  return {
    dispute_id: dispute.disputeId,
    payment_id: dispute.paymentRef,
    amount: String(dispute.amount),
    currency: dispute.currency,
    dispute_stage: dispute.stage,
    dispute_status: `dispute_${dispute.status}`,
    connector: 'stand_in',
    connector_dispute_id: dispute.disputeId.replace('dp_', 'case_'),
    connector_reason: 'Goods not received',
    challenge_required_by: new Date(evidenceDueAt).toISOString(),
  }
}
