import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { TextField } from '@/components/form'
import { Button } from '@/components/ui'
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useZodForm } from '@/hooks/use-zod-form'
import { bodyLinkSchema } from '@/schemas/campaign.schema'

interface BodyLinkFormProps {
  selectedText: string
  onSubmit: (link: { text: string; url: string }) => void
}

export function BodyLinkForm({
  selectedText,
  onSubmit,
}: BodyLinkFormProps): ReactElement {
  const { t } = useTranslation('campaigns')
  const { siteUrl } = useActiveBusiness()
  const form = useZodForm(bodyLinkSchema, { text: selectedText, url: siteUrl })
  return (
    <>
      <TextField
        control={form.control}
        name="text"
        label={t('link.text')}
        placeholder={t('link.textPlaceholder')}
        nextFieldName="url"
      />
      <TextField
        control={form.control}
        name="url"
        label={t('link.url')}
        hint={t('link.urlHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
      />
      <Button label={t('link.add')} onPress={form.handleSubmit(onSubmit)} />
    </>
  )
}
