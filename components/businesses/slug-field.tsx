import type { ReactElement } from 'react'
import { useWatch, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { TextField } from '@/components/form'
import { Icon } from '@/components/ui'
import { useSlugCheck } from '@/hooks/use-businesses'
import { slugSchema, type NewBusinessValues } from '@/schemas/business.schema'

interface SlugFieldProps {
  control: Control<NewBusinessValues>
  onChangeText: (text: string) => void
}

export function SlugField({
  control,
  onChangeText,
}: SlugFieldProps): ReactElement {
  const { t } = useTranslation(['businesses', 'errors'])
  const typedSlug = useWatch({ control, name: 'slug' })
  const check = useSlugCheck(typedSlug)
  const isAvailable = check?.status === 'available'
  const formatHint =
    typedSlug && slugSchema.safeParse(typedSlug).error?.issues[0]?.message

  return (
    <TextField
      control={control}
      name="slug"
      label={t('create.slug')}
      placeholder="zuri-threads"
      hint={
        isAvailable
          ? t('create.slugAvailable', {
              url: check.siteUrl.replace(/^https?:\/\//, ''),
            })
          : formatHint || t('create.slugHint')
      }
      error={
        check?.status === 'taken' ? t('errors:fields.slug_taken') : undefined
      }
      suffix={isAvailable && <Icon name="check-circle" color="success" />}
      autoCapitalize="none"
      autoCorrect={false}
      onChangeText={onChangeText}
    />
  )
}
