import type { JSX } from 'preact'
import { formatMoney, MINOR_UNITS_PER_SHILLING } from '../../src/lib/money.js'
import { formatPhone } from '../../src/lib/phone.js'
import { findCardPayment } from '../stand-ins/card/state.js'
import type { StandIns } from '../stand-ins/index.js'
import type { MpesaPrompt } from '../stand-ins/mpesa/state.js'
import { RecentList, Section, StatusBadge } from './console-parts.js'
import {
  CARD_PAYMENTS,
  CARD_REFUNDS,
  MPESA_PROMPTS,
  MPESA_TRANSFERS,
  type RecordCollection,
} from './payment-actions.js'

const MAX_ROW_COUNT = 8
const TRANSFER_LABELS = {
  reversal: 'Refund of',
  b2c: 'Payout to',
  b2b: 'Payout to paybill',
}

interface CollectionListProps<Item> {
  standIns: StandIns
  collection: RecordCollection<Item>
  emptyText: string
  describeItem(item: Item): {
    title: string
    details: (string | null)[]
    status: string
  }
}

function CollectionList<Item>({
  standIns,
  collection,
  emptyText,
  describeItem,
}: CollectionListProps<Item>): JSX.Element {
  function renderItem(item: Item): JSX.Element {
    const { title, details, status } = describeItem(item)
    const itemPath = `/dev${collection.path}/${encodeURIComponent(collection.getId(item))}`
    const actions = Object.entries(collection.actions).filter(([, action]) =>
      action.isOffered(item),
    )
    return (
      <>
        <div>
          <div class="row spread">
            <strong>{title}</strong>
            <StatusBadge status={status} />
          </div>
          <p class="muted">{details.filter(Boolean).join(' · ')}</p>
        </div>
        {actions.length > 0 && (
          <form class="row" method="post">
            {actions.map(([name, { label }], index) => (
              <button
                class={
                  index === 0 && actions.length > 1 ? 'primary' : undefined
                }
                formaction={`${itemPath}/${name}`}
              >
                {label}
              </button>
            ))}
          </form>
        )}
      </>
    )
  }
  return (
    <RecentList
      items={collection.listItems(standIns)}
      maxCount={MAX_ROW_COUNT}
      emptyText={emptyText}
      renderItem={renderItem}
    />
  )
}

function formatShillings(shillings: number): string {
  return formatMoney(shillings * MINOR_UNITS_PER_SHILLING, 'KES')
}

function getPromptLabel({ resultCode }: MpesaPrompt): string {
  if (resultCode === null) return 'open'
  return resultCode === '0' ? 'paid' : 'failed'
}

export function PaymentSections({
  standIns,
}: {
  standIns: StandIns
}): JSX.Element {
  return (
    <>
      <Section id="prompts" title="M-Pesa prompts">
        <CollectionList
          standIns={standIns}
          collection={MPESA_PROMPTS}
          emptyText="Check out with M-Pesa, then answer the prompt here as the buyer."
          describeItem={(prompt) => ({
            title: formatShillings(prompt.amount),
            details: [
              formatPhone(prompt.phone),
              prompt.description,
              prompt.receipt && `Receipt ${prompt.receipt}`,
            ],
            status: getPromptLabel(prompt),
          })}
        />
      </Section>
      <Section id="transfers" title="M-Pesa refunds and payouts">
        <CollectionList
          standIns={standIns}
          collection={MPESA_TRANSFERS}
          emptyText="Cancel a paid order or request a payout to see one."
          describeItem={(transfer) => ({
            title: formatShillings(transfer.amount),
            details: [
              `${TRANSFER_LABELS[transfer.kind]} ${transfer.recipient}`,
              transfer.accountNumber,
              transfer.receipt && `Receipt ${transfer.receipt}`,
            ],
            status: transfer.status,
          })}
        />
      </Section>
      <Section id="card-payments" title="Card payments">
        <CollectionList
          standIns={standIns}
          collection={CARD_PAYMENTS}
          emptyText="Check out by card to see one."
          describeItem={(payment) => ({
            title: formatMoney(payment.amount, payment.currency),
            details: [payment.description],
            status:
              payment.status === 'requires_payment_method'
                ? 'open'
                : payment.status,
          })}
        />
      </Section>
      <Section id="card-refunds" title="Card refunds">
        <CollectionList
          standIns={standIns}
          collection={CARD_REFUNDS}
          emptyText="Cancel an order paid by card to see one."
          describeItem={(refund) => {
            const payment = findCardPayment(standIns.card, refund.paymentRef)
            return {
              title: payment
                ? formatMoney(refund.amount, payment.currency)
                : `${refund.amount} minor units`,
              details: [payment?.description ?? refund.paymentRef],
              status: refund.status,
            }
          }}
        />
      </Section>
    </>
  )
}
