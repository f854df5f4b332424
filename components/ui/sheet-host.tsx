import { PortalProvider } from '@gorhom/portal'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { useSheetStackStore } from '@/stores/sheet-stack.store'

/** Renders every sheet above `children`. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const hasOpenSheet = useSheetStackStore((state) => state.sheetIds.length > 0)
  return (
    <PortalProvider>
      {/* TalkBack ignores a sheet's aria-modal. */}
      <View
        collapsable={false}
        importantForAccessibility={
          hasOpenSheet ? 'no-hide-descendants' : 'auto'
        }
        className="flex-1"
      >
        {children}
      </View>
    </PortalProvider>
  )
}
