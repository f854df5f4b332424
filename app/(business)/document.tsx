import { useQuery } from '@tanstack/react-query'
import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { QueryState, StackScreen } from '@/components/layout'
import { Button, EmptyState, Skeleton } from '@/components/ui'
import { useDeviceServices } from '@/hooks/use-device-services'
import { downloadFile } from '@/lib/file-transfer'

export default function DocumentScreen(): ReactElement {
  const { t } = useTranslation(['documents', 'common'])
  const { url, title = t('pdf.title') } = useLocalSearchParams<{
    url: string
    title?: string
  }>()
  const { PdfViewer, shareSheet } = useDeviceServices()
  const [hasViewerFailed, setHasViewerFailed] = useState(false)
  const query = useQuery({
    queryKey: ['document', url, title],
    queryFn: () => downloadFile(url, `${title}.pdf`),
    // Downloaded once per visit: a refetch would rewrite the file under the viewer.
    staleTime: 'static',
    gcTime: 0,
  })
  const file = query.data

  return (
    <StackScreen
      title={title}
      isScrollable={false}
      footer={
        file && (
          <Button
            icon="share-2"
            label={t('common:actions.share')}
            onPress={() => shareSheet.shareFile(file)}
          />
        )
      }
    >
      <QueryState
        query={query}
        skeleton={<Skeleton className="mx-4 aspect-[210/297]" />}
      >
        {({ uri }) =>
          hasViewerFailed ? (
            <EmptyState
              icon="file-text"
              title={t('pdf.viewerFailed.title')}
              message={t('pdf.viewerFailed.message')}
            />
          ) : (
            <View className="flex-1">
              <PdfViewer uri={uri} onError={() => setHasViewerFailed(true)} />
            </View>
          )
        }
      </QueryState>
    </StackScreen>
  )
}
