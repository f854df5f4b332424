import { Portal } from '@gorhom/portal'
import { useIsFocused } from '@react-navigation/native'
import { useEffect, useId, useState, type ReactElement } from 'react'
import { KeyboardController } from 'react-native-keyboard-controller'

import { pushSheet } from '@/stores/sheet-stack.store'

import { SHEET_ANIMATION_MS, SheetPanel, type SheetProps } from './sheet-panel'

/** A modal bottom sheet. Its content is mounted only while it is visible. */
export function Sheet(props: SheetProps): ReactElement | null {
  // The portal is above every screen, including one that a notification opens.
  const isOpen = useIsFocused() && props.isOpen
  // The portal host renders its nodes as an array and assigns no keys.
  const sheetId = useId()
  // The last open props keep the content stable during the closing animation.
  const [visibleProps, setVisibleProps] = useState<SheetProps | null>(null)
  if (isOpen && props !== visibleProps) setVisibleProps(props)
  const isClosing = !isOpen && visibleProps !== null

  useEffect(() => {
    if (!isOpen) return
    // React Native's Keyboard does not know the rich text editor.
    void KeyboardController.dismiss()
    return pushSheet(sheetId)
  }, [isOpen, sheetId])

  useEffect(() => {
    if (!isClosing) return
    void KeyboardController.dismiss()
    const timeoutId = setTimeout(
      () => setVisibleProps(null),
      SHEET_ANIMATION_MS,
    )
    return () => clearTimeout(timeoutId)
  }, [isClosing])

  if (!visibleProps) return null
  return (
    <Portal>
      <SheetPanel
        key={sheetId}
        sheetId={sheetId}
        {...visibleProps}
        isOpen={isOpen}
      />
    </Portal>
  )
}
