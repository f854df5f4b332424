import type { ComponentChildren, VNode } from 'preact'
import type { OnlineMethod } from '../../../db/schema/payments.js'
import { formatMoney } from '../../../lib/money.js'
import { maskPhone } from '../../../lib/phone.js'
import type { PaymentProgress } from '../../../modules/payments/payment-progress.js'
import { Button, ButtonLink } from '../components/button.js'
import { TextField } from '../components/fields.js'
import { Form } from '../components/form.js'
import { RichText } from '../components/rich-text.js'
import { Notice, StatusHero } from '../components/status.js'
import { EMPTY_FORM, type FormState } from '../form-state.js'
import type { LiveUpdate } from '../layouts/document.js'
import { useTranslator } from '../use-translator.js'
import { METHOD_ICONS, PaymentMethodCards } from './payment-method-cards.js'
import { ReceiptForm } from './receipt-form.js'

interface PaymentPanelProps {
  progress: PaymentProgress
  /** The page's own path. The panel's forms post to it. */
  url: string
  amount: number
  currency: string
  methods: OnlineMethod[]
  defaultMethod?: OnlineMethod
  /** E.164; prompted when the payer types no other number. It is only ever shown masked. */
  defaultPhone: string | null
  form: FormState
  /** Replaces the heading above the first choice of method. */
  unpaidHero?: VNode
  /** What is being paid for, shown between the heading and the form. */
  children?: ComponentChildren
}

type PropsInStatus<Status> = PaymentPanelProps & {
  progress: Extract<PaymentProgress, { status: Status }>
}

const WAITING_POLL_SECONDS = 3
/** A late callback can still settle a payment that looks failed or unpaid. */
const IDLE_POLL_SECONDS = 10

export function getPaymentLiveUpdate(
  progress: PaymentProgress,
  url: string,
): LiveUpdate {
  if (progress.status === 'waiting') {
    return {
      url,
      state: `waiting:${progress.method}:${progress.canRetry}`,
      intervalSeconds: WAITING_POLL_SECONDS,
      hasOpenForm: progress.canRetry,
    }
  }
  const code = progress.status === 'unpaid' ? null : progress.code
  return {
    url,
    state: `${progress.status}:${code}`,
    intervalSeconds:
      code === 'checking' ? WAITING_POLL_SECONDS : IDLE_POLL_SECONDS,
    hasOpenForm: code !== 'checking',
  }
}

function PaymentForm({
  url,
  amount,
  currency,
  methods,
  defaultMethod,
  defaultPhone,
  form,
}: PaymentPanelProps): VNode {
  const t = useTranslator('web')
  if (methods.length === 0)
    return <Notice tone="warning">{t('payment.noMethods')}</Notice>
  return (
    <Form action={url} state={form}>
      <PaymentMethodCards methods={methods} defaultMethod={defaultMethod} />
      {methods.includes('mpesa') && (
        <div class="mpesa-only">
          <TextField
            name="phone"
            type="tel"
            autocomplete="tel"
            label={t('payment.phone')}
            hint={
              defaultPhone
                ? t('payment.phoneHint', { phone: maskPhone(defaultPhone) })
                : undefined
            }
            required={false}
          />
        </div>
      )}
      <Button icon="lock">
        {t('payment.pay', { amount: formatMoney(amount, currency) })}
      </Button>
    </Form>
  )
}

function WaitingPanel({
  progress,
  url,
  form,
  children,
  ...props
}: PropsInStatus<'waiting'>): VNode {
  const t = useTranslator('web')
  const { method, phone, checkoutUrl, canRetry } = progress
  const values = {
    amount: formatMoney(props.amount, props.currency),
    phone: phone && maskPhone(phone),
  }
  const textKey =
    method === 'card' ? 'waitingForCard' : canRetry ? 'checking' : 'waiting'
  const isNewChoice = canRetry && form.values.intent !== 'resend'
  const choiceForm = isNewChoice ? form : EMPTY_FORM
  return (
    <>
      <StatusHero
        tone="brand"
        icon={textKey === 'checking' ? 'clock' : METHOD_ICONS[method]}
        title={t(`payment.${textKey}.title`)}
        isPulsing
      >
        <RichText text={t(`payment.${textKey}.message`, values)} />
      </StatusHero>
      {children}
      <p class={`centered muted small${canRetry ? ' script-only' : ''}`}>
        {t('payment.autoUpdate')}
      </p>
      {canRetry && (
        <noscript>
          <div class="stack">
            <ButtonLink icon="refresh-cw" href={url}>
              {t('payment.checkAgain')}
            </ButtonLink>
          </div>
        </noscript>
      )}
      {checkoutUrl && (
        <ButtonLink variant="secondary" href={checkoutUrl}>
          {t('payment.openCardPage')}
        </ButtonLink>
      )}
      {method === 'mpesa' && (
        <Form action={url} state={isNewChoice ? EMPTY_FORM : form}>
          <Button variant="text" name="intent" value="resend">
            {t('payment.resend')}
          </Button>
        </Form>
      )}
      {canRetry && (
        <details class="disclosure" open={Boolean(choiceForm.error)}>
          <summary class="link centered">{t('payment.payAnotherWay')}</summary>
          <PaymentForm
            {...props}
            progress={progress}
            url={url}
            form={choiceForm}
          />
        </details>
      )}
    </>
  )
}

function FailedPanel(props: PropsInStatus<'failed'>): VNode {
  const t = useTranslator('web')
  const { progress, url, form, children } = props
  const isReceiptSubmission = form.values.receipt !== undefined
  return (
    <>
      <StatusHero tone="danger" icon="x" title={t('payment.failed.title')}>
        {t(`payment.failed.reasons.${progress.reason}`)}
      </StatusHero>
      {children}
      {progress.code && (
        <details
          class="disclosure"
          open={isReceiptSubmission || progress.code !== 'none'}
        >
          <summary class="link">{t('payment.alreadyPaid')}</summary>
          <ReceiptForm
            code={progress.code}
            url={url}
            form={isReceiptSubmission ? form : EMPTY_FORM}
          />
        </details>
      )}
      <PaymentForm {...props} form={isReceiptSubmission ? EMPTY_FORM : form} />
    </>
  )
}

/** Every state of an online payment before it is confirmed. Holds the page's h1. */
export function PaymentPanel(props: PaymentPanelProps): VNode {
  const t = useTranslator('web')
  const { progress, url, amount, currency, form, unpaidHero, children } = props
  switch (progress.status) {
    case 'waiting':
      return <WaitingPanel {...props} progress={progress} />
    case 'failed':
      return <FailedPanel {...props} progress={progress} />
    case 'unconfirmed':
      return (
        <>
          <StatusHero
            tone="warning"
            icon="clock"
            title={t('payment.unconfirmed.title')}
          >
            {t('payment.unconfirmed.message')}
          </StatusHero>
          {children}
          <ReceiptForm code={progress.code} url={url} form={form} />
        </>
      )
    case 'unpaid':
      return (
        <>
          {unpaidHero ?? (
            <StatusHero
              tone="brand"
              icon="shopping-bag"
              title={t('payment.unpaid.title')}
            >
              <RichText
                text={t('payment.unpaid.message', {
                  amount: formatMoney(amount, currency),
                })}
              />
            </StatusHero>
          )}
          {children}
          <PaymentForm {...props} />
        </>
      )
  }
}
