import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import {
  Button,
  Icon,
  Image,
  Skeleton,
  SkeletonGroup,
  Text,
} from '@/components/ui'
import type { useStatusImage } from '@/hooks/use-status-image'
import { getErrorMessage } from '@/lib/error-message'

const WINDOW_HEIGHT_FRACTION = 0.48
const IMAGE_ASPECT_RATIO = 1080 / 1920

/** Every state has the image's size, so that the sheet keeps its height. */
export function StatusImagePreview({
  query: { data, error, isFetching, refetch },
}: {
  query: ReturnType<typeof useStatusImage>
}): ReactElement {
  const { t } = useTranslation(['sharing', 'common'])
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION
  const size = { height, width: height * IMAGE_ASPECT_RATIO }

  if (data) {
    return (
      <Image
        source={data.file.uri}
        label={t('status.preview')}
        className="rounded-2xl border border-border"
        style={size}
      />
    )
  }
  if (error && !isFetching) {
    return (
      <View
        className="items-center justify-center gap-3 rounded-2xl bg-control p-4"
        style={size}
      >
        <Icon name="alert-circle" size={24} color="danger" />
        <Text role="alert" color="muted" className="text-center">
          {getErrorMessage(error)}
        </Text>
        <Button
          variant="link"
          size="small"
          label={t('common:actions.tryAgain')}
          onPress={() => refetch()}
        />
      </View>
    )
  }
  return (
    <SkeletonGroup>
      <View style={size}>
        <Skeleton className="flex-1 rounded-2xl" />
      </View>
    </SkeletonGroup>
  )
}
