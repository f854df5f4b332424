import BottomSheet, {
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet'
import {
  useCallback,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SHEET_CORNER_RADIUS, SPACING } from '@/constants/theme.constant'
import { useThemeColors } from '@/hooks/use-theme'
import { useSheetStackStore } from '@/stores/sheet-stack.store'

import { IconButton } from './icon-button'
import { SheetBackdrop } from './sheet-backdrop'
import { SheetScrollView } from './sheet-scroll-view'
import { SurfaceContext } from './surface'
import { Text } from './text'
import { IsInsideSheetContext } from './text-input'
import { useSheetBackHandler } from './use-sheet-back-handler'

export const SHEET_ANIMATION_MS = 220
const ANIMATION_CONFIG = { duration: SHEET_ANIMATION_MS }
const FULL_HEIGHT_SNAP_POINTS = ['92%']

export interface SheetProps {
  isOpen: boolean
  onClose: () => void
  title: string
  description?: string
  children?: ReactNode
  /** A fixed height, for content whose length changes, such as search results. */
  isFullHeight?: boolean
  /** Replaces swipe and backdrop dismissal with a Close button. */
  hasUnsavedChanges?: boolean
}

export function SheetPanel({
  sheetId,
  isOpen,
  onClose,
  title,
  description,
  children,
  isFullHeight = false,
  hasUnsavedChanges = false,
}: SheetProps & { sheetId: string }): ReactElement {
  const { t } = useTranslation('common')
  const colors = useThemeColors()
  const insets = useSafeAreaInsets()
  const isTopmost = useSheetStackStore(
    (state) => state.sheetIds.at(-1) === sheetId,
  )
  const sheetRef = useRef<BottomSheet>(null)
  const latestRef = useRef({ isOpen, onClose, hasUnsavedChanges })
  useEffect(() => {
    latestRef.current = { isOpen, onClose, hasUnsavedChanges }
  })

  const requestClose = useCallback(() => {
    if (latestRef.current.isOpen) latestRef.current.onClose()
  }, [])

  useSheetBackHandler(isOpen, hasUnsavedChanges, onClose)

  useEffect(() => {
    if (isOpen) sheetRef.current?.snapToIndex(0)
    else sheetRef.current?.close()
  }, [isOpen])

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <SheetBackdrop
        {...backdropProps}
        onPress={() =>
          latestRef.current.hasUnsavedChanges
            ? Keyboard.dismiss()
            : requestClose()
        }
      />
    ),
    [requestClose],
  )

  return (
    <View
      role="dialog"
      aria-modal={isTopmost}
      aria-label={title}
      aria-hidden={!isTopmost}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <BottomSheet
        ref={sheetRef}
        // An accessible container would hide its children from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ANIMATION_CONFIG}
        enableDynamicSizing={!isFullHeight}
        snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
        enablePanDownToClose={!hasUnsavedChanges}
        keyboardBlurBehavior="restore"
        topInset={insets.top + SPACING.gutter}
        backdropComponent={renderBackdrop}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        style={[styles.sheet, { backgroundColor: colors.card }]}
        onClose={requestClose}
      >
        <SheetScrollView>
          <SurfaceContext value="card">
            <View className="flex-row items-start gap-3">
              <View className="flex-1 gap-1">
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                {description ? <Text color="muted">{description}</Text> : null}
              </View>
              {hasUnsavedChanges && (
                <IconButton
                  icon="x"
                  label={t('actions.close')}
                  onPress={requestClose}
                  className="-mb-4 -mt-1"
                />
              )}
            </View>
            <IsInsideSheetContext value>{children}</IsInsideSheetContext>
          </SurfaceContext>
        </SheetScrollView>
      </BottomSheet>
    </View>
  )
}

function SheetHandle(): ReactElement {
  return (
    <View className="my-2.5 h-1 w-9 self-center rounded-full bg-border-strong" />
  )
}

const styles = StyleSheet.create({
  closing: { pointerEvents: 'none' },
  sheet: {
    borderTopLeftRadius: SHEET_CORNER_RADIUS,
    borderTopRightRadius: SHEET_CORNER_RADIUS,
  },
})
