import {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet'
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react'
import { Keyboard, TextInput, View, type KeyboardEvent } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** Leaves room for the focused input's label. */
const SCROLL_MARGIN = 64

/** The keyboard shortens a tall sheet, and iOS leaves the focused input out of view. */
export function SheetScrollView({
  children,
}: {
  children: ReactNode
}): ReactElement {
  const insets = useSafeAreaInsets()
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null)
  const contentRef = useRef<View>(null)

  useEffect(() => {
    function scrollToFocusedInput({ endCoordinates }: KeyboardEvent): void {
      const input = TextInput.State.currentlyFocusedInput()
      const content = contentRef.current
      if (!input || !content?.contains(input)) return

      const { top, bottom } = input.getBoundingClientRect()
      if (bottom <= endCoordinates.screenY) return
      scrollViewRef.current?.scrollTo({
        y: top - content.getBoundingClientRect().top - SCROLL_MARGIN,
      })
    }
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      scrollToFocusedInput,
    )
    return () => subscription.remove()
  }, [])

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
    >
      <View
        ref={contentRef}
        collapsable={false}
        className="gap-4 px-5 pt-1"
        style={{ paddingBottom: insets.bottom + 20 }}
      >
        {children}
      </View>
    </BottomSheetScrollView>
  )
}
