import type { CardPayment, CardRefund } from '../stand-ins/card/state.js'
import type { StandIns } from '../stand-ins/index.js'
import type { MpesaPrompt, MpesaTransfer } from '../stand-ins/mpesa/state.js'

export interface RecordAction<Item> {
  label: string
  /** Whether the page shows its button. Scripts can run any action at any time. */
  isOffered(item: Item): boolean
  run(standIns: StandIns, item: Item): unknown
}

/** One definition gives the JSON list, the POST routes and the page's buttons. */
export interface RecordCollection<Item> {
  path: string
  listItems(standIns: StandIns): Item[]
  getId(item: Item): string
  actions: Record<string, RecordAction<Item>>
}

const isPromptOpen = (prompt: MpesaPrompt): boolean =>
  prompt.resultCode === null
const isTransferOpen = ({ status }: MpesaTransfer): boolean =>
  status === 'pending' || status === 'timed_out'
const isPaymentOpen = ({ status }: CardPayment): boolean =>
  status === 'requires_payment_method'
const isPaymentPaid = ({ status }: CardPayment): boolean =>
  status === 'succeeded'
const isRefundOpen = ({ status }: CardRefund): boolean => status === 'pending'

export const MPESA_PROMPTS: RecordCollection<MpesaPrompt> = {
  path: '/mpesa/prompts',
  listItems: ({ mpesa }) => mpesa.prompts,
  getId: (prompt) => prompt.checkoutRequestId,
  actions: {
    pay: {
      label: 'Pay',
      isOffered: isPromptOpen,
      run: ({ mpesa }, prompt) => mpesa.pay(prompt),
    },
    cancel: {
      label: 'Cancel',
      isOffered: isPromptOpen,
      run: ({ mpesa }, prompt) => mpesa.fail(prompt),
    },
    'wrong-amount': {
      label: 'Wrong amount',
      isOffered: isPromptOpen,
      run: ({ mpesa }, prompt) =>
        mpesa.pay(prompt, { amount: Math.floor(prompt.amount / 2) || 2 }),
    },
    'lose-callback': {
      label: 'Lose callback',
      isOffered: isPromptOpen,
      run: ({ mpesa }, prompt) => mpesa.payWithoutCallback(prompt),
    },
    'send-callback': {
      label: 'Send callback',
      isOffered: (prompt) => !isPromptOpen(prompt),
      run: ({ mpesa }, prompt) => mpesa.sendCallback(prompt),
    },
  },
}

export const MPESA_TRANSFERS: RecordCollection<MpesaTransfer> = {
  path: '/mpesa/transfers',
  listItems: ({ mpesa }) => mpesa.transfers,
  getId: (transfer) => transfer.id,
  actions: {
    complete: {
      label: 'Complete',
      isOffered: isTransferOpen,
      run: ({ mpesa }, transfer) => mpesa.completeTransfer(transfer),
    },
    fail: {
      label: 'Fail',
      isOffered: isTransferOpen,
      run: ({ mpesa }, transfer) => mpesa.failTransfer(transfer),
    },
    'time-out': {
      label: 'Time out',
      isOffered: ({ status }) => status === 'pending',
      run: ({ mpesa }, transfer) => mpesa.timeOutTransfer(transfer),
    },
  },
}

export const CARD_PAYMENTS: RecordCollection<CardPayment> = {
  path: '/card/payments',
  listItems: ({ card }) => card.payments,
  getId: (payment) => payment.paymentRef,
  actions: {
    pay: {
      label: 'Pay',
      isOffered: isPaymentOpen,
      run: ({ card }, payment) => card.pay(payment),
    },
    decline: {
      label: 'Decline',
      isOffered: isPaymentOpen,
      run: ({ card }, payment) => card.decline(payment),
    },
    'open-dispute': {
      label: 'Open dispute',
      isOffered: isPaymentPaid,
      run: ({ card }, payment) => card.openDispute(payment),
    },
    'lose-dispute': {
      label: 'Lose dispute',
      isOffered: isPaymentPaid,
      run: ({ card }, payment) => card.loseDispute(payment),
    },
    'lose-partial-dispute': {
      label: 'Lose a quarter',
      isOffered: isPaymentPaid,
      run: ({ card }, payment) =>
        card.loseDispute(payment, { amount: Math.ceil(payment.amount / 4) }),
    },
  },
}

export const CARD_REFUNDS: RecordCollection<CardRefund> = {
  path: '/card/refunds',
  listItems: ({ card }) => card.refunds,
  getId: (refund) => refund.refundId,
  actions: {
    complete: {
      label: 'Complete',
      isOffered: isRefundOpen,
      run: ({ card }, refund) => card.completeRefund(refund),
    },
    fail: {
      label: 'Fail',
      isOffered: isRefundOpen,
      run: ({ card }, refund) => card.failRefund(refund),
    },
  },
}
