import { useTranslation } from 'react-i18next'

import { showOutcomeToast } from '@/lib/edit-queue/outcome-toast'
import { updateSiteEdit } from '@/lib/edits/site.edit'
import { listLocalImages, type SiteValues } from '@/schemas/site.schema'

import { useActiveBusiness } from './use-active-business'
import { useEditMutation } from './use-edit-queue'
import { useLeaveScreen } from './use-leave-screen'

/** Queues the design and leaves the screen. `editId` is the rejected edit that it corrects. */
export function usePublishSite(editId: string | undefined): {
  publishSite: (site: SiteValues) => void
  isPublishing: boolean
} {
  const { t } = useTranslation('site')
  const { id: businessId } = useActiveBusiness()
  const leaveScreen = useLeaveScreen()
  const updateSite = useEditMutation(updateSiteEdit, {
    onSuccess: (outcome) => {
      showOutcomeToast(outcome, t('designer.published'))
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

  return {
    publishSite,
    isPublishing: updateSite.isPending || updateSite.isSuccess,
  }
}
