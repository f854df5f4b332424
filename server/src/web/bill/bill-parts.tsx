import type { VNode } from 'preact'
import { maskPhone } from '../../lib/phone.js'
import type { BillOverview } from '../../modules/bills/bill-overview.js'
import { getBillPath } from '../../modules/bills/bills.js'
import { AmountList, AmountRow } from '../shared/components/amount-list.js'
import { ButtonLink } from '../shared/components/button.js'
import { ItemList, PricedItemRow } from '../shared/components/item-list.js'
import { MessageSellerLink } from '../shared/components/message-seller-link.js'
import { useTranslator } from '../shared/use-translator.js'

export interface OverviewProps {
  overview: BillOverview
}

export function BillLines({
  overview: { bill, textValues },
}: OverviewProps): VNode {
  const t = useTranslator('web')
  return (
    <div class="card stack">
      <ItemList>
        {bill.lines.map(({ description, quantity, unitPrice }) => (
          <PricedItemRow
            title={description}
            quantity={quantity}
            unitPrice={unitPrice}
            currency={bill.currency}
          />
        ))}
      </ItemList>
      <AmountList>
        <AmountRow label={t('amounts.total')} isTotal>
          {textValues.total}
        </AmountRow>
      </AmountList>
    </div>
  )
}

export function BillFacts({ overview: { bill, facts } }: OverviewProps): VNode {
  const t = useTranslator('bills')
  return (
    <section class="card card-filled" aria-label={t('page.details')}>
      <AmountList>
        <AmountRow label={t('facts.customer')}>{bill.customerName}</AmountRow>
        <AmountRow label={t('facts.phone')}>
          {maskPhone(bill.customerPhone)}
        </AmountRow>
        {facts.map(({ label, value }) => (
          <AmountRow label={label}>{value}</AmountRow>
        ))}
      </AmountList>
    </section>
  )
}

export function BillLinks({
  overview: { bill, business, state, textValues },
}: OverviewProps): VNode {
  const t = useTranslator('bills')
  const path = getBillPath(bill)
  return (
    <div class="stack stack-tight">
      {(state === 'paid' || state === 'part_disputed') && (
        <ButtonLink icon="download" href={`${path}/receipt.pdf`}>
          {t('page.download.receipt')}
        </ButtonLink>
      )}
      <ButtonLink
        variant="secondary"
        icon="file-text"
        href={`${path}/invoice.pdf`}
      >
        {t('page.download.invoice')}
      </ButtonLink>
      <MessageSellerLink
        shop={business}
        message={t('page.whatsappMessage', textValues)}
      />
    </div>
  )
}
