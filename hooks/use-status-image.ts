import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { createStatusCaption } from '@/api/generated'
import type { LocalFile } from '@/lib/device-services'
import { downloadFile } from '@/lib/file-transfer'

import { useActiveBusiness } from './use-active-business'
import { useLanguage } from './use-language'

export function useStatusImage(
  productId: string,
): UseQueryResult<{ file: LocalFile; caption: string }> {
  const { id: businessId } = useActiveBusiness()
  const language = useLanguage()
  return useQuery({
    queryKey: ['status-image', businessId, productId, language],
    queryFn: async () => {
      const [{ data }, file] = await Promise.all([
        createStatusCaption({
          path: { businessId, productId },
          body: { language },
        }),
        downloadFile(
          `/businesses/${businessId}/products/${productId}/status-image?language=${language}`,
          // The image cache is keyed by URI, so each render needs its own file name.
          `status-${Date.now()}.jpg`,
        ),
      ])
      return { file, caption: data.caption }
    },
    // Downloaded once per opening, not again after every change in the shop.
    staleTime: 'static',
    gcTime: 0,
  })
}
