import type { ReactElement } from 'react'
import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { PhotoSourceSheet } from '@/components/form'
import { Image, ListRow } from '@/components/ui'
import { useDisclosure } from '@/hooks/use-disclosure'
import { pickPhotos, type PhotoSource } from '@/lib/photo-picker'
import type { SiteValues } from '@/schemas/site.schema'

interface SiteImageRowProps {
  control: Control<SiteValues>
  name: 'logo' | 'banner'
}

export function SiteImageRow({
  control,
  name,
}: SiteImageRowProps): ReactElement {
  const { t } = useTranslation('site')
  const {
    field: { value: image, onChange },
  } = useController({ control, name })
  const sheet = useDisclosure()
  const label = t(`images.${name}.label`)

  async function pickImage(source: PhotoSource): Promise<void> {
    const [photo] = await pickPhotos(source)
    if (photo) onChange({ ...photo, isLocal: true })
  }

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
        onPick={pickImage}
        onRemove={image ? () => onChange(null) : undefined}
      />
    </>
  )
}
