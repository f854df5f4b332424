import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'

import { useToastStore, type ToastKind } from '@/stores/toast.store'

/** Shows `message`, replacing the visible toast. Callable outside React. */
export function showToast(message: string, kind: ToastKind = 'success'): void {
  useToastStore.getState().setToast(message, kind)
  if (kind === 'success') void impactAsync(ImpactFeedbackStyle.Light)
}
