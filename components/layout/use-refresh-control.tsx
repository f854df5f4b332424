import { useState, type ReactElement } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'

import { useIsOnline } from '@/hooks/use-is-online'
import { useThemeColors } from '@/hooks/use-theme'

/** Spins only for the user's own pull, not for background refetches. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useThemeColors()
  const isOnline = useIsOnline()
  const [isRefreshing, setIsRefreshing] = useState(false)
  if (!onRefresh) return undefined

  return (
    <RefreshControl
      // An offline refetch stays pending until the connection returns.
      refreshing={isRefreshing && isOnline}
      tintColor={colors.muted}
      colors={[colors.link]}
      progressBackgroundColor={colors.card}
      onRefresh={() => {
        setIsRefreshing(true)
        void onRefresh().finally(() => setIsRefreshing(false))
      }}
    />
  )
}
