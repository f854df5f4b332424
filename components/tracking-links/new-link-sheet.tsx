import { useMutation } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { TrackingLink } from '@/api/generated'
import { createTrackingLinkMutation } from '@/api/generated/@tanstack/react-query.gen'
import { Field, TextField } from '@/components/form'
import { PickerButton } from '@/components/form/picker-button'
import { Button, Chip, Sheet } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useDisclosure } from '@/hooks/use-disclosure'
import { useZodForm } from '@/hooks/use-zod-form'
import { linkLabelSchema } from '@/schemas/tracking-link.schema'

import { LinkTargetSheet, type LinkTarget } from './link-target-sheet'

const SUGGESTIONS = ['status', 'instagram', 'tiktok', 'group'] as const

interface NewLinkSheetProps {
  isOpen: boolean
  onClose: () => void
  onCreated: (link: TrackingLink) => void
}

export function NewLinkSheet({
  isOpen,
  onClose,
  onCreated,
}: NewLinkSheetProps): ReactElement {
  const { t } = useTranslation('tracking-links')
  const { id: businessId } = useActiveBusiness()
  const form = useZodForm(linkLabelSchema, { label: '' })
  const [target, setTarget] = useState<LinkTarget>(null)
  const targetSheet = useDisclosure()
  const createLink = useMutation({
    ...createTrackingLinkMutation(),
    onSuccess: (link) => {
      onClose()
      form.reset()
      setTarget(null)
      onCreated(link)
    },
  })
  const submitForm = form.handleSubmit(({ label }) =>
    createLink.mutate({
      path: { businessId },
      body: { label, targetProductId: target?.id ?? null },
    }),
  )

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={onClose}
        title={t('newLink')}
        description={t('form.description')}
      >
        <TextField
          control={form.control}
          name="label"
          label={t('form.label')}
          placeholder={t('form.labelPlaceholder')}
        />
        <View className="-mt-1 flex-row flex-wrap gap-2">
          {SUGGESTIONS.map((suggestion) => {
            const label = t(`suggestions.${suggestion}`)
            return (
              <Chip
                key={suggestion}
                label={label}
                onPress={() =>
                  form.setValue('label', label, { shouldValidate: true })
                }
              />
            )
          })}
        </View>
        <Field label={t('form.target')}>
          <PickerButton
            label={t('form.target')}
            valueText={target?.name ?? t('wholeShop')}
            placeholder={t('wholeShop')}
            icon="chevron-down"
            hasError={false}
            onPress={targetSheet.open}
          />
        </Field>
        <Button
          label={t('form.create')}
          isLoading={createLink.isPending}
          requiresConnection
          onPress={submitForm}
        />
      </Sheet>
      <LinkTargetSheet
        isOpen={targetSheet.isOpen}
        onClose={targetSheet.close}
        value={target}
        onChange={setTarget}
      />
    </>
  )
}
