import { useNavigation } from 'expo-router'

import { navigateBack } from '@/lib/navigation'

/** For a save's success handler. If the user left during the request, going back would close another screen. */
export function useLeaveScreen(): () => void {
  const navigation = useNavigation()
  return () => {
    if (navigation.isFocused()) navigateBack()
  }
}
