import { useContext, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'

import { ScreenInsetsContext } from './screen-insets'
import { useRefreshControl } from './use-refresh-control'

export interface ScreenBodyProps {
  children: ReactNode
  /** `false` for a child that scrolls by itself; it then gets no padding. */
  isScrollable?: boolean
  onRefresh?: () => Promise<unknown>
}

export function ScreenBody({
  children,
  isScrollable = true,
  onRefresh,
}: ScreenBodyProps): ReactElement {
  const { contentBottom, keyboardOffset } = useContext(ScreenInsetsContext)
  const refreshControl = useRefreshControl(onRefresh)

  return (
    <View className="flex-1">
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={keyboardOffset}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          refreshControl={refreshControl}
        >
          <View className="gap-3 px-4" style={{ paddingBottom: contentBottom }}>
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        children
      )}
    </View>
  )
}
