import type { VNode } from 'preact'
import type { Order } from '../../db/schema/orders.js'
import { formatMoney } from '../../lib/money.js'
import { getAmountDue } from '../../modules/orders/order-state.js'
import type { PaymentProgress } from '../../modules/payments/payment-progress.js'
import { Button } from '../shared/components/button.js'
import { FieldError, TextField } from '../shared/components/fields.js'
import { Form, getErrorMessage } from '../shared/components/form.js'
import { Icon } from '../shared/components/icon.js'
import { RadioCards } from '../shared/components/radio-cards.js'
import { Notice } from '../shared/components/status.js'
import type { FormState } from '../shared/form-state.js'
import { useTranslator } from '../shared/use-translator.js'

interface DeliveredFormProps {
  order: Order
  progress: PaymentProgress
  url: string
  form: FormState
}

/** While M-Pesa may still confirm, one tap must not record cash that the rider never took. */
function getDefaultCash(order: Order, progress: PaymentProgress): string {
  if (progress.status === 'unconfirmed') return '0'
  const mayStillConfirm =
    progress.status === 'waiting' ||
    (progress.status === 'failed' && progress.code !== null)
  return mayStillConfirm ? '' : formatMoney(order.total, order.currency)
}

export function DeliveredForm({
  order,
  progress,
  url,
  form,
}: DeliveredFormProps): VNode {
  const t = useTranslator('rider')
  const tWeb = useTranslator('web')
  const { error, values } = form
  const isDue = getAmountDue(order) > 0
  const isStaleSubmission = !isDue && Boolean(values.cash || values.extraCash)
  const isPhotoError = error?.code.startsWith('image_')
  const isShownBesideField =
    isStaleSubmission || isPhotoError || error?.details.fields?.cash

  return (
    <Form
      id="delivered-form"
      action={url}
      state={form}
      enctype="multipart/form-data"
      errorMessage={isShownBesideField ? null : undefined}
    >
      {/* The text fields precede the photo, so that they are parsed even when it is too large. */}
      <input type="hidden" name="intent" value="delivered" />
      {isStaleSubmission && <ExtraCashQuestion />}
      {(isDue || isStaleSubmission) && (
        <TextField
          name="cash"
          inputMode="decimal"
          required={isDue ? undefined : false}
          autocomplete="off"
          label={t('cash.label')}
          defaultValue={getDefaultCash(order, progress)}
          errorMessage={
            error?.details.fields?.cash === 'too_large'
              ? t('cash.tooLarge', {
                  amount: formatMoney(order.total, order.currency),
                })
              : undefined
          }
        />
      )}
      <PhotoField />
      {error && isPhotoError && (
        <FieldError id="photo-error" message={getErrorMessage(tWeb, error)} />
      )}
      <div id="send-error" hidden>
        <Notice tone="danger">{t('sendFailed')}</Notice>
      </div>
      <Button variant="success" icon="check">
        {t('delivered')}
      </Button>
    </Form>
  )
}

function ExtraCashQuestion(): VNode {
  const t = useTranslator('rider')
  return (
    <>
      <Notice tone="danger">{t('extraCash.notice')}</Notice>
      <RadioCards
        name="extraCash"
        label={t('extraCash.question')}
        options={[
          {
            value: 'none',
            label: t('extraCash.none'),
            hint: t('extraCash.noneHint'),
          },
          {
            value: 'kept',
            label: t('extraCash.kept'),
            hint: t('extraCash.keptHint'),
          },
        ]}
      />
    </>
  )
}

/** Without JavaScript the browser's own control shows the chosen file. */
function PhotoField(): VNode {
  const t = useTranslator('rider')
  return (
    <div class="rider-photo">
      <label>
        <img alt="" hidden />
        <Icon name="camera" />
        <span class="rider-photo-empty">{t('photo.add')}</span>
        <span class="rider-photo-chosen">{t('photo.change')}</span>
        <input
          type="file"
          name="photo"
          accept="image/*"
          capture="environment"
        />
      </label>
      <button
        type="button"
        class="icon-button rider-photo-chosen"
        aria-label={t('photo.remove')}
      >
        <Icon name="x" />
      </button>
    </div>
  )
}
