import { useMutation } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { PayoutSummary } from '@/api/generated'
import {
  sendPayoutDestinationCodeMutation,
  setPayoutDestinationMutation,
} from '@/api/generated/@tanstack/react-query.gen'
import { UnsavedChangesGuard } from '@/components/form'
import { StackScreen } from '@/components/layout'
import {
  Button,
  Card,
  ListGroup,
  ListRow,
  Notice,
  Sheet,
} from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useLeaveScreen } from '@/hooks/use-leave-screen'
import { useZodForm } from '@/hooks/use-zod-form'
import { setFieldErrors } from '@/lib/error-message'
import { showToast } from '@/lib/toast'
import { createDestinationSchema } from '@/schemas/payout-destination.schema'

import { DestinationCodeStep, type CodeRequest } from './destination-code-step'
import { DestinationFields } from './destination-fields'

const BLANK_FIELDS = {
  phone: '',
  bankName: '',
  accountName: '',
  accountNumber: '',
}

export function DestinationForm({
  summary,
}: {
  summary: PayoutSummary
}): ReactElement {
  const { t } = useTranslation(['payouts', 'common'])
  const business = useActiveBusiness()
  const path = { businessId: business.id }
  const { allowsMpesa, destinationLabel } = summary
  const form = useZodForm(createDestinationSchema(business.country), {
    ...BLANK_FIELDS,
    type: allowsMpesa ? 'mpesa' : 'bank',
  })
  const [codeRequest, setCodeRequest] = useState<CodeRequest | null>(null)

  const sendCode = useMutation({
    ...sendPayoutDestinationCodeMutation(),
    meta: { handledErrorCodes: ['validation_failed'], skipInvalidation: true },
    onSuccess: (response, { body }) =>
      setCodeRequest({ ...response, destination: body, sentAt: Date.now() }),
    onError: (error) => setFieldErrors(form, error),
  })
  const leaveScreen = useLeaveScreen()
  const saveDestination = useMutation({
    ...setPayoutDestinationMutation(),
    meta: { handledErrorCodes: 'all' },
    onSuccess: () => {
      setCodeRequest(null)
      showToast(t('destination.saved'))
      leaveScreen()
    },
  })
  const requestCode = form.handleSubmit((body) => {
    saveDestination.reset()
    sendCode.mutate({ path, body })
  })

  return (
    <StackScreen
      title={t('destination.title')}
      footer={
        <Button
          label={t('common:actions.continue')}
          requiresConnection
          isLoading={sendCode.isPending}
          onPress={requestCode}
        />
      }
    >
      {destinationLabel !== null && (
        <ListGroup>
          <ListRow
            icon="check"
            tone="success"
            title={destinationLabel}
            subtitle={t('destination.current')}
          />
        </ListGroup>
      )}
      <Card
        className="gap-4"
        title={t(
          destinationLabel === null
            ? 'destination.question'
            : 'destination.change',
        )}
      >
        <DestinationFields form={form} summary={summary} />
      </Card>
      <Notice
        icon="shield"
        message={t(
          destinationLabel === null
            ? 'destination.firstNotice'
            : 'destination.changeNotice',
        )}
      />
      <Sheet
        isOpen={codeRequest !== null}
        onClose={() => setCodeRequest(null)}
        title={t('code.title')}
      >
        {codeRequest && (
          <DestinationCodeStep
            key={codeRequest.sentAt}
            request={codeRequest}
            error={saveDestination.error}
            isSaving={saveDestination.isPending}
            isResending={sendCode.isPending}
            onResend={requestCode}
            onSubmit={(code, onError) =>
              saveDestination.mutate(
                { path, body: { destination: codeRequest.destination, code } },
                { onError },
              )
            }
          />
        )}
      </Sheet>
      <UnsavedChangesGuard
        hasUnsavedChanges={form.formState.isDirty}
        isSaving={saveDestination.isPending || saveDestination.isSuccess}
      />
    </StackScreen>
  )
}
