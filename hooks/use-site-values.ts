import type { Business, UpdateSiteData } from '@/api/generated'
import { isEditOfType } from '@/lib/edit-queue/edit-type'
import { getEditPhotos } from '@/lib/edit-queue/queue-storage'
import { updateSiteEdit } from '@/lib/edits/site.edit'
import type { SiteImage, SiteValues } from '@/schemas/site.schema'

import { useActiveBusiness } from './use-active-business'
import { usePendingEdits, useRejectedEdit } from './use-edit-queue'

type SiteDesign = UpdateSiteData['body']

function listPublishedImages({
  logoImageId,
  logoUrl,
  bannerImageId,
  bannerUrl,
}: Business): SiteImage[] {
  const toImage = (id: string | null, uri: string | null): SiteImage =>
    id && uri ? { id, uri, isLocal: false } : null
  return [toImage(logoImageId, logoUrl), toImage(bannerImageId, bannerUrl)]
}

/** The design that the designer opens on: the rejected edit `editId`, else the latest queued edit, else the published site. */
export function useSiteValues(editId: string | undefined): {
  values: SiteValues
  isWaitingToSync: boolean
} {
  const business = useActiveBusiness()
  const pendingEdits = usePendingEdits()
  const rejectedEdit = useRejectedEdit(editId)
  const edits = [
    ...pendingEdits,
    ...(rejectedEdit ? [rejectedEdit] : []),
  ].filter((edit) => isEditOfType(edit, updateSiteEdit))
  const design: SiteDesign = edits.at(-1)?.body ?? business

  // A pending edit uploads its own photos. Those of a rejected edit have to be queued again.
  const images = [
    ...listPublishedImages(business),
    ...edits.flatMap((edit) =>
      getEditPhotos(edit).map((photo) => ({
        ...photo,
        isLocal: edit.status === 'rejected',
      })),
    ),
  ]
  const findImage = (imageId: string | null): SiteImage =>
    images.find((image) => image?.id === imageId) ?? null

  return {
    isWaitingToSync: edits.some((edit) => edit.status === 'waiting'),
    values: {
      theme: design.theme,
      logo: findImage(design.logoImageId),
      banner: findImage(design.bannerImageId),
      colors: {
        primary: design.colors.primary.toUpperCase(),
        accent: design.colors.accent.toUpperCase(),
      },
      headline: design.headline,
      about: design.about,
    },
  }
}
