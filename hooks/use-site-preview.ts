import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { previewSite } from '@/api/generated'
import { uploadPhotos } from '@/lib/file-transfer'
import { listLocalImages, type SiteValues } from '@/schemas/site.schema'

import { useActiveBusiness } from './use-active-business'

/** The server's HTML for `draft`. The previous page stays while the next one loads. */
export function useSitePreview(draft: SiteValues): UseQueryResult<string> {
  const { id: businessId } = useActiveBusiness()
  const language = useTranslation().i18n.language === 'sw' ? 'sw' : 'en'

  return useQuery({
    queryKey: ['sitePreview', businessId, language, draft],
    queryFn: async ({ client, signal }) => {
      // The page refers to images by URL, so each picked photo is uploaded first, once.
      for (const { id, uri } of listLocalImages(draft)) {
        await client.ensureQueryData({
          queryKey: ['sitePreviewUpload', id],
          queryFn: () =>
            uploadPhotos({
              url: `/businesses/${businessId}/images`,
              fields: { id },
              photoUris: { file: uri },
            }),
        })
      }
      const { theme, headline, about, colors, logo, banner } = draft
      const response = await previewSite({
        path: { businessId },
        query: {
          theme,
          headline,
          about,
          ...colors,
          logoImageId: logo?.id,
          bannerImageId: banner?.id,
          language,
        },
        signal,
        throwOnError: true,
      })
      return response.data.html
    },
    placeholderData: keepPreviousData,
    // Drafts would otherwise fill the persisted cache.
    gcTime: 0,
  })
}
