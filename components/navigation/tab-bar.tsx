import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { LinearGradient } from 'expo-linear-gradient'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { SHADOWS, SPACING, TAB_BAR_HEIGHT } from '@/constants/theme.constant'
import { useOrderCounts } from '@/hooks/use-order-counts'
import { useThemeColors } from '@/hooks/use-theme'
import { cn } from '@/utils/cn'

import { QuickAddButton } from './quick-add-button'
import { TabButton } from './tab-button'
import { TabIndicator } from './tab-indicator'

const TABS = [
  { name: 'index', labelKey: 'tabs.home', icon: 'home' },
  { name: 'orders', labelKey: 'tabs.orders', icon: 'inbox' },
  { name: 'products', labelKey: 'tabs.products', icon: 'tag' },
  { name: 'more', labelKey: 'tabs.more', icon: 'grid' },
] as const

const GRADIENT_TOP_MARGIN = 24
/** Android's three-button bar fills the whole bottom inset. */
const SYSTEM_BAR_GAP = 8
/** Below this window width, narrower margins leave room for the tab labels. */
const COMPACT_MAX_WIDTH = 380
const COMPACT_BUTTON_SIZE = 52

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation('common')
  const colors = useThemeColors()
  const needsActionCount = useOrderCounts().data?.needsAction ?? 0
  const isCompact = useWindowDimensions().width < COMPACT_MAX_WIDTH
  const [rowWidth, setRowWidth] = useState(0)

  const tabs = TABS.filter((tab) => state.routeNames.includes(tab.name))
  const selectedName = state.routes[state.index]?.name
  const bottom = Math.max(insets.bottom + SYSTEM_BAR_GAP, SPACING.gutter)

  return (
    <>
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.6]}
        style={[
          styles.fade,
          { height: bottom + TAB_BAR_HEIGHT + GRADIENT_TOP_MARGIN },
        ]}
      />
      <View
        className={cn(
          'absolute flex-row items-center',
          isCompact ? 'inset-x-2 gap-1.5' : 'inset-x-4 gap-2.5',
        )}
        style={{ bottom, height: TAB_BAR_HEIGHT }}
      >
        <View
          className="flex-1 self-stretch rounded-full bg-card p-1"
          style={SHADOWS.floating}
        >
          <View
            role="tablist"
            className="flex-1 flex-row"
            onLayout={(event) => setRowWidth(event.nativeEvent.layout.width)}
          >
            {rowWidth > 0 && (
              <TabIndicator
                tabIndex={tabs.findIndex((tab) => tab.name === selectedName)}
                tabWidth={rowWidth / tabs.length}
              />
            )}
            {tabs.map((tab) => (
              <TabButton
                key={tab.name}
                label={t(tab.labelKey)}
                icon={tab.icon}
                isSelected={tab.name === selectedName}
                badgeCount={tab.name === 'orders' ? needsActionCount : 0}
                onPress={() => navigation.navigate(tab.name)}
              />
            ))}
          </View>
        </View>
        <QuickAddButton
          size={isCompact ? COMPACT_BUTTON_SIZE : TAB_BAR_HEIGHT}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'none',
  },
})
