import AsyncStorage from '@react-native-async-storage/async-storage'
import { createJSONStorage, type PersistOptions } from 'zustand/middleware'

/** Hydration is left to `restoreApp`, which awaits it before the first screen. */
export function createPersistOptions<State>(
  storeName: string,
): PersistOptions<State> {
  return {
    name: `rafu.${storeName}`,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }
}
