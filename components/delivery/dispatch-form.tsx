import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { getApiFailure } from '@/api/api-failure'
import type { Rider, RiderInput } from '@/api/generated'
import {
  changeRiderMutation,
  dispatchOrderMutation,
} from '@/api/generated/@tanstack/react-query.gen'
import { focusField, PhoneField, TextField } from '@/components/form'
import { MessagePreview } from '@/components/orders/sheets/message-preview'
import { Button, ChipGroup, Notice, Skeleton } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useDispatchPreview } from '@/hooks/use-delivery'
import { useZodForm } from '@/hooks/use-zod-form'
import { getErrorMessage, setFieldErrors } from '@/lib/error-message'
import { showToast } from '@/lib/toast'
import {
  createRiderSchema,
  MAX_RIDER_FIELD_LENGTH,
} from '@/schemas/rider.schema'
import { formatPhone, parsePhone } from '@/utils/phone'

export type DispatchMode = 'dispatch' | 'send_again' | 'change_rider'

interface DispatchFormProps {
  orderId: string
  mode: DispatchMode
  recentRiders: Rider[]
  /** Called when the seller types in a field. */
  onChange: () => void
  onDispatched: () => void
}

const NEW_RIDER = 'new'

function getFormValues(rider: Rider | undefined, country: string): RiderInput {
  return {
    riderName: rider?.name ?? '',
    riderPhone: rider ? formatPhone(rider.phone, country) : '',
  }
}

export function DispatchForm({
  orderId,
  mode,
  recentRiders,
  onChange,
  onDispatched,
}: DispatchFormProps): ReactElement {
  const { t } = useTranslation('delivery')
  const { id: businessId, country } = useActiveBusiness()
  const isChange = mode === 'change_rider'
  const form = useZodForm(
    createRiderSchema(country),
    getFormValues(isChange ? undefined : recentRiders[0], country),
  )
  const [riderName, riderPhone] = useWatch({
    control: form.control,
    name: ['riderName', 'riderPhone'],
  })
  const typedPhone = parsePhone(riderPhone, country)

  const dispatch = useMutation({
    ...(isChange ? changeRiderMutation() : dispatchOrderMutation()),
    meta: { handledErrorCodes: 'all' },
    onSuccess: (_result, { body }) => {
      showToast(t('dispatch.sent', { name: body.riderName }))
      onDispatched()
    },
    onError: (error) => setFieldErrors(form, error),
  })
  const submitForm = form.handleSubmit((body) =>
    dispatch.mutate({ path: { businessId, orderId }, body }),
  )

  function selectRider(phone: string): void {
    const rider = recentRiders.find(
      (recentRider) => recentRider.phone === phone,
    )
    form.reset(getFormValues(rider, country), { keepFieldsRef: true })
    if (!rider) focusField(form.control, 'riderName')
  }

  return (
    <>
      {recentRiders.length > 0 && (
        <ChipGroup
          options={[
            ...recentRiders.map(({ name, phone }) => ({
              value: phone,
              label: name,
            })),
            { value: NEW_RIDER, label: t('dispatch.newRider') },
          ]}
          value={
            recentRiders.find(({ phone }) => phone === typedPhone)?.phone ??
            NEW_RIDER
          }
          onChange={selectRider}
        />
      )}
      <TextField
        control={form.control}
        name="riderName"
        label={t('dispatch.riderName')}
        maxLength={MAX_RIDER_FIELD_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        nextFieldName="riderPhone"
        onChangeText={onChange}
      />
      <PhoneField
        control={form.control}
        name="riderPhone"
        label={t('dispatch.riderPhone')}
        maxLength={MAX_RIDER_FIELD_LENGTH}
        onChangeText={onChange}
      />
      <BuyerTextPreview orderId={orderId} rider={{ riderName, riderPhone }} />
      {dispatch.error && <DispatchRefusal error={dispatch.error} />}
      <Button
        label={t(`dispatch.${mode}.submit`)}
        isLoading={dispatch.isPending || dispatch.isSuccess}
        requiresConnection
        onPress={submitForm}
      />
    </>
  )
}

function BuyerTextPreview({
  orderId,
  rider,
}: {
  orderId: string
  rider: RiderInput
}): ReactElement | null {
  const { t } = useTranslation('delivery')
  const { data: preview, isLoading } = useDispatchPreview(orderId, rider)
  if (isLoading) return <Skeleton className="h-[90px] rounded-2xl" />
  if (!preview) return null
  return (
    <MessagePreview
      label={t('dispatch.preview', { name: preview.buyerName.split(' ')[0] })}
      text={preview.text}
    />
  )
}

function DispatchRefusal({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation('delivery')
  const { code } = getApiFailure(error)
  if (code === 'validation_failed') return null
  const isStockShort = code === 'out_of_stock' || code === 'stock_reserved'
  return (
    <Notice
      tone="danger"
      message={isStockShort ? t('dispatch.stockShort') : getErrorMessage(error)}
    />
  )
}
