import { Image as ExpoImage, type ImageContentFit } from 'expo-image'
import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'

import { cn } from '@/utils/cn'

import { Icon, type IconName } from './icon'

interface ImageProps extends Pick<ViewProps, 'className' | 'style'> {
  /** A URL or a bundled asset. Without one, `fallbackIcon` is shown. */
  source: string | number | null | undefined
  /** Request headers of a private image, which is then never cached on disk. */
  headers?: Record<string, string>
  /** Omit for a decorative image. */
  label?: string
  contentFit?: ImageContentFit
  fallbackIcon?: IconName
}

export function Image({
  source,
  headers,
  label,
  contentFit = 'cover',
  fallbackIcon = 'image',
  className,
  style,
}: ImageProps): ReactElement {
  return (
    <View
      className={cn(
        'items-center justify-center overflow-hidden rounded-xl bg-control',
        className,
      )}
      style={style}
    >
      {source ? (
        <ExpoImage
          source={
            typeof source === 'string' ? { uri: source, headers } : source
          }
          recyclingKey={String(source)}
          cachePolicy={headers ? 'memory' : 'memory-disk'}
          contentFit={contentFit}
          accessible={Boolean(label)}
          accessibilityLabel={label ?? ''}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={fallbackIcon} color="placeholder" />
      )}
    </View>
  )
}
