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
import { useActiveBusiness } from '@/hooks/use-active-business'
import { useDisclosure } from '@/hooks/use-disclosure'
import { useEditMutation } from '@/hooks/use-edit-queue'
import { useLeaveScreen } from '@/hooks/use-leave-screen'
import { useSiteDraft } from '@/hooks/use-site-draft'
import { useSitePreview } from '@/hooks/use-site-preview'
import { useSiteValues } from '@/hooks/use-site-values'
import { useZodForm } from '@/hooks/use-zod-form'
import { updateSiteEdit } from '@/lib/edits/site.edit'
import { showToast } from '@/lib/toast'
import {
  listLocalImages,
  siteSchema,
  type SiteValues,
} from '@/schemas/site.schema'

export default function SiteDesignerScreen(): ReactElement {
  const { t } = useTranslation(['site', 'sync'])
  const { editId } = useLocalSearchParams<{ editId?: string }>()
  const { id: businessId } = useActiveBusiness()
  const { values, isWaitingToSync } = useSiteValues(editId)
  const form = useZodForm(siteSchema, values)
  const draft = useSiteDraft(form.control, values)
  const preview = useSitePreview(draft)
  const leaveScreen = useLeaveScreen()
  const fullPreview = useDisclosure()
  const [tab, setTab] = useState<DesignerTab>('theme')

  const updateSite = useEditMutation(updateSiteEdit, {
    onSuccess: ({ status }) => {
      showToast(
        status === 'synced' ? t('designer.published') : t('sync:queuedToast'),
      )
      leaveScreen()
    },
  })

  function publishSite(site: SiteValues): void {
    const { logo, banner, ...design } = site
    updateSite.mutate({
      path: { businessId },
      body: {
        ...design,
        logoImageId: logo?.id ?? null,
        bannerImageId: banner?.id ?? null,
      },
      photos: listLocalImages(site),
      resourceId: businessId,
      title: t('designer.title'),
      fixPath: '/site-designer',
      replacesEditId: editId,
    })
  }

  const submitForm = form.handleSubmit(publishSite, (errors) => {
    fullPreview.close()
    setTab(errors.colors ? 'colors' : 'text')
  })

  return (
    <StackScreen
      title={t('designer.title')}
      isScrollable={!fullPreview.isOpen}
      headerRight={
        fullPreview.isOpen ? (
          <IconButton
            icon="minimize-2"
            label={t('preview.close')}
            onPress={fullPreview.close}
          />
        ) : (
          <IconButton
            icon="maximize-2"
            label={t('preview.open')}
            onPress={fullPreview.open}
          />
        )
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
          isLoading={updateSite.isPending}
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
            colors={draft.colors}
          />
        </>
      )}
      <UnsavedChangesGuard
        hasUnsavedChanges={form.formState.isDirty}
        isSaving={updateSite.isPending || updateSite.isSuccess}
      />
    </StackScreen>
  )
}
