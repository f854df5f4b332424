import type { ReactElement } from 'react'
import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { PhotoSourceSheet } from '@/components/form'
import { Image, ListRow } from '@/components/ui'
import { useDisclosure } from '@/hooks/use-disclosure'
import type { DraftPhotoPicker } from '@/hooks/use-draft-photos'
import type { SiteImageName, SiteValues } from '@/schemas/site.schema'

interface SiteImageRowProps {
  control: Control<SiteValues>
  name: SiteImageName
  picker: DraftPhotoPicker<SiteImageName>
}

export function SiteImageRow({
  control,
  name,
  picker,
}: SiteImageRowProps): ReactElement {
  const { t } = useTranslation('site')
  const {
    field: { value: image, onChange },
  } = useController({ control, name })
  const sheet = useDisclosure()
  const label = t(`images.${name}.label`)

  return (
    <>
      <ListRow
        title={label}
        subtitle={t(`images.${name}.hint`)}
        leading={
          <Image
            source={image?.uri}
            className={name === 'logo' ? 'h-14 w-14 rounded-full' : 'h-14 w-14'}
          />
        }
        value={image ? t('images.change') : t('images.add')}
        hasChevron
        onPress={sheet.open}
      />
      <PhotoSourceSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={label}
        onPick={(source) => picker.addPhotos(name, source)}
        onRemove={image ? () => onChange(null) : undefined}
      />
    </>
  )
}
