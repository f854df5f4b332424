import type { VNode } from 'preact'
import type { Order } from '../../db/schema/orders.js'
import { formatMoney } from '../../lib/money.js'
import { formatPhone } from '../../lib/phone.js'
import { getDueState } from '../../modules/delivery/dispatch-texts.js'
import type { PaymentProgress } from '../../modules/payments/payment-progress.js'
import { Button } from '../shared/components/button.js'
import { TextField } from '../shared/components/fields.js'
import { Form } from '../shared/components/form.js'
import { Notice } from '../shared/components/status.js'
import type { FormState } from '../shared/form-state.js'
import { useTranslator } from '../shared/use-translator.js'

const NO_BREAK_SPACE = '\u00a0'

interface AmountDueProps {
  order: Order
  progress: PaymentProgress
  offersMpesa: boolean
  url: string
  form: FormState
}

/** Holds the page's h1. */
export function AmountDue(props: AmountDueProps): VNode {
  const t = useTranslator('rider')
  const { order, progress, offersMpesa, form } = props
  const dueState = getDueState(order)
  if (dueState !== 'cash') return <NoCashDue state={dueState} />
  if (progress.status === 'unconfirmed') {
    return (
      <>
        <NoCashDue state="unconfirmed" />
        <PaymentNotice {...props} />
      </>
    )
  }

  const isAwaitingMpesa = progress.status === 'waiting' && !progress.canRetry
  return (
    <>
      <section class="rider-due">
        <h1>
          <span>{t('due.cash')}</span>{' '}
          {formatMoney(order.total, order.currency)}
        </h1>
        {(form.error || (offersMpesa && !isAwaitingMpesa)) && (
          <PromptForm {...props} />
        )}
      </section>
      <PaymentNotice {...props} />
    </>
  )
}

function NoCashDue({
  state,
}: {
  state: 'paid' | 'free' | 'unconfirmed'
}): VNode {
  const t = useTranslator('rider')
  return (
    <section class={`rider-due rider-due-${state}`}>
      <h1>
        <span>{t('due.noCash')}</span> {t(`due.${state}`)}
      </h1>
    </section>
  )
}

function PromptForm({ order, progress, url, form }: AmountDueProps): VNode {
  const t = useTranslator('rider')
  return (
    <details open={Boolean(form.error)}>
      <summary>
        {t(progress.status === 'unpaid' ? 'mpesa.open' : 'mpesa.retry')}
      </summary>
      <Form action={url} state={form} class="card stack">
        <input type="hidden" name="intent" value="mpesa" />
        <TextField
          name="phone"
          type="tel"
          autocomplete="off"
          label={t('mpesa.phone')}
          defaultValue={formatPhone(order.buyerPhone)}
        />
        <Button icon="smartphone">{t('mpesa.send')}</Button>
      </Form>
    </details>
  )
}

function PaymentNotice({ progress, url }: AmountDueProps): VNode | null {
  const t = useTranslator('rider')
  if (progress.status === 'unpaid') return null
  if (progress.status === 'failed') {
    const cause = t(
      `mpesa.failed.${progress.code === null ? progress.reason : 'no_answer'}`,
      {
        defaultValue: t('mpesa.failed.other'),
      },
    )
    return <Notice tone="danger">{cause}</Notice>
  }
  return (
    <Notice tone={progress.status === 'waiting' ? 'info' : 'warning'}>
      {progress.status === 'waiting'
        ? t('mpesa.waiting', {
            phone: formatPhone(progress.phone ?? '').replaceAll(
              ' ',
              NO_BREAK_SPACE,
            ),
          })
        : t('mpesa.unconfirmed')}{' '}
      <a href={url}>{t('mpesa.refresh')}</a>
    </Notice>
  )
}
