import { useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SyncBanners } from '@/components/sync/sync-banners'
import { IconButton, SurfaceContext, Text } from '@/components/ui'
import { SPACING } from '@/constants/theme.constant'
import { navigateBack } from '@/lib/navigation'

import { ScreenBody, type ScreenBodyProps } from './screen-body'
import { KEYBOARD_MARGIN, ScreenInsetsContext } from './screen-insets'

interface StackScreenProps extends ScreenBodyProps {
  title?: string
  /** Replaces the back button. */
  headerLeft?: ReactNode
  headerRight?: ReactNode
  hasBackButton?: boolean
  /** Pinned below the header, for example search and filters. */
  toolbar?: ReactNode
  /** Pinned at the bottom, and above the keyboard when it is open. */
  footer?: ReactNode
}

export function StackScreen({
  title,
  headerLeft,
  headerRight,
  hasBackButton = true,
  toolbar,
  footer,
  ...bodyProps
}: StackScreenProps): ReactElement {
  const { t } = useTranslation('common')
  const insets = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)
  const screenInsets = {
    contentBottom: SPACING.gutter + (footer ? 0 : insets.bottom),
    keyboardOffset:
      KEYBOARD_MARGIN + (footer ? footerHeight - insets.bottom : 0),
  }

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="gap-3 px-4 py-3">
        <View className="min-h-11 flex-row items-center gap-3">
          <View className="min-w-11">
            {headerLeft}
            {!headerLeft && hasBackButton && (
              <IconButton
                icon="chevron-left"
                label={t('actions.back')}
                onPress={navigateBack}
              />
            )}
          </View>
          <View className="flex-1">
            {title ? (
              <Text
                role="heading"
                weight="bold"
                numberOfLines={2}
                maxFontSizeMultiplier={1.3}
                className="text-center text-header"
              >
                {title}
              </Text>
            ) : null}
          </View>
          <View className="min-w-11 flex-row justify-end gap-2">
            {headerRight}
          </View>
        </View>
        <SyncBanners />
        {toolbar}
      </View>
      <ScreenInsetsContext value={screenInsets}>
        <ScreenBody {...bodyProps} />
      </ScreenInsetsContext>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            className="gap-2 border-t border-border bg-card px-5 pt-3"
            style={{ paddingBottom: insets.bottom + SPACING.cardGap }}
            onLayout={(event) =>
              setFooterHeight(event.nativeEvent.layout.height)
            }
          >
            <SurfaceContext value="card">{footer}</SurfaceContext>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  )
}
