import { useNavigation } from 'expo-router'

import { navigateBack } from '@/lib/navigation'

/**
 * For a save's success handler; it goes back unless given another navigation.
 * If the user left during the request, navigating would close another screen.
 */
export function useLeaveScreen(): (navigate?: () => void) => void {
  const navigation = useNavigation()
  return (navigate = navigateBack) => {
    if (navigation.isFocused()) navigate()
  }
}
