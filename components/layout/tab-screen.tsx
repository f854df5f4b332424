import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SyncBanners } from '@/components/sync/sync-banners'
import { Text } from '@/components/ui'
import { SPACING, TAB_BAR_HEIGHT } from '@/constants/theme.constant'

import { ScreenBody, type ScreenBodyProps } from './screen-body'
import { KEYBOARD_MARGIN, ScreenInsetsContext } from './screen-insets'

interface TabScreenProps extends ScreenBodyProps {
  /** A string is shown as the large title; an element replaces it. */
  title: string | ReactElement
  headerRight?: ReactNode
  /** Pinned below the header, for example search and filters. */
  toolbar?: ReactNode
}

export function TabScreen({
  title,
  headerRight,
  toolbar,
  ...bodyProps
}: TabScreenProps): ReactElement {
  const insets = useSafeAreaInsets()
  const screenInsets = {
    contentBottom: insets.bottom + TAB_BAR_HEIGHT + 2 * SPACING.gutter,
    keyboardOffset: KEYBOARD_MARGIN,
  }

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="gap-3 px-4 py-3">
        <View className="min-h-11 flex-row items-center gap-2">
          <View className="flex-1">
            {typeof title === 'string' ? (
              <Text role="heading" variant="title" numberOfLines={1}>
                {title}
              </Text>
            ) : (
              title
            )}
          </View>
          {headerRight}
        </View>
        <SyncBanners />
        {toolbar}
      </View>
      <ScreenInsetsContext value={screenInsets}>
        <ScreenBody {...bodyProps} />
      </ScreenInsetsContext>
    </View>
  )
}
