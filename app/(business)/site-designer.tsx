import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { UnsavedChangesGuard } from '@/components/form'
import { StackScreen } from '@/components/layout'
import {
  DESIGNER_TABS,
  SiteControls,
  type DesignerTab,
} from '@/components/site/site-controls'
import {
  FullSitePreview,
  ScaledSitePreview,
} from '@/components/site/site-preview'
import { WaitingBadge } from '@/components/sync/waiting-badge'
import { Button, FilterChips, IconButton } from '@/components/ui'
import { useBackHandler } from '@/hooks/use-back-handler'
import { useDisclosure } from '@/hooks/use-disclosure'
import { useDraft } from '@/hooks/use-draft'
import { useDraftPhotos } from '@/hooks/use-draft-photos'
import { useFormDraft, type FormContent } from '@/hooks/use-form-draft'
import { usePublishSite } from '@/hooks/use-publish-site'
import { usePreviewValues } from '@/hooks/use-preview-values'
import { useSitePreview } from '@/hooks/use-site-preview'
import { useSiteValues } from '@/hooks/use-site-values'
import { useZodForm } from '@/hooks/use-zod-form'
import {
  siteSchema,
  type SiteImageName,
  type SiteValues,
} from '@/schemas/site.schema'

export default function SiteDesignerScreen(): ReactElement {
  const { t } = useTranslation('site')
  const { editId } = useLocalSearchParams<{ editId?: string }>()
  const { values, isWaitingToSync } = useSiteValues(editId)
  const draft = useDraft<FormContent<SiteValues>>(
    editId ? `/site-designer?editId=${editId}` : '/site-designer',
  )
  const form = useZodForm(siteSchema, {
    ...values,
    ...draft.restoredContent?.changes,
  })
  const previewValues = usePreviewValues(form.control, values)
  const preview = useSitePreview(previewValues)
  const fullPreview = useDisclosure()
  const [tab, setTab] = useState<DesignerTab>(
    draft.interruptedPhotoRequest ? 'images' : 'theme',
  )
  const { publishSite, isPublishing } = usePublishSite(editId)
  const { hasUnsavedChanges } = useFormDraft(draft, form, {
    isSubmitted: isPublishing,
  })
  const photoPicker = useDraftPhotos<SiteImageName>(draft, (photo, name) =>
    form.setValue(name, { ...photo, isLocal: true }, { shouldDirty: true }),
  )
  useBackHandler(fullPreview.isOpen, fullPreview.close)

  const submitForm = form.handleSubmit(publishSite, (errors) => {
    fullPreview.close()
    setTab(errors.colors ? 'colors' : 'text')
  })

  return (
    <StackScreen
      title={t('designer.title')}
      isScrollable={!fullPreview.isOpen}
      hasBackButton={!fullPreview.isOpen}
      headerRight={
        <IconButton
          icon={fullPreview.isOpen ? 'minimize-2' : 'maximize-2'}
          label={t(fullPreview.isOpen ? 'preview.close' : 'preview.open')}
          onPress={fullPreview.isOpen ? fullPreview.close : fullPreview.open}
        />
      }
      toolbar={
        !fullPreview.isOpen && (
          <FilterChips
            options={DESIGNER_TABS.map((value) => ({
              value,
              label: t(`designer.tabs.${value}`),
            }))}
            value={tab}
            onChange={setTab}
          />
        )
      }
      footer={
        <Button
          label={t('designer.publish')}
          isLoading={isPublishing || photoPicker.isPicking}
          onPress={submitForm}
        />
      }
    >
      {fullPreview.isOpen ? (
        <FullSitePreview query={preview} />
      ) : (
        <>
          {isWaitingToSync && <WaitingBadge />}
          <ScaledSitePreview query={preview} onPress={fullPreview.open} />
          <SiteControls
            key={tab}
            tab={tab}
            control={form.control}
            colors={previewValues.colors}
            photoPicker={photoPicker}
          />
        </>
      )}
      <UnsavedChangesGuard
        hasUnsavedChanges={hasUnsavedChanges}
        isSaving={isPublishing}
      />
    </StackScreen>
  )
}
