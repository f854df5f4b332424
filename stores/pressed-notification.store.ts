import { create } from 'zustand'

import type { LocalNotification } from '@/lib/device-services'

/** Holds a pressed notification until its business's screens are mounted. */
export const usePressedNotificationStore = create<{
  target: LocalNotification['data'] | null
}>(() => ({ target: null }))
