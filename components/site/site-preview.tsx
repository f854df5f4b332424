import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, useWindowDimensions, View } from 'react-native'

import { getApiUrl } from '@/api/http-client'
import {
  Button,
  Icon,
  Pressable,
  Skeleton,
  SkeletonGroup,
  Text,
} from '@/components/ui'
import { useDeviceServices } from '@/hooks/use-device-services'
import { useIsOnline } from '@/hooks/use-is-online'
import { useThemeColors } from '@/hooks/use-theme'

interface SitePreviewProps {
  query: UseQueryResult<string>
}

/** The page is laid out for a phone of this size, then scaled down. */
const PAGE_SIZE = { width: 375, height: 600 }
const WINDOW_HEIGHT_FRACTION = 0.4

function PreviewUnavailable({ query }: SitePreviewProps): ReactElement {
  const { t } = useTranslation(['site', 'common'])
  const isOnline = useIsOnline()
  return (
    <View className="items-center gap-3 rounded-2xl bg-card p-6">
      <Icon
        name={isOnline ? 'alert-circle' : 'wifi-off'}
        size={24}
        color="muted"
      />
      <Text color="muted" className="text-center">
        {isOnline ? t('preview.failed') : t('preview.offline')}
      </Text>
      {isOnline && (
        <Button
          variant="link"
          size="small"
          label={t('common:actions.tryAgain')}
          onPress={() => query.refetch()}
        />
      )}
    </View>
  )
}

function PreviewPage({ html }: { html: string | undefined }): ReactElement {
  const { t } = useTranslation('site')
  const { WebView } = useDeviceServices()
  if (html)
    return (
      <WebView
        source={{ html, baseUrl: getApiUrl() }}
        accessibilityLabel={t('preview.label')}
      />
    )
  return (
    <SkeletonGroup>
      <View className="gap-4 p-4">
        <Skeleton className="h-9 w-44" />
        <Skeleton className="h-40" />
        <View className="flex-row gap-3">
          <Skeleton className="h-52 flex-1" />
          <Skeleton className="h-52 flex-1" />
        </View>
      </View>
    </SkeletonGroup>
  )
}

/** A preview of an earlier draft would mislead, so it is not shown while the current one cannot load. */
function isUnavailable(query: SitePreviewProps['query']): boolean {
  const hasCurrentPage = query.data !== undefined && !query.isPlaceholderData
  return !hasCurrentPage && (query.isError || query.isPaused)
}

export function FullSitePreview({ query }: SitePreviewProps): ReactElement {
  if (isUnavailable(query)) {
    return (
      <View className="px-4">
        <PreviewUnavailable query={query} />
      </View>
    )
  }
  return (
    <View className="flex-1 overflow-hidden rounded-t-3xl border border-b-0 border-border bg-card">
      <PreviewPage html={query.data} />
    </View>
  )
}

export function ScaledSitePreview({
  query,
  onPress,
}: SitePreviewProps & { onPress: () => void }): ReactElement {
  const { t } = useTranslation('site')
  const colors = useThemeColors()
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION
  const scale = height / PAGE_SIZE.height
  if (isUnavailable(query)) return <PreviewUnavailable query={query} />

  return (
    <Pressable
      aria-label={t('preview.open')}
      className="self-center overflow-hidden rounded-3xl border-4 border-foreground bg-card"
      onPress={onPress}
    >
      <View
        aria-hidden
        className="items-center justify-center"
        style={{
          width: PAGE_SIZE.width * scale,
          height,
          pointerEvents: 'none',
        }}
      >
        <View style={{ ...PAGE_SIZE, flexShrink: 0, transform: [{ scale }] }}>
          <PreviewPage html={query.data} />
        </View>
        {query.isPlaceholderData && (
          <View className="absolute rounded-full bg-card p-2">
            <ActivityIndicator color={colors.foreground} />
          </View>
        )}
      </View>
    </Pressable>
  )
}
