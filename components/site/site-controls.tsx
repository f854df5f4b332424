import type { ReactElement } from 'react'
import type { Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { TextField } from '@/components/form'
import { Card, Divider, ListGroup, Text } from '@/components/ui'
import type { DraftPhotoPicker } from '@/hooks/use-draft-photos'
import type { SiteImageName, SiteValues } from '@/schemas/site.schema'

import { ColorField } from './color-field'
import { SiteImageRow } from './site-image-row'
import { ThemePicker } from './theme-picker'

export const DESIGNER_TABS = ['theme', 'images', 'colors', 'text'] as const

export type DesignerTab = (typeof DESIGNER_TABS)[number]

interface SiteControlsProps {
  tab: DesignerTab
  control: Control<SiteValues>
  colors: SiteValues['colors']
  photoPicker: DraftPhotoPicker<SiteImageName>
}

export function SiteControls({
  tab,
  control,
  colors,
  photoPicker,
}: SiteControlsProps): ReactElement {
  const { t } = useTranslation('site')
  switch (tab) {
    case 'theme':
      return <ThemePicker control={control} colors={colors} />
    case 'images':
      return (
        <ListGroup>
          <SiteImageRow control={control} name="logo" picker={photoPicker} />
          <SiteImageRow control={control} name="banner" picker={photoPicker} />
        </ListGroup>
      )
    case 'colors':
      return (
        <Card>
          <ColorField control={control} name="primary" />
          <Divider />
          <ColorField control={control} name="accent" />
          <Text variant="caption">{t('colors.hint')}</Text>
        </Card>
      )
    case 'text':
      return (
        <Card>
          <TextField
            control={control}
            name="headline"
            label={t('text.headline')}
            placeholder={t('text.headlinePlaceholder')}
            isOptional
          />
          <TextField
            control={control}
            name="about"
            label={t('text.about')}
            hint={t('text.aboutHint')}
            multiline
            isOptional
          />
        </Card>
      )
  }
}
